const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
};

/** `*.test.tsx` files render components or call device modules, so they run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPlatform.ts"],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, displayName: "node", testMatch: ["**/*.test.ts"] },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
