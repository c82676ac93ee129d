import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { createDateFormatter, type DateFormatter } from "@/format/DateFormatter";
import type { Device, RegionalSettings } from "@/services/Device";

type Region = { regionalSettings: RegionalSettings; dateFormatter: DateFormatter };

function createRegion(regionalSettings: RegionalSettings): Region {
  return { regionalSettings, dateFormatter: createDateFormatter(regionalSettings) };
}

/** The device's regional settings, which can change while the app is in the background. */
export class RegionMonitor {
  readonly store: StoreApi<Region>;

  constructor(private readonly device: Device) {
    this.store = createStore(() => createRegion(device.getRegionalSettings()));
  }

  refresh(): void {
    const regionalSettings = this.device.getRegionalSettings();
    if (!shallow(regionalSettings, this.store.getState().regionalSettings)) {
      this.store.setState(createRegion(regionalSettings));
    }
  }

  hasTimeZoneChanged(): boolean {
    const launchTimeZone = this.store.getInitialState().regionalSettings.timeZone;
    return this.store.getState().regionalSettings.timeZone !== launchTimeZone;
  }
}
