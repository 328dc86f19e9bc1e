import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import {
  answerRequest,
  getProfile,
  listPeople,
  removeFollower,
  setBlocked,
  setFollowing,
} from '../../../libs/domain/community/people';
import type { Encouragement } from '../../../libs/domain/community/post';
import { sendReport } from '../../../libs/domain/community/report';
import { fromStored } from '../../../libs/domain/stored';
import type { ServerContext } from '../core/context';
import { handle, type Feature } from '../core/feature';
import type { CommunityAdapters } from './adapters';
import { settleEncouragement } from './encouragements';
import { eraseMember } from './erase';
import { spreadPost } from './feedItems';
import { block, endFollow, settleRequest, startFollow, unblock } from './follows';
import { settlePushToken, spreadName } from './memberChanges';
import { readPeople } from './peopleLists';
import { addPrayedPost, postIn } from './posts';
import { readProfile } from './profiles';
import { fileReport } from './reports';

export function communityFeature(context: ServerContext & CommunityAdapters): Feature {
  const { db } = context;
  return {
    handlers: [
      handle(setFollowing, async ({ uid, following }, caller) => {
        if (following) {
          return startFollow(context, caller.uid, uid);
        }
        await endFollow(context, caller.uid, uid);
        return 'none';
      }),
      handle(answerRequest, ({ uid, accept }, caller) =>
        settleRequest(context, uid, caller.uid, accept),
      ),
      handle(removeFollower, ({ uid }, caller) => endFollow(context, uid, caller.uid)),
      handle(setBlocked, ({ uid, blocked }, caller) =>
        (blocked ? block : unblock)(context, caller.uid, uid),
      ),
      handle(getProfile, ({ uid }, caller) => readProfile(context, caller, uid)),
      handle(listPeople, ({ list, from }, caller) => readPeople(db, caller, list, from)),
      handle(sendReport, (report, caller) => fileReport(context, caller, report)),
    ],
    functions: {
      onFeedPost: onDocumentWritten(
        { document: 'feedPosts/{id}', retry: true, timeoutSeconds: 540 },
        ({ data }) => data && spreadPost(context, postIn(data.before), postIn(data.after)),
      ),
      onEncouragement: onDocumentWritten(
        { document: 'encouragements/{id}', retry: true },
        ({ data }) => {
          const stored = data?.after.data() ?? data?.before.data();
          return stored && settleEncouragement(context, fromStored<Encouragement>(stored));
        },
      ),
    },
    onStreakChange(transaction, { uid, member, streak, prayedOn }) {
      if (prayedOn) {
        addPrayedPost(context, transaction, {
          userId: uid,
          authorName: member.displayName,
          streak: streak.current,
        });
      }
    },
    async onMemberChange({ uid, before, after }) {
      if (after.displayName !== before.displayName) {
        await spreadName(db, uid);
      }
      if (after.pushToken && after.pushToken !== before.pushToken) {
        await settlePushToken(db, after.pushToken);
      }
    },
    erase: uid => eraseMember(context, uid),
  };
}
