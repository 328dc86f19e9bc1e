import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import type { Reflection } from '../../../libs/domain/journal/reflection';
import { selectIsLeavingFeed, selectUnsentChange } from '../../../libs/redux/journal/selectors';
import { Tag } from './Tag';

export function ReflectionTags({
  reflection: { id, shared },
  children,
}: PropsWithChildren<{ reflection: Reflection }>) {
  const { t } = useTranslation();
  const unsent = useAppSelector(state => selectUnsentChange(state, id) !== undefined);
  const leavingFeed = useAppSelector(state => selectIsLeavingFeed(state, id));
  return (
    <Row gap="md" wrap>
      {shared && (
        <Tag icon="account-group-outline" tone="accent" label={t('journal.card.shared')} />
      )}
      {leavingFeed && (
        <Tag icon="account-group-outline" tone="warning" label={t('journal.card.leavingFeed')} />
      )}
      {!shared && !leavingFeed && <Tag icon="lock-outline" label={t('journal.card.private')} />}
      {children}
      {unsent && <Tag icon="cloud-upload-outline" label={t('journal.card.unsent')} />}
    </Row>
  );
}
