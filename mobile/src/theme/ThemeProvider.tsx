import { createContext, use, type ReactNode } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  scheme: keyof typeof THEMES;
  children: ReactNode;
}

/** Nest one with `scheme="dark"` around content that sits on a dark gradient. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
