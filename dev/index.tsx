import "@expo/metro-runtime";

import { AppRuntime } from "@/state/AppRuntime";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";

import { createDevControls } from "./devControls";
import { enableSpaceActivation } from "./enableSpaceActivation";
import { guardBrowserBack } from "./guardBrowserBack";
import { previewDateTimePicker } from "./pickers/previewDateTimePicker";
import { previewDevice } from "./previewDevice";
import { PreviewFrame } from "./PreviewFrame";
import { createPreviewNotifier } from "./previewNotifier";
import { PreviewRepository } from "./PreviewRepository";
import { suppressStrayClicks } from "./suppressStrayClicks";

const repository = new PreviewRepository();
const notifier = createPreviewNotifier();
const runtime = new AppRuntime({
  repository,
  notifier,
  device: previewDevice,
  dateTimePicker: previewDateTimePicker,
  generateId: randomUUID,
});
const devControls = createDevControls(runtime, repository, notifier);

runtime.loadStore.subscribe(({ status }) => {
  if (status === "ready") {
    window.devControls = devControls;
  }
});

runtime.start();
suppressStrayClicks();
enableSpaceActivation();
guardBrowserBack(runtime.editing);
registerRootComponent(() => (
  <PreviewFrame runtime={runtime} notifier={notifier} devControls={devControls} />
));
