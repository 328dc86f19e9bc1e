import { isRefusal, type ServiceError } from '../../ports/errors';
import { stopAll, type SessionContext, type Task } from '../session/tasks';
import { selectOnline, selectRefreshCount } from '../statusSlice';
import { workSettled, type Lane, type OutboxEntry } from './outboxSlice';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

interface Delivery<Payload> {
  /** Must be safe to repeat: the app can die between sending and noting that it sent. */
  send(payload: Payload, context: SessionContext): Promise<void>;
  /** The server said no for good. The entry leaves the outbox, which rolls its change back, unless this rejects. */
  onRefused(payload: Payload, context: SessionContext, error: ServiceError): unknown;
}

/** The task that empties one lane. */
export function sender<Payload>(lane: Lane<Payload>, { send, onRefused }: Delivery<Payload>): Task {
  return context => {
    const { dispatch, getState, observe, saveNow } = context;
    let sending = false;
    let stopped = false;
    let failures = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    const nextEntry = () => (stopped ? undefined : lane.selectEntries(getState())[0]);

    async function deliver(entry: OutboxEntry) {
      const payload = entry.payload as Payload;
      try {
        await send(payload, context);
      } catch (error) {
        if (stopped || !isRefusal(error)) {
          throw error;
        }
        await onRefused(payload, context, error);
      }
      // Whatever takes the entry's place must be on disk before the entry leaves it.
      await saveNow();
      dispatch(workSettled(entry));
    }

    async function drain() {
      if (sending) {
        return;
      }
      sending = true;
      clearTimeout(retry);
      const refreshCount = selectRefreshCount(getState());
      try {
        for (let entry = nextEntry(); entry; entry = nextEntry()) {
          await deliver(entry);
          failures = 0;
        }
      } catch {
        if (!stopped) {
          retry = setTimeout(
            drainIfOnline,
            Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS),
          );
        }
      }
      sending = false;
      // A reconnect during a doomed attempt should not have to wait out the retry.
      if (refreshCount !== selectRefreshCount(getState())) {
        drain();
      }
    }

    function drainIfOnline() {
      if (selectOnline(getState())) {
        drain();
      }
    }

    return stopAll(
      observe(lane.selectEntries, drainIfOnline),
      // A phone can wrongly believe that it is offline, so a resume or refresh always tries.
      observe(selectRefreshCount, drain),
      () => {
        stopped = true;
        clearTimeout(retry);
      },
    );
  };
}
