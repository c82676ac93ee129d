import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { Services } from "@/services/Services";
import { Database } from "@/storage/Database";
import { openDeviceConnection } from "@/storage/openDeviceConnection";
import { SqliteRepository } from "@/storage/SqliteRepository";

import { androidDateTimePicker } from "./androidDateTimePicker";
import { iosDateTimePicker } from "./iosDateTimePicker";
import { phoneDevice } from "./phoneDevice";
import { PhoneNotifier } from "./PhoneNotifier";

export function createPhoneServices(): Services {
  return {
    repository: new SqliteRepository(new Database(openDeviceConnection)),
    notifier: new PhoneNotifier(),
    device: phoneDevice,
    dateTimePicker: Platform.OS === "ios" ? iosDateTimePicker : androidDateTimePicker,
    generateId: randomUUID,
  };
}
