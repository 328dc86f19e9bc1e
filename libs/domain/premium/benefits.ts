export const BENEFITS = ['grace', 'reflections', 'content', 'leaderboard'] as const;

/** What a member can come to the Paywall for. A listing is part of the leaderboard benefit. */
export type Benefit = (typeof BENEFITS)[number] | 'listing';

export const benefitsBesides = (featured: Benefit) =>
  BENEFITS.filter(benefit => benefit !== (featured === 'listing' ? 'leaderboard' : featured));
