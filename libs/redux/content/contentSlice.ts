import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { catalogues, summaryIn } from '../../domain/content/catalogue';
import { guides, type Guide } from '../../domain/content/guide';
import { ENGLISH, languageSchema } from '../../domain/content/language';
import { quotes, quoteSchema, withQuoteId, type Quote } from '../../domain/content/quote';
import { localDateSchema } from '../../domain/localDate';
import { cached } from '../core/storage/persist';

const GUIDES_KEPT = 50;

const schema = v.object({
  catalogue: v.nullable(catalogues.schema),
  /** The language in which the catalogue was asked for. */
  language: languageSchema,
  quotes: v.array(v.pipe(v.object({ ...quoteSchema.entries, date: localDateSchema }), v.transform(quote => withQuoteId(quote)))),
  /** The text of quotes that the member has kept. Their bookmarks say which are favourites now. */
  favourites: v.array(quotes.schema),
  /** Most recently fetched first. */
  guides: v.array(guides.schema),
});

type ContentState = v.InferOutput<typeof schema>;

const initialState: ContentState = { catalogue: null, language: ENGLISH, quotes: [], favourites: [], guides: [] };

const slice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    catalogueReceived(state, { payload: { catalogue, language } }: PayloadAction<Pick<ContentState, 'catalogue' | 'language'>>) {
      state.catalogue = catalogue;
      state.language = language;
      // What was withdrawn, or has become premium, must not linger as a saved copy.
      state.guides = state.guides.filter(saved => summaryIn(catalogue, saved.id)?.premium === saved.premium);
      const { ids = [], free = 0, edition } = catalogue?.rotation ?? {};
      state.favourites = state.favourites.filter(saved => {
        const place = ids.indexOf(saved.quoteId);
        return saved.edition === edition || (place >= 0 && (saved.premium || place < free));
      });
    },
    favouritesReceived(state, { payload }: PayloadAction<Quote[]>) {
      const others = state.favourites.filter(saved => !payload.some(({ quoteId }) => quoteId === saved.quoteId));
      state.favourites = [...payload, ...others];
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
      state.favourites = state.favourites.filter(quote => !quote.premium);
      state.guides = state.guides.filter(guide => !guide.premium);
    },
  },
});

export const contentSlice = cached(slice, { schema });

export const { catalogueReceived, quotesReceived, favouritesReceived, guideReceived, premiumTextDropped } =
  slice.actions;
