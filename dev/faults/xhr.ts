import { LOOPBACK, type Ports } from '../../scripts/support/project';
import { connectTo } from './connection';

/**
 * Firestore uses XMLHttpRequest for transactions, and on a phone for its streams too. It follows
 * each one through `onreadystatechange` alone. Other requests pass untouched, since a phone's
 * `fetch` may be built on this class and has met its fault already.
 */
export function faultyXhr(RealXhr: typeof XMLHttpRequest, ports: Ports): typeof XMLHttpRequest {
  return class extends RealXhr {
    private isForFirestore = false;
    private stopFaults = () => {};

    override open(method: string, url: string | URL, isAsync = true) {
      this.isForFirestore = String(url).startsWith(`http://${LOOPBACK}:${ports.firestore}/`);
      super.open(method, url, isAsync);
    }

    override abort() {
      this.stopFaults();
      super.abort();
    }

    override send(body?: XMLHttpRequestBodyInit | null) {
      if (!this.isForFirestore) {
        super.send(body);
        return;
      }
      const connection = connectTo('firestore');
      const report = this.onreadystatechange as (() => void) | null;
      let isStopped = false;

      const endWith = (status: number, responseText: string) => {
        if (isStopped) {
          return;
        }
        this.abort();
        for (const [name, value] of Object.entries({
          readyState: this.DONE,
          status,
          responseText,
        })) {
          Object.defineProperty(this, name, { value, writable: true });
        }
        report?.();
      };
      const drop = () => endWith(0, '');
      const stopWatching = connection.onDropped(drop);
      this.addEventListener('loadend', stopWatching);
      this.stopFaults = () => {
        isStopped = true;
        stopWatching();
      };

      this.onreadystatechange = () =>
        connection.beforeReply().then(() => isStopped || report?.(), drop);
      connection.beforeRequest().then(error => {
        if (error) {
          endWith(error.status, error.body);
        } else if (!isStopped) {
          super.send(body);
        }
      }, drop);
    }
  };
}
