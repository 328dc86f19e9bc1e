import type { Stop } from '../../ports/listening';
import type { AppDispatch, RootState, ThunkTools } from '../store';

export interface SessionContext extends ThunkTools {
  dispatch: AppDispatch;
  getState(): RootState;
  /** Calls `listener` now, and again whenever the selected value changes. */
  observe<Value>(select: (state: RootState) => Value, listener: (value: Value) => void): Stop;
}

/** Starts something, and returns how to stop it. */
export type Task = (context: SessionContext) => Stop;

/** What one feature does for a signed-in account, apart from any screen. */
export interface SessionTasks {
  /** From sign-in to sign-out. Outbox senders go here. */
  always?: Task[];
  /** For an onboarded member, in the foreground. Started afresh on every resume, reconnect and refresh. */
  inForeground?: Task[];
  /** While the account can still reach the server. Sign-out waits only briefly for it. */
  beforeSignOut?(context: SessionContext): Promise<void>;
  /** Clears what the account left on the phone outside the store. */
  afterSignOut?(context: SessionContext): Promise<void>;
  /** Removes what sign-out would have kept for the account's return. */
  afterDeletion?(context: SessionContext): Promise<void>;
}

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach(stop => stop());
}

/** Runs tasks while `selectRun` gives a value other than null, and starts them over when it changes. */
export function during(
  selectRun: (state: RootState) => string | number | null,
  ...tasks: Task[]
): Task {
  return context => {
    let stopRun: Stop | undefined;
    const stopObserving = context.observe(selectRun, run => {
      stopRun?.();
      stopRun = run === null ? undefined : stopAll(...tasks.map(task => task(context)));
    });
    return stopAll(stopObserving, () => stopRun?.());
  };
}

/** Swallows a foreground task's failure, since the next resume or reconnect starts it afresh. */
export const untilNextResume = () => {};
