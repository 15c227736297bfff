import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_COLORS, LIGHT_COLORS, SHELTER_SIGN_COLORS } from '@/theme/colors';

const findPairsBelow = (minRatio, pairs) =>
  pairs.filter(([a, b]) => getContrastRatio(a, b) < minRatio);
const combineColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each([LIGHT_COLORS, DARK_COLORS])('$scheme theme', (colors) => {
  const tones = Object.values(colors.tones);
  const surfaces = [colors.page, colors.card, colors.tint];

  test('every text colour has a contrast of 4.5 on its surfaces', () => {
    const pairs = [
      ...combineColors(
        [colors.text, colors.mutedText, colors.primary],
        [...surfaces, ...tones.map((tone) => tone.background)],
      ),
      ...combineColors(
        [colors.inverseText],
        [colors.action, colors.primary, ...tones.map((tone) => tone.text)],
      ),
      ...tones.flatMap((tone) => combineColors([tone.text], [...surfaces, tone.background])),
      [SHELTER_SIGN_COLORS.symbol, SHELTER_SIGN_COLORS.ground],
    ];
    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('control outlines have a contrast of 3', () => {
    expect(findPairsBelow(3, combineColors([colors.controlBorder], surfaces))).toEqual([]);
  });
});
