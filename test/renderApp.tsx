import { randomUUID } from "node:crypto";
import path from "node:path";

import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";

import { AppProviders } from "@/screens/shell/AppProviders";
import type { Services } from "@/services/Services";
import { AppRuntime } from "@/state/AppRuntime";

import { createFakeDevice } from "./createFakeDevice";
import { FakeNotifier } from "./FakeNotifier";
import { InMemoryRepository } from "./InMemoryRepository";
import { NOW } from "./scenario";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../src/app");
/** Outlasts the app's animations and double-tap guards. */
const SETTLE_DURATION_MS = 500;

export function createFakeServices(tasks = []) {
  return {
    repository: new InMemoryRepository(tasks),
    notifier: new FakeNotifier(),
    device: createFakeDevice(),
    dateTimePicker: { pickDate: jest.fn(), pickTime: jest.fn() },
    generateId: randomUUID,
  };
}

export async function waitUntilSettled() {
  // React flushes effects as each `act` ends, and the second pass runs the timers that they start.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Jest has no layout engine, and a list shows no rows until it has measured itself and them. */
function measureView(onMeasure) {
  onMeasure(0, 0, 390, this instanceof ScrollView ? 844 : 60, 0, 0);
}

/** Launches the app's real routes on `services`, with fake timers that start at `NOW`. */
export async function renderApp(services: Services) {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.mocked(View.prototype.measure).mockImplementation(measureView);
  const runtime = new AppRuntime(services);

  function Wrapper({ children }) {
    useEffect(() => runtime.start(), []);
    return <AppProviders runtime={runtime}>{children}</AppProviders>;
  }

  const view = renderRouter(ROUTES_DIRECTORY, { wrapper: Wrapper });
  await waitUntilSettled();
  return view;
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}
