import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import {
  createGroup,
  deleteGroup,
  getGroups,
  handOverGroup,
  joinGroup,
  leaveGroup,
  previewInvitation,
  removeGroupMember,
  renameGroup,
  renewInviteCode,
  setProgressHidden,
} from '../../../libs/domain/groups/endpoints';
import { docOf, parseSnapshot, triggerPath } from '../core/collections';
import { handle, type Feature, type ServerContext } from '../core/feature';
import { hideProgress } from './hiding';
import { create, join, preview } from './joining';
import { leave } from './leaving';
import { deleteOwned, handOver, removeMember, rename, renewCode } from './owning';
import { groupIdsOf } from './records';
import { refreshRosters } from './refreshRosters';
import { readViews } from './views';

/** By uid. Writing one triggers a refresh of that member's roster entries. */
const rosterSignals = collection(
  'rosterSignals',
  v.object({ changedAt: instant, groupIds: v.optional(v.array(v.string())) }),
);

export function groupsFeature(context: ServerContext, features: Feature[]): Feature {
  const { db } = context;
  const signalRef = (uid: string) => docOf(db, rosterSignals, uid);
  return {
    handlers: [
      handle(getGroups, ({ groupIds }, caller) => readViews(db, features, caller, groupIds)),
      handle(createGroup, ({ requestId, name }, { uid }) => create(context, uid, requestId, name)),
      handle(previewInvitation, ({ code }, { uid }) => preview(context, uid, code)),
      handle(joinGroup, ({ code }, { uid }) => join(context, uid, code)),
      handle(leaveGroup, ({ groupId }, { uid }) => leave(db, groupId, uid)),
      handle(setProgressHidden, (choice, { uid }) => hideProgress(context, uid, choice)),
      handle(renameGroup, ({ groupId, name }, { uid }) => rename(db, groupId, uid, name)),
      handle(handOverGroup, async ({ groupId, memberId }, { uid }) => {
        await handOver(db, groupId, uid, memberId);
        await Promise.all(features.map(feature => feature.onGroupHandedOver?.(groupId, memberId)));
      }),
      handle(deleteGroup, ({ groupId }, { uid }) => deleteOwned(db, groupId, uid)),
      handle(renewInviteCode, ({ groupId }, { uid }) => renewCode(db, groupId, uid)),
      handle(removeGroupMember, ({ groupId, memberId }, { uid }) =>
        removeMember(db, groupId, uid, memberId),
      ),
    ],

    functions: {
      onRosterSignal: onDocumentWritten(
        { document: triggerPath(rosterSignals), retry: true },
        ({ params, data }) =>
          refreshRosters(db, params.id, parseSnapshot(rosterSignals, data?.after)?.groupIds),
      ),
    },

    // Up to 200 people write a group's document, so the streak's transaction must not wait for its lock.
    onStreakChange(transaction, { uid, member: { groupIds } }) {
      if (groupIds.length > 0) {
        transaction.set(signalRef(uid), { changedAt: FieldValue.serverTimestamp(), groupIds });
      }
    },

    async onMemberChange({ uid, before, after }) {
      if (before.displayName !== after.displayName || before.timeZone !== after.timeZone) {
        await refreshRosters(db, uid);
      }
    },

    async erase(uid) {
      for (const groupId of await groupIdsOf(db, uid)) {
        await leave(db, groupId, uid);
      }
      await signalRef(uid).delete();
    },
  };
}
