import type { Reducer } from '@reduxjs/toolkit';
import type { Sender } from './outbox/sender';
import type { StoredSlice } from './storage/persist';
import type { SessionContext, Task } from './types';

/** `isOver` turns true when time is up, the app opens or the account leaves. Start nothing after that. */
export type WakeUp = (context: SessionContext, isOver: () => boolean) => Promise<void>;

/** What one feature adds to a signed-in account's session. `src/features.ts` lists them all. */
export interface Feature {
  slices?: StoredSlice[];
  /** One for each of its outbox lanes. */
  senders?: Sender[];
  /** These run from sign-in to sign-out. */
  tasks?: Task[];
  /** These run once the server has the member's record. They stop in the background, and start afresh on resume or in a new language. */
  foregroundTasks?: Task[];
  /** When the system wakes the app in the background. No listener is running then. */
  onWakeUp?: WakeUp;
  /** Its fields in the member's JSON export, unsent work included. */
  exportData?(context: SessionContext): Promise<Record<string, unknown>>;
  /** While the account can still reach the server. Sign-out waits only briefly for it. */
  beforeSignOut?(context: SessionContext): Promise<void>;
  /** Clears what the account left on the phone outside the store. */
  afterSignOut?(context: Pick<SessionContext, 'services'>): Promise<void>;
  /** Removes what sign-out would have kept for the account's return. */
  afterDeletion?(
    context: Pick<SessionContext, 'services'> & { account: { uid: string } },
  ): Promise<void>;
}

/** The state that a list of slices makes, by their names. */
export type StateOf<Slices extends StoredSlice[]> = {
  [Slice in Slices[number] as Slice['name']]: Slice['reducer'] extends Reducer<infer State>
    ? State
    : never;
};
