import { setLogLevel } from 'firebase/firestore';
import { RETRIES, watchFailedCommits } from './emulatorFault';

/** The emulator mixed two messages up, so the SDK read some of their bytes as a length. */
const GARBLED_STREAM = 'RESOURCE_EXHAUSTED: Received message larger than max';
/** Only the emulator makes a phone's plain read wait for a lock, and lose it. */
const LOCKED_READ = ' aborted';

/**
 * Gives a failed test another run if the emulator's own fault occurred during it, and silences
 * Firestore's log. Call it once, at the top of a file. `environment.ts` refuses every other retry.
 */
export function retryOnEmulatorFault({ crashReports = () => [], onGarbled = () => {} } = {}) {
  const printError = console.error;
  let isGarbled = false;
  console.error = (...parts) => {
    if (typeof parts[0] === 'string' && parts[0].includes('@firebase/firestore')) {
      if (parts.join().includes(GARBLED_STREAM)) {
        isGarbled = true;
        onGarbled();
      }
    } else {
      printError(...parts);
    }
  };

  jest.retryTimes(RETRIES);
  beforeEach(() => {
    setLogLevel('error');
    isGarbled = false;
    const hasFailedCommit = watchFailedCommits();
    globalThis.sawEmulatorFault = () =>
      isGarbled || hasFailedCommit() || crashReports().some(report => report.endsWith(LOCKED_READ));
  });
}
