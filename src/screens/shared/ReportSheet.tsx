import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ConfirmSheet, Row } from '../../../libs/components';
import { REPORT_REASONS, type ReportReason } from '../../../libs/domain/community/report';
import { CrisisHelp } from './CrisisHelp';

interface Props {
  title: string;
  /** The sheet waits for it, and shows its failure. */
  onSend(reason: ReportReason): Promise<unknown>;
  onClose(): void;
}

export function ReportSheet({ title, onSend, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>('other');
  return (
    <ConfirmSheet
      title={title}
      body={t('community.report.body')}
      confirmLabel={t('community.report.send')}
      onConfirm={() => onSend(reason)}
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
      {reason === 'danger' && <CrisisHelp />}
    </ConfirmSheet>
  );
}
