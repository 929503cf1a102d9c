import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

/** Libraries ship their own browser builds as .web files. */
const WEB_FIRST_EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Runs Reanimated's Babel plugin, as Metro does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      const isScript = /\.[jt]sx?$/.test(filename);
      if (!isScript || !/useAnimatedStyle|['"]worklet['"]/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  };
}

const LIBRARY_OPTIONS = {
  // flash-message ships JSX in .js files.
  moduleTypes: {'.js': 'jsx'},
  // element-dropdown exports three types as if they were values.
  shimMissingExports: true,
} as const;

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../node_modules/.vite',
    plugins: [createWorkletsPlugin()],
    define,
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: WEB_FIRST_EXTENSIONS,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        plugins: [createWorkletsPlugin()],
        resolve: {extensions: WEB_FIRST_EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: LIBRARY_OPTIONS,
    },
  };
});
