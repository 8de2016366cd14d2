import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

const dependencyOptions = {
  // React Native libraries publish JSX in .js files.
  moduleTypes: {'.js': 'jsx' as const},
  // expo-modules-core re-exports four types as if they were values.
  shimMissingExports: true,
};

const define = {
  global: 'globalThis',
  // When true, Expo opens WebSockets to Metro. Vite never answers those handshakes, and the
  // browser queues the app's own socket behind them. React's warnings follow NODE_ENV instead.
  __DEV__: 'false',
  'process.env.EXPO_OS': '"web"',
};

export default defineConfig({
  appType: 'mpa',
  clearScreen: false,
  plugins: [react()],
  server: {warmup: {clientFiles: ['src/browser/PreviewApp.tsx']}},
  define,
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    rolldownOptions: {
      ...dependencyOptions,
      resolve: {extensions},
      transform: {define},
    },
  },
  build: {
    assetsDir: 'preview',
    reportCompressedSize: false,
    rolldownOptions: dependencyOptions,
  },
});
