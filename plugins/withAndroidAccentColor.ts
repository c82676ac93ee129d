import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from "expo/config-plugins";

type AccentColors = { light: string; dark: string };

const RESOURCE_NAME = "colorAccent";

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: RESOURCE_NAME,
      value,
    });
    return modConfig;
  };
}

/** Replaces AppCompat's default teal in the date and time dialogs and in text selection handles. */
const withAndroidAccentColor: ConfigPlugin<AccentColors> = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
