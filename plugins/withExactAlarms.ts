import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const EXACT_ALARM_PERMISSIONS = [
  { "android:name": "android.permission.USE_EXACT_ALARM" },
  // USE_EXACT_ALARM exists from API level 33. This permission covers levels 31 and 32.
  { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
];

/** Without these permissions, Android 12+ can deliver a notification up to an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const permissionNames = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes["android:name"]);
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      (element) => !permissionNames.includes(element.$["android:name"]),
    );
    manifest["uses-permission"] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
