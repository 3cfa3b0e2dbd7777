import type {FontWeight} from './fonts';

/** The app's light text colours, which stay dark in greyscale. */
export const colors = {
  ink: '#1D1A49',
  muted: '#615F85',
  brand: '#7A3FD8',
  success: '#3F6B00',
  warning: '#9A4B00',
  danger: '#C41616',
  rule: '#CFCDE2',
  panel: '#F7F6FB',
  paper: '#FFFFFF',
};

/** Sizes are in points. */
export type TextStyle = {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
};

export const textStyles = {
  overline: {size: 11, lineHeight: 16, weight: 600, color: colors.brand},
  title: {size: 22, lineHeight: 30, weight: 600, color: colors.ink},
  subtitle: {size: 13, lineHeight: 20, weight: 400, color: colors.ink},
  heading: {size: 13, lineHeight: 20, weight: 600, color: colors.ink},
  body: {size: 10, lineHeight: 14, weight: 400, color: colors.ink},
  strong: {size: 10, lineHeight: 14, weight: 600, color: colors.ink},
  muted: {size: 10, lineHeight: 14, weight: 400, color: colors.muted},
  caption: {size: 8.5, lineHeight: 12, weight: 400, color: colors.muted},
  columnTitle: {size: 8.5, lineHeight: 12, weight: 600, color: colors.muted},
} as const satisfies Record<string, TextStyle>;
