import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/content/catalogue';
import type { Guide } from '../../domain/content/guide';
import type { Quote } from '../../domain/content/quote';
import type { LocalDate } from '../../domain/localDate';

const GUIDES_KEPT = 50;

interface DatedQuote extends Quote {
  date: LocalDate;
}

interface ContentState {
  catalogue: Catalogue | null;
  quotes: DatedQuote[];
  /** Most recently fetched first. */
  guides: Guide[];
}

const initialState: ContentState = { catalogue: null, quotes: [], guides: [] };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    catalogueReceived(state, { payload }: PayloadAction<Catalogue | null>) {
      state.catalogue = payload;
      // A guide that was withdrawn, or has become premium, must not linger as a saved copy.
      state.guides = state.guides.filter(saved =>
        payload?.guides.some(({ id, premium }) => id === saved.id && premium === saved.premium),
      );
    },
    quotesReceived(state, { payload }: PayloadAction<DatedQuote[]>) {
      state.quotes = payload;
    },
    guideReceived(state, { payload }: PayloadAction<Guide>) {
      const others = state.guides.filter(guide => guide.id !== payload.id);
      state.guides = [payload, ...others].slice(0, GUIDES_KEPT);
    },
    premiumTextDropped(state) {
      state.quotes = state.quotes.filter(quote => !quote.premium);
      state.guides = state.guides.filter(guide => !guide.premium);
    },
  },
});

export const { catalogueReceived, quotesReceived, guideReceived, premiumTextDropped } =
  contentSlice.actions;
