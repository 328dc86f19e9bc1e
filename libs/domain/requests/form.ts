import * as v from 'valibot';
import type { RequestEdits } from './change';
import type { PrayerRequest } from './request';
import { isFitToShare, noteSchema, requestTextSchema } from './words';

export const requestFormSchema = v.pipe(
  v.object({ text: requestTextSchema, note: noteSchema, groupIds: v.array(v.string()) }),
  v.forward(
    v.check(
      ({ text, note, groupIds }) => groupIds.length === 0 || isFitToShare({ text, answer: note }),
      'requests.editor.unfit',
    ),
    ['text'],
  ),
);

export type RequestForm = v.InferOutput<typeof requestFormSchema>;

type Editable = Pick<PrayerRequest, 'text' | 'answer' | 'groupIds'>;

/** Only what the member changed, so that the rest cannot undo a change from another phone. */
export function editsBetween(before: Editable, { text, answer, groupIds }: Editable): RequestEdits {
  const switched = [...before.groupIds, ...groupIds].filter(
    id => before.groupIds.includes(id) !== groupIds.includes(id),
  );
  return {
    ...(text !== before.text && { text }),
    ...(answer !== before.answer && { answer }),
    sharing: Object.fromEntries(switched.map(id => [id, groupIds.includes(id)])),
  };
}
