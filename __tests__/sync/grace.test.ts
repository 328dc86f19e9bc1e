import { Timestamp } from 'firebase-admin/firestore';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { markToday } from '../../libs/redux/streak/holds';
import { offlineSince, testPhones } from '../support/phone';

const world = testPhones();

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
