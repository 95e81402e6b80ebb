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
        plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = { projects: [node], testTimeout: 60_000 };
