import { themes, type Tone } from '.';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0.05);
}

const contrast = ([ink, ground]: string[]) =>
  Math.exp(Math.abs(Math.log(luminance(ink!) / luminance(ground!))));

test.each(Object.entries(themes))(
  'text keeps a contrast of 4.5 in the %s theme',
  (_, { colors, tints, gradients }) => {
    const tones = Object.keys(tints) as Tone[];
    const surfaces = [colors.page, colors.inset, colors.card];
    const pairs = [
      ...tones.flatMap((tone) =>
        [...surfaces, tints[tone]].map((ground) => [colors[tone], ground]),
      ),
      ...[...surfaces, ...Object.values(tints)].flatMap((ground) => [
        [colors.text, ground],
        [colors.secondary, ground],
      ]),
      ...[...tones.map((tone) => colors[tone]), ...gradients.button].map((fill) => [
        colors.onBrand,
        fill,
      ]),
      ...gradients.signature.map((fill) => [colors.white, fill]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
