import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from './prerequisites';

/** Turns off the tools' own calls to the outside world. */
export const LOOPBACK_ONLY = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const cleanups: (() => unknown)[] = [];

export function onExit(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

/** Starts a program that ends with this script. */
export function launch(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    // In its own process group it gets Ctrl-C only once, from us. A second one makes the Firebase CLI skip saving.
    detached: true,
    ...options,
    env: { ...process.env, ...LOOPBACK_ONLY, ...options.env },
  });
  const exited = once(child, 'exit').then(() => child.exitCode ?? 1);
  onExit(() => {
    if (child.pid && child.exitCode === null && child.signalCode === null) {
      // npm's shell passes no signal on, so the whole group gets it. The Firebase CLI stops its own.
      process.kill(command === 'firebase' ? child.pid : -child.pid, 'SIGINT');
      return exited;
    }
  });
  return { child, exited };
}

/** Runs a script's body, then stops whatever it started, also after Ctrl-C or a failure. */
export async function main(body: () => Promise<number>) {
  const interrupted = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(130));
    }
  });
  const code = await Promise.race([body(), interrupted]).catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  for (let cleanup = cleanups.shift(); cleanup; cleanup = cleanups.shift()) {
    await cleanup();
  }
  process.exit(code);
}
