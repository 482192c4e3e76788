// These packages ship only as ES modules, which Jest needs compiled.
const ES_MODULES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

const onNode = {
  modulePathIgnorePatterns: ['/.cache/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-typescript']],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
  moduleNameMapper: { '^file-type$': '<rootDir>/node_modules/file-type/core.js' },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{platform,src}/**/__tests__/*.test.tsx'],
      modulePathIgnorePatterns: onNode.modulePathIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!.*(react-native|expo|navigation|firebase|flash-list|gorhom|marked|slugger|decode-uri|query-string|filter-obj|split-on))',
        '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset|babel-preset-expo)/',
      ],
    },
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,src,platform,scripts,dev}/**/__tests__/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: [
        '<rootDir>/functions/**/__tests__/*.test.ts',
        '<rootDir>/test/{rules,server}/**/*.test.ts',
      ],
    },
  ],
};
