import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook that selects the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
