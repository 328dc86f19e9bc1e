import * as v from 'valibot';
import { DAY_MS, MINUTE_MS } from './localDate';

/** What a phone last learned of its own clock. */
export const clockCheckSchema = v.object({
  /** Added to the phone's time, this gives the server's. */
  offset: v.number(),
  /** The server's time at that check. The true time is never earlier. */
  checkedAt: v.number(),
});

export type ClockCheck = v.InferOutput<typeof clockCheckSchema>;

const PRECISION_MS = 2_000;
const SLACK_MS = MINUTE_MS;
/** A clock this far behind has been reset, and is put right all at once. */
const RESET_MS = 30 * DAY_MS;

/** The server read its clock at some moment of the round trip, so any offset within that is left alone. */
export function measureOffset(
  { sentAt, receivedAt }: { sentAt: number; receivedAt: number },
  serverTime: number,
  previous: number,
) {
  const fits = (offset: number) =>
    serverTime >= sentAt + offset - PRECISION_MS &&
    serverTime <= receivedAt + offset + PRECISION_MS;
  return [0, previous].find(fits) ?? Math.round(serverTime - (sentAt + receivedAt) / 2);
}

/** The offset to use until the next check, given that the clock may have been changed since the last. */
export function likelyOffset(phoneTime: number, { offset, checkedAt }: ClockCheck) {
  const isPossible = (candidate: number) => phoneTime + candidate >= checkedAt - SLACK_MS;
  const candidates = offset > RESET_MS ? [0, offset] : [offset, 0];
  return candidates.find(isPossible) ?? checkedAt - phoneTime;
}

/** A time that the phone noted without being sure of its clock. */
interface UncheckedTime extends ClockCheck {
  at: number;
}

/**
 * When work was really done, oldest first, in the light of a later check. A time is moved by the
 * clock's error unless that makes it impossible. If the clock was put right before its error could
 * be measured, impossible times keep their spacing and move to the first days from `notBefore`.
 */
export function correctTimes(times: UncheckedTime[], latest: ClockCheck, notBefore = 0) {
  const possible = times.map(({ at, offset, checkedAt }) =>
    [latest.offset || offset, offset, 0]
      .map(candidate => at - offset + candidate)
      .find(time => time >= checkedAt - SLACK_MS && time <= latest.checkedAt + SLACK_MS),
  );
  const strays = times.filter((_, index) => possible[index] === undefined);
  const daysToFirst = strays.map(({ at, checkedAt }) =>
    Math.ceil((Math.max(checkedAt, notBefore) - at) / DAY_MS),
  );
  const shift = Math.min(
    Math.max(...daysToFirst) * DAY_MS,
    ...strays.map(({ at }) => latest.checkedAt - at),
  );
  return times.map(
    ({ at, checkedAt }, index) =>
      possible[index] ?? Math.max(at + shift, Math.min(checkedAt, latest.checkedAt)),
  );
}
