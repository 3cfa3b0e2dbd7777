import which from 'which';

const usualPlaces = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const chromiumLaunchOptions = () => {
  const {CHROMIUM_PATH} = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : usualPlaces)
    .map(place => which.sync(place, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    console.error(
      `No Chromium or Chrome was found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}.\nInstall one, or set CHROMIUM_PATH to its program.`,
    );
    process.exit(1);
  }
  return {executablePath, args: ['--disable-gpu']};
};
