/** Checks what can be checked of the native code without Xcode or the Android SDK. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULE = 'modules/store-billing';
const LANGUAGES: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };
const NOT_OURS = ['build', 'Pods', 'DerivedData', '.gradle', '.cxx'];

/** Where codegen declares the module's methods, and how the native code implements one. */
const PLATFORMS = {
  ios: {
    spec: { file: 'StoreBillingSpec.h', method: /^- \(void\)(?!emit|setEventEmitter)(\w+)/gm },
    code: { file: 'Module.mm', method: /^- \(void\)(\w+)/gm },
  },
  android: {
    spec: { file: 'Spec.java', method: /abstract void (\w+)/g },
    code: { file: 'Module.kt', method: /override fun (\w+)/g },
  },
};

const reactNative = (...args: string[]) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });

function filesIn(folder: string, skipped: string[] = []): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return path;
    return skipped.includes(entry.name) ? [] : filesIn(path, skipped);
  });
}

function methodsIn(folder: string, { file, method }: { file: string; method: RegExp }) {
  return filesIn(folder)
    .filter(path => path.endsWith(file))
    .flatMap(path => [...readFileSync(path, 'utf8').matchAll(method)].map(([, name]) => name));
}

/** The parser recovers from a fault with an ERROR node, or by making up a token that has no text. */
function syntaxFaults(node: SgNode): SgNode[] {
  const children = node.children();
  const madeUp = children.length === 0 && node.text() === '';
  return node.kind() === 'ERROR' || madeUp ? [node] : children.flatMap(syntaxFaults);
}

const linked = JSON.parse(reactNative('config')).dependencies['store-billing']?.platforms;

for (const [platform, { spec, code }] of Object.entries(PLATFORMS)) {
  assert(linked?.[platform], `Autolinking does not find ${MODULE} on ${platform}`);

  const output = `build/codegen/${platform}`;
  rmSync(output, { recursive: true, force: true });
  const library = ['--source', 'library', '--path', MODULE];
  reactNative('codegen', ...library, '--platform', platform, '--outputPath', output);
  const declared = methodsIn(output, spec);
  assert(declared.length > 0, `Codegen made no spec for ${platform}`);
  const implemented = methodsIn(`${MODULE}/${platform}`, code);
  const missing = declared.filter(name => !implemented.includes(name));
  assert(missing.length === 0, `The ${platform} module lacks ${missing.join(', ')}`);
  console.log(`${platform}: autolinked, and has the ${declared.length} methods of its spec`);
}

registerDynamicLanguage({ swift, kotlin });
for (const path of ['modules', 'ios', 'android'].flatMap(folder => filesIn(folder, NOT_OURS))) {
  const language = LANGUAGES[extname(path)];
  if (!language) continue;
  const faults = syntaxFaults(parse(language, readFileSync(path, 'utf8')).root());
  const lines = faults.map(fault => fault.range().start.line + 1);
  assert(faults.length === 0, `${path} does not parse at line ${lines.join(', ')}`);
  console.log(`${path} parses`);
}
