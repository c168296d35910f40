import { demoNetwork } from '../../dev/netbox/demo';
import { startStandIn } from '../../dev/netbox/server';

const running = [];
afterEach(() => Promise.all(running.splice(0).map(standIn => standIn.close())));

/** A stand-in on a demo network of its own, which the test may change. It ends with the test. */
export async function newNetBox(options = {}) {
  const standIn = await startStandIn({ data: options.data ?? demoNetwork(), ...options });
  running.push(standIn);
  return standIn;
}
