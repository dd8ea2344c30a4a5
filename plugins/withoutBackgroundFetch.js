const { withInfoPlist } = require("expo/config-plugins");

/** Removes the "fetch" background mode that expo-task-manager always adds. The app only runs a location task. */
const withoutBackgroundFetch = (appConfig) =>
  withInfoPlist(appConfig, (config) => {
    config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return config;
  });

module.exports = withoutBackgroundFetch;
