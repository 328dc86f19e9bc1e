import { dayIndexOn, quotes, turnOn, type Rotation } from '../../domain/content/quote';
import { addDays, type LocalDate } from '../../domain/localDate';
import type { RootState, Thunk } from '../core/types';
import { selectIsPremium, selectToday } from '../member/selectors';
import { loadCatalogue, nullIfDenied, selectCatalogue } from './catalogue';
import { quotesReceived } from './contentSlice';

const DAYS_AHEAD = 14;

/** With none saved for today, after a long spell offline or once Premium ends, the saved ones take turns. */
export function selectQuote(state: RootState) {
  const saved = state.content.quotes;
  const today = selectToday(state);
  return saved.find(quote => quote.date === today) ?? saved[turnOn(today, saved.length)];
}

/** Resolves to whether the server still has the quotes that `rotation` promises. */
const topUp =
  (today: LocalDate, isPremium: boolean, rotation: Rotation): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { backend }) => {
    const saved = getState().content.quotes.filter(quote => quote.edition === rotation.edition);

    async function quoteOn(date: LocalDate) {
      const dayIndex = dayIndexOn(date, rotation, isPremium);
      const quote =
        saved.find(one => one.date === date && one.dayIndex === dayIndex) ??
        (await backend.get(quotes, String(dayIndex)).catch(nullIfDenied));
      return quote?.edition === rotation.edition ? [{ ...quote, date }] : [];
    }

    const dates = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));
    const fetched = (await Promise.all(dates.map(quoteOn))).flat();
    const overtaken =
      selectToday(getState()) !== today || selectIsPremium(getState()) !== isPremium;
    if (fetched.length > 0 && !overtaken) {
      dispatch(quotesReceived(fetched));
    }
    return fetched.length === dates.length;
  };

/** Keeps the coming two weeks on the phone. On most days that is one read, which also reveals any edit. */
export const loadQuotes =
  (today: LocalDate, isPremium: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const known = selectCatalogue(getState());
    if (known && (await dispatch(topUp(today, isPremium, known.rotation)))) {
      return;
    }
    const latest = await dispatch(loadCatalogue);
    if (latest) {
      await dispatch(topUp(today, isPremium, latest.rotation));
    }
  };
