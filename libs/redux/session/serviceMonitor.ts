import { isUnreachable } from '../../ports/errors';

/** A request this slow sets off a ping, and a ping this slow means offline. */
const PATIENCE_MS = 3_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 15_000;

/**
 * Decides whether one part of the server is answering. Only a ping decides: a slow request may
 * be a large upload, and a quick read may have come from the SDK's memory.
 */
export function serviceMonitor(
  ping: () => Promise<unknown>,
  onChange: (answering: boolean) => void,
) {
  let answering = true;
  let answersHeard = 0;
  let failedPings = 0;
  let paused = false;
  let currentPing: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setAnswering(value: boolean) {
    if (value !== answering) {
      answering = value;
      onChange(value);
    }
  }

  function endPing(answered?: boolean) {
    currentPing = null;
    clearTimeout(timer);
    if (answered === false && !paused) {
      timer = setTimeout(check, Math.min(FIRST_RETRY_MS * 2 ** failedPings++, LONGEST_RETRY_MS));
    } else {
      failedPings = 0;
    }
    setAnswering(answered ?? answering);
  }

  /** Pings now. A ping that is already on its way no longer counts. */
  async function check() {
    clearTimeout(timer);
    const heardBefore = answersHeard;
    timer = setTimeout(() => answersHeard === heardBefore && setAnswering(false), PATIENCE_MS);
    const thisPing = (currentPing = ping().then(
      () => true,
      (error: unknown) => !isUnreachable(error),
    ));
    const answered = await thisPing;
    if (thisPing === currentPing) {
      endPing(answered);
    }
  }

  const suspect = () => paused || currentPing || check();

  return {
    /** Something went unanswered. Once the part is known to be silent, its own retries take over. */
    noAnswer: () => answering && suspect(),
    answerHeard() {
      answersHeard++;
      return answering || suspect();
    },
    /** Starts the wait for one answer, and returns how to end it. */
    expectAnswer() {
      const patience = setTimeout(() => answering && suspect(), PATIENCE_MS);
      return () => clearTimeout(patience);
    },
    cutOff: () => endPing(false),
    pause() {
      paused = true;
      endPing();
    },
    check() {
      paused = false;
      check();
    },
    /** Ends a pause, and pings if the part was silent. */
    retry() {
      paused = false;
      return answering || check();
    },
  };
}

export type ServiceMonitor = ReturnType<typeof serviceMonitor>;
