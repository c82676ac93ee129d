import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetHost } from "@/components/sheet/SheetHost";
import { QueryUpdatesContext } from "@/state/queryHooks";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { contentColumn } from "@/theme/layoutTokens";
import { ThemeContext, useTheme } from "@/theme/useTheme";

import { FocusScope } from "./FocusScope";

type TabScreenProps = { children: ReactNode };

/**
 * The frame of a tab: a centered column below the status bar. An unfocused tab does not slow the
 * focused screen: it mounts and changes theme in the background, and takes new data on focus.
 */
export function TabScreen({ children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  const isPreloaded = useDeferredValue(true, false);
  const { closeSheet } = useSheetHost();

  // A notification tap can leave the tab while one of its sheets is open.
  useEffect(() => (isFocused ? closeSheet : undefined), [isFocused, closeSheet]);

  return (
    <FocusScope style={[styles.screen, { paddingTop: top }]}>
      <ThemeContext value={isFocused ? theme : deferredTheme}>
        <QueryUpdatesContext value={isFocused}>
          <View style={styles.column}>{(isFocused || isPreloaded) && children}</View>
        </QueryUpdatesContext>
      </ThemeContext>
    </FocusScope>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  screen: { flex: 1, backgroundColor: colorTokens.background },
  column: { ...contentColumn, flex: 1 },
}));
