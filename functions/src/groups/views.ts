import type { Firestore } from 'firebase-admin/firestore';
import type { Group, GroupView } from '../../../libs/domain/groups/group';
import { withoutProgressOf } from '../../../libs/domain/groups/roster';
import { NO_REQUESTS } from '../../../libs/domain/requests/page';
import { blockedEitherWay } from '../core/blocks';
import { readDoc } from '../core/collections';
import type { Caller, Feature } from '../core/feature';
import { groupRef } from './records';

/** Across a block, a member looks like anyone who hides their progress and shares no requests. */
export async function readViews(
  db: Firestore,
  features: Feature[],
  caller: Caller,
  groupIds: string[],
): Promise<GroupView[]> {
  const own = caller.member.groupIds.filter(id => groupIds.includes(id));
  const [blocked, found] = await Promise.all([
    blockedEitherWay(db, caller),
    Promise.all(own.map(id => readDoc(groupRef(db, id)))),
  ]);
  const groups = found.filter((group): group is Group => !!group?.roster[caller.uid]);
  const pages = await features
    .find(feature => feature.readFirstPages)
    ?.readFirstPages?.(groups, caller.uid, blocked);
  return groups.map((group, index) => ({
    ...group,
    roster: withoutProgressOf(blocked, group.roster),
    firstPage: pages?.[index] ?? NO_REQUESTS,
  }));
}
