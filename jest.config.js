const appAlias = { '^@/(.*)$': '<rootDir>/mobile/$1' };

/** The rules, the server, and the app's services, which run here on real SQLite against the real server. */
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core/test,server/test,mobile/test/services}/**/*.test.ts'],
  moduleNameMapper: appAlias,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

/** The app's iOS or Android code, compiled as Metro compiles it, on the fake phone in mobile/test/phone. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, { caller }] = preset.transform[scripts];
  const babel = {
    configFile: require.resolve('./mobile/babel.config.js'),
    caller: { ...caller, supportsReactCompiler: true },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/mobile/test/phone/**/*.test.{ts,tsx}'],
    transform: { [scripts]: [transformer, babel] },
    setupFilesAfterEnv: ['<rootDir>/mobile/test/phone/setUp.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nativewind|@shopify/flash-list|'),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/mobile/test/phone/fakes/styleSheet.ts',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...appAlias,
    },
  };
}

// The first screen test on a new machine also compiles the whole app, which takes minutes on two cores.
module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 480_000 };
