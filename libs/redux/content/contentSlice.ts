import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { catalogues, type Catalogue } from '../../domain/content/catalogue';
import { guides, type Guide } from '../../domain/content/guide';
import { quoteSchema } from '../../domain/content/quote';
import { localDateSchema } from '../../domain/localDate';
import { cached } from '../core/storage/persist';

const GUIDES_KEPT = 50;

const schema = v.object({
  catalogue: v.nullable(catalogues.schema),
  quotes: v.array(v.object({ ...quoteSchema.entries, date: localDateSchema })),
  /** Most recently fetched first. */
  guides: v.array(guides.schema),
});

type ContentState = v.InferOutput<typeof schema>;

const initialState: ContentState = { catalogue: null, quotes: [], guides: [] };

const slice = createSlice({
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
    quotesReceived(state, { payload }: PayloadAction<ContentState['quotes']>) {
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

export const contentSlice = cached(slice, { schema });

export const { catalogueReceived, quotesReceived, guideReceived, premiumTextDropped } =
  slice.actions;
