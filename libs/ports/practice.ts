import type * as v from 'valibot';
import type { Endpoint } from '../domain/endpoint';
import type { History } from '../domain/history';
import type { OnboardingAnswers, Member, MemberChoices } from '../domain/member';
import type { Hold } from '../domain/prayerLog';
import type { Observer, Stop } from './listening';

export type Call = <Schema extends v.GenericSchema, Output>(
  endpoint: Endpoint<Schema, Output>,
  input: v.InferInput<Schema>,
) => Promise<Output>;

/** The member's own record and daily practice. */
export interface PracticeBackend {
  /** Gives null for an account that has not finished onboarding. */
  watchMember(observer: Observer<Member | null>): Stop;
  createMember(introduction: OnboardingAnswers, followsPhone: boolean): Promise<void>;
  updateMember(choices: Partial<MemberChoices>): Promise<void>;
  /** For a change that rests on the server's record, which the phone's copy lags. Calls run in order. */
  amendMember(decide: (saved: Member) => Partial<MemberChoices> | false): Promise<void>;
  watchHistory(observer: Observer<History>): Stop;
  /** Resolves once the day is logged, whether by this hold or an earlier one. */
  sendHold(hold: Hold): Promise<void>;
}
