import type { Change } from '../../domain/journal/change';
import { asNewReflection, draftOf, returnReason, type Draft } from '../../domain/journal/draft';
import { deleteReflection, putPhoto, saveReflection } from '../../domain/journal/endpoints';
import { formatDate } from '../../localization/formats';
import { isRefusal, refused, unreachable } from '../../ports/errors';
import { notify } from '../noticesSlice';
import { sender } from '../outbox/sender';
import type { SessionTasks } from '../session/tasks';
import { draftReturned } from './draftsSlice';
import { changeConfirmed } from './journalSlices';
import { changesLane, photosLane } from './lanes';
import { releasePhotoFiles } from './photos';
import { uploadStalled, uploadStarted } from './photosStalledSlice';
import { catchUp, followSummary } from './reading';
import { selectIsPhotoUnsent, selectUnsentChange } from './selectors';
import { forgetPhoto } from './writing';

// Named after the change, so that hearing its refusal twice gives one draft.
function returnedDraft({ reflection, newPhoto }: Change, refusal: string): Draft {
  const changeId = reflection.revisions.at(-1) ?? reflection.id;
  const returned = returnReason(refusal);
  const draft: Draft = { ...draftOf(changeId, reflection), newPhoto, touched: true, returned };
  if (returned === 'changedElsewhere' || returned === 'other') {
    return draft;
  }
  return asNewReflection(draft, returned === 'deleted' ? changeId : reflection.id);
}

const sendChanges = sender(changesLane, {
  async send({ kind, reflection }, { backend, dispatch, getState }) {
    const { id, revisions } = reflection;
    const receipt = await (kind === 'delete'
      ? backend.call(deleteReflection, { id, revisions })
      : backend.call(saveReflection, reflection));
    dispatch(changeConfirmed({ ...receipt, id }));
    // The server takes a photo only once its reflection is there.
    const photoKey = receipt.reflection?.photoKey;
    if (photoKey && selectIsPhotoUnsent(getState(), photoKey)) {
      dispatch(photosLane.queue(id, { reflectionId: id, photoKey }));
    } else {
      dispatch(photosLane.withdraw(id));
    }
  },

  async onRefused(change, { dispatch, getState, saveNow }, { reason }) {
    // A later change has taken this one's place, and will get an answer of its own.
    const isReplaced = () => selectUnsentChange(getState(), change.reflection.id) !== change;
    if (isReplaced()) {
      return;
    }
    const values = { date: formatDate(change.reflection.localDate, 'dayMonth') };
    const isOffFeed = reason === 'changedElsewhere' || reason === 'deleted';
    if (change.kind === 'save') {
      dispatch(draftReturned(returnedDraft(change, reason)));
      // Until the draft is on disk, the outbox holds the only stored copy. It waits behind the others.
      if (!(await saveNow()) && !isReplaced()) {
        dispatch(changesLane.queue(change.reflection.id, change));
        throw unreachable('noSpace');
      }
      dispatch(notify({ text: 'journal.notices.returned', values, tone: 'error' }));
    } else if (!isOffFeed) {
      dispatch(notify({ text: 'common.changeRefused', tone: 'error' }));
    } else if (change.kind === 'delete') {
      dispatch(notify({ text: 'journal.notices.notDeleted', values, tone: 'error' }));
    }
  },
});

const sendPhotos = sender(photosLane, {
  async send(photo, { backend, services, account, dispatch }) {
    const jpeg = await services.unsentPhotos.read(account.uid, photo.photoKey);
    if (jpeg === null) {
      throw refused('fileGone');
    }
    dispatch(uploadStarted());
    await backend.call(putPhoto, { ...photo, jpeg }).catch((error: unknown) => {
      if (!isRefusal(error)) {
        dispatch(uploadStalled());
      }
      throw error;
    });
  },
  onRefused(photo, { dispatch }, { reason }) {
    // `noPhoto` means that the member has since replaced or deleted it.
    if (reason !== 'noPhoto') {
      dispatch(forgetPhoto(photo));
      dispatch(notify({ text: 'journal.notices.photoRefused', tone: 'error' }));
    }
  },
});

export const journalTasks: SessionTasks = {
  always: [releasePhotoFiles, sendChanges, sendPhotos],
  inForeground: [followSummary, catchUp],
  afterSignOut: ({ services }) => services.pictures.clearCache(),
  afterDeletion: ({ services, account }) => services.unsentPhotos.removeAll(account.uid),
};
