import { dayIndexOn, turnOn, type Rotation } from '../../domain/content/quote';
import { addDays, type LocalDate } from '../../domain/localDate';
import { createSelector } from '../core/memoize';
import type { RootState, Thunk } from '../core/types';
import { selectIsPremium, selectMember, selectToday } from '../member/selectors';
import { selectBookmarks } from './bookmarks';
import { readQuote, withLatestRotation } from './catalogue';
import { quotesReceived } from './contentSlice';

const DAYS_AHEAD = 14;

export const selectQuoteChoice = (state: RootState) => selectBookmarks(state).quotesFrom;

const selectQuoteTradition = (state: RootState) =>
  selectQuoteChoice(state) === 'mine' ? selectMember(state).tradition : null;

/** All that decides which quotes a member gets. */
export const selectRound = createSelector(
  [selectToday, selectIsPremium, selectQuoteTradition, (state: RootState) => selectQuoteChoice(state) === 'none'],
  (today, isPremium, tradition, isOff) => ({ today, isPremium, tradition, isOff }),
);

type Round = ReturnType<typeof selectRound>;

/** With none saved for today, after a long spell offline or once Premium ends, the saved ones take turns. */
export function selectQuote(state: RootState) {
  const { today, tradition } = selectRound(state);
  const own = state.content.quotes.filter(quote => quote.tradition === tradition);
  const saved = own.length > 0 ? own : state.content.quotes;
  return saved.find(quote => quote.date === today) ?? saved[turnOn(today, saved.length)];
}

const topUp =
  (round: Round, rotation: Rotation): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const saved = getState().content.quotes.filter(quote => quote.edition === rotation.edition);

    async function quoteOn(date: LocalDate) {
      const dayIndex = dayIndexOn(date, rotation, round.isPremium, round.tradition);
      const quote =
        saved.find(one => one.date === date && one.dayIndex === dayIndex) ??
        (await dispatch(readQuote(rotation, dayIndex)));
      return quote ? [{ ...quote, date }] : [];
    }

    const dates = Array.from({ length: round.isOff ? 0 : DAYS_AHEAD + 1 }, (_, ahead) => addDays(round.today, ahead));
    const fetched = (await Promise.all(dates.map(quoteOn))).flat();
    if (fetched.length > 0 && selectRound(getState()) === round) {
      dispatch(quotesReceived(fetched));
    }
    return fetched.length === dates.length;
  };

/** Keeps the coming two weeks on the phone. On most days that is one read, which also reveals any edit. */
export const loadQuotes = (round: Round) => withLatestRotation(rotation => topUp(round, rotation));
