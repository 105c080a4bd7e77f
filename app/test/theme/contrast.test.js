import { palettes } from '../../src/theme/palettes';

const luminance = hex => {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (first, second) => {
  const levels = [first, second].map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

const pairs = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

const below = (ratio, colorPairs) =>
  colorPairs.filter(([ink, ground]) => contrast(ink, ground) < ratio);

test('the measure agrees with WCAG on black and grey against white', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('%s', (_name, { colors, tones }) => {
  const allTones = Object.values(tones);

  test('text keeps 4.5:1 on every surface and tint', () => {
    const inks = [colors.text, colors.muted, colors.accent];
    const surfaces = [colors.page, colors.card, colors.input];
    const everyInk = [...inks, ...allTones.map(tone => tone.text)];
    const everyGround = [...surfaces, ...allTones.map(tone => tone.tint)];
    expect(below(4.5, pairs(everyInk, everyGround))).toEqual([]);
  });

  test('text keeps 4.5:1 on primary and on every fill', () => {
    const onPrimary = pairs(
      [colors.onPrimary, colors.onPrimaryMuted],
      [colors.primary, colors.primaryDeep],
    );
    const onFills = allTones.map(tone => [tone.onFill, tone.fill]);
    expect(below(4.5, [...onPrimary, ...onFills])).toEqual([]);
  });

  test('the outline of a field keeps 3:1', () => {
    const grounds = [colors.page, colors.card];
    expect(below(3, pairs([colors.outline], grounds))).toEqual([]);
  });
});
