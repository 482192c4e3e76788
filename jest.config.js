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
