import { correctTimes } from '../../../domain/clock';
import { getServerTime } from '../../../domain/serverTime';
import { isRefusal } from '../../../ports/errors';
import { checkClock, readTime, selectClockTrusted } from '../clock';
import { notify, type Notice } from '../notices';
import type { RootState, SessionContext } from '../types';
import type { Lane } from './lane';
import { entriesRedated, entryFinished, laneOf, type OutboxEntry } from './outboxSlice';

type Refusal = Omit<Notice, 'tone'> | void;

/** How one lane's work reaches the server. */
export interface Delivery<Payload, Answer> {
  /** Must be safe to repeat: after a timeout or a kill, nobody knows whether it landed. */
  send(entry: OutboxEntry<Payload>, context: SessionContext): Promise<Answer>;
  /**
   * Whether the phone's copy of the server's data shows the work, so that the entry can go.
   * Leave it out where `send` stores that copy from the answer.
   */
  isReflected?(entry: OutboxEntry<Payload>, state: RootState, answer: Answer): boolean;
  /** The server said no for good. Unless this rejects, the entry goes, which rolls its change back. */
  onRefused?(payload: Payload, reason: string, context: SessionContext): Refusal | Promise<Refusal>;
  /** Such work goes before the rest of its lane. */
  isUrgent?(payload: Payload): boolean;
  /** Such work waits, and the rest of its lane passes it. */
  isHeldBack?(payload: Payload, state: RootState): boolean;
  /**
   * The work as it would be had the phone's clock been right, which is `shift` milliseconds later.
   * `checkedAt` is the last check of the clock before the work.
   */
  redate?(payload: Payload, shift: number, state: RootState, checkedAt: number): Payload;
  /** The earliest instant to move work to when the clock's error has to be guessed. */
  earliestGuess?(state: RootState): number;
  /** Other lanes wait until the server has the member's record. */
  createsMember?: true;
}

const CHANGE_REFUSED: Refusal = { text: 'common.changeRefused' };

/** Corrects the work that was dated by an unchecked clock. */
export async function redateLane<Payload>(
  lane: Lane<Payload>,
  { redate, earliestGuess }: Delivery<Payload, unknown>,
  { dispatch, getState, backend, services }: SessionContext,
) {
  dispatch(readTime());
  if (!selectClockTrusted(getState())) {
    // Auth is asked next, so that an outage of the functions holds up no prayer.
    await dispatch(checkClock(() => backend.call(getServerTime, {}))).catch(() =>
      dispatch(checkClock(services.auth.serverTime)),
    );
  }
  const now = dispatch(readTime());
  const state = getState();
  if (!selectClockTrusted(state)) {
    return;
  }
  const unchecked = lane
    .selectUnsent(state)
    .flatMap(entry =>
      entry.uncheckedClock ? { entry, at: entry.madeAt, ...entry.uncheckedClock } : [],
    );
  const times = correctTimes(unchecked, { ...state.clock, checkedAt: now }, earliestGuess?.(state));
  const corrected = unchecked.map(({ entry, at, checkedAt }, index) => {
    const madeAt = times[index] ?? at;
    const payload =
      redate && madeAt !== at
        ? redate(entry.payload, madeAt - at, state, checkedAt)
        : entry.payload;
    return { ...entry, payload, madeAt, uncheckedClock: null };
  });
  dispatch(entriesRedated({ kind: lane.kind, entries: corrected }));
}

export async function finish(entry: OutboxEntry, { dispatch, saveNow }: SessionContext) {
  // Whatever takes the entry's place must be on disk before the entry leaves it.
  await saveNow();
  dispatch(entryFinished(entry));
}

/** Rolls back work that the server has refused, and throws any other error on. */
export async function rollBack<Payload>(
  entry: OutboxEntry<Payload>,
  error: unknown,
  { onRefused = () => CHANGE_REFUSED }: Delivery<Payload, unknown>,
  context: SessionContext,
) {
  if (!isRefusal(error)) {
    throw error;
  }
  const refusal = await onRefused(entry.payload, error.reason, context);
  await finish(entry, context);
  if (refusal) {
    const isNotRetried = (state: RootState) =>
      laneOf(state.outbox, entry.kind).every(({ id }) => id !== entry.id);
    context.dispatch(notify({ tone: 'error', whileTrue: isNotRetried, ...refusal }));
  }
}
