import {
  changeBookmarks,
  exportBookmarks,
  selectBookmarks,
} from '../../libs/redux/content/bookmarks';
import { finishDay } from '../../libs/redux/content/courses';
import { allSent, diskOf, eventually, testPhones } from '../support/phone';

const world = testPhones();

test('bookmarks made offline on two phones add up, are exported, and leave at sign-out', async () => {
  const member = await world.member();
  const phones = [await world.phoneOf(member), await world.phoneOf(member)];
  const [first, second] = phones;
  first.setOnline(false);
  first.dispatch(changeBookmarks({ favourites: { 'micah-6-8': true } }));
  first.dispatch(changeBookmarks({ quotesFrom: 'none' }));
  first.dispatch(finishDay('week-day-1'));
  second.dispatch(finishDay('week-day-2'));
  await allSent(second);
  second.dispatch(changeBookmarks({ quotesFrom: 'mine' }));
  await allSent(second);
  await first.restart();
  first.setOnline(true);
  await allSent(first);

  for (const phone of phones) {
    await eventually(() =>
      expect(phone.select(selectBookmarks)).toMatchObject({
        quotesFrom: 'mine',
        favourites: { 'micah-6-8': true },
        finishedDays: { 'week-day-1': true, 'week-day-2': true },
      }),
    );
  }
  const { bookmarks } = await second.dispatch((_dispatch, getState, tools) =>
    exportBookmarks({ ...tools, getState }),
  );
  expect(bookmarks).toMatchObject({ quotesFrom: 'mine', favouriteQuotes: ['micah-6-8'] });

  await first.signOut();
  await first.signIn(await world.member());
  expect(first.select(selectBookmarks).favourites).toEqual({});
  expect(diskOf(first)).not.toContain('micah');
});
