import { range } from '../../dev/sample/members';
import { addDays, DAY_MS, HOUR_MS, localDateAt, MINUTE_MS } from '../../libs/domain/localDate';
import { selectJournal } from '../../libs/redux/journal/selectors';
import { updateMember } from '../../libs/redux/member/updateMember';
import { markToday } from '../../libs/redux/streak/holds';
import { selectStreak } from '../../libs/redux/streak/selectors';
import { ownedIn, writeOn } from '../support/journal';
import { errorAnswer } from '../support/network';
import { allSent, offlineSince, testPhones } from '../support/phone';

const world = testPhones();

async function memberWithPhone(sketch) {
  const member = await world.member({ createdAt: Date.now() - 200 * DAY_MS, ...sketch });
  return [member, await world.phoneOf(member)];
}

/** How many days ago each log is, once the phone has sent everything. */
async function loggedDaysAgo(member, phone) {
  await allSent(phone);
  const logs = await ownedIn(world, 'prayerLogs', member);
  return logs.map(log => (Date.parse(member.today) - Date.parse(log.localDate)) / DAY_MS).reverse();
}

/** The emulator's clock cannot be moved, so the hour is chosen by zone. */
function zoneWhereHourIs(hour) {
  const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? behind : `+${behind}`}`;
}

test.each([
  ['still wrong', () => {}],
  ['put right by then', phone => phone.setClock(Date.now())],
])('five holds under a clock a year ahead are re-dated when it is %s', async (_how, reconnect) => {
  const [member, phone] = await memberWithPhone({ prayedDaysAgo: range(5, 9) });
  offlineSince(phone, Date.now() - 5 * DAY_MS - MINUTE_MS);
  for (const daysAgo of [4, 3, 2, 1, 0]) {
    phone.setClock(Date.now() + (365 - daysAgo) * DAY_MS);
    await phone.dispatch(markToday());
  }
  reconnect(phone);
  phone.setOnline(true);
  expect(await loggedDaysAgo(member, phone)).toEqual(range(0, 9));
  expect(phone.select(selectStreak).current).toBe(10);
});

test.each([
  ['three hours ahead late in the evening', 22, 3 * HOUR_MS],
  ['61 minutes behind', 12, -61 * MINUTE_MS],
  ['a day behind', 12, -DAY_MS],
  ['at 1970', 12, -Date.now()],
])('a clock that is %s marks today', async (_how, hour, error) => {
  const [member, phone] = await memberWithPhone({ timeZone: zoneWhereHourIs(hour) });
  phone.setClock(Date.now() + error);
  await phone.dispatch(markToday());
  expect(await loggedDaysAgo(member, phone)).toEqual([0]);
});

test('with the functions down, a fast clock is corrected by Auth’s', async () => {
  const [member, phone] = await memberWithPhone({ timeZone: zoneWhereHourIs(22) });
  phone.network.functions.intercept('', () => errorAnswer(503, 'UNAVAILABLE'));
  phone.setClock(Date.now() + 3 * HOUR_MS);
  await phone.dispatch(markToday());
  expect(await loggedDaysAgo(member, phone)).toEqual([0]);
});

test('a clock that goes wrong only after the holds does not move them', async () => {
  const [member, phone] = await memberWithPhone();
  offlineSince(phone, Date.now() - 2 * DAY_MS);
  await phone.dispatch(markToday());
  phone.setClock(Date.now() + 365 * DAY_MS);
  phone.setOnline(true);
  expect(await loggedDaysAgo(member, phone)).toEqual([2]);
});

test('a draft made while the clock said 1970 is saved under today', async () => {
  const [member, phone] = await memberWithPhone();
  await writeOn(phone, { text: 'Long ago.' }, '1970-01-01');
  await allSent(phone);
  expect(await ownedIn(world, 'reflections', member)).toMatchObject([{ localDate: member.today }]);
});

test('words written on two days under a clock a year ahead keep their own days', async () => {
  const [member, phone] = await memberWithPhone();
  offlineSince(phone, Date.now() - 2 * DAY_MS);
  for (const daysAgo of [1, 0]) {
    phone.setClock(Date.now() + (365 - daysAgo) * DAY_MS);
    phone.resume();
    await writeOn(phone, { text: 'Ahead of time.' });
  }
  phone.setOnline(true);
  await allSent(phone);
  expect(phone.select(selectJournal).map(({ localDate }) => localDate)).toEqual([
    member.today,
    addDays(member.today, -1),
  ]);
});

describe('a date that has ended', () => {
  // Always exactly one date apart.
  const [HOME, WEST] = ['Pacific/Kiritimati', 'Pacific/Honolulu'];

  async function holdInTheWest(phoneZone) {
    const [member, phone] = await memberWithPhone({ timeZone: HOME, prayedDaysAgo: [2] });
    expect(localDateAt(Date.now(), WEST)).toBe(addDays(member.today, -1));
    phone.setTimeZone(phoneZone);
    phone.resume();
    phone.dispatch(updateMember({ timeZone: WEST }));
    await phone.dispatch(markToday());
    phone.dispatch(updateMember({ timeZone: HOME }));
    return loggedDaysAgo(member, phone);
  }

  test('does not reopen when a zone is only picked in Settings', async () => {
    expect(await holdInTheWest(HOME)).toEqual([0, 2]);
  });

  test('reopens where the phone itself has travelled', async () => {
    expect(await holdInTheWest(WEST)).toEqual([1, 2]);
  });
});
