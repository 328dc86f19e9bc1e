import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  Row,
} from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { localDateAt } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';
import { removeReflection, unshare } from '../../../../libs/redux/journal/writing';
import { selectTimeZone } from '../../../../libs/redux/member/selectors';
import { useOpenEditor } from '../editor/useOpenEditor';
import { PhotoPreview } from '../photo/PhotoPreview';
import { ReflectionTags } from '../ReflectionTags';
import { UnsentPhotoNote } from './UnsentPhotoNote';

export function ReflectionCard({ reflection }: { reflection: Reflection }) {
  const { id, text, photoKey, shared, createdAt, localDate } = reflection;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useOpenEditor();
  const formatTime = useFormatTime();
  const timeZone = useAppSelector(selectTimeZone);
  const [deleting, setDeleting] = useState(false);
  const writtenOn = localDateAt(createdAt, timeZone);
  return (
    <Card role="article">
      <Row>
        <Column fill>
          <AppText variant="heading" role="heading">
            {writtenOn === localDate
              ? formatTime(createdAt, timeZone)
              : t('journal.card.writtenLater', {
                  date: formatDate(writtenOn, 'dayShortMonthYear'),
                })}
          </AppText>
        </Column>
        <IconButton
          tinted
          icon="pencil-outline"
          label={t('journal.card.edit')}
          onPress={() => editor.edit(reflection)}
        />
        <IconButton
          tinted
          icon="trash-can-outline"
          label={t('journal.card.delete')}
          onPress={() => setDeleting(true)}
        />
      </Row>
      <AppText variant="passage" selectable>
        {text}
      </AppText>
      {photoKey && <PhotoPreview key={photoKey} reflectionId={id} photoKey={photoKey} />}
      <UnsentPhotoNote reflection={reflection} />
      <Row>
        <Column fill>
          <ReflectionTags reflection={reflection} />
        </Column>
        {shared && (
          <Button
            compact
            kind="quiet"
            label={t('journal.card.unshare')}
            onPress={() => dispatch(unshare(reflection))}
          />
        )}
      </Row>
      {deleting && (
        <ConfirmSheet
          destructive
          title={t('journal.card.deleteTitle')}
          body={t('journal.card.deleteBody')}
          confirmLabel={t('journal.card.deleteConfirm')}
          onConfirm={() => dispatch(removeReflection(reflection))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}
