import * as v from 'valibot';
import { isTimeZone } from './localDate';
import { fromStored } from './stored';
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

/** The fields of `users/uid` that the member writes. */
export interface MemberChoices {
  displayName: string;
  tradition: Tradition | null;
  timeZone: string;
  isPrivate: boolean;
  coarseLat: number | null;
  coarseLon: number | null;
  pushToken: string | null;
}

/** The `users/uid` document. Only the server writes the fields added here. */
export interface Member extends MemberChoices {
  premiumUntil: number | null;
  publicOnLeaderboard: boolean;
  graceMonthUsed: string | null;
  billingId: string | null;
  groupIds: string[];
  blockedIds: string[];
  createdAt: number;
}

export const displayNameSchema = nameSchema(2, 30, 'account.invalid.displayName');

export const introductionSchema = v.object({
  displayName: displayNameSchema,
  tradition: v.nullable(v.picklist(TRADITIONS)),
  timeZone: v.string(),
});

export type Introduction = v.InferOutput<typeof introductionSchema>;

export const MEMBER_DEFAULTS: Omit<Member, keyof Introduction | 'createdAt'> = {
  isPrivate: true,
  coarseLat: null,
  coarseLon: null,
  pushToken: null,
  premiumUntil: null,
  publicOnLeaderboard: false,
  graceMonthUsed: null,
  billingId: null,
  groupIds: [],
  blockedIds: [],
};

export function memberFromStored(data: object): Member {
  const member = { ...MEMBER_DEFAULTS, ...fromStored<Member>(data) };
  // Rules cannot tell a real zone from a made-up one, and no date can be worked out without one.
  return isTimeZone(member.timeZone) ? member : { ...member, timeZone: 'UTC' };
}

export function isPremiumAt(member: Pick<Member, 'premiumUntil'>, now: number) {
  return (member.premiumUntil ?? 0) > now;
}
