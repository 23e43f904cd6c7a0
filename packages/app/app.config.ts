import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "AI Editable Wiki",
  slug: "aiwiki",
  scheme: "aiwiki",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
};

export default config;
