const path = require('node:path');

// Under the presets axios would load its browser build, which cannot reach a server from Node.
const axiosForNode = path.join(
  path.dirname(require.resolve('axios/package.json')),
  'dist/node/axios.cjs',
);

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': axiosForNode,
      '^(victory-[a-z-]+)/es$': '$1/lib',
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@noble|victory-native|'),
      ...otherIgnored,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/testing/setup.js',
      '<rootDir>/testing/unlockSetup.js',
      '<rootDir>/testing/filesSetup.js',
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
