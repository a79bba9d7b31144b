import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship browser variants of their own files. The app has none.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

/** React Native projects write JSX in `.js` files, which Vite reads as plain. */
const parseJsAsJsx = () => ({
  name: 'parse-js-as-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
});

export default defineConfig({
  root: resolvePath('.'),
  plugins: [parseJsAsJsx()],
  define: {global: 'globalThis', __DEV__: 'true'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    entries: ['index.html', 'phone/index.html'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
  server: {host: '127.0.0.1', fs: {allow: [resolvePath('../..')]}},
});
