import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Chip,
  FormField,
  InlineError,
  PromptCard,
  Row,
  RowGroup,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { OnboardingAnswers } from '../../../../libs/domain/member';
import { TimeZoneRow } from '../timeZone/TimeZoneRow';
import { useTraditionOptions } from '../useTraditionOptions';

interface StepProps {
  control: Control<OnboardingAnswers>;
  onDone(): Promise<void>;
  /** Location stays off unless the member opts in, even if an earlier account granted the permission. */
  onFinish(usesLocation: boolean): Promise<void>;
}

export function NameStep({ control, onDone }: StepProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={onDone}
      />
      <Button label={t('common.continue')} onPress={onDone} />
    </Card>
  );
}

export function TraditionStep({ control, onDone }: StepProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tradition' });
  const options = useTraditionOptions();
  return (
    <Card>
      <AppText tone="muted">{t('account.traditionHint')}</AppText>
      <Row wrap role="radiogroup" aria-label={t('account.tradition')}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
      <Button label={t('common.continue')} onPress={onDone} />
    </Card>
  );
}

export function LocationStep({ control, onFinish }: StepProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { field } = useController({ control, name: 'timeZone' });
  const skip = useAttempt(() => onFinish(false));
  // Onboarding finishes whether or not the permission is granted.
  const allow = useAttempt(() =>
    Promise.allSettled([location.requestAccess()]).then(() => onFinish(true)),
  );
  return (
    <>
      <AppText>{t('account.timeZone.hint')}</AppText>
      <RowGroup>
        <TimeZoneRow value={field.value} onChange={field.onChange} />
      </RowGroup>
      <PromptCard
        icon="map-marker-outline"
        title={t('account.onboarding.locationTitle')}
        body={t('account.onboarding.locationBody')}
      >
        <InlineError message={skip.error ?? allow.error} />
        <Button
          label={t('account.onboarding.allowLocation')}
          onPress={allow.run}
          busy={allow.busy}
          disabled={skip.busy}
        />
        <Button
          kind="secondary"
          label={t('account.onboarding.skipLocation')}
          onPress={skip.run}
          busy={skip.busy}
          disabled={allow.busy}
        />
      </PromptCard>
    </>
  );
}
