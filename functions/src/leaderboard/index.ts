import { getStandings, setListing } from '../../../libs/domain/leaderboard/endpoints';
import { handle, type Feature, type ServerContext } from '../core/feature';
import { refreshDueEntries, refreshEntry, setOptIn, writeEntry } from './entries';
import { readOwnRank, readTop } from './ranks';
import { readCounted, tallyOldEntries } from './tally';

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
        setOptIn(context, uid, listed, chosenAt),
      ),
    ],

    jobs: {
      turnOverLeaderboard: {
        everyMinutes: 5,
        async run() {
          await refreshDueEntries(context);
          await tallyOldEntries(context.db);
        },
      },
    },

    async prepareStreakChange(transaction, { uid, member, streak }) {
      if (!member.publicOnLeaderboard) {
        return undefined;
      }
      const counted = await readCounted(context.db, uid, transaction);
      const sources = { member, history: streak, counted, unchecked: !streak.arrivalsChecked };
      return () => writeEntry(context, transaction, uid, sources);
    },

    async onMemberChange({ uid, before, after }) {
      const optedIn = before.publicOnLeaderboard || after.publicOnLeaderboard;
      if (optedIn && ENTRY_DEPENDS_ON.some(field => before[field] !== after[field])) {
        await refreshEntry(context, uid);
      }
    },

    erase: uid => refreshEntry(context, uid),
  };
}
