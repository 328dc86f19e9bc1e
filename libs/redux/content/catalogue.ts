import { CATALOGUE_ID, catalogues, type Catalogue } from '../../domain/content/catalogue';
import { ENGLISH, idIn } from '../../domain/content/language';
import { quotes, type Quote, type Rotation } from '../../domain/content/quote';
import { isRefusal } from '../../ports/errors';
import type { RootState, Thunk } from '../core/types';
import { catalogueReceived } from './contentSlice';
import { contentLanguage } from './language';

export const selectCatalogue = (state: RootState) => state.content.catalogue;

export const loadCatalogue: Thunk<Promise<Catalogue | null>> = async (
  dispatch,
  _getState,
  { backend },
) => {
  const language = contentLanguage();
  const catalogue =
    (await backend.get(catalogues, idIn(language, CATALOGUE_ID))) ??
    (language === ENGLISH ? null : await backend.get(catalogues, CATALOGUE_ID));
  if (language === contentLanguage()) {
    dispatch(catalogueReceived({ catalogue, language }));
  }
  return catalogue;
};

/** The rules deny a removed quote or guide just as they deny a premium one. */
export const nullIfDenied = (error: unknown) => (isRefusal(error) ? null : Promise.reject(error));

/** Null unless the server still has the quote that `rotation` promises. */
export const readQuote =
  (rotation: Rotation, dayIndex: number): Thunk<Promise<Quote | null>> =>
  async (_dispatch, _getState, { backend }) => {
    const quote = await backend.get(quotes, String(dayIndex)).catch(nullIfDenied);
    return quote?.edition === rotation.edition ? quote : null;
  };

/** Tries the saved rotation, and reads the catalogue again only if `fetch` resolves to false. */
export const withLatestRotation =
  (fetch: (rotation: Rotation) => Thunk<Promise<boolean>>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { catalogue: known, language } = getState().content;
    if (known && language === contentLanguage() && (await dispatch(fetch(known.rotation)))) {
      return;
    }
    const latest = await dispatch(loadCatalogue);
    if (latest) {
      await dispatch(fetch(latest.rotation));
    }
  };
