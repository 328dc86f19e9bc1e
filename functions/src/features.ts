import { accountFeature } from './account';
import { communityFeature } from './community';
import type { ServerContext } from './core/context';
import type { Feature } from './core/feature';
import { globeFeature } from './globe';
import { groupsFeature } from './groups';
import { journalFeature } from './journal';
import { leaderboardFeature } from './leaderboard';
import { premiumFeature } from './premium';
import { streakFeature } from './streak';
import { settleSince } from './streak/settleDay';
import { timesFeature } from './times';
import type { CommunityAdapters } from './community/adapters';
import type { JournalAdapters } from './journal/adapters';
import type { PremiumAdapters } from './premium/adapters';

export type ServerDeps = ServerContext & JournalAdapters & PremiumAdapters & CommunityAdapters;

export function createFeatures(deps: ServerDeps): Feature[] {
  // A deleted member is erased in this order, so what others can see goes first.
  const social = [
    leaderboardFeature(deps),
    globeFeature(deps),
    groupsFeature(deps),
    communityFeature(deps),
  ];
  const erasable = [
    ...social,
    journalFeature(deps),
    premiumFeature({ ...deps, onRenewed: (uid, from) => settleSince(deps, social, uid, from) }),
    timesFeature(deps),
    streakFeature(deps, social),
  ];
  return [...erasable, accountFeature(deps, erasable)];
}
