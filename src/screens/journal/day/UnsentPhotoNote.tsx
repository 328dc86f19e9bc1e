import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { retryRequested } from '../../../../libs/redux/core/events';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';
import { photosLane } from '../../../../libs/redux/journal/lanes';
import { selectIsPhotoUnsent } from '../../../../libs/redux/journal/selectors';
import { Tag } from '../Tag';

export function UnsentPhotoNote({ reflection: { id, photoKey } }: { reflection: Reflection }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stalled = useAppSelector(state => {
    const progress = photosLane.selectProgress(state, id);
    return progress === 'stalled' || progress === 'failed' || !selectOnline(state);
  });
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
        onPress={() => dispatch(retryRequested())}
      />
    </Row>
  );
}
