import type { Transaction } from 'firebase-admin/firestore';
import type * as v from 'valibot';
import type { Endpoint } from '../../../libs/domain/endpoint';
import type { LocalDate } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import type { StreakRecord } from '../../../libs/domain/streak';

export interface Caller {
  uid: string;
  /** Read just before the handler runs, outside any transaction. */
  member: Member;
  /** When the member last proved who they are. */
  signedInAt: number;
}

export type Handler = { endpoint: Endpoint<v.GenericSchema, unknown> } & (
  | { needsMember: true; run(input: unknown, caller: Caller): Promise<unknown> }
  | { needsMember: false; run(input: unknown): Promise<unknown> }
);

export function handle<Schema extends v.GenericSchema, Output>(
  endpoint: Endpoint<Schema, Output>,
  run: (input: v.InferOutput<Schema>, caller: Caller) => Promise<NoInfer<Output>>,
): Handler {
  return { endpoint, needsMember: true, run };
}

/** For an endpoint that anyone signed in may call, even before onboarding. */
export function handleWithoutMember<Schema extends v.GenericSchema, Output>(
  endpoint: Endpoint<Schema, Output>,
  run: (input: v.InferOutput<Schema>) => Promise<NoInfer<Output>>,
): Handler {
  return { endpoint, needsMember: false, run };
}

export interface StreakChange {
  uid: string;
  member: Member;
  streak: StreakRecord;
  /** Set exactly once a date: when this change is today's prayer arriving. */
  prayedOn: LocalDate | undefined;
}

export interface MemberChange {
  uid: string;
  before: Member;
  after: Member;
}

interface Job {
  everyMinutes: number;
  run(): Promise<void>;
}

/** What one feature adds to the server. */
export interface Feature {
  handlers?: Handler[];
  /** Triggers and HTTPS functions, by their deployed names. */
  functions?: Record<string, object>;
  jobs?: Record<string, Job>;
  /** Runs inside the streak's transaction, after its reads, so it may only write. */
  onStreakChange?(transaction: Transaction, change: StreakChange): void;
  /** Runs at least once for each change to `users/uid`, in no fixed order. */
  onMemberChange?(change: MemberChange): Promise<void>;
  /**
   * Removes every trace of a member whose `users` document is already gone.
   * It may be cut off anywhere and run again.
   */
  erase?(uid: string): Promise<void>;
}
