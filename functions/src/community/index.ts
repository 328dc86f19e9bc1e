import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import {
  answerRequest,
  getProfile,
  listPeople,
  removeFollower,
  setBlocked,
  setFollowing,
} from '../../../libs/domain/community/people';
import { encouragements, feedPosts, visiblePost } from '../../../libs/domain/community/post';
import { sendReport } from '../../../libs/domain/community/report';
import { parseSnapshot, triggerPath } from '../core/collections';
import { handle, type Feature, type ServerContext } from '../core/feature';
import type { CommunityAdapters } from './adapters';
import { countEncouragements } from './encouragements';
import { eraseMember } from './erase';
import { syncFeeds } from './feedItems';
import { answerFollowRequest, block, endFollow, startFollow, unblock } from './follows';
import { removeDuplicatePushTokens, syncDisplayName } from './memberChanges';
import { readPeople } from './peopleLists';
import { addPrayedPost } from './posts';
import { readProfile } from './profiles';
import { syncReflectionPost } from './reflectionPost';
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
        answerFollowRequest(context, uid, caller.uid, accept),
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
        { document: triggerPath(feedPosts), retry: true, timeoutSeconds: 540 },
        ({ data }) =>
          syncFeeds(
            context,
            visiblePost(parseSnapshot(feedPosts, data?.before)),
            visiblePost(parseSnapshot(feedPosts, data?.after)),
          ),
      ),
      onEncouragement: onDocumentWritten(
        { document: triggerPath(encouragements), retry: true },
        ({ data }) => {
          const encouragement =
            parseSnapshot(encouragements, data?.after) ??
            parseSnapshot(encouragements, data?.before);
          return encouragement && countEncouragements(context, encouragement);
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
    onReflectionChange: (transaction, change) => syncReflectionPost(context, transaction, change),
    async onMemberChange({ uid, before, after }) {
      if (after.displayName !== before.displayName) {
        await syncDisplayName(db, uid);
      }
      if (after.pushToken && after.pushToken !== before.pushToken) {
        await removeDuplicatePushTokens(db, after.pushToken);
      }
    },
    erase: uid => eraseMember(context, uid),
  };
}
