const {
  withSentryExcludeServerOnlyResolver,
  withSentryFeedbackResolver,
  withSentryResolver,
} = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's own switches for its web replay, web feedback and server code. Its whole Metro setup
// would also expect its native build steps, which the app does not have.
const withLessSentry = config =>
  withSentryExcludeServerOnlyResolver(
    withSentryFeedbackResolver(withSentryResolver(config, false), false),
  );

/** What the phones' builds and the browser's share. */
exports.metroConfigFor = projectRoot => {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use, not at launch. A bare `import 'x'` still runs at once.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // As on the web. Without `module`, a phone gets two copies each of rxjs and react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  return withLessSentry(config);
};
