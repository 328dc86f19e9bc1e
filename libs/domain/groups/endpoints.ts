import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { withoutSlurs } from '../slurs';
import { idSchema, nameSchema } from '../text';
import { MAX_GROUPS_EACH, type Group, type GroupView } from './group';
import { findInviteCode } from './inviteCode';

const groupId = idSchema;
const name = v.pipe(nameSchema(3, 40, 'groups.create.invalid'), withoutSlurs);

export const invitationSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(text => findInviteCode(text) ?? ''),
    v.minLength(1, 'groups.join.invalid'),
  ),
});

/** A roster reaches a phone only through `getGroups`. */
export type GroupSummary = Omit<Group, 'roster'>;

/** Those of these groups that the caller is in. */
export const getGroups = endpoint<GroupView[]>()(
  'getGroups',
  v.object({ groupIds: v.pipe(v.array(groupId), v.maxLength(MAX_GROUPS_EACH)) }),
  { perMinute: 120 },
);

/** The same `requestId` always names the same group, so a retry cannot make a second. */
export const createGroup = endpoint<GroupSummary>()(
  'createGroup',
  v.object({ requestId: idSchema, name }),
);

export interface InvitationPreview {
  name: string;
  ownerName: string;
  memberCount: number;
  /** The group's id, if the caller is already in it. */
  joinedId: string | null;
}

/** What someone is asked to join. A wrong code counts as a guess. */
export const previewInvitation = endpoint<InvitationPreview>()(
  'previewInvitation',
  invitationSchema,
);

export const joinGroup = endpoint<GroupSummary>()('joinGroup', invitationSchema);

/** An owner who leaves deletes the group. */
export const leaveGroup = endpoint()('leaveGroup', v.object({ groupId }));

export const deleteGroup = endpoint()('deleteGroup', v.object({ groupId }));

export const renewInviteCode = endpoint()('renewInviteCode', v.object({ groupId }));

export const removeGroupMember = endpoint()(
  'removeGroupMember',
  v.object({ groupId, memberId: idSchema }),
);

export const renameGroup = endpoint()('renameGroup', v.object({ groupId, name }));

export const handOverGroup = endpoint()('handOverGroup', v.object({ groupId, memberId: idSchema }));

/** Answers whether the choice was taken. */
export const setProgressHidden = endpoint<boolean>()(
  'setProgressHidden',
  v.object({ groupId, hidden: v.boolean(), chosenAt: v.number() }),
);
