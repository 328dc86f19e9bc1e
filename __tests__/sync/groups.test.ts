import { removeGroupMember } from '../../libs/domain/groups/endpoints';
import { groups } from '../../libs/domain/groups/group';
import { deniedAsMissing } from '../../libs/redux/core/liveQuery';
import { selectGroupMembers, selectGroups } from '../../libs/redux/groups/selectors';
import { watchGroups } from '../../libs/redux/groups/watchGroups';
import { markToday } from '../../libs/redux/streak/holds';
import { groupOf } from '../support/groups';
import { eventually, testPhones } from '../support/phone';

const world = testPhones();
let owner, ben, group, phone;

const watch = () => phone.dispatch(watchGroups([group.id])({ next() {} }));
const onDisk = () => [...phone.disk.values()].join();

beforeEach(async () => {
  [owner, ben] = [await world.member({ displayName: 'Olive Owner' }), await world.member()];
  group = await groupOf(world, [owner, ben]);
  phone = await world.phoneOf(ben);
  const stop = watch();
  await eventually(() => expect(onDisk()).toContain('Olive Owner'));
  stop();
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

test('a removed member’s open listener never hears the new code', async () => {
  const heard = [];
  phone.services
    .backendFor(ben.uid)
    .watch(
      groups,
      group.id,
      deniedAsMissing({ next: seen => heard.push(seen && seen.inviteCode) }),
    );
  await eventually(() => expect(heard).toContain(group.inviteCode));
  await world.call(owner.uid, removeGroupMember, { groupId: group.id, memberId: ben.uid });
  await eventually(() => expect([...new Set(heard)]).toEqual([group.inviteCode, null]));
});
