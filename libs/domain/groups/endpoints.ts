import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { idSchema, nameSchema } from '../text';
import type { Group } from './group';
import { findInviteCode } from './inviteCode';

const groupId = idSchema;

/** The same `requestId` always names the same group, so a retry cannot make a second. */
export const createGroup = endpoint<Group>()(
  'createGroup',
  v.object({ requestId: idSchema, name: nameSchema(3, 40, 'groups.create.invalid') }),
);

export const joinGroup = endpoint<Group>()(
  'joinGroup',
  v.object({
    code: v.pipe(
      v.string(),
      v.transform(text => findInviteCode(text) ?? ''),
      v.minLength(1, 'groups.join.invalid'),
    ),
  }),
);

/** An owner who leaves deletes the group. */
export const leaveGroup = endpoint()('leaveGroup', v.object({ groupId }));

export const deleteGroup = endpoint()('deleteGroup', v.object({ groupId }));

export const renewInviteCode = endpoint()('renewInviteCode', v.object({ groupId }));

export const removeGroupMember = endpoint()(
  'removeGroupMember',
  v.object({ groupId, memberId: idSchema }),
);
