import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

const workletsPackage: { version: string } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

const SCRIPT_FILES = /\.[jt]sx?$/;
const UNRELATED_PACKAGES =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/|@gorhom\/)/;
const WORKLET_USAGE =
  /worklet|reanimated|Gesture\.|useAnimated|useDerivedValue/;

/** Applies the Babel transform that Metro applies to worklets, with a disk cache. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: SCRIPT_FILES, exclude: UNRELATED_PACKAGES },
        code: WORKLET_USAGE,
      },
      async handler(source, filename) {
        const cacheKey = createHash('sha256')
          .update(workletsPackage.version + filename + source)
          .digest('hex');
        const cachePath = path.join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          const result = await transformAsync(source, {
            filename,
            babelrc: false,
            configFile: false,
            retainLines: true,
            parserOpts: {
              plugins: filename.endsWith('.ts')
                ? ['typescript']
                : ['typescript', 'jsx'],
            },
            plugins: [
              ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
            ],
          });
          writeFileSync(cachePath, result?.code ?? source);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
