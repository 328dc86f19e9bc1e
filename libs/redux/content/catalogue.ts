import type { Catalogue } from '../../domain/content/catalogue';
import type { RootState, Thunk } from '../store';
import { catalogueReceived } from './contentSlice';

export const selectCatalogue = (state: RootState) => state.content.catalogue;

export const loadCatalogue: Thunk<Promise<Catalogue | null>> = async (
  dispatch,
  _getState,
  { backend },
) => dispatch(catalogueReceived(await backend.content.readCatalogue())).payload;
