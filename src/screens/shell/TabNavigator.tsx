import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { SheetHost } from "@/components/sheet/SheetHost";

import { FocusScope } from "./FocusScope";
import { SnackbarHost } from "./SnackbarHost";
import { TabBar, TABS } from "./TabBar";
import { TabScreen } from "./TabScreen";

export function TabNavigator(): ReactElement {
  return (
    <FocusScope>
      <SheetHost>
        <Tabs
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
          screenOptions={{ headerShown: false, lazy: false }}
        >
          {TABS.map(({ routeName }) => (
            <Tabs.Screen key={routeName} name={routeName} />
          ))}
        </Tabs>
        <SnackbarHost />
      </SheetHost>
    </FocusScope>
  );
}
