import {fileURLToPath} from 'node:url';

import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

const folder = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

// Libraries keep their browser builds in .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: folder('./preview'),
  cacheDir: folder('../node_modules/.vite'),
  plugins: [svgr({include: '**/*.svg'})],
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {
    extensions,
    alias: {
      '@': folder('../src'),
      '@test': folder('../test'),
      'react-native': 'react-native-web',
    },
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: '127.0.0.1'},
});
