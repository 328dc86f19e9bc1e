import { Timestamp } from 'firebase-admin/firestore';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { getServerTime } from '../../libs/domain/serverTime';
import { markToday } from '../../libs/redux/streak/holds';
import { allSent, eventually, offlineSince, testPhones } from '../support/phone';

const world = testPhones();

test('a launch does not open the day again once its prayer is counted', async () => {
  const phone = await world.phoneOf(await world.member({ premium: true, prayedDaysAgo: [2] }));
  await phone.dispatch(markToday());
  await allSent(phone);
  await eventually(() => expect([...phone.disk.keys()].join()).not.toContain('outbox'));
  await phone.kill();

  const opens = jest.fn(forward => forward());
  phone.network.functions.intercept('openDay', opens);
  await phone.launch();
  await phone.dispatch((_dispatch, _getState, { backend }) => backend.call(getServerTime, {}));
  expect(opens).not.toHaveBeenCalled();
});

test('yesterday’s unsent hold goes before the open, so no grace is spent on it', async () => {
  const { uid, ...member } = await world.member({ prayedDaysAgo: [2] });
  const phone = await world.phoneOf();
  await Promise.all([
    phone.network.functions.holdAnswer('openDay'),
    phone.signIn({ uid, ...member }),
  ]);
  offlineSince(phone, Date.now() - DAY_MS);
  await phone.dispatch(markToday());
  await phone.kill();
  await world.db
    .doc(`users/${uid}`)
    .update({ premiumUntil: Timestamp.fromMillis(Date.now() + DAY_MS) });

  phone.setClock(Date.now());
  phone.setOnline(true);
  const opened = phone.network.functions.holdAnswer('openDay');
  await phone.launch();
  await opened;
  expect(await world.read(`prayerLogs/${uid}_${addDays(member.today, -1)}`)).toMatchObject({
    kind: 'prayed',
  });
  expect(await world.read(`users/${uid}`)).not.toHaveProperty('graceMonthUsed');
});
