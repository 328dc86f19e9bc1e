import { range } from '../../dev/sample/members';
import { DAY_MS, HOUR_MS } from '../../libs/domain/localDate';
import { chooseListing, selectOptedIn } from '../../libs/redux/leaderboard/listing';
import {
  selectLoweredByLateHolds,
  selectOwnRank,
  selectRows,
} from '../../libs/redux/leaderboard/selectors';
import { watchFullBoard } from '../../libs/redux/leaderboard/watchBoard';
import { markToday } from '../../libs/redux/streak/holds';
import { holdsLane, selectStreak } from '../../libs/redux/streak/selectors';
import { fillBoard } from '../support/leaderboard';
import { eventually, lastNoticeOn, offlineSince, testPhones } from '../support/phone';

const world = testPhones();

describe('when Premium ends', () => {
  let board, phone, premiumUntil;

  const shown = () => phone.select(state => selectRows(state, 'allTime'));
  const savedRows = () =>
    [...phone.disk].find(([key]) => key.endsWith(':leaderboard'))[1].match(/displayName/g);

  beforeAll(async () => {
    board = await fillBoard(
      world,
      range(1, 60).map(allTime => ({ displayName: 'Sam', allTime })),
    );
  });
  afterAll(() => board.remove());

  beforeEach(async () => {
    premiumUntil = Date.now() + HOUR_MS;
    phone = await world.phoneOf(await world.member({ premiumUntil }));
    phone.dispatch(watchFullBoard('allTime', 60)({ next() {} }));
    await eventually(() => expect(savedRows()).toHaveLength(50));
    expect(shown()).toHaveLength(60);
  });

  test('the board shrinks to three rows, on screen and on disk', async () => {
    phone.setClock(premiumUntil);
    await eventually(() => expect(savedRows()).toHaveLength(3));
    expect(shown()).toHaveLength(3);
  });

  test('with the app closed, it opens offline on three rows', async () => {
    await phone.kill();
    phone.setClock(premiumUntil);
    phone.setOnline(false);
    await phone.launch();
    expect(shown()).toHaveLength(3);
  });
});

test('a choice made offline shows at once, outlasts a restart and arrives later', async () => {
  const member = await world.member({ premium: true, publicOnLeaderboard: true });
  const phone = await world.phoneOf(member);
  phone.setOnline(false);
  phone.dispatch(chooseListing(false));
  expect(phone.select(selectOptedIn)).toBe(false);
  await eventually(() => expect([...phone.disk.keys()].join()).toContain('listing'));

  await phone.restart();
  phone.setOnline(true);
  await eventually(async () =>
    expect(await world.read(`users/${member.uid}`)).toMatchObject({ publicOnLeaderboard: false }),
  );
});

test('a refused choice rolls back with a notice', async () => {
  const phone = await world.phoneOf(await world.member());
  phone.dispatch(chooseListing(true));
  expect(phone.select(selectOptedIn)).toBe(true);
  await eventually(() => expect(phone.select(selectOptedIn)).toBe(false));
  expect(lastNoticeOn(phone)).toMatchObject({
    text: 'leaderboard.listing.refused',
    tone: 'error',
  });
});

test('a hold unsent for over 7 days stays in the streak, and leaves the score before and after it is sent', async () => {
  const phone = await world.phoneOf(await world.member({ prayedDaysAgo: [10] }));
  offlineSince(phone, Date.now() - 9 * DAY_MS);
  await phone.dispatch(markToday());
  const shown = () =>
    phone.select(state => [
      selectStreak(state).longest,
      selectOwnRank(state, 'allTime', 'me').score,
      selectLoweredByLateHolds(state, 'allTime'),
    ]);
  expect(shown()).toEqual([2, 2, false]);

  offlineSince(phone, Date.now());
  expect(shown()).toEqual([2, 1, true]);
  phone.setOnline(true);
  await eventually(() => expect(phone.select(holdsLane.selectEntries)).toEqual([]));
  expect(shown()).toEqual([2, 1, true]);
});
