import { reportOnce } from '../../common/reportOnce';
import { getServerTime } from '../../domain/serverTime';
import type { Backend } from '../../ports/backend';
import { failed, isUnreachable, reasonOf, ServiceError } from '../../ports/errors';
import type { Observer, Stop } from '../../ports/listening';
import type { Services } from '../../ports/services';
import { checkClock, selectClockTrusted } from '../core/clock';
import {
  appBackgrounded,
  appResumed,
  reconnected,
  retryRequested,
  wakeUpEnded,
} from '../core/events';
import { answeringChanged, selectForeground, type ServerPart } from '../core/statusSlice';
import { stopAll } from '../core/tasks';
import type { AppDispatch, Task } from '../core/types';
import { serviceMonitor, type ServiceMonitor } from './serviceMonitor';

/** A backend whose every request tells whether the server is answering, and the task that acts on that. */
export function monitorConnection(
  services: Services,
  server: Backend,
  getDispatch: () => AppDispatch,
) {
  const onChange = (part: ServerPart) => (answering: boolean) => {
    getDispatch()(answeringChanged({ part, answering }));
    if (answering) {
      getDispatch()(reconnected());
    }
  };
  const firestore = serviceMonitor(server.ping, onChange('firestore'));
  const functions = serviceMonitor(
    () => getDispatch()(checkClock(() => server.call(getServerTime, {}))),
    onChange('functions'),
  );

  /** Tells the monitor of an error. A server error or bug is named after its request, and reported. */
  function noteError(monitor: ServiceMonitor, name: string, cause: unknown) {
    (isUnreachable(cause) ? monitor.noAnswer : monitor.answerHeard)();
    const isFault = cause instanceof ServiceError && cause.failure === 'failed';
    const error = isFault ? failed(`${name} ${reasonOf(cause)}`, cause) : cause;
    reportOnce(services.crashReports, error);
    return error;
  }

  async function request<Result>(monitor: ServiceMonitor, name: string, pending: Promise<Result>) {
    try {
      const result = await pending.finally(monitor.expectAnswer());
      monitor.answerHeard();
      return result;
    } catch (error) {
      throw noteError(monitor, name, error);
    }
  }

  function listen<Value>(
    name: string,
    observer: Observer<Value>,
    start: (inner: Observer<Value>) => Stop,
  ) {
    const stopWaiting = firestore.expectAnswer();
    const stop = start({
      next(value) {
        stopWaiting();
        firestore.answerHeard();
        observer.next(value);
      },
      error(cause) {
        stopWaiting();
        const error = noteError(firestore, name, cause);
        observer.error?.(error);
      },
      interrupted: firestore.noAnswer,
    });
    return stopAll(stop, stopWaiting);
  }

  const backend: Backend = {
    ping: server.ping,
    call: (endpoint, input) => request(functions, endpoint.name, server.call(endpoint, input)),
    get: (from, id) => request(firestore, from.name, server.get(from, id)),
    list: (from, query) => request(firestore, from.name, server.list(from, query)),
    set: (into, id, fields) => request(firestore, into.name, server.set(into, id, fields)),
    transact: work => request(firestore, 'transaction', server.transact(work)),
    watch: (from, id, observer) =>
      listen(from.name, observer, inner => server.watch(from, id, inner)),
    watchList: (from, query, observer) =>
      listen(from.name, observer, inner => server.watchList(from, query, inner)),
  };

  function retryFirestore() {
    services.setNetworkEnabled(true);
    firestore.retry();
  }

  function retryBoth() {
    retryFirestore();
    functions.retry();
  }

  function cutOff() {
    services.setNetworkEnabled(false);
    firestore.cutOff();
    functions.cutOff();
  }

  const pause = stopAll(firestore.pause, functions.pause);

  const task: Task = ({ observe, on }) => {
    services.setNetworkEnabled(true);
    return stopAll(
      observe(
        state => selectForeground(state) && !selectClockTrusted(state),
        isDue => isDue && functions.check(),
      ),
      // The radio can be wrong, so the functions are still pinged, and their answer overrules it.
      observe(
        state => state.status.answering.functions,
        answering => answering && retryFirestore(),
      ),
      services.online.watch(radioOn => (radioOn ? retryBoth() : cutOff())),
      on([appResumed, retryRequested], retryBoth),
      on([appBackgrounded, wakeUpEnded], pause),
      pause,
    );
  };

  return { backend, task };
}
