import { getGroups } from '../../domain/groups/endpoints';
import type { SessionContext } from '../core/types';
import { selectProgressHidden } from './hiding';
import { selectGroupIds } from './selectors';

/** The rosters are other people's, and stay out. */
export async function exportGroups({ backend, getState }: SessionContext) {
  const views = await backend.call(getGroups, { groupIds: selectGroupIds(getState()) });
  return {
    groups: views.map(({ id, name }) => ({
      name,
      progressHidden: selectProgressHidden(getState(), id),
    })),
  };
}
