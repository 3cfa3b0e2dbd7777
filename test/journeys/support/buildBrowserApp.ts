import path from 'node:path';

/** A production build of the browser entry. */
export const buildBrowserApp = async (outDir: string) => {
  const {build} = await import('vite');
  await build({
    configFile: path.join(__dirname, '../../../dev/browser/vite.config.mts'),
    logLevel: 'warn',
    build: {outDir, emptyOutDir: false},
  });
};
