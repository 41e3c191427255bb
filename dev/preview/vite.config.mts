import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig, type ProxyOptions } from 'vite';

import { REDIRECT_HEADER, WEB_VIEW_PROXY_PATH } from './webViewProxy.mts';

const apiOrigin = `http://${process.env.API_HOST ?? '127.0.0.1'}:${process.env.API_PORT ?? 8000}`;
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// React Native libraries publish their browser code as `.web.*` files, and JSX in `.js` files.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [...baseExtensions.map((name) => `.web${name}`), ...baseExtensions, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

// `fetch` hides the target of a redirect, so the proxy reports it in a header of a 200 response.
const webViewProxy: ProxyOptions = {
  target: apiOrigin,
  changeOrigin: true,
  rewrite: (path) => path.slice(WEB_VIEW_PROXY_PATH.length),
  configure(proxy) {
    proxy.on('proxyRes', (response) => {
      if (response.headers.location === undefined) return;
      response.headers[REDIRECT_HEADER] = response.headers.location;
      response.statusCode = 200;
    });
  },
};

const workletsOptions = {
  plugins: ['react-native-worklets/plugin'],
  include: [
    /\/libs\/mobile\/(ui|screens)\/.*\.tsx?$/,
    /\/node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/,
  ],
  // The default excludes node_modules.
  exclude: [],
};

export default defineConfig(({ mode }) => {
  const globals = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };
  return {
    // One cache per port: concurrent previews would invalidate each other's dependencies.
    cacheDir: `../../node_modules/.vite/preview-${port}`,
    plugins: [react(), babel(workletsOptions)],
    define: { ...globals, 'import.meta.env.API_ORIGIN': JSON.stringify(apiOrigin) },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define: globals },
        plugins: [babel(workletsOptions)],
      },
    },
    build: {
      outDir: `../../build/preview-${port}`,
      emptyOutDir: true,
      // Failing tests report readable stack traces.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // pdf.js requests its assets by their original names.
      assetsInlineLimit: 0,
      rolldownOptions: { moduleTypes, output: { assetFileNames: 'assets/[name][extname]' } },
    },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { [WEB_VIEW_PROXY_PATH]: webViewProxy },
    },
    preview: { port },
    clearScreen: false,
  };
});
