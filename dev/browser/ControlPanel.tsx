import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { momentText } from '../../src/shared/format';
import type { StoreMode } from '../billing';
import type { Behaviour, Fault } from '../netbox/behaviour';
import { LOGINS } from '../netbox/logins';
import { STAND_IN_PATH } from '../preview/routes';
import type { PreviewServices } from './services';
import { switches } from './switches';

const DAY_MS = 24 * 60 * 60 * 1000;

const STORE_MODES: Record<string, StoreMode> = {
  works: 'works',
  'buyer cancels': 'cancel',
  'payment fails': 'fail',
  'waits for approval': 'approval',
  'lacks a plan': 'planMissing',
  'is offline': 'offline',
  'never answers': 'hang',
};

const FAULTS: Record<string, Fault | null> = {
  none: null,
  ...Object.fromEntries(
    [401, 403, 404, 500].map(status => [`HTTP ${status}`, { kind: 'status', status }]),
  ),
  'proxy’s 502 page': { kind: 'html', status: 502 },
  'Wi-Fi portal': { kind: 'html', status: 200 },
  redirect: { kind: 'redirect', to: '/login/', match: '/api/' },
  'cut-off answer': { kind: 'cutOff' },
  'dropped connection': { kind: 'drop' },
  hang: { kind: 'hang' },
};

const VERSIONS = Object.fromEntries(
  ['4.6.8', '4.7.0-beta1', '4.5.2', '5.0.0'].map(one => [one, one]),
);
const DELAYS = { none: 0, '0.3 s': 300, '3 s': 3000 };

interface ChoiceProps<T> {
  label: string;
  options: Record<string, T>;
  value: T;
  onChange(value: T): void;
}

function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <label>
      {label}{' '}
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}
      >
        {Object.entries(options).map(([name, option]) => (
          <option key={name} value={JSON.stringify(option)}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

function StandInControls({ clipboard }: Pick<PreviewServices, 'clipboard'>) {
  const [standIn, setStandIn] = useState<{ url: string; behaviour: Behaviour }>();
  const change = (changes: Partial<Behaviour>) =>
    void fetch(STAND_IN_PATH, { method: 'POST', body: JSON.stringify(changes) })
      .then(answer => answer.json())
      .then(setStandIn);
  useEffect(() => change({}), []);
  if (!standIn) return null;

  const { fault, version, delayMs } = standIn.behaviour;
  return (
    <>
      <h2>Stand-in NetBox</h2>
      <p>
        <button aria-label="Copy the address" onClick={() => clipboard.write(standIn.url)}>
          Copy
        </button>{' '}
        <code>{standIn.url}</code>
      </p>
      <p>
        <Choice
          label="Fault"
          options={FAULTS}
          value={fault}
          onChange={next => change({ fault: next })}
        />
        <Choice
          label="Delay"
          options={DELAYS}
          value={delayMs}
          onChange={next => change({ delayMs: next })}
        />
        <Choice
          label="Reports"
          options={VERSIONS}
          value={version}
          onChange={next => change({ version: next })}
        />
      </p>
      <h2>Test tokens</h2>
      {Object.entries(LOGINS).map(([name, { token, about }]) => (
        <p key={name} className="token">
          <button aria-label={`Copy ${name}`} title={token} onClick={() => clipboard.write(token)}>
            Copy
          </button>{' '}
          <code>{name}</code> {about}
        </p>
      ))}
    </>
  );
}

/** Stands beside the phone in a wide window. */
export function ControlPanel({ services }: { services: PreviewServices }) {
  const { billing, clock } = services;
  const { storeMode, airplaneMode } = useStore(switches);

  function moveClock(milliseconds: number) {
    clock.move(milliseconds);
    switches.setState({ clockOffset: clock.offset() });
    // Whoever changes a phone's clock then comes back to the app.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <>
      <StandInControls clipboard={services.clipboard} />
      <h2>Local billing</h2>
      <p>
        <Choice
          label="The store"
          options={STORE_MODES}
          value={storeMode}
          onChange={next => switches.setState({ storeMode: next })}
        />
      </p>
      <p>
        <button onClick={billing.approve}>Approve</button>
        <button onClick={billing.lapse}>Lapse</button>
        <button onClick={billing.refund}>Refund</button>
        <button onClick={billing.spendTrial}>Use up the trial</button>
      </p>
      <h2>Phone</h2>
      <p>
        <label>
          <input
            type="checkbox"
            checked={airplaneMode}
            onChange={() => switches.setState({ airplaneMode: !airplaneMode })}
          />{' '}
          Airplane mode
        </label>
      </p>
      <p>
        <button onClick={() => moveClock(-DAY_MS)}>−1 day</button>
        <button onClick={() => moveClock(DAY_MS)}>+1 day</button>
        <button onClick={() => moveClock(7 * DAY_MS)}>+7 days</button>
        <button onClick={() => moveClock(-clock.offset())}>Today</button>
        {momentText(clock.now())}
      </p>
    </>
  );
}
