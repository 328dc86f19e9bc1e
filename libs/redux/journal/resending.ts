import { createSelector } from '../core/memoize';
import { notify } from '../core/notices';
import { during } from '../core/tasks';
import type { Task } from '../core/types';
import { selectIsPremium, selectMember } from '../member/selectors';
import { changesLane } from './lanes';
import { selectEveryDraft } from './selectors';
import { saveDraft } from './writing';

// A refused save stays in the outbox until its draft is on disk.
const selectAwaitingRoom = createSelector(
  [selectEveryDraft, changesLane.selectWaiting],
  (drafts, changes) =>
    drafts.filter(
      ({ awaitsRoom, reflectionId }) =>
        awaitsRoom && !changes.some(({ reflection }) => reflection.id === reflectionId),
    ),
);

const resend: Task = ({ observe, dispatch }) => {
  // The server may know that Premium has ended before this phone does, and refuse them again.
  const tried = new Set<string>();
  return observe(
    state => selectAwaitingRoom(state).find(draft => !tried.has(draft.reflectionId)),
    draft => {
      if (draft) {
        tried.add(draft.reflectionId);
        // Weeks may have passed, so sharing is the member's to choose again.
        dispatch(saveDraft({ ...draft, shared: false, awaitsRoom: false }));
        dispatch(notify({ text: 'journal.notices.resent', tone: 'success' }));
      }
    },
  );
};

/** With Premium, saves again what was refused as over the free limit. */
export const resendWithPremium = during(
  state => selectIsPremium(state) && selectMember(state).premiumUntil,
  resend,
);
