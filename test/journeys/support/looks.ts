import type {Phone} from './phone';

/** The phones on which each screen is checked for accessibility. */
export const looks = Object.entries({
  light: {},
  dark: {dark: true},
  large: {width: 320, height: 640, textScale: 2, reducedMotion: true},
});

export const inspect = async (phone: Phone, screenshotName: string) => {
  await phone.screenshot(screenshotName);
  await phone.expectAccessible();
};
