import { isDeepStrictEqual } from 'node:util';
import {
  getOlderRequests,
  prayForRequest,
  removeRequest,
  reportRequest,
  saveRequest,
} from '../../../libs/domain/requests/endpoints';
import { blockersOf } from '../core/blocks';
import { handle, type Feature, type ServerContext } from '../core/feature';
import { fileReport } from './moderation';
import { readFirstPages, readOlderPage } from './pages';
import { countPrayer } from './praying';
import { groupsOpenTo, resetFirstPage } from './records';
import { eraseRequests, removeAsOwner, withdrawFromGroup } from './removing';
import { save } from './saving';

export function requestsFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    handlers: [
      handle(saveRequest, (change, { uid }) => save(context, uid, change)),
      handle(getOlderRequests, ({ groupId, after }, caller) =>
        readOlderPage(db, caller, groupId, after),
      ),
      handle(prayForRequest, ({ requestId, date }, caller) =>
        countPrayer(context, caller, requestId, date),
      ),
      handle(removeRequest, ({ groupId, requestId }, { uid }) =>
        removeAsOwner(context, uid, groupId, requestId),
      ),
      handle(reportRequest, ({ requestId, reason }, caller) =>
        fileReport(context, caller, requestId, reason),
      ),
    ],

    readFirstPages: (groups, uid, blocked) => readFirstPages(db, groups, uid, blocked),

    async onMemberChange({ uid, before, after }) {
      const blocksChanged = !isDeepStrictEqual(before.blockedIds, after.blockedIds);
      const open = blocksChanged ? await groupsOpenTo(db, after) : after.groupIds;
      for (const groupId of before.groupIds.filter(id => !open.includes(id))) {
        await withdrawFromGroup(context, uid, groupId);
      }
      // The server obeys a block at once. This clears what the other person's phone already holds.
      if (blocksChanged) {
        const batch = db.batch();
        after.groupIds.forEach(groupId => resetFirstPage(db, batch, groupId));
        await batch.commit();
      }
    },

    async onGroupHandedOver(groupId, ownerId) {
      for (const uid of await blockersOf(db, ownerId)) {
        await withdrawFromGroup(context, uid, groupId);
      }
    },

    erase: uid => eraseRequests(db, uid),
  };
}
