import type { StaticScreenProps } from '@react-navigation/native';
import { GroupGate } from './GroupGate';
import { Roster } from './Roster';

export function GroupDetailScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group, live) => <Roster group={group} live={live} />}
    </GroupGate>
  );
}
