import { randomUUID } from 'node:crypto';
import { setBlocked } from '../../libs/domain/community/people';
import { leaveGroup } from '../../libs/domain/groups/endpoints';
import { gatherArchive } from '../../libs/redux/account/gatherArchive';
import { readableJournal } from '../../libs/redux/account/readableJournal';
import { retryRequested } from '../../libs/redux/core/events';
import { selectGroup } from '../../libs/redux/groups/selectors';
import { watchGroups } from '../../libs/redux/groups/watchGroups';
import {
  deleteRequest,
  editRequest,
  selectPrayerList,
  selectRequestPending,
} from '../../libs/redux/requests/list';
import { watchPrayerList } from '../../libs/redux/requests/listSlice';
import { prayFor, selectPrayers } from '../../libs/redux/requests/praying';
import { groupOf } from '../support/groups';
import { allSent, diskOf, eventually, noticesOn, testPhones } from '../support/phone';
import { askPrayer, changeRequest, fillRequests } from '../support/requests';

const world = testPhones();
let ana, ben, group, phone;

const listOn = device => device.select(state => selectPrayerList(state, ben.uid));
const watch = (query, device = phone) => device.dispatch(query({ next() {} }));

beforeEach(async () => {
  [ana, ben] = [await world.member(), await world.member()];
  group = await groupOf(world, [ana, ben]);
  phone = await world.phoneOf(ben);
});

test('a list written offline outlasts a kill, reaches a second phone and is exported', async () => {
  const [kept, dropped] = [randomUUID(), randomUUID()];
  phone.setOnline(false);
  phone.dispatch(editRequest(kept, { text: 'Mama', sharing: { [group.id]: true } }));
  phone.dispatch(editRequest(dropped, { text: 'A passing worry' }));
  phone.dispatch(editRequest(kept, { answer: 'Home again' }));
  await eventually(() => expect(diskOf(phone)).toContain('Home again'));
  await phone.restart();
  expect(listOn(phone)).toHaveLength(2);

  const tablet = await world.phoneOf(ben);
  const stop = watch(watchPrayerList, tablet);
  phone.setOnline(true);
  await eventually(() => expect(listOn(tablet)).toHaveLength(2));
  stop();
  phone.dispatch(deleteRequest(dropped));
  await allSent(phone);
  watch(watchPrayerList, tablet);
  await eventually(() => expect(listOn(tablet)).toHaveLength(1));

  const exported = await phone.dispatch(gatherArchive());
  expect(readableJournal(exported)).toContain('since answered:\n\nMama\n\nHome again');
  expect(exported.prayerRequests).toMatchObject([
    { text: 'Mama', answered: true, note: 'Home again', shared: true },
  ]);
  await phone.signOut();
  expect(diskOf(phone)).not.toContain('Mama');
});

test('words that find the list filled by another phone wait until there is room', async () => {
  const last = await askPrayer(world, ben, 'The hundredth');
  await fillRequests(world, [ben.uid], [], 99);
  const id = randomUUID();
  phone.dispatch(editRequest(id, { text: 'One more' }));
  await eventually(() => expect(phone.select(state => selectRequestPending(state, id))).toBe(true));
  await changeRequest(world, last, { answer: '' });
  phone.dispatch(retryRequested());
  await allSent(phone);
  expect(await world.read(`prayerRequests/${id}`)).toMatchObject({ text: 'One more' });
});

describe('a group mate’s request', () => {
  let request, listed;
  const prayers = () => phone.select(state => selectPrayers(state, listed));
  const withdraw = () => changeRequest(world, request, { sharing: { [group.id]: false } });

  beforeEach(async () => {
    watch(watchGroups([group.id]));
    request = await askPrayer(world, ana, 'My exam', group);
    await eventually(() => expect(diskOf(phone)).toContain('My exam'));
    [listed] = phone.select(state => selectGroup(state, group.id)).firstPage.requests;
  });

  test('prayed for twice while offline, counts once', async () => {
    phone.setOnline(false);
    phone.dispatch(prayFor(request.id));
    phone.dispatch(prayFor(request.id));
    expect(prayers()).toEqual({ count: 1, prayedToday: true, pending: true });
    phone.setOnline(true);
    await allSent(phone);
    expect(prayers()).toEqual({ count: 1, prayedToday: true, pending: false });
  });

  test('withdrawn before the tap arrives, says so', async () => {
    await withdraw();
    phone.dispatch(prayFor(request.id));
    await eventually(() => expect(noticesOn(phone)).toEqual(['requests.gone']));
  });

  test.each([
    ['withdrawn', withdraw],
    ['its author leaves', () => world.call(ana.uid, leaveGroup, { groupId: group.id })],
    [
      'its author blocks the reader',
      () => world.call(ana.uid, setBlocked, { uid: ben.uid, blocked: true }),
    ],
    [
      'the reader blocks its author',
      () => world.call(ben.uid, setBlocked, { uid: ana.uid, blocked: true }),
    ],
  ])('leaves the phone’s storage when %s', async (_name, end) => {
    await end();
    await eventually(() => expect(diskOf(phone)).not.toContain('My exam'));
  });
});
