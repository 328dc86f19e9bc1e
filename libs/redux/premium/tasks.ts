import { untilNextResume, type SessionTasks, type Task } from '../session/tasks';
import { checkOutdated, selectSubscription } from './premiumSlice';
import { checkSubscription, selectCheckOccasion } from './purchases';

const finishPurchases: Task = ({ services, dispatch }) => {
  services.billing
    .status()
    .then(({ unfinished }) =>
      Promise.all(unfinished.map(receipt => dispatch(checkSubscription(receipt)))),
    )
    .catch(untilNextResume);
  return () => {};
};

const followRenewals: Task = ({ dispatch, getState, observe }) =>
  observe(selectCheckOccasion, async occasion => {
    // A check's own answer changes the occasion first, and is noted just after.
    await Promise.resolve();
    if (occasion && occasion !== getState().premium.checkedFor) {
      dispatch(checkSubscription(null)).catch(untilNextResume);
    }
  });

// The member may be back from paying in the store.
const recheckOverdue: Task = ({ dispatch, getState }) => {
  if (selectSubscription(getState())?.status === 'past_due') {
    dispatch(checkOutdated());
  }
  return () => {};
};

export const premiumTasks: SessionTasks = {
  inForeground: [finishPurchases, recheckOverdue, followRenewals],
};
