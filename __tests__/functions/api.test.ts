import { openDay } from '../../libs/domain/openDay';
import { testServer } from '../support/server';

const server = testServer();
const endpoints = server.features
  .flatMap(feature => feature.handlers ?? [])
  .map(handler => handler.endpoint);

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
