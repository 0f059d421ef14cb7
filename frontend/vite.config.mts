import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { iconFont } from './web/iconFont.mts';
import { serviceWorker } from './web/serviceWorker.mts';

const root = import.meta.dirname;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Without it, Reanimated cannot see what an animation depends on, and silently does nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /frontend\/src\//, code: /react-native-(reanimated|gesture-handler)/ },
    async handler(code, filename) {
      const options = { filename, cwd: root, configFile: false, babelrc: false };
      const plugins = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]];
      return (await transformAsync(code, { ...options, plugins }))?.code;
    },
  },
};

export default defineConfig({
  root,
  plugins: [iconFont(`${root}/src`), worklets, serviceWorker],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
  },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    // Several React Native libraries publish JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
  },
});
