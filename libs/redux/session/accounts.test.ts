import { testDevice } from '../../../__tests__/support/device';
import { accountsOf } from './accounts';

test('a deleted account’s email has left the disk by the time the deletion counts as handled', async () => {
  const account = { uid: 'ana', email: 'ana@example.test', provider: 'password' };
  const hardware = testDevice();
  const { disk } = hardware.controls;
  disk.set('device:emails', JSON.stringify({ remembered: JSON.stringify([account.email]) }));
  const watch = jest.fn();
  accountsOf([], hardware.withQuietRest({ ...hardware.boot().device, auth: { watch } }));

  await watch.mock.calls[0][0](null, { account, reason: 'deleted' });
  expect(disk.get('device:emails')).not.toContain(account.email);
});
