import { createSelector } from '@reduxjs/toolkit';
import { localDateAt } from '../../domain/localDate';
import {
  isPremiumAt,
  MEMBER_DEFAULTS,
  type OnboardingAnswers,
  type Member,
  type MemberChoices,
} from '../../domain/member';
import { outboxLane } from '../outbox/outboxSlice';
import { createClockSelector, selectNow } from '../statusSlice';
import type { RootState, Thunk } from '../store';

export const choicesLane = outboxLane<Partial<MemberChoices>>('choices');

const NEWCOMER: Member = {
  ...MEMBER_DEFAULTS,
  displayName: '',
  tradition: null,
  timeZone: 'UTC',
  createdAt: 0,
};

export function selectMembership({ practice: { member } }: RootState) {
  if (member === undefined) {
    return 'unknown';
  }
  return member ? 'member' : 'newcomer';
}

/** The server's record with the member's unsent choices laid over it. */
export const selectMember = createSelector(
  [(state: RootState) => state.practice.member, choicesLane.selectWaiting],
  (member, waiting) =>
    waiting.reduce<Member>((shown, choices) => ({ ...shown, ...choices }), member ?? NEWCOMER),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export const selectTimeZone = (state: RootState) => selectMember(state).timeZone;

export const selectToday = createClockSelector([selectNow, selectTimeZone], localDateAt);

export const selectJoinedOn = createSelector([selectMember], member =>
  localDateAt(member.createdAt, member.timeZone),
);

export const selectIsPremium = (state: RootState) =>
  isPremiumAt(selectMember(state), selectNow(state));

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export const choose = (choices: Partial<MemberChoices>) =>
  choicesLane.queue(Object.keys(choices).sort().join(), choices);

export const introduce =
  (introduction: OnboardingAnswers, followsPhone: boolean): Thunk<Promise<void>> =>
  (_dispatch, _getState, { backend }) =>
    backend.practice.createMember(introduction, followsPhone);
