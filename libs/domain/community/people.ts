import * as v from 'valibot';
import { collection, instant } from '../collection';
import { endpoint } from '../endpoint';
import type { Tradition } from '../member';
import { idSchema } from '../text';

export const PEOPLE_PAGE_SIZE = 20;
export const MAX_BLOCKED = 1_000;

export interface Person {
  uid: string;
  displayName: string;
}

/** A request that was declined, or sent to someone who blocks its sender, stays `pending`. */
export type FollowStatus = 'none' | 'pending' | 'accepted';

export const follows = collection(
  'follows',
  v.object({
    followerId: v.string(),
    followeeId: v.string(),
    status: v.picklist(['pending', 'accepted']),
    createdAt: instant,
    /** The `followerChunks` document that lists the follower, if their feed needs fan-out. */
    chunkId: v.optional(v.string()),
  }),
);

export function followId(followerId: string, followeeId: string) {
  return `${followerId}_${followeeId}`;
}

/** What a profile shows to those who may see the member's posts. */
export interface Practice {
  tradition: Tradition | null;
  streak: number;
  longest: number;
}

export interface Profile extends Person {
  /** Whether following needs their consent. */
  isPrivate: boolean;
  /** Their follow of the viewer. */
  incoming: FollowStatus;
  /** The viewer's follow of them. */
  status: FollowStatus;
  /** Null unless the viewer may see their posts. */
  practice: Practice | null;
}

const PEOPLE_LISTS = ['followers', 'following', 'requests', 'blocked'] as const;

export type PeopleList = (typeof PEOPLE_LISTS)[number];

export interface ListedPerson extends Person {
  /** The viewer's follow of them, on a list that knows it. */
  status?: FollowStatus;
}

export interface PeoplePage {
  /** In the order of their ids. */
  people: ListedPerson[];
  /** Where the next page starts, if there is one. */
  next: string | null;
}

export const setFollowing = endpoint<FollowStatus>()(
  'setFollowing',
  v.object({
    uid: idSchema,
    following: v.boolean(),
    /** Cancels a request, unless it has been accepted meanwhile. */
    requestOnly: v.optional(v.boolean()),
  }),
  { ordered: true },
);

export const answerRequest = endpoint()(
  'answerRequest',
  v.object({ uid: idSchema, accept: v.boolean() }),
);

export const removeFollower = endpoint()('removeFollower', v.object({ uid: idSchema }));

export const setBlocked = endpoint()(
  'setBlocked',
  v.object({ uid: idSchema, blocked: v.boolean() }),
  { ordered: true },
);

/** Gives null for an account that is gone. */
export const getProfile = endpoint<Profile | null>()('getProfile', v.object({ uid: idSchema }));

export const listPeople = endpoint<PeoplePage>()(
  'listPeople',
  v.object({ list: v.picklist(PEOPLE_LISTS), from: v.nullable(idSchema) }),
);

/** The longest name, in UTF-16 units. */
export const LONGEST_SEARCH = 60;

export const searchPeople = endpoint<ListedPerson[]>()(
  'searchPeople',
  v.object({ typed: v.pipe(v.string(), v.maxLength(LONGEST_SEARCH)) }),
);
