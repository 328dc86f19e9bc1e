import { leavesFeed, redated, type Change } from '../../domain/journal/change';
import { asNewReflection, draftOf, returnReason, type Draft } from '../../domain/journal/draft';
import { deleteReflection, putPhoto, saveReflection } from '../../domain/journal/endpoints';
import { formatDate } from '../../localization/formats';
import { refused, unreachable } from '../../ports/errors';
import { sender } from '../core/outbox/sender';
import { selectUnsentPrivacy } from '../member/audience';
import { selectTimeZone } from '../member/selectors';
import { draftReturned } from './draftsSlice';
import { changesLane, photosLane } from './lanes';
import { confirmChange } from './reading';
import { selectDraft, selectIsPhotoUnsent, selectUnsentChange } from './selectors';
import { forgetPhoto } from './writing';

// Named after the change, so that hearing its refusal twice gives one draft.
function returnedDraft({ reflection, newPhoto }: Change, refusal: string): Draft {
  const changeId = reflection.revisions.at(-1) ?? reflection.id;
  const returned = returnReason(refusal);
  const draft: Draft = { ...draftOf(changeId, reflection), newPhoto, touched: true, returned };
  if (returned === 'changedElsewhere' || returned === 'slur' || returned === 'other') {
    return draft;
  }
  const asNew = asNewReflection(draft, returned === 'deleted' ? changeId : reflection.id);
  return { ...asNew, awaitsRoom: returned === 'limit' };
}

export const sendChanges = sender(changesLane, {
  isUrgent: leavesFeed,
  isHeldBack: ({ kind, reflection }, state) =>
    kind === 'save' && reflection.shared && selectUnsentPrivacy(state).length > 0,
  redate: (change, shift, state, checkedAt) =>
    redated(change, shift, selectTimeZone(state), checkedAt),

  async send({ payload: { kind, reflection } }, { backend, dispatch, getState }) {
    const { id, revisions } = reflection;
    const receipt = await (kind === 'delete'
      ? backend.call(deleteReflection, { id, revisions })
      : backend.call(saveReflection, reflection));
    dispatch(confirmChange(id, receipt));
    // The server takes a photo only once its reflection is there.
    const photoKey = receipt.reflection?.photoKey;
    if (photoKey && selectIsPhotoUnsent(getState(), photoKey)) {
      dispatch(photosLane.queue(id, { reflectionId: id, photoKey }));
    } else {
      dispatch(photosLane.withdraw(id));
    }
  },

  async onRefused(change, reason, { dispatch, getState, saveNow }) {
    // A later change has taken this one's place, and will get an answer of its own.
    const isReplaced = () => selectUnsentChange(getState(), change.reflection.id) !== change;
    if (isReplaced()) {
      return;
    }
    const values = { date: formatDate(change.reflection.localDate, 'dayMonth') };
    if (change.kind === 'save') {
      const { id } = dispatch(draftReturned(returnedDraft(change, reason))).payload;
      // Until the draft is on disk, the outbox holds the only stored copy.
      if (!(await saveNow()) && !isReplaced()) {
        throw unreachable('noSpace');
      }
      return {
        text: 'journal.notices.returned',
        values,
        whileTrue: state => !!selectDraft(state, id),
      };
    }
    const isOffFeed = reason === 'changedElsewhere' || reason === 'deleted';
    if (!isOffFeed) {
      return { text: 'common.changeRefused' };
    }
    return change.kind === 'delete' ? { text: 'journal.notices.notDeleted', values } : undefined;
  },
});

export const sendPhotos = sender(photosLane, {
  async send({ payload: photo }, { backend, services, account, dispatch }) {
    const jpeg = await services.unsentPhotos.read(account.uid, photo.photoKey);
    if (jpeg === null) {
      throw refused('fileGone');
    }
    dispatch(confirmChange(photo.reflectionId, await backend.call(putPhoto, { ...photo, jpeg })));
  },
  onRefused(photo, reason, { dispatch }) {
    // `noPhoto` means that the member has since replaced or deleted it.
    if (reason !== 'noPhoto') {
      dispatch(forgetPhoto(photo));
      return { text: 'journal.notices.photoRefused' };
    }
  },
});
