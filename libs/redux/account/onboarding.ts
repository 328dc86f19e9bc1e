import type { OnboardingAnswers } from '../../domain/member';
import type { Thunk } from '../core/types';
import { updateMember } from '../member/updateMember';
import { changePrayerSettings } from '../times/settings';

/** Both go through the outbox, so Today opens whether or not the server answers. */
export const completeOnboarding =
  (answers: OnboardingAnswers, usesLocation: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    dispatch(updateMember(answers));
    dispatch(changePrayerSettings({ followsPhone: usesLocation }));
    await saveNow();
  };
