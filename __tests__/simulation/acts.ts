// What a member does in more than one story. Each act gives the model's receipts.
import assert from 'node:assert';
import { draftChanged } from '../../libs/redux/journal/draftsSlice';
import { attachPhoto } from '../../libs/redux/journal/photos';
import { selectDraft, selectDrafts } from '../../libs/redux/journal/selectors';
import { removeReflection, saveDraft } from '../../libs/redux/journal/writing';
import { updateMember } from '../../libs/redux/member/updateMember';
import { markToday } from '../../libs/redux/streak/holds';
import { andSave } from './phone';

/** The least that the server takes for a JPEG: a frame of 8 by 8, and the start of its scan. */
const JPEG_HEAD = 'ffd8ffc0000b080008000801011100ffda0008010100003f00';

export async function hold({ dispatch, model, today }) {
  const receipt = model.tryHold(today);
  await dispatch(markToday());
  return [receipt];
}

export async function choosePrivacy({ dispatch, model, luck, server, onceSent }) {
  const isPrivate = luck.chance(0.5);
  const receipt = model.isPrivate.try(isPrivate);
  await dispatch(andSave(updateMember({ isPrivate })));
  onceSent(() =>
    assert(
      server.mirror.get('users', model.uid).isPrivate === isPrivate,
      'A choice of privacy shows as sent, but the server lacks it',
    ),
  );
  return [receipt];
}

async function changePhoto({ dispatch, getState, model, luck, count }, { id, photoKey }) {
  if (luck.chance(photoKey ? 0.4 : 0.25)) {
    const jpeg = Buffer.from(`${JPEG_HEAD}${luck.hex(32)}ffd9`, 'hex').toString('base64');
    model.dropPhoto(photoKey);
    await dispatch(attachPhoto(id, jpeg));
    return [
      model.tryPhoto(selectDraft(getState(), id).photoKey, jpeg),
      () => count(photoKey ? 'photosReplaced' : 'photosAttached'),
    ];
  }
  if (photoKey && luck.chance(0.4)) {
    model.dropPhoto(photoKey);
    dispatch(draftChanged({ id, photoKey: null, newPhoto: false, removedPhotoKey: photoKey }));
    return [() => count('photosRemoved')];
  }
  return [];
}

/** Adds a word to a draft, may attach, replace or remove its photo, and saves it. */
export async function write(tools, draft, changes = {}) {
  const { dispatch, getState, model } = tools;
  const word = model.nextWord();
  const receipt = model.tryWord(word);
  dispatch(draftChanged({ id: draft.id, text: `${draft.text}\n${word}`.trim(), ...changes }));
  const photoReceipts = await changePhoto(tools, draft);
  await dispatch(saveDraft(selectDraft(getState(), draft.id)));
  return [receipt, ...photoReceipts];
}

export async function remove({ dispatch, getState, model, reflection }) {
  const receipt = model.tryDelete(reflection, selectDrafts(getState()));
  await dispatch(removeReflection(reflection));
  return [receipt];
}
