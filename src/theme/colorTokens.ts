const light = {
  background: "#EEF1EC",
  surface: "#FFFFFF",
  surfaceVariant: "#F6F8F3",
  outline: "#D5DDD3",
  textPrimary: "#161B18",
  textSecondary: "#5C665D",
  primary: "#2C5745",
  primaryContainer: "#E1EDE5",
  onPrimary: "#FFFFFF",
  error: "#B42318",
  errorContainer: "#FCEAE8",
  onError: "#FFFFFF",
  warning: "#7A4E00",
  warningContainer: "#FFF3D6",
  scrim: "#161B187A",
};

export type ColorScheme = "light" | "dark";
export type ColorTokens = typeof light;
export type ColorName = keyof ColorTokens;

const dark: ColorTokens = {
  background: "#101512",
  surface: "#1A211D",
  surfaceVariant: "#222B26",
  outline: "#2F3A33",
  textPrimary: "#E9EEE9",
  textSecondary: "#9DAA9F",
  primary: "#86CBA7",
  primaryContainer: "#22382D",
  onPrimary: "#0B1F15",
  error: "#FF9C91",
  errorContainer: "#3B1F1C",
  onError: "#2B0906",
  warning: "#F2C66D",
  warningContainer: "#352A12",
  scrim: "#000000A3",
};

export const COLOR_TOKENS: Record<ColorScheme, ColorTokens> = { light, dark };
