import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText, Column, IconButton, Row } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Draft } from '../../../../libs/domain/journal/draft';
import { draftChanged } from '../../../../libs/redux/journal/draftsSlice';
import { PhotoPreview } from '../photo/PhotoPreview';
import type { PhotoAttempt } from './useAttachPhoto';

export function AttachedPhoto({ draft }: { draft: Draft }) {
  const { id, reflectionId, photoKey } = draft;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!photoKey) {
    return null;
  }
  return (
    <Row gap="md">
      <PhotoPreview thumbnail reflectionId={reflectionId} photoKey={photoKey} />
      <Column fill>
        <AppText variant="caption" tone="muted">
          {t('journal.photo.hint')}
        </AppText>
      </Column>
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={t('journal.photo.remove')}
        onPress={() =>
          dispatch(draftChanged({ id, photoKey: null, newPhoto: false, removedPhotoKey: photoKey }))
        }
      />
    </Row>
  );
}

export function PhotoButtons({ draftId, library }: { draftId: string; library: PhotoAttempt }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton
        tinted
        icon="camera-outline"
        label={t('journal.photo.take')}
        disabled={library.busy}
        onPress={() => {
          Keyboard.dismiss();
          navigate('Camera', { draftId });
        }}
      />
      <IconButton
        tinted
        icon="image-outline"
        label={t('journal.photo.choose')}
        disabled={library.busy}
        onPress={library.run}
      />
    </>
  );
}
