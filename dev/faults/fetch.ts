import { LOOPBACK, type Ports } from '../../scripts/support/project';
import { clock, serverClock } from '../standIns/world';
import { connectTo, isOffline, networkError, SERVICES, type Connection } from './connection';

/** After a broken stream Firestore asks Google for this picture, and dev stays on loopback. */
const CONNECTIVITY_PROBE = '/images/cleardot.gif';

const jsonResponse = (body: string, status = 200) =>
  new Response(body, { status, headers: { 'Content-Type': 'application/json' } });

/** In a browser, Firestore's listeners are fed by one long response, so each chunk waits its turn. */
function streamedThrough(connection: Connection, response: Response) {
  if (!response.body) {
    return response;
  }
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, output) => connection.beforeReply().then(() => output.enqueue(chunk)),
    flush: connection.beforeReply,
  });
  const dropped = new AbortController();
  const stop = connection.onDropped(() => dropped.abort());
  response.body.pipeTo(writable, { signal: dropped.signal }).then(stop, stop);
  return new Response(readable, response);
}

const asksServerTime = (body: unknown) =>
  typeof body === 'string' && body.includes('"endpoint":"getServerTime"');

export function faultyFetch(realFetch: typeof fetch, ports: Ports) {
  return async (input: RequestInfo | URL, init?: RequestInit) => {
    const url = input instanceof Request ? input.url : String(input);
    if ((isOffline() && !/^(blob|data|file):/.test(url)) || url.includes(CONNECTIVITY_PROBE)) {
      throw networkError();
    }
    const service = SERVICES.find(name => url.startsWith(`http://${LOOPBACK}:${ports[name]}/`));
    if (!service) {
      return realFetch(input, init);
    }

    const connection = connectTo(service);
    const error = await connection.beforeRequest();
    if (error) {
      return jsonResponse(error.body, error.status);
    }
    const response = await realFetch(input, init);
    const phoneTime = clock.now();
    await connection.beforeReply();
    if (serverClock.get() !== 'real' && response.ok && asksServerTime(init?.body)) {
      return jsonResponse(JSON.stringify({ result: phoneTime }));
    }
    return service === 'firestore' ? streamedThrough(connection, response) : response;
  };
}
