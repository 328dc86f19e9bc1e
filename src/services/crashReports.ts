import {
  browserGlobalHandlersIntegration,
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
  setUser,
  type ErrorEvent,
} from '@sentry/react-native';
import app from '../../app.json';
import type { CrashReports } from '../../libs/ports/account';

/** Builds the report from a list of what may go, so that nothing a newer SDK adds goes with it. */
function errorAndUserIdOnly(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, release, sdk, debug_meta, user, exception } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform: 'javascript',
    release,
    sdk,
    debug_meta,
    user: user?.id === undefined ? undefined : { id: user.id },
    exception: {
      values: exception?.values?.map(thrown => ({
        type: thrown.type,
        // Any message but our own codes could quote something that the member wrote.
        value: thrown.type === 'ServiceError' ? thrown.value : undefined,
        stacktrace: {
          frames: thrown.stacktrace?.frames?.filter(frame => frame.colno !== undefined),
        },
      })),
    },
  };
}

/** Starts Sentry. Without a DSN, or without a connection, nothing is sent and nothing is said. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) {
    return { identify() {}, report() {} };
  }
  init({
    dsn,
    release: `daywick@${app.expo.version}`,
    // The native SDKs send device details and breadcrumbs that never pass through beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    // What catches errors and names their frames. Every other default gathers something about the member.
    integrations: [
      reactNativeErrorHandlersIntegration(),
      browserGlobalHandlersIntegration(),
      dedupeIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: errorAndUserIdOnly,
  });
  return {
    identify: uid => setUser(uid ? { id: uid } : null),
    report: error => captureException(error),
  };
}
