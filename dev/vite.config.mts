import path from 'node:path';
import { defineConfig } from 'vite';
import { createPhoneNetwork } from './preview/phoneNetwork.mts';
import { createWorkletsPlugin } from './preview/workletsPlugin.mts';

const devDirectory = import.meta.dirname;
const cacheDirectory = path.join(devDirectory, '../.cache');

// React Native libraries ship their browser builds as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// They also ship JSX in `.js` files and import names that react-native-web lacks.
const libraryOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
  checks: { moduleLevelDirective: false },
} as const;

export default defineConfig(({ mode }) => {
  const workletsPlugin = createWorkletsPlugin(
    path.join(cacheDirectory, 'worklets'),
  );
  const phoneNetwork = createPhoneNetwork(
    process.env.SERVER_URL ?? 'http://127.0.0.1:8080',
  );
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
  };

  return {
    root: devDirectory,
    cacheDir: path.join(cacheDirectory, 'vite'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin, phoneNetwork],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      // Without `jsnext:main`, moment and its plug-ins share one instance, as in Metro.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(cacheDirectory, 'preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...libraryOptions,
        input: ['index.html', 'phone.html'].map(name =>
          path.join(devDirectory, name),
        ),
      },
    },
  };
});
