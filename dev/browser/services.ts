import { createStore } from 'zustand';
import { openStorage } from '../../src/platform/storage';
import { transport as phoneTransport } from '../../src/platform/transport';
import type { Connectivity, Services } from '../../src/shared/services';
import type { HttpTransport } from '../../src/shared/services/transport';
import { createLocalBilling } from '../billing';
import { createMovableClock } from '../clock';
import { NO_ANSWER, relayUrl } from '../preview/routes';
import { imageFiles } from './imageFiles';
import { switches } from './switches';

/** The phone's own transport, sent through the relay. */
const transport: HttpTransport = async request => {
  const answer = await phoneTransport({ ...request, url: relayUrl({ url: request.url }) });
  if (answer.status === NO_ANSWER) throw new Error(answer.body);
  return { ...answer, url: new URL(answer.url).searchParams.get('url') ?? '' };
};

function browserConnectivity(): Connectivity {
  const isOnline = () => navigator.onLine && !switches.getState().airplaneMode;
  const online = createStore(isOnline);
  const update = () => online.setState(isOnline());
  addEventListener('online', update);
  addEventListener('offline', update);
  switches.subscribe(update);
  return { isOnline: online.getState, onChange: online.subscribe };
}

export type PreviewServices = ReturnType<typeof previewServices>;

export function previewServices() {
  const basics = {
    storage: openStorage('rackpocket'),
    clock: createMovableClock(switches.getState().clockOffset),
    connectivity: browserConnectivity(),
  };
  const billing = createLocalBilling(basics);
  billing.setMode(switches.getState().storeMode);
  switches.subscribe(({ storeMode }) => billing.setMode(storeMode));

  return {
    ...basics,
    billing,
    // A browser has no keychain, so tokens get a database of their own.
    secrets: openStorage('preview-keychain'),
    transport,
    imageFiles,
    setColorScheme(choice) {
      document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
    },
    clipboard: {
      read: () => navigator.clipboard.readText(),
      write: text => void navigator.clipboard.writeText(text).catch(console.warn),
    },
  } satisfies Services;
}
