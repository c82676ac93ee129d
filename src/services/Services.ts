import { createRequiredContext } from "./createRequiredContext";
import type { DateTimePicker } from "./DateTimePicker";
import type { Device } from "./Device";
import type { Notifier } from "./Notifier";
import type { Repository } from "./Repository";

/** Everything that the app needs from its host. An entry point chooses the implementations. */
export type Services = {
  repository: Repository;
  notifier: Notifier;
  device: Device;
  dateTimePicker: DateTimePicker;
  generateId: () => string;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
