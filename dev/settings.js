import Constants from "expo-constants";

// The Playwright fixtures define this global before the page loads.
export const testSettings = globalThis.serbaTestSettings;

// The API runs on the computer that served the bundle, which a phone cannot reach as "localhost".
const getHostname = () => Constants.expoConfig?.hostUri?.split(":")[0] ?? globalThis.location.hostname;

export const apiUrl = testSettings?.apiUrl ?? `http://${getHostname()}:${process.env.EXPO_PUBLIC_API_PORT}`;
