import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type * as v from 'valibot';
import type { Endpoint } from '../../../libs/domain/endpoint';
import type { Group } from '../../../libs/domain/groups/group';
import type { Reflection } from '../../../libs/domain/journal/reflection';
import type { LocalDate } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import type { RequestPage } from '../../../libs/domain/requests/page';
import type { StreakRecord } from '../../../libs/domain/streak';

/** What every handler works with. Tests hand in their own clock. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  now(): number;
}

export interface Caller {
  uid: string;
  /** Read just before the handler runs, outside any transaction. */
  member: Member;
  /** When the member last entered their password or signed in with Apple. */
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
  /** Today's date if this change adds today's prayer, which happens only once for a date. */
  prayedOn: LocalDate | undefined;
}

export interface MemberChange {
  uid: string;
  before: Member;
  after: Member;
}

export interface ReflectionChange {
  uid: string;
  member: Member;
  reflectionId: string;
  /** Null for a new reflection. */
  before: Reflection | null;
  /** Null for a deleted one. */
  after: Reflection | null;
}

interface Job {
  everyMinutes: number;
  run(): Promise<void>;
}

/** What one feature adds to the server. Features never import each other: they use the `on...` hooks. */
export interface Feature {
  handlers?: Handler[];
  /** Triggers and HTTPS functions, by their deployed names. */
  functions?: Record<string, object>;
  jobs?: Record<string, Job>;
  /** By a callable's or a job's name: the secrets that it finds in its environment. */
  secrets?: Record<string, string[]>;
  /** Runs inside the streak's transaction, after its reads, so it may only write. */
  onStreakChange?(transaction: Transaction, change: StreakChange): void;
  /** The same for a feature that must read first. It only reads, and returns its writing. */
  prepareStreakChange?(
    transaction: Transaction,
    change: StreakChange,
  ): Promise<(() => void) | undefined>;
  /** Runs inside the transaction that saves or deletes the reflection, before its writes. */
  onReflectionChange?(transaction: Transaction, change: ReflectionChange): Promise<void>;
  /** Runs when the store reports that Premium was renewed. `from` is the date it was due to end. */
  onPremiumRenewed?(uid: string, from: LocalDate): Promise<void>;
  /** Runs at least once for each change to `users/uid`, in no fixed order. */
  onMemberChange?(change: MemberChange): Promise<void>;
  /** Runs after a group has a new owner, and again if the call is repeated. */
  onGroupHandedOver?(groupId: string, ownerId: string): Promise<void>;
  /** Each group's newest requests for one member, so that one call serves a whole screen. */
  readFirstPages?(groups: Group[], uid: string, blocked: Set<string>): Promise<RequestPage[]>;
  /**
   * Removes every trace of a member whose `users` document is already gone.
   * It must be safe to interrupt and run again.
   */
  erase?(uid: string): Promise<void>;
}
