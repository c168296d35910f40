import { recordsOf, type Dataset } from '../netbox/dataset';
import { demoNetwork } from '../netbox/demo';
import { loadRecording } from '../netbox/recording';
import { checkBookmarks } from './bookmarks';
import { checkComputed } from './computed';
import { checkCoverage } from './coverage';
import { connectPhone } from './phone';
import { checkPictures } from './pictures';
import { checkReading, type Reach } from './reading';
import { checkExchanges, checkQueries } from './replay';
import { checkRequests } from './requests';
import type { Checks } from './result';
import { checkSecrets } from './secrets';
import { checkShapes } from './shapes';
import { serve } from './standIn';

const allOf = (data: Dataset): Reach => ({
  types: Object.keys(data.endpoints).filter(type => recordsOf(data, type).length > 0),
  mostPages: Infinity,
  recordsOf: type => recordsOf(data, type).map(({ id }) => ({ type, id })),
  follow: found => found,
  isLimited: false,
});

/** Holds the app, the demo network and the stand-in against a recording of a real NetBox. */
export async function* checkRecording(folder: string): Checks {
  const real = await serve(loadRecording(folder));
  const phone = await connectPhone(real.credentials, real.agent);
  yield 'The app on the recording';
  yield* checkReading(phone, allOf(real.data));
  yield* checkComputed(phone.api, real.data, folder);
  yield checkCoverage(phone.api, real.data);
  yield* await checkPictures(phone.api, folder);
  yield checkBookmarks(phone);
  phone.close();
  yield* checkSecrets(real, phone);

  const demo = await serve(demoNetwork());
  const demoPhone = await connectPhone(demo.credentials, demo.agent);
  yield 'The demo network';
  yield* checkShapes(demo.data, real.data);
  yield* checkReading(demoPhone, allOf(demo.data));
  demoPhone.close();
  await demo.close();

  const sent = [...real.requests, ...demo.requests].map(request => request.url);
  yield* checkRequests(sent, real.data, folder);

  yield 'The stand-in';
  yield checkQueries(real, folder);
  yield checkExchanges(folder);
  await real.close();
}
