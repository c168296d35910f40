/** `npm run dev`: the stand-in NetBox and the browser preview. */
import { parseArgs } from 'node:util';
import { demoNetwork } from './netbox/demo';
import { LOGINS } from './netbox/logins';
import { loadRecording } from './netbox/recording';
import { startStandIn } from './netbox/server';
import { startPreview } from './preview/server';

async function start() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      'netbox-port': { type: 'string', default: '8443' },
      data: { type: 'string' },
    },
  });
  const data = values.data ? loadRecording(values.data) : demoNetwork();
  const standIn = await startStandIn({ data, port: Number(values['netbox-port']) });
  const preview = await startPreview({ standIn, port: Number(values.port) });

  console.log(`\nPreview      ${preview.url}\nServer URL   ${standIn.url}\n\nTest tokens`);
  for (const [name, { token, about }] of Object.entries(LOGINS)) {
    console.log(`  ${name.padEnd(14)} ${token}  ${about}`);
  }
}

start().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  console.error('Usage: npm run dev -- [--port N] [--netbox-port M] [--data DIR]');
  process.exit(1);
});
