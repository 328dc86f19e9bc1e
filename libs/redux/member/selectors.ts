import * as v from 'valibot';
import { localDateAt } from '../../domain/localDate';
import {
  isPremiumAt,
  MEMBER_DEFAULTS,
  onboardingSchema,
  type Member,
  type MemberChoices,
} from '../../domain/member';
import { memberDateAt } from '../../domain/travel';
import { createLatestSelector, createSelector } from '../core/memoize';
import type { OutboxEntry } from '../core/outbox/outboxSlice';
import { selectNow, selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { choicesLane } from './choicesLane';

export const selectHasRecord = (state: RootState) => !!state.member.record;

const isOnboarding = ({ payload }: OutboxEntry) => v.is(onboardingSchema, payload);

export const selectOnboardingUnsent = (state: RootState) =>
  choicesLane.selectUnsent(state).some(isOnboarding);

/** Onboarding ends on the phone, without waiting for the server. */
export function selectMembership(state: RootState) {
  if (selectHasRecord(state) || choicesLane.selectEntries(state).some(isOnboarding)) {
    return 'member';
  }
  return state.member.record === null ? 'newcomer' : 'unknown';
}

/** The server's record with the member's unconfirmed choices laid over it. */
export const selectMember = createSelector(
  [(state: RootState) => state.member.record, choicesLane.selectEntries],
  (record, entries) =>
    entries.reduce<Member>(
      (shown, { payload }) => ({ ...shown, ...payload }),
      record ?? { ...MEMBER_DEFAULTS, createdAt: entries[0]?.madeAt ?? 0 },
    ),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export const selectChoicePending = (state: RootState, name: keyof MemberChoices) =>
  choicesLane.selectIsPending(state, choices => name in choices);

export const selectTimeZone = (state: RootState) => selectMember(state).timeZone;

export const selectToday = createLatestSelector(
  [selectNow, selectMember, selectPhoneTimeZone],
  memberDateAt,
);

export const selectJoinedOn = createSelector([selectMember], member =>
  localDateAt(member.createdAt, member.timeZone),
);

export const selectIsPremium = (state: RootState) =>
  isPremiumAt(selectMember(state), selectNow(state));
