import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ConfirmSheet, Row } from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import type { Person } from '../../../libs/domain/community/people';
import { REPORT_REASONS, type ReportReason } from '../../../libs/domain/community/report';
import { report } from '../../../libs/redux/community/people';

interface Props {
  person: Person;
  /** Null reports the person. */
  postId: string | null;
  onClose(): void;
}

export function ReportSheet({ person: { uid, displayName: name }, postId, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState<ReportReason>('other');
  return (
    <ConfirmSheet
      title={postId ? t('community.report.postTitle') : t('community.report.personTitle', { name })}
      body={t('community.report.body')}
      confirmLabel={t('community.report.send')}
      onConfirm={() => dispatch(report({ uid, postId, reason }))}
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label={t('community.report.reason')}>
        {REPORT_REASONS.map(option => (
          <Chip
            key={option}
            label={t(`community.report.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Row>
    </ConfirmSheet>
  );
}
