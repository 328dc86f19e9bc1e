import { TestEnvironment } from 'jest-environment-node';
import { EMULATOR_FAULT } from './emulatorFault';

/** Jest retries any failure or none. A test that starts with errors is not run, so it gets its own back. */
export default class EmulatedEnvironment extends TestEnvironment {
  finalErrors = new Map();

  handleTestEvent({ name, test }) {
    if (name === 'test_start') {
      test.errors.push(...(this.finalErrors.get(test) ?? []));
    } else if (name === 'test_done' && test.errors.length > 0 && !this.finalErrors.has(test)) {
      if (this.global.sawEmulatorFault?.()) {
        this.global.console.warn(`${EMULATOR_FAULT}: ${test.name}\n`, test.errors.flat()[0]);
      } else {
        this.finalErrors.set(test, [...test.errors]);
      }
    }
  }
}
