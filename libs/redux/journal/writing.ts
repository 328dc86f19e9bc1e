import type { Change } from '../../domain/journal/change';
import { draftOf, isNewReflection, type Draft } from '../../domain/journal/draft';
import { EARLIEST_DATE } from '../../domain/journal/endpoints';
import type { PhotoRef } from '../../domain/journal/photo';
import { photoKeysOf, type Reflection } from '../../domain/journal/reflection';
import { revised } from '../../domain/journal/revisions';
import type { LocalDate } from '../../domain/localDate';
import { toWellFormed } from '../../domain/text';
import { readTime } from '../core/clock';
import type { Thunk } from '../core/types';
import { selectToday } from '../member/selectors';
import { draftSaved, draftsDiscarded, draftStarted, draftsUnshared } from './draftsSlice';
import { changesLane } from './lanes';
import {
  selectConfirmedReflection,
  selectDrafts,
  selectEveryDraft,
  selectIsPhotoUnsent,
  selectReflection,
  selectUnsentChange,
} from './selectors';

/** The draft left on this date, or else an empty one. */
export const draftFor =
  (localDate: LocalDate): Thunk<Draft> =>
  (dispatch, getState, { services: { newId } }) => {
    const left = selectDrafts(getState()).find(
      draft => draft.localDate === localDate && isNewReflection(draft) && !draft.returned,
    );
    const blank = {
      id: newId(),
      localDate,
      text: '',
      shared: false,
      photoKey: null,
      revisions: [],
    };
    return left ?? dispatch(draftStarted(draftOf(newId(), blank))).payload;
  };

/** The edit left half done, or else a new one. */
export const editOf =
  (reflection: Reflection): Thunk<Draft> =>
  (dispatch, getState, { services: { newId } }) =>
    selectDrafts(getState()).find(
      draft => draft.reflectionId === reflection.id && !draft.returned,
    ) ?? dispatch(draftStarted(draftOf(newId(), reflection))).payload;

/** A saved draft leaves the disk only once the outbox has its words there. */
const discardWhenSafe =
  (drafts: Draft[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    if (await saveNow()) {
      dispatch(draftsDiscarded(drafts));
      await saveNow();
    }
  };

/** Drops the drafts that are empty, unchanged or saved. Call it only when no editor is open. */
export const tidyDrafts = (): Thunk<Promise<void>> => (dispatch, getState) => {
  const kept = selectDrafts(getState());
  const spent = selectEveryDraft(getState()).filter(draft => !kept.includes(draft));
  return dispatch(discardWhenSafe(spent));
};

export const discardDrafts = (): Thunk<Promise<unknown>> => (dispatch, getState) => {
  dispatch(draftsDiscarded(selectDrafts(getState())));
  return dispatch(tidyDrafts());
};

/** Queues `reflection` as the version after the one that its revisions name. */
const queue =
  (kind: Change['kind'], reflection: Omit<Reflection, 'userId' | 'updatedAt'>): Thunk<Reflection> =>
  (dispatch, getState, { services, account }) => {
    // In V8, a spread that adds fields gives each copy its own shape, which slows every search of the outbox.
    const next = Object.assign({}, reflection, {
      userId: account.uid,
      text: toWellFormed(reflection.text),
      updatedAt: dispatch(readTime()),
      revisions: revised(reflection.revisions, services.newId()),
    });
    const state = getState();
    const replaced = selectUnsentChange(state, next.id);
    dispatch(
      changesLane.queue(next.id, {
        kind,
        reflection: next,
        newPhoto: selectIsPhotoUnsent(state, next.photoKey),
        wasSaved: replaced?.wasSaved ?? reflection.revisions.length > 0,
        wasShared: !!(replaced?.wasShared || selectReflection(state, next.id)?.shared),
      }),
    );
    return next;
  };

/** It shows as saved before this returns; the promise is for it reaching the disk. */
export const saveDraft =
  (draft: Draft): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const now = dispatch(readTime());
    const saved = selectReflection(getState(), draft.reflectionId);
    const today = selectToday(getState());
    // A draft begun under a wrong clock would otherwise be refused again and again.
    const isMisdated =
      isNewReflection(draft) && (draft.localDate > today || draft.localDate < EARLIEST_DATE);
    const queued = dispatch(
      queue('save', {
        id: draft.reflectionId,
        revisions: draft.basedOn,
        localDate: isMisdated ? today : draft.localDate,
        text: draft.text.trim(),
        shared: draft.shared,
        photoKey: draft.photoKey,
        createdAt: saved?.createdAt ?? now,
      }),
    );
    dispatch(draftSaved({ draft, as: queued }));
    return dispatch(discardWhenSafe([draft]));
  };

export const unshare =
  (reflection: Reflection): Thunk<Promise<unknown>> =>
  (dispatch, getState, { saveNow }) => {
    const kind = selectUnsentChange(getState(), reflection.id)?.kind ?? 'unshare';
    dispatch(draftsUnshared(dispatch(queue(kind, { ...reflection, shared: false }))));
    return saveNow();
  };

/** Stops a reflection from promising a photo that will never arrive. */
export const forgetPhoto =
  ({ reflectionId, photoKey }: PhotoRef): Thunk =>
  (dispatch, getState) => {
    const reflection = selectReflection(getState(), reflectionId);
    if (reflection?.photoKey === photoKey) {
      const onServer = selectConfirmedReflection(getState(), reflectionId) ?? null;
      const earlier = photoKeysOf(onServer).find(key => key !== photoKey);
      dispatch(queue('save', { ...reflection, photoKey: earlier ?? null }));
    }
  };

/** Takes its half-done edits with it. */
export const removeReflection =
  (reflection: Reflection): Thunk<Promise<unknown>> =>
  (dispatch, getState, { saveNow }) => {
    dispatch(queue('delete', { ...reflection, text: '', photoKey: null }));
    const drafts = selectEveryDraft(getState());
    dispatch(draftsDiscarded(drafts.filter(draft => draft.reflectionId === reflection.id)));
    return saveNow();
  };
