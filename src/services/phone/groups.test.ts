import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { invitationLink } from '../../../libs/domain/groups/invitation';
import { groupsDevice } from './groups';

jest.mock('react-native', () => ({
  Linking: { getInitialURL: async () => 'at launch', addEventListener: jest.fn() },
}));

test('the launching link and later ones are heard', async () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });
  const heard = [];
  const stop = groupsDevice.links.watch(link => heard.push(link));
  await new Promise(setImmediate);
  Linking.addEventListener.mock.calls[0][1]({ url: 'later' });
  stop();
  expect(heard).toEqual(['at launch', 'later']);
  expect(remove).toHaveBeenCalled();
});

test('both native projects claim the scheme of an invitation', () => {
  const [scheme] = invitationLink('ACDE2345').split(':');
  expect(readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8')).toContain(
    `android:scheme="${scheme}"`,
  );
  expect(readFileSync('ios/Daywick/Info.plist', 'utf8')).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`),
  );
});
