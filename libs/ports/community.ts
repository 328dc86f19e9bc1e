import type { ActivityEntry } from '../domain/community/activity';
import type { FeedCursor, FeedItem } from '../domain/community/feed';
import type { FollowStatus, ListedPerson } from '../domain/community/people';
import type { Encouragement, Post, PostKey } from '../domain/community/post';
import type { Observer, Stop } from './listening';

export interface CommunityBackend {
  /** People whose folded name starts with `prefix`, each with the member's follow of them. */
  searchPeople(prefix: string): Promise<ListedPerson[]>;
  watchFollow(followeeId: string, observer: Observer<FollowStatus>): Stop;
  /** The latest page of the items that have changed since an instant. */
  watchFeed(since: number, observer: Observer<FeedItem[]>): Stop;
  readFeedAfter(cursor: FeedCursor): Promise<FeedItem[]>;
  /** Gives null once the post is gone or may no longer be seen; the two cannot be told apart. */
  watchPost(key: PostKey, observer: Observer<Post | null>): Stop;
  /** The member's own latest encouragements since an instant, newest first. */
  readEncouragements(since: number): Promise<Encouragement[]>;
  hasEncouraged(shareId: string): Promise<boolean>;
  /** Resolves to whether that changed anything. */
  setEncouraged(key: PostKey, given: boolean): Promise<boolean>;
  watchActivity(observer: Observer<ActivityEntry[]>): Stop;
}

/** Shown on a lock screen, so it says nothing of what was prayed or written. */
export interface PushPayload {
  kind: 'encouragement';
  title: string;
  body: string;
}

/** The phone uses the first three, and Cloud Functions the last. */
export interface PushService {
  /** Asks for this phone's token, which arrives through `onToken`. */
  register(): Promise<void>;
  onToken(listener: (token: string) => void): Stop;
  /** Gives the token up, so that nothing sent to it reaches this phone. */
  unregister(): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export interface CommunityDevice {
  push: Omit<PushService, 'send'>;
}
