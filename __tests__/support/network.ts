import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { LOOPBACK, portsFrom } from '../../scripts/support/project';

const realFetch = fetch;

export const never = new Promise(() => {});

/** An error as Google's services spell one. */
export const errorAnswer = (code, status) =>
  Response.json({ error: { code, status, message: status } }, { status: code });

async function listen(server) {
  await once(server.listen(0, LOOPBACK), 'listening');
  return server.address().port;
}

async function httpLine(port, isOnline) {
  const pass = (_request, forward) => forward();
  let intercept = pass;
  const servers = [];
  const serving = [];

  function served(answer) {
    serving.push(answer);
    return answer;
  }

  async function relay(request, response) {
    try {
      const { url, method, headers, socket } = request;
      const body = await text(request);
      const forward = () =>
        served(realFetch(`http://${LOOPBACK}:${port}${url}`, { method, headers, body }));
      const isConnected = isOnline() && socket.localPort === line.port;
      const answer = isConnected && (await intercept(url + body, forward, body));
      const json = await answer.text();
      response.writeHead(answer.status, { 'content-type': 'application/json' }).end(json);
    } catch {
      response.destroy();
    }
  }

  function newPort() {
    servers.push(createHttpServer(relay));
    return listen(servers.at(-1));
  }

  const line = {
    port: await newPort(),
    /** Waits for what the server is working on. A killed run's code may yet send more, so the next run gets a new port. */
    async hangUp() {
      line.port = null;
      await Promise.allSettled(serving.splice(0));
      line.port = await newPort();
    },
    close: () => servers.forEach(server => server.close().closeAllConnections()),
    /** `answer(forward, body)` decides what becomes of each request whose address or body holds `words`. */
    intercept(words, answer) {
      intercept = (request, forward, body) =>
        request.includes(words) ? answer(forward, body) : forward();
    },
    /** `handle(body)` takes the emulator's place for such requests. */
    serve: (words, handle) => line.intercept(words, (_forward, body) => served(handle(body))),
    hang: () => line.intercept('', () => never),
    restore: () => (intercept = pass),
    /** Lets the next such request land, and gives the function that delivers its answer. */
    holdAnswer: words =>
      new Promise(held =>
        line.intercept(words, async forward => {
          line.restore();
          const answer = await forward();
          await new Promise(held);
          return answer;
        }),
      ),
  };
  return line;
}

async function tcpLine(port, online) {
  let hanging = false;
  const waiting = [];
  const wake = () => waiting.splice(0).forEach(resume => resume());
  online.watch(wake);
  async function* whenOpen(chunks) {
    for await (const chunk of chunks) {
      while (hanging || !online.get()) {
        await new Promise(resume => waiting.push(resume));
      }
      yield chunk;
    }
  }
  const server = createTcpServer({ noDelay: true }, phone => {
    const emulator = connect({ port, host: LOOPBACK, noDelay: true });
    pipeline(phone, whenOpen, emulator, whenOpen, phone).catch(() => {});
  });
  return {
    port: await listen(server),
    close: () => server.close(),
    hang: () => (hanging = true),
    isHanging: () => hanging,
    restore() {
      hanging = false;
      wake();
    },
  };
}

/** One phone's own lines to the three emulators, below the real SDKs. Each can be broken alone. */
export async function testNetwork(online) {
  const ports = portsFrom(process.env.DAYWICK_PORT);
  return {
    auth: await httpLine(ports.auth, online.get),
    functions: await httpLine(ports.functions, online.get),
    firestore: await tcpLine(ports.firestore, online),
  };
}
