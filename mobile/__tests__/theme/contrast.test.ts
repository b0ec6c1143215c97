import { GROUND_COLORS } from '../../src/screens/path/art/StageGround';
import { darkColors, lightColors, TONES, type ColorToken } from '../../src/theme/colors';

// WCAG 2.2, definitions of "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'primary', 'accentText', 'error'] as const;
const BACKGROUND_TOKENS = ['background', 'pathBackground', 'surface'] as const;
const COLOR_PAIRS: { foreground: ColorToken; container: ColorToken }[] = [
  ...Object.values(TONES),
  ...TEXT_TOKENS.flatMap(foreground =>
    BACKGROUND_TOKENS.map(container => ({ foreground, container })),
  ),
  { foreground: 'onPrimary', container: 'primary' },
  { foreground: 'onPrimary', container: 'error' },
  { foreground: 'onAccent', container: 'accent' },
  { foreground: 'textPrimary', container: 'highlight' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
] as const)('the %s theme', (themeName, colors) => {
  it.each([1, 2, 3, 4] as const)(
    'has a contrast of at least 4.5 on the ground of stage %i',
    stageNumber => {
      const groundColor = GROUND_COLORS[stageNumber][themeName];

      expect(calculateContrastRatio(colors.textSecondary, groundColor)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('has a contrast of at least 4.5 for every text colour on its background', () => {
    expect(
      COLOR_PAIRS.filter(
        ({ foreground, container }) =>
          calculateContrastRatio(colors[foreground], colors[container]) < 4.5,
      ),
    ).toEqual([]);
  });
});
