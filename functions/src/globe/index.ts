import { sharedPositionOf } from '../../../libs/domain/globe/sharing';
import type { Member } from '../../../libs/domain/member';
import type { Feature, ServerContext } from '../core/feature';
import { dotFor, eraseDot, queueDot, refreshDot } from './dots';
import { publishGlobe } from './publish';

/** All that a dot depends on in the member's record. */
const dotInputs = (member: Member) =>
  sharedPositionOf(member) && [member.coarseLat, member.coarseLon, member.timeZone].join();

export function globeFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    jobs: { publishGlobe: { everyMinutes: 1, run: () => publishGlobe(context) } },

    onStreakChange(transaction, { uid, member, streak, prayedOn }) {
      const dot = prayedOn && dotFor(member, streak, context.now());
      if (dot) {
        queueDot(db, transaction, uid, dot);
      }
    },

    async onMemberChange({ uid, before, after }) {
      if (dotInputs(before) !== dotInputs(after)) {
        await refreshDot(context, uid);
      }
    },

    erase: uid => eraseDot(db, uid),
  };
}
