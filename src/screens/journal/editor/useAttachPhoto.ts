import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { attachPhoto } from '../../../../libs/redux/journal/photos';
import { withSystemSheet } from '../../../../libs/redux/lock/unlocking';

/** Attaches a photo to a draft. `source` opens the camera or library and resolves to its URI. */
export function useAttachPhoto(draftId: string, source: () => Promise<string>, then?: () => void) {
  const dispatch = useAppDispatch();
  return useAttempt(
    async () => {
      await dispatch(attachPhoto(draftId, await source()));
      then?.();
    },
    { notPicture: 'journal.photo.notPicture', noSpace: 'journal.photo.noSpace' },
  );
}

export function useLibraryPhoto(draftId: string, then?: () => void) {
  const dispatch = useAppDispatch();
  const { pictures } = useServices();
  return useAttachPhoto(draftId, () => dispatch(withSystemSheet(pictures.pickFromLibrary)), then);
}

export type PhotoAttempt = ReturnType<typeof useAttachPhoto>;
