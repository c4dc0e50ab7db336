const babel = (platform, isNodeModule) => [
  'babel-jest',
  {
    presets: ['expo/internal/babel-preset'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    // What Metro tells Babel, so that the tests run the code that the React Compiler gives.
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform,
      isNodeModule,
      supportsReactCompiler: true,
    },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/integration'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: [`\\.(?!${platform})(android|ios)\\.test`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.ttf$': '<rootDir>/integration/fakes/assetTransformer.js',
    'node_modules.*\\.(m?js|tsx?)$': babel(platform, true),
    '\\.(js|tsx?)$': babel(platform, false),
  },
  // The packages that ship ES modules or Flow.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@?expo|@reduxjs|react-redux|immer|p-|yocto-)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

// With an empty cache, the first test also waits for Babel to compile React Native.
module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 300_000 };
