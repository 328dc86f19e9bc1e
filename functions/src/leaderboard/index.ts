import { getStandings, setListing } from '../../../libs/domain/leaderboard/endpoints';
import type { ServerContext } from '../core/context';
import { handle, type Feature } from '../core/feature';
import { chooseListing, relist, turnOver, writeListing } from './listing';
import { readOwnRank, readTop } from './standings';

const ENTRY_DEPENDS_ON = [
  'publicOnLeaderboard',
  'premiumUntil',
  'displayName',
  'timeZone',
] as const;

export function leaderboardFeature(context: ServerContext): Feature {
  return {
    handlers: [
      handle(getStandings, async ({ board }, caller) => {
        const [top, own] = await Promise.all([
          readTop(context.db, board),
          readOwnRank(context, caller, board),
        ]);
        return { top, own };
      }),
      handle(setListing, ({ listed, chosenAt }, { uid }) =>
        chooseListing(context, uid, listed, chosenAt),
      ),
    ],

    jobs: { turnOverLeaderboard: { everyMinutes: 5, run: () => turnOver(context) } },

    onStreakChange(transaction, { uid, member, streak }) {
      if (member.publicOnLeaderboard) {
        writeListing(context, transaction, uid, member, streak);
      }
    },

    async onMemberChange({ uid, before, after }) {
      const optedIn = before.publicOnLeaderboard || after.publicOnLeaderboard;
      if (optedIn && ENTRY_DEPENDS_ON.some(field => before[field] !== after[field])) {
        await relist(context, uid);
      }
    },

    erase: uid => relist(context, uid),
  };
}
