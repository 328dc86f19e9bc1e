/** The `demo-` prefix keeps the Firebase CLI from ever contacting a real project. */
export const DEMO_PROJECT = 'demo-daywick';

export const LOOPBACK = '127.0.0.1';

/** Every port follows from the app's, which the DAYWICK_PORT setting moves. */
export function portsFrom(setting: string | number | undefined) {
  const app = Number(setting || 8082);
  return {
    app,
    auth: app + 1,
    firestore: app + 2,
    functions: app + 3,
    hub: app + 4,
    logging: app + 5,
    eventarc: app + 6,
    tasks: app + 7,
    firestoreSocket: app + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;
