import { randomUUID } from 'node:crypto';
import { addRequest, changeOf } from '../../dev/sample/requests';
import { requestRef, resetFirstPage } from '../../functions/src/requests/records';
import { localDateAt } from '../../libs/domain/localDate';
import { prayForRequest, saveRequest } from '../../libs/domain/requests/endpoints';
import { blankRequest } from '../../libs/domain/requests/request';

/** A request on a member's list, shared with these groups. */
export const askPrayer = (server, { uid }, text, ...groups) =>
  addRequest(server, uid, {
    text,
    sharing: Object.fromEntries(groups.map(({ id }) => [id, true])),
  });

export const changeRequest = (server, { id, authorId }, edits, madeAt = server.now() + 1) =>
  server.call(authorId, saveRequest, changeOf(id, edits, madeAt));

export const tapPrayed = (server, { uid }, { id }, date = localDateAt(server.now(), 'UTC')) =>
  server.call(uid, prayForRequest, { requestId: id, date });

/** Writes "Request 1" (the newest) to "Request `count`", by these authors in turn. */
export function fillRequests({ db, now }, authorIds, groupIds, count) {
  const batch = db.batch();
  const start = now() - 3_600_000;
  for (let number = 1; number <= count; number++) {
    const id = randomUUID();
    const blank = blankRequest(id, authorIds[number % authorIds.length], start - number);
    batch.set(requestRef(db, id), { ...blank, text: `Request ${number}`, groupIds, revision: 1 });
  }
  groupIds.forEach(groupId => resetFirstPage(db, batch, groupId));
  return batch.commit();
}
