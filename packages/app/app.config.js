const firebaseFiles = require("./firebase-files.cjs");
const { version } = require("../../package.json");

// A development build has a name and id of its own, so that it installs beside the real app.
const isDevelopment = process.env.APP_VARIANT === "development";
const id = (process.env.APP_ID ?? "local.aiwiki.app") + (isDevelopment ? ".dev" : "");

const crashReportPlatforms = Object.entries(firebaseFiles).flatMap(([platform, file]) =>
  file ? [platform] : [],
);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: isDevelopment ? "AI Editable Wiki Dev" : "AI Editable Wiki",
  slug: "aiwiki",
  scheme: "aiwiki",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      CFBundleLocalizations: ["en", "es", "pt-BR"],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "To reach a wiki server on your own network.",
    },
  },
  android: {
    package: id,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: "#20744a",
    },
    // The offline cache and drafts hold private text.
    allowBackup: false,
  },
  locales: {
    es: {
      ios: {
        NSLocalNetworkUsageDescription: "Para conectar con un servidor de wikis de tu propia red.",
        NSCameraUsageDescription: "Para hacer una foto y adjuntarla a una página.",
        NSPhotoLibraryUsageDescription: "Para adjuntar a una página las fotos que elijas.",
      },
    },
    "pt-BR": {
      ios: {
        NSLocalNetworkUsageDescription: "Para acessar um servidor de wikis na sua própria rede.",
        NSCameraUsageDescription: "Para tirar uma foto e anexá-la a uma página.",
        NSPhotoLibraryUsageDescription: "Para anexar a uma página as fotos que você escolher.",
      },
    },
  },
  web: { output: "single", favicon: "./assets/tile.png" },
  extra: { crashReportPlatforms },
  plugins: [
    "expo-router",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "To take a photo and attach it to a page.",
        photosPermission: "To attach the photos that you choose to a page.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/tile.png",
        imageWidth: 96,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#181b1a" },
      },
    ],
    [
      "expo-build-properties",
      {
        // Android has no way to allow plain HTTP for private addresses alone.
        android: { usesCleartextTraffic: true },
        ios: firebaseFiles.ios ? { useFrameworks: "dynamic" } : {},
      },
    ],
    ...(crashReportPlatforms.length > 0
      ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
      : []),
  ],
};
