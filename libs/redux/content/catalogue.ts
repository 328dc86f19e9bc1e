import { CATALOGUE_ID, catalogues, type Catalogue } from '../../domain/content/catalogue';
import { isRefusal } from '../../ports/errors';
import type { RootState, Thunk } from '../core/types';
import { catalogueReceived } from './contentSlice';

export const selectCatalogue = (state: RootState) => state.content.catalogue;

export const loadCatalogue: Thunk<Promise<Catalogue | null>> = async (
  dispatch,
  _getState,
  { backend },
) => dispatch(catalogueReceived(await backend.get(catalogues, CATALOGUE_ID))).payload;

/** The rules deny a removed quote or guide just as they deny a premium one. */
export const nullIfDenied = (error: unknown) => (isRefusal(error) ? null : Promise.reject(error));
