// Packages that ship only ES modules, or React Native source.
const TRANSFORMED = [
  "(@|jest-)?expo",
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "ky/",
  "(geo)?kdbush",
  "tinyqueue",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // The engine has no React Native in it, and runs under node:test.
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/engine/"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^~/(.*)$": "<rootDir>/src/$1",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  // The first test of a cold run waits for Babel.
  testTimeout: 60_000,
};
