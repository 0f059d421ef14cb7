import type { PluginOption } from 'vite';

export const serviceWorker: PluginOption = [];
