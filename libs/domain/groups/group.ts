import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { NO_REQUESTS, requestPageSchema } from '../requests/page';
import { rosterEntrySchema } from './roster';

export const MAX_GROUP_MEMBERS = 200;
export const MAX_GROUPS_EACH = 20;

const groupSchema = v.object({
  id: v.string(),
  name: v.string(),
  ownerId: v.string(),
  inviteCode: v.string(),
  createdAt: instant,
  roster: v.record(v.string(), rosterEntrySchema),
});

/**
 * A group holds its whole roster, so one of any size is one read. Only the server reads it,
 * because what a member may see of it depends on who has blocked whom.
 */
export const groups = collection('groups', groupSchema);

export type Group = RecordOf<typeof groups>;

/** A group as one member may see it, with its newest requests. */
export const groupViewSchema = v.object({
  ...groupSchema.entries,
  firstPage: v.optional(requestPageSchema, NO_REQUESTS),
});

export type GroupView = v.InferOutput<typeof groupViewSchema>;

/** By group: a number that rises when members should ask for their view again. */
export const groupSignals = collection('groupSignals', v.object({ version: v.number() }));
