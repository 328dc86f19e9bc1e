import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK } from './project';

/** A problem that one line explains, with no stack trace needed. */
export class SetupError extends Error {}

const PROGRAMS = {
  java: 'Java is missing. Install a JDK (17 or newer); the Firestore emulator runs on it.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
};

export function requirePrograms() {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new SetupError(advice);
    }
  }
}

/** How Playwright should start the installed Chromium, kept to loopback. */
export function chromiumOptions() {
  // The headless shell draws no browser windows, so it opens pages far more cheaply.
  const names = process.env.CHROMIUM
    ? [process.env.CHROMIUM]
    : ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new SetupError(
      'Chromium is missing. Put it on your PATH, or set CHROMIUM to its full path.',
    );
  }
  return {
    executablePath: found,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

export function isPortFree(port: number) {
  return new Promise<boolean>(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: number[]) {
  for (const port of ports) {
    if (!Number.isInteger(port) || port < 1024 || port > 65535) {
      throw new SetupError('DAYWICK_PORT must be a whole number from 1024 to 65000.');
    }
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} is busy. Free it, or move every port with DAYWICK_PORT, as in DAYWICK_PORT=9200.`,
      );
    }
  }
}
