import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Dayleaf",
  slug: "dayleaf-preview",
  platforms: ["web"],
  web: { output: "single", favicon: `${__dirname}/../assets/favicon.png` },
  plugins: [["expo-router", { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
