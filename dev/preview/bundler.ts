import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

const ANIMATION_LIBRARIES = /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/;

/** Without this Babel plugin a production build shows no error, and gestures do nothing. */
const worklets = (filter: { id: RegExp; code?: RegExp }): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter,
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
});

/** Bundles the app for a browser. `react-native` is the only module that it replaces. */
export const bundlerConfig = (mode: 'development' | 'production'): InlineConfig => ({
  configFile: false,
  mode,
  root: resolve('dev/browser'),
  publicDir: resolve('assets'),
  logLevel: 'error',
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  plugins: [
    worklets({ id: ANIMATION_LIBRARIES }),
    worklets({ id: /\.tsx?$/, code: /react-native-(gesture-handler|reanimated)|'worklet'/ }),
  ],
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [worklets({ id: ANIMATION_LIBRARIES })] },
  },
  build: { emptyOutDir: true },
});
