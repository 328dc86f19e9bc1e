import { setBlocked } from '../../libs/domain/community/people';
import { removeGroupMember } from '../../libs/domain/groups/endpoints';
import { groupReceived } from '../../libs/redux/groups/groupsSlice';
import { selectGroupMembers, selectGroups } from '../../libs/redux/groups/selectors';
import { watchGroups } from '../../libs/redux/groups/watchGroups';
import { markToday } from '../../libs/redux/streak/holds';
import { groupOf, viewOf } from '../support/groups';
import { eventually, testPhones } from '../support/phone';

const world = testPhones();
let owner, ben, group, phone;

const watch = () => phone.dispatch(watchGroups([group.id])({ next() {} }));
const onDisk = () => [...phone.disk.values()].join();

beforeEach(async () => {
  [owner, ben] = [await world.member({ displayName: 'Olive Owner' }), await world.member()];
  group = await groupOf(world, [owner, ben]);
  phone = await world.phoneOf(ben);
  // Not through a listener: the emulator would still notify it once closed, and garble the stream.
  phone.dispatch(groupReceived(await viewOf(world, ben, group)));
  await eventually(() => expect(onDisk()).toContain('Olive Owner'));
});

test('a saved group outlasts an offline restart, and shows the member’s unsent hold', async () => {
  phone.setOnline(false);
  await phone.restart();
  watch();
  await phone.dispatch(markToday());
  const [saved] = phone.select(selectGroups);
  expect(phone.select(state => selectGroupMembers(state, saved, ben.uid))).toMatchObject([
    { uid: ben.uid, status: 'prayedToday', streak: 1 },
    { uid: owner.uid, status: 'notYet' },
  ]);
});

test('a removal clears the roster from the phone with no group screen open', async () => {
  await world.call(owner.uid, removeGroupMember, { groupId: group.id, memberId: ben.uid });
  await eventually(() => expect(onDisk()).not.toContain('Olive Owner'));
});

test('a block takes the blocker’s progress off the other’s phone', async () => {
  watch();
  await world.call(owner.uid, setBlocked, { uid: ben.uid, blocked: true });
  await eventually(() =>
    expect(phone.select(selectGroups)[0].roster[owner.uid]).toEqual({ displayName: 'Olive Owner' }),
  );
});
