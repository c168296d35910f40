import { useEffect, useRef, useState } from 'react';
import { createClient, type Client, type Credentials } from '../../../netbox/client';
import { identify, type ConnectionStep } from '../../../netbox/connection/identity';
import { asFailure, failedWith, type Failure } from '../../../netbox/failure';
import { useServices } from '../../../shared/services';

export interface TestProgress {
  /** The steps that have passed, each with what it found. */
  passed: Partial<Record<ConnectionStep, string>>;
  failure?: Failure;
}

/** Tries an address and a token. Leaving the screen ends the test. */
export function useConnectionTest() {
  const services = useServices();
  const client = useRef<Client>(undefined);
  const [progress, setProgress] = useState<TestProgress>();

  const stop = () => client.current?.close();
  useEffect(() => stop, []);

  /** Gives the server's and the user's identity, or nothing where a step failed. */
  async function run(credentials: Credentials) {
    client.current = createClient(credentials, services);
    let passed: TestProgress['passed'] = {};
    setProgress({ passed });
    try {
      return await identify(client.current, {
        onPassed(step, finding = '') {
          passed = { ...passed, [step]: finding };
          setProgress({ passed });
        },
      });
    } catch (error) {
      const failure = asFailure(error);
      setProgress(failedWith(failure, 'cancelled') ? undefined : { passed, failure });
      return undefined;
    }
  }

  return { progress, run, stop, reset: () => setProgress(undefined) };
}
