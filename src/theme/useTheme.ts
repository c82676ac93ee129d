import { createContext, use } from "react";

import { COLOR_TOKENS, type ColorScheme, type ColorTokens } from "./colorTokens";

export type Theme = { colorScheme: ColorScheme; colorTokens: ColorTokens };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: "light", colorTokens: COLOR_TOKENS.light },
  dark: { colorScheme: "dark", colorTokens: COLOR_TOKENS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
