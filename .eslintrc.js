module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  overrides: [
    { files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: { browser: true } },
    { files: ['scripts/**', 'e2e/**', 'benchmarks/**'], env: { node: true } },
  ],
};
