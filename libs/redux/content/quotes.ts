import { dayIndexOn, turnOn, type Rotation } from '../../domain/content/quote';
import { addDays, type LocalDate } from '../../domain/localDate';
import { selectIsPremium, selectToday } from '../practice/member';
import type { RootState, Thunk } from '../store';
import { loadCatalogue, selectCatalogue } from './catalogue';
import { quotesReceived } from './contentSlice';

const DAYS_AHEAD = 14;

/** With none saved for today, after a long spell offline or once Premium ends, the saved ones take turns. */
export function selectQuote(state: RootState) {
  const { quotes } = state.content;
  const today = selectToday(state);
  return quotes.find(quote => quote.date === today) ?? quotes[turnOn(today, quotes.length)];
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
        (await backend.content.readQuote(dayIndex));
      return quote?.edition === rotation.edition ? [{ ...quote, date }] : [];
    }

    const dates = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));
    const quotes = (await Promise.all(dates.map(quoteOn))).flat();
    const overtaken =
      selectToday(getState()) !== today || selectIsPremium(getState()) !== isPremium;
    if (quotes.length > 0 && !overtaken) {
      dispatch(quotesReceived(quotes));
    }
    return quotes.length === dates.length;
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
