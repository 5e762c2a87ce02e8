const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    // lucide-react-native ships .mjs files.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      'node_modules/(?!(.*react-native|@?expo|@react-navigation|@rneui|@shopify))',
    ],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
