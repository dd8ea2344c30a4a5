const englishPermissions = require("./app/locales/native/en.json").ios;

const APPLICATION_ID = "id.serba.app";
const BRAND_COLOR = "#F25100";
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

module.exports = {
  name: "Serba",
  slug: "serba",
  scheme: "serba",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { en: "./app/locales/native/en.json", id: "./app/locales/native/id.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // The query cache holds balances and addresses, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    "./plugins/withoutBackgroundFetch",
    "expo-asset",
    "expo-font",
    "expo-image",
    "expo-video",
    ["expo-localization", { supportedLocales: ["id", "en"] }],
    ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: "#FFFFFF" }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: englishPermissions.NSFaceIDUsageDescription }],
    ["expo-local-authentication", { faceIDPermission: englishPermissions.NSFaceIDUsageDescription }],
    [
      "expo-camera",
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      // An online driver's updates start in the foreground, so "Always" access is not requested.
      "expo-location",
      {
        locationWhenInUsePermission: englishPermissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};
