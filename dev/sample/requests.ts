import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../functions/src/core/feature';
import { save } from '../../functions/src/requests/saving';
import { pathsOf } from '../../libs/domain/choices';
import type { RequestEdits } from '../../libs/domain/requests/change';

/** What a phone would send for edits made at one moment. */
export const changeOf = (id: string, edits: RequestEdits, madeAt: number) => ({
  id,
  edits,
  createdAt: madeAt,
  chosenAt: Object.fromEntries(pathsOf(edits).map(path => [path, madeAt])),
});

export function addRequest(context: ServerContext, uid: string, edits: RequestEdits) {
  return save(context, uid, changeOf(randomUUID(), edits, context.now()));
}
