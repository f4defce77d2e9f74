import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

const PROJECT = fileURLToPath(new URL('../../', import.meta.url));

// Libraries bring their own .web.js files; we have none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

export const viteConfig = mode => ({
  configFile: false,
  envDir: false,
  mode,
  root: import.meta.dirname,
  cacheDir: `${PROJECT}node_modules/.vite`,
  logLevel: 'error',
  plugins: [jsxInJsFiles],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: { fs: { allow: [PROJECT] } },
});
