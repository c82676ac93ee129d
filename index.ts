import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement, type ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { createPhoneServices } from "@/platform/createPhoneServices";
import { AppRuntime } from "@/state/AppRuntime";

// Also stops expo-router from hiding the splash screen. The app hides it once its data is loaded.
void preventAutoHideAsync();

const runtime = new AppRuntime(createPhoneServices());
runtime.start();

function PhoneApp(): ReactElement {
  return createElement(AppRoot, { runtime });
}

registerRootComponent(PhoneApp);
