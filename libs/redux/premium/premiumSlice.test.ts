import { appResumed } from '../core/events';
import { checkOutdated, premiumSlice, subscriptionChecked } from './premiumSlice';

const answer = subscriptionChecked({ subscription: null, checkedFor: 'today' });

const checkedAfter = (...actions) =>
  actions.reduce((state, action) => premiumSlice.reducer(state, action), undefined).checkedFor;

test('coming back from the store asks again once, even if an older answer landed meanwhile', () => {
  const visit = [checkOutdated(), answer, appResumed()];
  expect(checkedAfter(...visit)).toBeNull();
  expect(checkedAfter(...visit, answer, appResumed())).toBe('today');
});
