export { gradients, lightColors, overlayColors, TONES, type ColorToken, type Tone } from './colors';
export { radii, sizes, spacing } from './spacing';
export { createThemedStyles } from './themedStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, typography, type TextVariant } from './typography';
export { useWidthScale } from './useWidthScale';
