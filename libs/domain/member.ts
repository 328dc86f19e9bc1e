import * as v from 'valibot';
import { chosenAtSchema } from './choices';
import { collection, instant, orNull, type RecordOf } from './collection';
import { localDateSchema, timeZoneSchema } from './localDate';
import { withoutSlurs } from './slurs';
import { nameSchema } from './text';

export const TRADITIONS = [
  'christianity',
  'judaism',
  'islam',
  'hinduism',
  'buddhism',
  'sikhism',
  'shinto',
  'taoism',
  'chinese',
  'seekers',
] as const;

export type Tradition = (typeof TRADITIONS)[number];

export const traditionSchema = v.picklist(TRADITIONS);

/** The fields that the member writes. */
export const choicesSchema = v.object({
  displayName: v.string(),
  // A later release may know more traditions than this one.
  tradition: v.fallback(orNull(traditionSchema), null),
  // Rules cannot tell a real zone from a made-up one, and no date can be worked out without one.
  timeZone: v.fallback(timeZoneSchema, 'UTC'),
  /** The member's date when they last changed zone. Earlier dates had ended, and stay ended. */
  zoneChangedOn: orNull(localDateSchema),
  isPrivate: v.optional(v.boolean(), true),
  coarseLat: orNull(v.number()),
  coarseLon: orNull(v.number()),
  pushToken: orNull(v.string()),
  /** The app's language on the phone that has the token. */
  pushLanguage: orNull(v.string()),
});

export type MemberChoices = v.InferOutput<typeof choicesSchema>;

export const memberSchema = v.object({
  ...choicesSchema.entries,
  chosenAt: chosenAtSchema,
  createdAt: instant,
  // Only the server writes the rest.
  premiumUntil: orNull(instant),
  /** The end of Premium that the operator gave. */
  grantedUntil: orNull(instant),
  publicOnLeaderboard: v.optional(v.boolean(), false),
  graceMonthUsed: orNull(v.string()),
  /** How far the phone's clock for this zone was ahead of the server's, at the last hold. */
  zoneDrift: v.nullish(v.object({ timeZone: v.string(), minutes: v.number() })),
  billingId: orNull(v.string()),
  groupIds: v.optional(v.array(v.string()), []),
  /** The groups that see only the member's name. */
  hiddenGroupIds: v.optional(v.array(v.string()), []),
  blockedIds: v.optional(v.array(v.string()), []),
  takenDownPostIds: v.optional(v.array(v.string())),
});

export const users = collection('users', memberSchema);

export type Member = RecordOf<typeof users>;

export const displayNameSchema = v.pipe(
  nameSchema(2, 30, 'account.invalid.displayName'),
  withoutSlurs,
);

export const onboardingSchema = v.object({
  displayName: displayNameSchema,
  tradition: v.nullable(traditionSchema),
  timeZone: v.string(),
});

export type OnboardingAnswers = v.InferOutput<typeof onboardingSchema>;

export const MEMBER_DEFAULTS = v.parse(memberSchema, {
  displayName: '',
  timeZone: 'UTC',
  createdAt: 0,
});

export function isPremiumAt(member: Pick<Member, 'premiumUntil'>, now: number) {
  return (member.premiumUntil ?? 0) > now;
}

/** The `premiumUntil` to save for a store's answer, which never cuts a grant short. */
export function withGrant(member: Pick<Member, 'grantedUntil'>, paidUntil: number) {
  return Math.max(paidUntil, member.grantedUntil ?? 0);
}
