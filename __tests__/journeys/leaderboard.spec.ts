import { range } from '../../dev/sample/members';
import { DAY_MS, HOUR_MS } from '../../libs/domain/localDate';
import { expect, test } from '../support/journey';
import { IN_ARABIC } from '../support/languages';
import { fillBoard } from '../support/leaderboard';

// There is one board, so these take turns, and their scores are above any other journey's.
test.describe.configure({ mode: 'default' });

const SWITCH = 'Appear on the leaderboard';
const ENTRIES = [
  { displayName: 'Miriam Adler', allTime: 9000 },
  { displayName: 'نور الهدى', allTime: 8000 },
  { displayName: 'Maximiliana Featherstonehaugh', allTime: 8000 },
  ...range(4, 120).map(rank => ({ displayName: `Pilgrim ${rank}`, allTime: 7000 - rank })),
];

let board;
test.beforeEach(async ({ server }) => {
  board = await fillBoard(server, ENTRIES);
});
test.afterEach(() => board.remove());

const rows = app => app.button(/^Rank /);
const ownPlace = app => app.page.getByRole('group', { name: /^Your place/ });
const show = (app, name) => app.page.getByRole('radio', { name }).click();

async function openBoard(app, name) {
  await app.tab('Community');
  await app.tap('Leaderboard');
  await show(app, name);
}

test('acceptance 9: a free member sees 3 rows and their own rank, offline too, until they subscribe', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member({ prayedDaysAgo: [1, 2] }));
  await openBoard(app, 'All-time');
  const expectFreeView = async () => {
    await expect(app.button('Rank 1, Miriam Adler, 9,000 days')).toBeVisible();
    await expect(app.button(/^Rank 2, .*, 8,000 days/)).toHaveCount(2);
    await expect(rows(app)).toHaveCount(3);
    await expect(ownPlace(app)).toHaveAccessibleName(/Rank 1[2-9]\d, 2 days, Not\slisted/);
  };
  await expectFreeView();
  await app.inspect('leaderboard-free');

  await app.goOffline();
  await app.restart();
  await openBoard(app, 'All-time');
  await expect(app.page.getByRole('status').getByText('Offline')).toBeVisible();
  await expectFreeView();
  await app.inspect('leaderboard-offline');
  await show(app, 'Week');
  await expect(app.text('You’re offline')).toBeVisible();
  await expect(ownPlace(app)).toHaveAccessibleName(/^Your place, 2 of 7 days/);
  await app.inspect('leaderboard-unsaved');
  await app.goOnline();
  await show(app, 'All-time');

  await app.toggle(SWITCH);
  await expect(app.text('Daywick Premium')).toBeVisible();
  await app.tap('Close');
  await expect(app.page.getByRole('switch', { name: SWITCH })).not.toBeChecked();
  await app.tap('See the full leaderboard');
  await app.tap(/^Subscribe/);
  await expect(app.button(/^Rank 4, Pilgrim 4/)).toBeVisible();
});

test('a premium member pages through a live board with their row pinned, until Premium ends', async ({
  app,
  server,
}) => {
  const premiumUntil = Date.now() + HOUR_MS;
  await app.signIn(
    await server.member({ premiumUntil, prayedDaysAgo: [1], blockedIds: [board.refs[4].id] }),
  );
  await openBoard(app, 'All-time');
  await expect(app.button(/^Rank 4, Pilgrim 4/)).toBeVisible();
  await expect(app.button('Rank 5, Someone you blocked, 6,995 days')).toBeVisible();
  await board.refs.at(-1).update({ allTime: 9500 });
  await expect(app.button('Rank 1, Pilgrim 120, 9,500 days')).toBeInViewport();
  await app.inspect('leaderboard-premium');

  await app.button(/^Rank 1,/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 500);
    await expect(app.button(/^Rank 120, Pilgrim 119/)).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await expect(ownPlace(app)).toBeInViewport({ ratio: 1 });
  await app.goOffline();
  await expect(app.page.getByRole('status').getByText('Offline')).toBeInViewport();
  await app.inspect('leaderboard-paged');

  // Reconnecting checks the clock, and a jump during that check would count as the phone's error.
  await app.setClock(premiumUntil);
  await app.goOnline();
  await expect(rows(app)).toHaveCount(3);
  await expect(app.button('See the full leaderboard')).toBeVisible();
});

test('a premium member is on Today only after opting in and praying, and leaves on opting out', async ({
  app,
  server,
}) => {
  const member = await server.member({ displayName: 'Ana', premium: true, prayedDaysAgo: [1, 2] });
  const entry = () => server.read(`leaderboard/${member.uid}`);
  await app.signIn(member);
  await openBoard(app, 'Today');
  await app.tap('Who sees your place');
  await app.toggle(SWITCH);
  await app.inspect('leaderboard-choice');
  await app.tap('Close');
  await expect.poll(entry).toMatchObject({ today: 0 });
  await expect(ownPlace(app)).toHaveAccessibleName('Your place, Pray today to take your place');

  await server.writeHold(member.uid);
  const ownRow = app.button(/^Rank \d+, Ana, 3 days, You$/);
  await expect(ownRow).toBeVisible();
  await app.inspect('leaderboard-listed');
  await app.tap('Who sees your place');
  await app.toggle(SWITCH);
  await app.tap('Close');
  await expect(ownRow).toBeHidden();
  await expect(ownPlace(app)).toHaveAccessibleName(/3 days, Not\slisted/);
});

test.describe('at 320 wide with the largest text', () => {
  test.use({
    viewport: { width: 320, height: 568 },
    appearance: JSON.stringify({ textSize: JSON.stringify('largest') }),
  });

  test('four rows show, and a member is told when late holds are not ranked', async ({
    app,
    server,
  }) => {
    const member = await server.member({ premium: true, prayedDaysAgo: [1, 20] });
    await app.signIn(member);
    await openBoard(app, 'All-time');
    await app.button(/^Rank 1,/).waitFor();
    await app.inspect('leaderboard-small');
    await expect(app.button(/^Rank 4, Pilgrim 4/)).toBeInViewport({ ratio: 0.75 });

    const notice = app.text('Some days aren’t ranked');
    await expect(notice).toBeHidden();
    await server.pray(member.uid, Date.now() - 19 * DAY_MS);
    await expect(notice).toBeVisible();
    await expect(ownPlace(app)).toHaveAccessibleName(/, 1 day,/);
    await app.inspect('leaderboard-late');
  });
});

test('acceptance 9 in Arabic: a free member sees 3 rows and their own rank', async ({
  newApp,
  server,
}) => {
  const app = await newApp(IN_ARABIC);
  const { t, page } = app;
  const rank = t('leaderboard.rankSpoken', { rank: 1 });
  await app.signIn(await server.member({ prayedDaysAgo: [1, 2] }));
  await app.tab('Community');
  await app.tap(t('community.actions.Leaderboard'));
  await show(app, t('leaderboard.allTime.tab'));
  await expect(app.button(new RegExp(`^${rank}.*Miriam Adler`))).toBeVisible();
  await expect(app.button(new RegExp(`^${rank.replace('1', '\\d')}`))).toHaveCount(3);
  await expect(page.getByRole('group', { name: t('leaderboard.own.title') })).toHaveAccessibleName(
    new RegExp(`${rank}[2-9]\\d`),
  );
});
