import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InertView } from "@/components/InertView";
import { contentColumn } from "@/theme/layoutTokens";

type TabScreenProps = { children: ReactNode };

/** The frame of a tab: a centered column below the status bar. */
export function TabScreen({ children }: TabScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <InertView isInert={!isFocused} style={[contentColumn, { paddingTop: top }]}>
      {children}
    </InertView>
  );
}
