import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = {'.js': 'jsx'}; // some RN libraries ship JSX in .js files

// Reanimated's hooks require the worklets Babel plugin, as they do under Metro.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: [
        /node_modules\/(react-native-(gesture-handler|reanimated|worklets)|@gorhom\/bottom-sheet)\/.*\.js$/,
        /src\/components\/\w+\.tsx$/,
      ],
      code: /worklet['"]|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const out = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: out.code, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [react(), worklets],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [worklets],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes, checks: {pluginTimings: false}},
  },
  server: {host: '127.0.0.1'},
}));
