import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { completeFeed } from '../../../libs/domain/community/feed';
import {
  answerRequest,
  getProfile,
  listPeople,
  removeFollower,
  searchPeople,
  setBlocked,
  setFollowing,
} from '../../../libs/domain/community/people';
import { feedPosts, setEncouraged, visiblePost } from '../../../libs/domain/community/post';
import { sendReport } from '../../../libs/domain/community/report';
import { users } from '../../../libs/domain/member';
import { parseSnapshot, triggerPath } from '../core/collections';
import { handle, type Feature, type ServerContext } from '../core/feature';
import type { CommunityAdapters } from './adapters';
import { encourage } from './encouragements';
import { eraseMember } from './erase';
import { buildFeed, syncFeeds } from './feeds';
import { answerFollowRequest, block, endFollow, startFollow, unblock } from './follows';
import { applyMemberChange } from './memberChanges';
import { publishProfile } from './names';
import { readPeople } from './peopleLists';
import { addPrayedPost } from './posts';
import { readProfile } from './profiles';
import { syncReflectionPost } from './reflectionPost';
import { fileReport } from './reports';
import { findPeople, upgradeProfiles } from './search';

export function communityFeature(context: ServerContext & CommunityAdapters): Feature {
  const { db } = context;
  return {
    handlers: [
      handle(setFollowing, ({ uid, following, requestOnly }, caller) =>
        following
          ? startFollow(context, caller.uid, uid)
          : endFollow(context, caller.uid, uid, requestOnly),
      ),
      handle(answerRequest, ({ uid, accept }, caller) =>
        answerFollowRequest(context, uid, caller.uid, accept),
      ),
      handle(removeFollower, async ({ uid }, caller) => {
        await endFollow(context, uid, caller.uid);
      }),
      handle(setBlocked, ({ uid, blocked }, caller) =>
        (blocked ? block : unblock)(context, caller.uid, uid),
      ),
      handle(getProfile, ({ uid }, caller) => readProfile(context, caller, uid)),
      handle(listPeople, ({ list, from }, caller) => readPeople(db, caller, list, from)),
      handle(searchPeople, ({ typed }, caller) => findPeople(context, caller.uid, typed)),
      handle(completeFeed, (_input, caller) => buildFeed(context, caller.uid)),
      handle(setEncouraged, (tap, caller) => encourage(context, caller, tap)),
      handle(sendReport, (report, caller) => fileReport(context, caller, report)),
    ],
    functions: {
      onFeedPost: onDocumentWritten(
        { document: triggerPath(feedPosts), retry: true, timeoutSeconds: 540 },
        async ({ data }) => {
          await syncFeeds(
            context,
            visiblePost(parseSnapshot(feedPosts, data?.before)),
            visiblePost(parseSnapshot(feedPosts, data?.after)),
          );
        },
      ),
      onMemberJoined: onDocumentCreated(
        { document: triggerPath(users), retry: true },
        ({ params }) => publishProfile(db, params.id),
      ),
    },
    jobs: { upgradeProfiles: { everyMinutes: 10, run: () => upgradeProfiles(db) } },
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
    onMemberChange: change => applyMemberChange(context, change),
    erase: uid => eraseMember(context, uid),
  };
}
