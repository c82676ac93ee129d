import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { InertView } from "@/components/InertView";
import { SheetHost } from "@/components/sheet/SheetHost";

import { SnackbarHost } from "./SnackbarHost";
import { TabBar, TABS } from "./TabBar";
import { TabScreen } from "./TabScreen";

export function TabNavigator(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <InertView isInert={!isFocused}>
      <SheetHost>
        <Tabs
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
          screenOptions={{ headerShown: false }}
        >
          {TABS.map(({ routeName }) => (
            <Tabs.Screen key={routeName} name={routeName} />
          ))}
        </Tabs>
        <SnackbarHost />
      </SheetHost>
    </InertView>
  );
}
