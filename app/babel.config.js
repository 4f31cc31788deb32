// Everything here makes the bytecode smaller. docs/bytecode.md says what each part relies on.

// Hermes spells out the iterator protocol at every `[a, b] =`, where Babel calls one helper.
const destructuringByHelper = {
  plugins: [
    [require.resolve('@babel/plugin-transform-destructuring'), { useBuiltIns: true }],
    require.resolve('@babel/plugin-transform-parameters'),
  ],
};

module.exports = {
  // Presets run last to first. Expo's must copy out the worklets first: they cannot call a helper.
  presets: [destructuringByHelper, ['babel-preset-expo', { lazyImports: false }]],
  assumptions: { constantReexports: true, enumerableModuleMeta: true, ignoreFunctionLength: true },
  env: {
    production: { plugins: [['transform-remove-console', { exclude: ['error'] }]] },
  },
};
