import * as z from 'zod/mini';
import { endpoint } from '../endpoint';
import { idSchema, nameSchema } from '../text';
import type { Group } from './group';
import { findInviteCode } from './inviteCode';

const groupId = idSchema;

/** The same `requestId` always names the same group, so a retry cannot make a second. */
export const createGroup = endpoint<Group>()(
  'createGroup',
  z.object({ requestId: idSchema, name: nameSchema(3, 40, 'groups.create.invalid') }),
);

export const joinGroup = endpoint<Group>()(
  'joinGroup',
  z.object({
    code: z.string().check(
      z.overwrite(text => findInviteCode(text) ?? ''),
      z.minLength(1, 'groups.join.invalid'),
    ),
  }),
);

/** An owner who leaves deletes the group. */
export const leaveGroup = endpoint()('leaveGroup', z.object({ groupId }));

export const deleteGroup = endpoint()('deleteGroup', z.object({ groupId }));

export const renewInviteCode = endpoint()('renewInviteCode', z.object({ groupId }));

export const removeGroupMember = endpoint()(
  'removeGroupMember',
  z.object({ groupId, memberId: idSchema }),
);
