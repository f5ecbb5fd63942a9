const { version } = require("../package.json");
const en = require("./src/i18n/locales/en/permissions.json");
const it = require("./src/i18n/locales/it/permissions.json");

const APP_ID = "org.mountainrescue.app";
const BLUE = "#1864ab";
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

// These commands put the bundle inside an app; Xcode and Gradle run the first.
// A release cannot use plain http, so it could never send an alarm over it.
const BUILD_COMMANDS = ["export:embed", "run:ios", "run:android"];
const isReleaseBuild =
  process.argv.some((word) => BUILD_COMMANDS.includes(word)) &&
  process.env.NODE_ENV === "production";
if (isReleaseBuild && !/^https:\/\/\S/.test(process.env.EXPO_PUBLIC_API_URL)) {
  throw new Error(
    "A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address.",
  );
}

const usageTexts = ({ usage }) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: usage.whenInUse,
    NSLocationAlwaysAndWhenInUseUsageDescription: usage.always,
  },
});

module.exports = {
  name: "Mountain Rescue",
  slug: "mountain-rescue",
  version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  locales: { en: usageTexts(en), it: usageTexts(it) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Routes and medical notes stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/monochrome-icon.png",
      backgroundColor: BLUE,
    },
    // expo-task-manager schedules persisted jobs without declaring this, and
    // Android then ends the app on the first background fix.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: {
    output: "single",
    favicon: "./src/assets/favicon.png",
    themeColor: BLUE,
  },
  plugins: [
    // First in the list, so that it edits the files last.
    "./plugins/withoutUnusedCapabilities",
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.usage.whenInUse,
        locationAlwaysAndWhenInUsePermission: en.usage.always,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./src/assets/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      { icon: "./src/assets/notification-icon.png", color: BLUE },
    ],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "it"] }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/adaptive-icon.png",
        imageWidth: 240,
        backgroundColor: "#364fc7",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};
