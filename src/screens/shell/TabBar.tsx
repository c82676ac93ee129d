import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/services/Services";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, contentColumn } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

import { useTabBarHeight } from "../common/floatingLayout";

export const TABS = [
  { routeName: "index", label: "Tasks", icon: "checkmark-circle" },
  { routeName: "calendar", label: "Calendar", icon: "calendar" },
  { routeName: "settings", label: "Settings", icon: "settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const height = useTabBarHeight();
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    if (routeName === selectedRoute?.name) {
      // The selected tab's list scrolls to the top on this event.
      navigation.emit({ type: "tabPress", target: selectedRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <View style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRoute?.name;
          const color = isSelected ? "primary" : "textSecondary";
          return (
            <Touchable
              key={routeName}
              role={device.tabRole}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size="lg" />
              <ThemedText
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surface,
  },
  tabs: { ...contentColumn, flex: 1, flexDirection: "row" },
  tab: { ...centeredContent, flex: 1 },
}));
