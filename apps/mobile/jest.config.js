// Jest has no native networking, so fetch and axios reach the API stand-in through Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
const NODE_AXIOS_PATH = require.resolve('axios');

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  'standard-navigation',
  'd3-',
  'internmap',
  'flatbush',
  'flatqueue',
  'robust-predicates',
  'marked',
  '@jsamr',
  'github-slugger',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    '\\.[jt]sx?$': [transformer, { caller }],
    ...assetTransforms
  } = preset.transform;
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': [
        transformer,
        { caller, presets: [require.resolve('expo/internal/babel-preset')] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': NODE_AXIOS_PATH,
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
