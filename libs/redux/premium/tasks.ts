import { untilNextResume, type SessionTasks, type Task } from '../session/tasks';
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

export const premiumTasks: SessionTasks = { inForeground: [finishPurchases, followRenewals] };
