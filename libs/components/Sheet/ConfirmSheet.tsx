import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../core/useAttempt';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { InlineError } from '../Field/InlineError';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends SheetProps {
  body: string;
  confirmLabel: string;
  /** The sheet waits for a promise, shows its failure, and closes on success. */
  onConfirm(): unknown;
  destructive?: boolean;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  onConfirm,
  destructive,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const confirm = useAttempt(async () => {
    await onConfirm();
    sheet.onClose();
  });
  return (
    <Sheet {...sheet}>
      <AppText tone="muted">{body}</AppText>
      {children}
      <InlineError message={confirm.error} />
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={confirm.run}
        busy={confirm.busy}
      />
      <Button kind="quiet" label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
