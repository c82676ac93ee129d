import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";

import { useServices } from "@/services/Services";
import { useTheme } from "@/theme/useTheme";

import { useNotificationTaps } from "./useNotificationTaps";

export function RootStack(): ReactElement {
  const { device } = useServices();
  // Rendering the navigators is slow, and the focused tab draws its own background.
  const { colorScheme, colorTokens } = useDeferredValue(useTheme());
  useNotificationTaps();

  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colorTokens.background },
  };
  const editorOptions = { presentation: device.editorPresentation };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colorTokens.background },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="task/new" options={editorOptions} />
        <Stack.Screen name="task/[id]" options={editorOptions} />
      </Stack>
    </ThemeProvider>
  );
}
