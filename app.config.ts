import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

const APP_ID = "app.kidneynutrienttracker";
const CREAM = "#F6F7EB";
const FOREST = "#1B3A2F";
// Android's default of 6 MB would hold the catalog and under a year of entries.
const ANDROID_STORAGE_MB = "200";

const config: ExpoConfig = {
  name: "Kidney Nutrient Tracker",
  slug: "kidney-nutrient-tracker",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The device store holds the diary and the sign-in. On iOS, AsyncStorage keeps it out of iCloud.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: FOREST },
  },
  web: { favicon: "./assets/icon.png" },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle does not launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-font",
    "expo-status-bar",
    ["expo-notifications", { icon: "./assets/notification.png", color: FOREST }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 220,
        backgroundColor: CREAM,
        dark: { backgroundColor: FOREST },
      },
    ],
  ],
};

export default withGradleProperties(config, (gradle) => {
  gradle.modResults.push({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: ANDROID_STORAGE_MB,
  });
  return gradle;
});
