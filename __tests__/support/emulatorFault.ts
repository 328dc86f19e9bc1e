import { existsSync, readFileSync, statSync } from 'node:fs';

/** How often a test is run again after it failed during the emulator's own fault. */
export const RETRIES = Number(process.env.RETRIES ?? 2);

export const EMULATOR_FAULT = 'The Firestore emulator broke a stream or a commit during this test';

const EMULATOR_LOG = 'firestore-debug.log';

/** A commit that met a closing listener. Its caller is told only `UNKNOWN`. */
const FAILED_COMMIT = /StreamTransportClosedException.*(\n\tat .*)*\.commitHelper\(/;

/** Gives a function that tells whether the emulator has failed a commit since this call. */
export function watchFailedCommits() {
  const start = existsSync(EMULATOR_LOG) ? statSync(EMULATOR_LOG).size : 0;
  return () =>
    existsSync(EMULATOR_LOG) &&
    FAILED_COMMIT.test(readFileSync(EMULATOR_LOG).toString('utf8', start));
}
