import { useIsFocused } from "expo-router";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InertView } from "@/components/InertView";
import { QueryUpdatesContext } from "@/state/queryHooks";
import { contentColumn } from "@/theme/layoutTokens";
import { ThemeContext, useTheme } from "@/theme/useTheme";

type TabScreenProps = { children: ReactNode };

/**
 * The frame of a tab: a centered column below the status bar. An unfocused tab does not slow the
 * focused screen: it applies a new theme in the background, and new data when it regains focus.
 */
export function TabScreen({ children }: TabScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  return (
    <InertView
      testID="tab-screen"
      isInert={!isFocused}
      style={[contentColumn, { paddingTop: top }]}
    >
      <ThemeContext value={isFocused ? theme : deferredTheme}>
        <QueryUpdatesContext value={isFocused}>{children}</QueryUpdatesContext>
      </ThemeContext>
    </InertView>
  );
}
