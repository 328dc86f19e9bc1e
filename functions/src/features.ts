import { accountFeature } from './account';
import { communityFeature } from './community';
import { contentFeature } from './content';
import type { Feature } from './core/feature';
import { globeFeature } from './globe';
import { groupsFeature } from './groups';
import { journalFeature } from './journal';
import { leaderboardFeature } from './leaderboard';
import { premiumFeature } from './premium';
import { requestsFeature } from './requests';
import { streakFeature } from './streak';
import { timesFeature } from './times';

// A deleted member is erased in this order, so what others can see goes first.
const FEATURES = [
  leaderboardFeature,
  globeFeature,
  groupsFeature,
  requestsFeature,
  communityFeature,
  journalFeature,
  premiumFeature,
  contentFeature,
  timesFeature,
  streakFeature,
  accountFeature,
] as const;

/** `features` is every feature, for calling their hooks. It is filled once all have been created. */
type FeatureFactory<Deps> = (deps: Deps, features: Feature[]) => Feature;

/** Everything that any feature asks for: the context, and each one's adapters. */
export type ServerDeps = typeof FEATURES extends readonly FeatureFactory<infer Deps>[]
  ? Deps
  : never;

export function createFeatures(deps: ServerDeps) {
  const features: Feature[] = [];
  features.push(...FEATURES.map(createFeature => createFeature(deps, features)));
  return features;
}
