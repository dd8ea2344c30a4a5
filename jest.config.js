process.env.TZ = "Asia/Jakarta";

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/app", "<rootDir>/tests"],
  testMatch: ["<rootDir>/tests/**/*.test.{js,jsx}"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }] },
  // Animated keeps an immediate's handle between tests, and clearing a fake handle for real blocks Node's queue.
  fakeTimers: { doNotFake: ["setImmediate", "clearImmediate"] },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/mockNativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/resetBetweenTests.js"],
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
