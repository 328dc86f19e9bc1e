/** Has Metro evaluate a module at its first use, not at launch. A bare `import 'x'` still runs at once. */
exports.withLazyModules = config => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
