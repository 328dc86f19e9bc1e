import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { rosterEntrySchema } from './roster';

export const MAX_GROUP_MEMBERS = 200;
export const MAX_GROUPS_EACH = 20;

/** A group holds its whole roster, so one of any size is one read. */
export const groups = collection(
  'groups',
  v.object({
    id: v.string(),
    name: v.string(),
    ownerId: v.string(),
    inviteCode: v.string(),
    createdAt: instant,
    roster: v.record(v.string(), rosterEntrySchema),
  }),
);

export type Group = RecordOf<typeof groups>;
