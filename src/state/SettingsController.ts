import { createStore, type StoreApi } from "zustand/vanilla";

import type { Settings } from "@/domain/settings";
import type { Repository } from "@/services/Repository";

import type { WriteQueue } from "./WriteQueue";

/** The stored settings. The store changes only after a write has committed. */
export class SettingsController {
  readonly store: StoreApi<Settings>;

  constructor(
    private readonly repository: Repository,
    private readonly writeQueue: WriteQueue,
    private readonly defaultSettings: Settings,
  ) {
    this.store = createStore(() => defaultSettings);
  }

  async load(): Promise<void> {
    this.store.setState((await this.repository.getSettings()) ?? this.defaultSettings);
  }

  /** Resolves to false if the write failed and the user was told. */
  async update(changes: Partial<Settings>): Promise<boolean> {
    const result = await this.writeQueue.enqueue("Couldn't save settings. Try again.", async () => {
      const settings = { ...this.store.getState(), ...changes };
      await this.repository.saveSettings(settings);
      this.store.setState(settings);
    });
    return result !== null;
  }
}
