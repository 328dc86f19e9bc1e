import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Button, Column, IconButton, InlineError, Row } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Draft } from '../../../../libs/domain/journal/draft';
import { draftChanged } from '../../../../libs/redux/journal/draftsSlice';
import { PhotoPreview } from '../photo/PhotoPreview';
import type { PhotoAttempt } from './useAttachPhoto';

export function PhotoField({ draft, library }: { draft: Draft; library: PhotoAttempt }) {
  const { id, reflectionId, photoKey } = draft;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <AppText variant="label">{t('journal.photo.label')}</AppText>
          <AppText variant="caption" tone="muted">
            {t('journal.photo.hint')}
          </AppText>
        </Column>
        {photoKey && (
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={t('journal.photo.remove')}
            onPress={() => dispatch(draftChanged({ id, photoKey: null, newPhoto: false }))}
          />
        )}
      </Row>
      {photoKey && <PhotoPreview key={photoKey} reflectionId={reflectionId} photoKey={photoKey} />}
      <Row wrap>
        <View style={styles.source}>
          <Button
            compact
            kind="secondary"
            icon="camera-outline"
            label={t('journal.photo.take')}
            disabled={library.busy}
            onPress={() => {
              Keyboard.dismiss();
              navigate('Camera', { draftId: id });
            }}
          />
        </View>
        <View style={styles.source}>
          <Button
            compact
            kind="secondary"
            icon="image-outline"
            label={t('journal.photo.choose')}
            busy={library.busy}
            onPress={library.run}
          />
        </View>
      </Row>
      <InlineError message={library.error} />
    </Column>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
