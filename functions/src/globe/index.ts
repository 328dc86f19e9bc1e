import { sharedPositionOf } from '../../../libs/domain/globe/sharing';
import type { Member } from '../../../libs/domain/member';
import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { disownDot, dotFor, reviewDot, wantDot } from './dots';
import { publishGlobe } from './publish';

/** All that a dot depends on in the member's record. */
const whereabouts = (member: Member) =>
  sharedPositionOf(member) && [member.coarseLat, member.coarseLon, member.timeZone].join();

export function globeFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    jobs: { publishGlobe: { everyMinutes: 1, run: () => publishGlobe(context) } },

    onStreakChange(transaction, { uid, member, prayedOn }) {
      const position = sharedPositionOf(member);
      if (prayedOn && position) {
        wantDot(db, transaction, uid, dotFor(position, prayedOn, member.timeZone));
      }
    },

    async onMemberChange({ uid, before, after }) {
      if (whereabouts(before) !== whereabouts(after)) {
        await reviewDot(context, uid);
      }
    },

    erase: uid => disownDot(db, uid),
  };
}
