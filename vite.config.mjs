import { defineConfig, transformWithOxc } from 'vite';

const { API_PORT = 8000, PREVIEW_PORT = 5173 } = process.env;
const API_PATHS = '^/(health|packs|audio|tutor|entitlement|purchases)\\b';
// The libraries' own browser builds end in .web.js.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];

const jsxInJavaScript = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: `../node_modules/.vite/${PREVIEW_PORT}`,
  plugins: [jsxInJavaScript],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The dependency scan does not see the import that the JSX plugin adds.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  // `vite preview` inherits the host and the proxy.
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: { [API_PATHS]: { target: `http://127.0.0.1:${API_PORT}` } },
  },
  preview: { port: Number(PREVIEW_PORT) },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    // The libraries' 'use client' directives mean nothing without a React server.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
