const { availableParallelism } = require('node:os');

const moduleNameMapper = {
  '^@domain/(.*)$': '<rootDir>/supabase/functions/_shared/domain/$1',
  '^@/(.*)$': '<rootDir>/$1',
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Only these ship code that Node cannot load as it is.
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|expo|react-navigation|standard-navigation|shopify|gorhom|postgres))',
  ],
  moduleNameMapper: {
    ...moduleNameMapper,
    // The entry that Metro resolves. Worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  testMatch: [
    '<rootDir>/App.test.tsx',
    '<rootDir>/{navigation,screens,components,hooks,stores,lib}/**/*.test.{ts,tsx}',
  ],
});

const node = (displayName, folders) => ({
  displayName,
  moduleNameMapper,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!postgres/)'],
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
});

module.exports = {
  // All workers share one database.
  maxWorkers: Math.min(availableParallelism(), 3),
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    phone('android'),
    node('node', ['supabase/functions', 'scripts', 'dev', 'bench']),
    node('server', ['supabase/tests']),
  ],
};
