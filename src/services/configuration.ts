const httpsAddress = (setting = '') => /^https:\/\/\S+$/.exec(setting.trim())?.[0];

/** The build's settings. The bundler fills in each `process.env` name from `.env`, so they are spelt out. */
export function readConfiguration() {
  const required = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL?.trim(),
  };
  return {
    missing: Object.entries(required).flatMap(([name, value]) => (value ? [] : [name])),
    contactEmail: required.EXPO_PUBLIC_CONTACT_EMAIL ?? '',
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN?.trim(),
    invitationAddresses: {
      site: httpsAddress(process.env.EXPO_PUBLIC_INVITATION_SITE),
      appStore: httpsAddress(process.env.EXPO_PUBLIC_APP_STORE_URL),
      playStore: httpsAddress(process.env.EXPO_PUBLIC_PLAY_STORE_URL),
    },
    firebase: {
      apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: required.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  };
}

export type Configuration = ReturnType<typeof readConfiguration>;
