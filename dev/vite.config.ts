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

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.EXPO_OS': '"web"',
  };
  return {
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
  };
});
