import { setTimeout as sleep } from 'node:timers/promises';
import { hideProgress } from '../../libs/redux/groups/hiding';
import { markToday } from '../../libs/redux/streak/holds';
import { groupOf } from '../support/groups';
import { ownedIn, savedTexts, writeOn } from '../support/journal';
import { errorAnswer } from '../support/network';
import { allSent, eventually, testPhones } from '../support/phone';

const world = testPhones();
let member, group, phone;

beforeEach(async () => {
  member = await world.member();
  group = await groupOf(world, [await world.member(), member]);
  phone = await world.phoneOf(member);
});

test('a share and a hold wait for an earlier hiding, and private words do not', async () => {
  let letThrough;
  const isLetThrough = new Promise(resolve => (letThrough = resolve));
  phone.network.functions.intercept('setProgressHidden', forward => isLetThrough.then(forward));
  phone.dispatch(hideProgress(group.id, true));
  await phone.dispatch(markToday());
  await writeOn(phone, { text: 'Not for the choir.', shared: true });
  await writeOn(phone, { text: 'For me.' });
  await eventually(async () => expect(await savedTexts(world, member)).toContain('For me.'));
  await sleep(300);
  expect({
    posts: await ownedIn(world, 'feedPosts', member),
    logs: await ownedIn(world, 'prayerLogs', member),
  }).toEqual({ posts: [], logs: [] });

  letThrough();
  await allSent(phone);
  expect(await ownedIn(world, 'feedPosts', member)).toHaveLength(2);
});

test('a hiding that meets a server error holds up no prayer', async () => {
  phone.network.functions.intercept('setProgressHidden', () => errorAnswer(500, 'INTERNAL'));
  phone.dispatch(hideProgress(group.id, true));
  await phone.dispatch(markToday());
  await eventually(async () => expect(await ownedIn(world, 'prayerLogs', member)).toHaveLength(1));
});
