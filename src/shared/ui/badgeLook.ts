import type {Theme} from '../theme/theme';

// Hermes has no Intl.Segmenter. This matches a flag, a whole emoji, or a letter
// or digit with its marks.
const CHARACTER =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*|[\p{L}\p{N}]\p{M}*/gu;

/** Each corner, clockwise from the top left, is round (o) or tight (x). */
const SHAPES =
  'xxxx oooo xoxo oxox ooxo xooo ooox oxoo ooxx xxoo oxxo xoox oxxx xoxx xxox xxxo'.split(
    ' ',
  );

export const initialsOf = (name: string): string =>
  (name.toUpperCase().match(CHARACTER) ?? [...name]).slice(0, 2).join('');

type BadgeLook = {
  hue: Theme['badges'][number];
  /** The four radii, clockwise from the top left. */
  corners: number[];
};

/** Neighbours differ in both hue and shape, and no pair comes twice in 128. */
export const badgeLookOf = (
  badge: number,
  hues: Theme['badges'],
  size: number,
): BadgeLook => {
  const hue = badge % hues.length;
  const shape =
    SHAPES[(hue + Math.floor(badge / hues.length)) % SHAPES.length] ?? '';
  return {
    hue: hues[hue] ?? hues[0],
    corners: [...shape].map(corner => size * (corner === 'o' ? 0.5 : 0.28)),
  };
};
