/** `npm run check:netbox`: holds the app against a recording of NetBox, or against a server. */
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { build } from 'vite';
import { bundlerConfig } from '../preview/bundler';
import type * as live from './live';
import type * as recorded from './recorded';
import { resultText } from './result';

const BUILD = '.local/check';
const USAGE = `Usage:
  npm run check:netbox -- --data DIR
      Holds the stand-in and the app against a recording.
  NETBOX_URL=https://… NETBOX_TOKEN=nbt_… npm run check:netbox
      Reads a sample of that server through the app's own code, and writes nothing.
      For a company CA, set NODE_EXTRA_CA_CERTS too.`;

/** The app imports `react-native`, so Node can load it only with the preview's alias. */
async function load<Module>(name: string) {
  const { alias } = bundlerConfig('production').resolve ?? {};
  await build({
    configFile: false,
    logLevel: 'error',
    resolve: { alias },
    // The stand-in's own libraries are left to Node.
    ssr: { noExternal: true, external: ['selfsigned', '@resvg/resvg-js'] },
    build: { ssr: `dev/check/${name}.ts`, outDir: BUILD, emptyOutDir: false },
  });
  return import(pathToFileURL(resolve(BUILD, `${name}.mjs`)).href) as Promise<Module>;
}

async function chosenChecks() {
  // Not strict, as its errors quote the argument, which may be a token.
  const { values } = parseArgs({ options: { data: { type: 'string' } }, strict: false });
  const { NETBOX_URL: url, NETBOX_TOKEN: token } = process.env;
  if (typeof values.data === 'string') {
    return (await load<typeof recorded>('recorded')).checkRecording(values.data);
  }
  if (!url || !token || process.argv.length > 2) throw new Error(USAGE);
  return (await load<typeof live>('live')).checkServer({ url, token });
}

async function run() {
  let misses = 0;
  for await (const step of await chosenChecks()) {
    console.log(typeof step === 'string' ? `\n${step}` : resultText(step));
    if (typeof step !== 'string') misses += step.misses.length;
  }
  console.log(`\nMisses: ${misses}`);
  process.exitCode = misses > 0 ? 1 : 0;
}

run().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
