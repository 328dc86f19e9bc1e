import { Timestamp } from 'firebase-admin/firestore';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { markToday } from '../../libs/redux/practice/markToday';
import { serverTimeSeen } from '../../libs/redux/practice/practiceSlice';
import { eventually, testPhones } from '../support/phone';

const world = testPhones();

test('yesterday’s unsent hold goes before the open, so no grace is spent on it', async () => {
  const { uid, ...member } = await world.member({ prayedDaysAgo: [2] });
  const phone = await world.phoneOf({ uid, ...member });
  phone.setOnline(false);
  phone.setClock(Date.now() - DAY_MS);
  phone.dispatch(serverTimeSeen(0));
  await phone.dispatch(markToday());
  await phone.kill();
  await world.db
    .doc(`users/${uid}`)
    .update({ premiumUntil: Timestamp.fromMillis(Date.now() + DAY_MS) });

  phone.setClock(Date.now());
  phone.setOnline(true);
  await phone.launch();
  await eventually(() =>
    expect(phone.select(state => state.practice.lastServerTime)).toBeGreaterThan(0),
  );
  expect(await world.read(`prayerLogs/${uid}_${addDays(member.today, -1)}`)).toMatchObject({
    kind: 'prayed',
  });
  expect(await world.read(`users/${uid}`)).not.toHaveProperty('graceMonthUsed');
});
