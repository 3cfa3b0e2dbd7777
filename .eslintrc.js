// Each layer may import only the layers after it.
const layers = ['app', 'screens', 'widgets', 'features', 'shared'].map(
  layer => `./src/${layer}`,
);
const shipped = ['./src', './domain', './server', './App.tsx', './index.js'];

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports run downward: app, screens, widgets, features, shared.',
  })),
  {target: shipped, from: ['./dev', './test'], message: 'This code ships.'},
  {target: ['./src', './domain'], from: './server'},
  {target: ['./server', './domain'], from: './src'},
  {
    target: [
      './App.tsx',
      ...layers.slice(0, -1),
      './src/shared/!(native)/**/*',
    ],
    from: './src/shared/native',
    message: 'Only entry points import the phone adapters.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'build', 'coverage', 'test-results', 'vendor'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones}],
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.test.*', 'test/**'],
      env: {node: true},
      rules: {
        'import/no-restricted-paths': 'off',
        '@typescript-eslint/explicit-module-boundary-types': 'off',
      },
    },
  ],
};
