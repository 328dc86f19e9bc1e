import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback. `answer` gives `[status, json]` for each request. */
export async function mockServer(answer = _request => [200, {}]) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      method: incoming.method,
      url: incoming.url,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const [status, body] = await answer(request);
    response.writeHead(status, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
    });
    response.end(JSON.stringify(body));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const host = `127.0.0.1:${server.address().port}`;
  return {
    host,
    url: `http://${host}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
