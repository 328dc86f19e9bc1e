import type { Quote, Rotation } from '../../domain/content/quote';
import { createSelector } from '../core/memoize';
import type { RootState, Thunk } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { changeBookmarks, flaggedIn, selectBookmarks } from './bookmarks';
import { readQuote, selectCatalogue, withLatestRotation } from './catalogue';
import { favouritesReceived } from './contentSlice';

export const setFavourite =
  (quote: Quote, isFavourite: boolean): Thunk =>
  dispatch => {
    dispatch(favouritesReceived([quote]));
    dispatch(changeBookmarks({ favourites: { [quote.quoteId]: isFavourite } }));
  };

/** Newest first. One that is not sent yet has no stamp, and is the newest. */
export const selectFavouriteIds = createSelector([selectBookmarks], ({ favourites, chosenAt }) => {
  const keptAt = (id: string) => chosenAt[`favourites.${id}`] ?? Number.MAX_SAFE_INTEGER;
  return flaggedIn(favourites).sort((a, b) => keptAt(b) - keptAt(a));
});

/** A quote that an editor has withdrawn is in none of these. */
export const selectFavourites = createSelector(
  [selectFavouriteIds, (state: RootState) => state.content.favourites, selectCatalogue, selectIsPremium],
  (ids, saved, catalogue, isPremium) => {
    const { ids: published = [], free = 0 } = catalogue?.rotation ?? {};
    const places = ids.map(id => published.indexOf(id)).filter(place => place >= 0);
    const readable = places.filter(place => isPremium || place < free);
    return {
      quotes: ids.flatMap(id => saved.find(quote => quote.quoteId === id) ?? []),
      /** The `dayIndex` of each that the member may read. */
      readable,
      locked: places.length - readable.length,
    };
  },
);

const fetchFavourites =
  (rotation: Rotation): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { quotes, readable } = selectFavourites(getState());
    const current = quotes.filter(quote => quote.edition === rotation.edition);
    const missing = readable.filter(place => !current.some(quote => quote.dayIndex === place));
    const fetched = await Promise.all(missing.map(place => dispatch(readQuote(rotation, place))));
    dispatch(favouritesReceived(fetched.filter(quote => quote !== null)));
    return !fetched.includes(null);
  };

/** Reads only those that were kept on another phone, or saved before the last edit. */
export const loadFavourites = withLatestRotation(fetchFavourites);
