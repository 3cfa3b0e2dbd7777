import {darkTheme, lightTheme} from './theme';

const channelsOf = hex =>
  hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

const laidOver = (top, ground) => {
  const [red, green, blue, alpha = 1] = channelsOf(top);
  return [red, green, blue].map(
    (channel, index) =>
      channel * alpha + channelsOf(ground)[index] * (1 - alpha),
  );
};

const luminanceOf = channels => {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrastOf = ([text, ground, beneath = ground]) => {
  const levels = [channelsOf(text), laidOver(ground, beneath)].map(
    channels => luminanceOf(channels) + 0.05,
  );
  return Math.max(...levels) / Math.min(...levels);
};

const each = (texts, grounds) =>
  texts.flatMap(text => grounds.map(ground => [text, ground]));

test('the contrast formula gives the known figures', () => {
  expect(contrastOf(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrastOf(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'all text in the %s theme has a contrast of 4.5',
  (_, {colors, tones, badges, gradients}) => {
    const hues = Object.values(tones);
    const pairs = [
      ...each(
        [colors.ink, colors.muted, ...hues.map(hue => hue.text)],
        [
          colors.page,
          colors.card,
          colors.field,
          colors.track,
          ...hues.map(hue => hue.tint),
        ],
      ),
      ...hues.flatMap(hue => each([hue.text, colors.muted], [hue.shade])),
      ...badges.flatMap(hue => each([hue.text], [hue.tint, hue.shade])),
      ...each([colors.onGradient], gradients.button),
      [colors.onSolid, colors.onGradient],
      ...[...gradients.header, ...gradients.hero].map(stop => [
        colors.onGradient,
        colors.panel,
        stop,
      ]),
      ...each(
        [colors.card],
        [colors.ink, tones.danger.text, tones.accent.text],
      ),
    ];
    expect(pairs.filter(pair => contrastOf(pair) < 4.5)).toEqual([]);
    expect(badges).toHaveLength(8);
  },
);
