import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Dayleaf",
  slug: "dayleaf-preview",
  platforms: ["web"],
  web: { output: "single" },
  plugins: [["expo-router", { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
