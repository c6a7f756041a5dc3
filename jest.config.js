// A zone with clock changes, so that day arithmetic is tested across them.
process.env.TZ = "America/New_York";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@shared/(.*)$": "<rootDir>/supabase/functions/_shared/$1",
  "^@testing/(.*)$": "<rootDir>/testing/$1",
};

const project = (displayName, patterns, options) => ({
  displayName,
  testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
  modulePathIgnorePatterns: ["<rootDir>/.tmp"],
  moduleNameMapper,
  ...options,
});

const WITH_EMULATOR = { setupFilesAfterEnv: ["<rootDir>/supabase/tests/closedConnections.ts"] };

const phone = (platform, name = platform, pattern = "e2e/phone/*.test.tsx") =>
  project(name, [pattern], {
    preset: `jest-expo/${platform}`,
    // The sheet's source, as Metro picks it: in the CommonJS build its worklets capture whole modules.
    moduleNameMapper: { ...moduleNameMapper, "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    setupFilesAfterEnv: [...WITH_EMULATOR.setupFilesAfterEnv, "<rootDir>/e2e/phone/setup.ts"],
    transformIgnorePatterns: [
      "node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation))",
    ],
  });

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("rules", [
      "src/**/*.test.ts",
      "scripts/**/*.test.ts",
      "supabase/functions/**/*.test.ts",
    ]),
    project("database", ["supabase/tests/*.test.ts"], WITH_EMULATOR),
    project("catalog", ["supabase/tests/catalog/*.test.ts"], WITH_EMULATOR),
    phone("ios"),
    phone("android"),
    phone("ios", "renders", "bench/renders.test.tsx"),
  ],
};
