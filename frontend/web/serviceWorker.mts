import type { PluginOption } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { light } from '../src/theme/colors.ts';

/** Keeps the app's own files, so that it starts offline. It never answers for the server. */
export const serviceWorker: PluginOption = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Respite',
    short_name: 'Respite',
    display: 'standalone',
    theme_color: light.page,
    background_color: light.page,
    icons: [
      { src: '/icon-192.png', sizes: '192x192' },
      { src: '/icon-512.png', sizes: '512x512' },
      { src: '/icon-maskable-512.png', sizes: '512x512', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,png,ttf,woff2}'],
    navigateFallbackDenylist: [/^\/(api|console|demo|metrics|\.well-known)([/?]|$)/],
    // A new version waits until every tab has closed, so that none loses the files it runs on.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
});
