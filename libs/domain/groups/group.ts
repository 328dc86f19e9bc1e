import { fromStored } from '../stored';
import type { RosterEntry } from './roster';

export const MAX_GROUP_MEMBERS = 200;
export const MAX_GROUPS_EACH = 20;

/** The `groups/id` document. It holds the whole roster, so a group of any size is one read. */
export interface Group {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  createdAt: number;
  roster: Record<string, RosterEntry>;
}

export function groupFromStored(id: string, data: object): Group {
  const group = fromStored<Group>(data);
  const entries = Object.entries(group.roster).map(
    ([uid, entry]) => [uid, fromStored<RosterEntry>(entry)] as const,
  );
  return { ...group, id, roster: Object.fromEntries(entries) };
}
