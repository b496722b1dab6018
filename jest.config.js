// A zone that is behind UTC and has daylight saving, so that a date taken in UTC fails a test.
process.env.TZ = "America/New_York";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "nativewind",
  "lucide-react-native",
  "react-error-boundary",
];

function createProject(platform) {
  // The caller options make Babel compile the source as Metro does, React Compiler included.
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["**/*.test.ts?(x)"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jest-setup.ts"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }], "\\.mjs$": ["babel-jest", { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty-module.js",
      "^@/(.*)$": "<rootDir>/$1",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
