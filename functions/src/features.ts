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
import { timesFeature } from './times';
import type { CommunityAdapters } from './community/adapters';
import type { JournalAdapters } from './journal/adapters';
import type { PremiumAdapters } from './premium/adapters';

export type ServerDeps = ServerContext & JournalAdapters & PremiumAdapters & CommunityAdapters;

export function createFeatures(deps: ServerDeps): Feature[] {
  const independent = [
    journalFeature(deps),
    premiumFeature(deps),
    timesFeature(deps),
    communityFeature(deps),
    groupsFeature(deps),
    leaderboardFeature(deps),
    globeFeature(deps),
  ];
  const erasable = [...independent, streakFeature(deps, independent)];
  return [...erasable, accountFeature(deps, erasable)];
}
