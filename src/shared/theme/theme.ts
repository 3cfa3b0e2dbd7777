export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** `text` reads on `tint`, on `shade` and on every surface. `fill` is for shapes. */
type Hue = {tint: string; shade: string; text: string};

export type Theme = {
  isDark: boolean;
  colors: {
    ink: string;
    muted: string;
    page: string;
    card: string;
    /** Inputs, dividers and the cap of a day's card. */
    field: string;
    track: string;
    backdrop: string;
    /** Under small text on a gradient. */
    panel: string;
    onGradient: string;
    /** Text on a button whose background is `onGradient`. */
    onSolid: string;
  };
  tones: Record<Tone, Hue & {fill: string}>;
  badges: readonly [Hue, ...Hue[]];
  gradients: Record<
    'header' | 'hero' | 'button',
    readonly [string, ...string[]]
  >;
};

export const sizes = {
  gutter: 12,
  cardPadding: 20,
  cardGap: 16,
  cardRadius: 28,
  /** Sheets, banners, buttons and inputs. */
  radius: 24,
  /** The least width and height of anything that can be tapped. */
  target: 48,
} as const;

export const typography = {
  display: {fontSize: 40, lineHeight: 48, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  caption: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  captionStrong: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
} as const;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ink: '#1D1A49',
    muted: '#615F85',
    page: '#F7F6FB',
    card: '#FFFFFF',
    field: '#F1F0F9',
    track: '#E8E7F2',
    backdrop: '#1D1A49',
    panel: '#1D1A498C',
    onGradient: '#FFFFFF',
    onSolid: '#3F6B00',
  },
  tones: {
    neutral: {
      fill: '#8684A8',
      tint: '#EDECF5',
      shade: '#E1E0EE',
      text: '#615F85',
    },
    accent: {
      fill: '#238EEB',
      tint: '#E2F0FC',
      shade: '#D0E7FB',
      text: '#0F66B8',
    },
    success: {
      fill: '#74B700',
      tint: '#EAF4D9',
      shade: '#D9EBB9',
      text: '#3F6B00',
    },
    warning: {
      fill: '#FF8000',
      tint: '#FFEEDC',
      shade: '#FFDBB7',
      text: '#9A4B00',
    },
    danger: {
      fill: '#F52121',
      tint: '#FEE4E4',
      shade: '#FDD7D7',
      text: '#C41616',
    },
  },
  badges: [
    {tint: '#EDF6FE', shade: '#BDDDF9', text: '#0C5AA3'},
    {tint: '#FFF5EB', shade: '#FFD9B3', text: '#8F4500'},
    {tint: '#EBF7F4', shade: '#B0DDD1', text: '#00614D'},
    {tint: '#FBEFFA', shade: '#F0BDEB', text: '#8F1585'},
    {tint: '#F4F9EB', shade: '#D0E7A8', text: '#3A6300'},
    {tint: '#F5F0FE', shade: '#D6C3F8', text: '#5C27B0'},
    {tint: '#FFF9E3', shade: '#F7E391', text: '#6B5500'},
    {tint: '#FEEFF2', shade: '#F9C0CD', text: '#9E1438'},
  ],
  gradients: {
    header: ['#9965ED', '#4DACFF', '#D6BEFF'],
    hero: ['#7A3FD8', '#4DACFF'],
    button: ['#7A3FD8', '#1A6FC9', '#7A3FD8'],
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ink: '#F1F0FB',
    muted: '#B4B2D2',
    page: '#100E24',
    card: '#1C1A38',
    field: '#282649',
    track: '#333057',
    backdrop: '#000000',
    panel: '#100E248C',
    onGradient: '#FFFFFF',
    onSolid: '#3F6B00',
  },
  tones: {
    neutral: {
      fill: '#8684A8',
      tint: '#2C2A4D',
      shade: '#3A385E',
      text: '#B4B2D2',
    },
    accent: {
      fill: '#238EEB',
      tint: '#1D2F58',
      shade: '#1E4173',
      text: '#8CC6FF',
    },
    success: {
      fill: '#74B700',
      tint: '#293A2A',
      shade: '#354D26',
      text: '#AEDD63',
    },
    warning: {
      fill: '#FF8000',
      tint: '#412C2A',
      shade: '#5E3A26',
      text: '#FFBA75',
    },
    danger: {
      fill: '#F52121',
      tint: '#451C35',
      shade: '#5F1D33',
      text: '#FF9E9E',
    },
  },
  badges: [
    {tint: '#1D2F58', shade: '#1E4678', text: '#A9D4FF'},
    {tint: '#412C2A', shade: '#683E22', text: '#FFCB96'},
    {tint: '#17363F', shade: '#11524D', text: '#8FE5CF'},
    {tint: '#3B1E4C', shade: '#612468', text: '#F7B5F0'},
    {tint: '#293A2A', shade: '#3A5422', text: '#C5E88C'},
    {tint: '#2F2458', shade: '#483187', text: '#D6C3FF'},
    {tint: '#3B342E', shade: '#594B21', text: '#F7E391'},
    {tint: '#411D3B', shade: '#6B2142', text: '#FFB8C9'},
  ],
  gradients: {
    header: ['#4D2A94', '#1B5799', '#56438F'],
    hero: ['#41207F', '#1B5799'],
    button: lightTheme.gradients.button,
  },
};
