import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { useServices } from "@/services/Services";
import { useSetting } from "@/state/runtimeHooks";
import { ThemeContext, THEMES } from "@/theme/useTheme";

type AppThemeProviderProps = { children: ReactNode };

/** Applies the theme setting to the app, the status bar and native dialogs. */
export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const { device } = useServices();
  const preference = useSetting("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[preference === "system" ? systemScheme : preference];

  useLayoutEffect(
    () => device.applyTheme(preference, theme.colorTokens.background),
    [device, preference, theme],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
