import { appleAuth } from '@invertase/react-native-apple-authentication';
import { apple } from './apple';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
  },
}));

test('each request has a fresh nonce, which Firebase gets unhashed', async () => {
  appleAuth.performRequest.mockImplementation(async ({ nonce }) => ({
    identityToken: `for ${nonce}`,
    authorizationCode: 'code',
  }));
  const [first, second] = [await apple.requestIdentity(), await apple.requestIdentity()];
  expect(first.identityToken).toBe(`for ${first.rawNonce}`);
  expect(second.rawNonce).not.toBe(first.rawNonce);
});

test.each([
  ['1001', 'canceled'],
  ['1000', 'appleFailed'],
])('Apple’s error %s is %s', async (code, reason) => {
  appleAuth.performRequest.mockRejectedValue({ code });
  await expect(apple.requestIdentity()).rejects.toMatchObject({ reason });
});
