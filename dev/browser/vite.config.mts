import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// The libraries' own web files come first.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated learns from this plugin which values an animation depends on. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//},
      code: /from ['"]react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
});

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  plugins: [react(), worklets()],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: {extensions},
      plugins: [worklets()],
    },
  },
  build: {
    // A failed journey then shows real names in its stack trace.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'phone.html'].map(page =>
        path.join(import.meta.dirname, page),
      ),
    },
  },
}));
