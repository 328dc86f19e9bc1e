import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../../libs/domain/localDate';

/** The emulators keep real time, and each hour ends in someone's midnight. No test starts just before one. */
export async function waitOutMidnight() {
  const left = HOUR_MS - (Date.now() % HOUR_MS);
  if (left < MINUTE_MS) {
    await sleep(left + 100);
  }
}
