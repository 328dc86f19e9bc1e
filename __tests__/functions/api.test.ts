import { error as logError } from 'firebase-functions/logger';
import * as v from 'valibot';
import { createApi, rethrowForClient } from '../../functions/src/core/api';
import { handle } from '../../functions/src/core/feature';
import { DELETED_ACCOUNTS_FUNCTION } from '../../libs/domain/account/deletion';
import { CALLABLES, endpoint as declareEndpoint } from '../../libs/domain/endpoint';
import { openDay } from '../../libs/domain/openDay';
import { getServerTime } from '../../libs/domain/serverTime';
import { failed, refused, unreachable } from '../../libs/ports/errors';
import { DEMO_PROJECT, LOOPBACK, portsFrom } from '../../scripts/support/project';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

const server = testServer();
const handlers = server.features.flatMap(feature => feature.handlers ?? []);
const endpoints = handlers.map(handler => handler.endpoint);

const callOn = (api, { name }, input) =>
  api({ endpoint: name, uid: 'ana', input }, { uid: 'ana', token: {} });

describe.each(endpoints)('$name', endpoint => {
  const request = uid => ({ endpoint: endpoint.name, uid, input: {} });

  test('keeps work waiting when its owner is not the one signed in', async () => {
    const waiting = { failure: 'unreachable', reason: 'signedOut' };
    await expect(server.api(request('owner'), undefined)).rejects.toMatchObject(waiting);
    await expect(server.api(request('owner'), { uid: 'next', token: {} })).rejects.toMatchObject(
      waiting,
    );
  });

  test('refuses input of the wrong shape or past its size', async () => {
    await expect(server.call('careless', endpoint, 'text')).rejects.toMatchObject({
      reason: 'invalidInput',
    });
    await expect(
      server.call('careless', endpoint, { text: 'x'.repeat(endpoint.maxBytes) }),
    ).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('slows one member down past its rate, and nobody else', async () => {
    await Promise.allSettled(
      Array.from({ length: endpoint.perMinute }, () => server.call('hasty', endpoint, 'text')),
    );
    await expect(server.call('hasty', endpoint)).rejects.toMatchObject({
      failure: 'unreachable',
      reason: 'tooManyRequests',
    });
    await expect(server.call('calm', endpoint, 'text')).rejects.toMatchObject({
      reason: 'invalidInput',
    });
  });
});

test('a token without an account is refused', async () => {
  await expect(server.call('gone', openDay)).rejects.toMatchObject({
    failure: 'refused',
    reason: 'noAccount',
  });
});

test('no two endpoints share a name', () => {
  expect(new Set(endpoints.map(({ name }) => name)).size).toBe(endpoints.length);
});

test('an unknown endpoint is a failure, neither a refusal nor a lost connection', () =>
  expect(callOn(server.api, { name: 'notDeployedYet' }, {})).rejects.toMatchObject({
    failure: 'failed',
    reason: 'unknownEndpoint',
  }));

test.each([
  [refused('limit'), 'failed-precondition'],
  [unreachable('photoStore'), 'unavailable'],
  [failed('unknownEndpoint'), 'internal'],
])('%s reaches the app with its kind and reason', (error, code) =>
  expect(Promise.reject(error).catch(rethrowForClient)).rejects.toMatchObject({
    code,
    details: { failure: error.failure, reason: error.reason },
  }),
);

test('a bug is logged, and the app learns only that the server failed', async () => {
  const bug = new TypeError('private words');
  const sent = await Promise.reject(bug)
    .catch(rethrowForClient)
    .catch(error => error);
  expect(sent).toMatchObject({
    code: 'internal',
    details: { failure: 'failed', reason: 'serverError' },
  });
  expect(JSON.stringify(sent)).not.toContain('private words');
  expect(logError).toHaveBeenCalledWith(expect.any(String), bug);
});

test('the server’s time needs no member record, and no database', async () => {
  server.setTime('2027-01-20T09:00Z');
  const api = createApi({ ...server, db: null }, handlers);
  expect(await callOn(api, getServerTime, {})).toBe(Date.parse('2027-01-20T09:00Z'));
});

test('no handler is given half an emoji, whatever its schema', async () => {
  await server.member({ uid: 'ana' });
  const echo = declareEndpoint()('echo', v.object({ lines: v.array(v.string()) }));
  const api = createApi(server, [handle(echo, async input => input)]);
  expect(await callOn(api, echo, { lines: ['Amen 🙏\ud83d'] })).toEqual({
    lines: ['Amen 🙏\ufffd'],
  });
});

test.each([...CALLABLES, DELETED_ACCOUNTS_FUNCTION])(
  '%s refuses input nested 20,000 deep',
  async name => {
    const port = portsFrom(process.env.DAYWICK_PORT).functions;
    const response = await fetch(`http://${LOOPBACK}:${port}/${DEMO_PROJECT}/us-central1/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: `{"data":${'[{"a":'.repeat(10_000)}1${'}]'.repeat(10_000)}}`,
    });
    expect(response.status).toBe(400);
    expect((await response.json()).error.details.reason).toBe('invalidInput');
  },
);
