import type { ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useTabBarHeight } from "../common/floatingLayout";

/** Takes the space that the keyboard covers, so that the list above it ends at the keyboard. */
export function KeyboardSpacer(): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const tabBarHeight = useTabBarHeight();
  return <View style={{ height: Math.max(0, keyboardHeight - tabBarHeight) }} />;
}
