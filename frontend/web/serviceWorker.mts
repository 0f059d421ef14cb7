import type { PluginOption } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** Keeps the app's own files, so that it starts offline. It never answers for the server. */
export const serviceWorker: PluginOption = VitePWA({
  injectRegister: 'script-defer',
  manifest: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,png,ttf,woff2,webmanifest}'],
    navigateFallbackDenylist: [/^\/(api|console|demo|metrics|\.well-known)([/?]|$)/],
    // A new version waits until every tab has closed, so that none loses the files it runs on.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
});
