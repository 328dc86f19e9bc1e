import { range } from '../../dev/sample/members';
import { DAY_MS } from '../../libs/domain/localDate';
import { markToday } from '../../libs/redux/streak/holds';
import { selectMilestones } from '../../libs/redux/streak/rewardSlice';
import { selectStreak } from '../../libs/redux/streak/selectors';
import { allSent, offlineSince, testPhones } from '../support/phone';

const world = testPhones();
const A_WEEK = [{ kind: 'streak', days: 7 }];

test('a milestone shows once, and not again after sign-out or on a second phone', async () => {
  const member = await world.member({ prayedDaysAgo: range(1, 6) });
  const phone = await world.phoneOf(member);
  await phone.dispatch(markToday());
  await allSent(phone);
  expect(phone.select(selectMilestones)).toEqual(A_WEEK);

  await phone.signOut();
  await phone.signIn(member);
  for (const each of [phone, await world.phoneOf(member)]) {
    await each.dispatch(markToday());
    expect(each.select(selectStreak).current).toBe(7);
    expect(each.select(selectMilestones)).toEqual([]);
  }
});

test.each([
  ['every earlier day is known', range(0, 5), A_WEEK],
  ['another phone may have marked yesterday', range(1, 9), []],
])('a milestone offline, when %s', async (_name, prayedDaysAgo, shown) => {
  const phone = await world.phoneOf(await world.member({ prayedDaysAgo }));
  offlineSince(phone, Date.now() + DAY_MS);
  await phone.dispatch(markToday());
  expect(phone.select(selectStreak).total).toBe(prayedDaysAgo.length + 1);
  expect(phone.select(selectMilestones)).toEqual(shown);
});
