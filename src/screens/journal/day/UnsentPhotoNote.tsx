import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { selectIsPhotoUnsent } from '../../../../libs/redux/journal/selectors';
import { refreshRequested, selectOnline } from '../../../../libs/redux/statusSlice';
import { Tag } from '../Tag';

export function UnsentPhotoNote({ photoKey }: { photoKey: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stalled = useAppSelector(state => state.photosStalled || !selectOnline(state));
  if (!useAppSelector(state => selectIsPhotoUnsent(state, photoKey))) {
    return null;
  }
  if (!stalled) {
    return <Tag icon="image-sync-outline" label={t('journal.photo.uploading')} />;
  }
  return (
    <Row>
      <Column fill>
        <Tag icon="image-sync-outline" tone="warning" label={t('journal.photo.waiting')} />
      </Column>
      <Button
        compact
        kind="secondary"
        label={t('journal.photo.retry')}
        accessibilityLabel={t('journal.photo.retrySpoken')}
        onPress={() => dispatch(refreshRequested())}
      />
    </Row>
  );
}
