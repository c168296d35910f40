/** Bundles both phone entries for both platforms into build/, and compiles them for Hermes. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const ENTRIES = { release: 'index.js', debug: 'dev/phone.tsx' };
const HERMESC: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const run = (program: string, args: string[]) =>
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

/** Gives the files that went in. The options are those of a native release build. */
function bundle(entry: string, platform: string, folder: string): string[] {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    ...['node_modules/react-native/cli.js', 'bundle', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entry, '--platform', platform, '--assets-dest', folder],
    ...['--bundle-output', `${folder}/main.jsbundle`, '--sourcemap-output', `${folder}/main.map`],
  ]);
  const { sources } = JSON.parse(readFileSync(`${folder}/main.map`, 'utf8'));
  return sources.map((path: string) => relative('.', path));
}

/** Gives a line for the log. */
function compile(folder: string): string {
  const machine = `${process.platform}-${process.arch}`;
  if (!HERMESC[machine]) return `NOT compiled, as Hermes ships no compiler for ${machine}`;
  const bytecode = `${folder}/main.hbc`;
  const options = ['-emit-binary', '-O', '-w', '-out', bytecode, `${folder}/main.jsbundle`];
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[machine]}`, options);
  return `${bytecode}, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`;
}

for (const [kind, entry] of Object.entries(ENTRIES)) {
  for (const platform of ['ios', 'android']) {
    const folder = `build/${kind}/${platform}`;
    const fromDev = bundle(entry, platform, folder).filter(path => path.startsWith(`dev${sep}`));
    if (kind === 'release') {
      assert(fromDev.length === 0, `The ${platform} release bundle holds ${fromDev.join(', ')}`);
    } else {
      assert(fromDev.length > 0, `The search for files from dev/ misses even ${entry}`);
    }
    console.log(`${entry} for ${platform}: ${compile(folder)}`);
  }
}
