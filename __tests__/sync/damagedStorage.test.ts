import { markToday } from '../../libs/redux/streak/holds';
import { selectTimeZone } from '../../libs/redux/member/selectors';
import { allSent, diskOf, eventually, testPhones } from '../support/phone';

const world = testPhones();

test.each([
  ['null', '{"version":1,"entry":null}'],
  ['cut short', '{"version":1,"entry":{"id":"hold:x","ki'],
  [
    'of the wrong shape',
    '{"version":1,"entry":{"id":"hold:x","kind":"hold","order":1,"payload":7}}',
  ],
  ['from a later release', '{"version":99,"entry":{"id":"hold:x","kind":"hold","order":1}}'],
])('an outbox entry that is %s is kept and reported, and the app works', async (_what, stored) => {
  const member = await world.member({ prayedDaysAgo: [1] });
  const phone = await world.phoneOf(member);
  const key = `kept:${member.uid}:outbox:hold:x`;
  await phone.kill();
  phone.disk.set(key, stored);
  await phone.launch();

  await phone.dispatch(markToday());
  await allSent(phone);
  expect(await world.read(`streaks/${member.uid}`)).toMatchObject({ total: 2 });
  expect(phone.disk.get(key)).toBe(stored);
  expect(phone.reported).toEqual(['failed: unreadable outbox']);
});

test('a cache with a misspelt zone is dropped', async () => {
  const phone = await world.phoneOf(await world.member({ timeZone: 'Europe/London' }));
  await eventually(() => expect(diskOf(phone)).toContain('Europe/London'));
  await phone.kill();
  phone.disk.forEach((value, key) => phone.disk.set(key, value.replace('London', 'Londn')));
  await phone.launch();
  await eventually(() => expect(phone.select(selectTimeZone)).toBe('Europe/London'));
});
