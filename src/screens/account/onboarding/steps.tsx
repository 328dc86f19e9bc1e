import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  FormField,
  InlineError,
  ListRow,
  Row,
  RowGroup,
  Screen,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { OnboardingAnswers, Tradition } from '../../../../libs/domain/member';
import { TimeZoneRow } from '../timeZone/TimeZoneRow';
import { useTraditionOptions } from '../useTraditionOptions';
import { TraditionTile } from './TraditionTile';

interface StepProps {
  header: ReactNode;
  control: Control<OnboardingAnswers>;
  onDone(): Promise<void>;
  /** Location stays off unless the member opts in, even if an earlier account granted the permission. */
  onFinish(usesLocation: boolean): Promise<void>;
}

export function NameStep({ header, control, onDone }: StepProps) {
  const { t } = useTranslation();
  return (
    <Screen wash actions={<Button label={t('common.continue')} onPress={onDone} />}>
      {header}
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
      </Card>
    </Screen>
  );
}

export function TraditionStep({ header, control, onDone }: StepProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tradition' });
  const options = useTraditionOptions();
  return (
    <Screen wash actions={<Button label={t('common.continue')} onPress={onDone} />}>
      {header}
      <AppText>{t('account.traditionHint')}</AppText>
      <Row wrap role="radiogroup" aria-label={t('account.tradition')} style={styles.tiles}>
        {options.map(({ value, label }) => (
          <TraditionTile
            key={label}
            tradition={value}
            label={label}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Screen>
  );
}

function locationReasonOf(tradition: Tradition | null) {
  if (tradition === 'islam' || tradition === 'judaism') {
    return tradition;
  }
  return tradition ? 'sun' : 'any';
}

export function LocationStep({ header, control, onFinish }: StepProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { field } = useController({ control, name: 'timeZone' });
  const reason = locationReasonOf(useWatch({ control, name: 'tradition' }));
  const skip = useAttempt(() => onFinish(false));
  // Onboarding finishes whether or not the permission is granted.
  const allow = useAttempt(() =>
    Promise.allSettled([location.requestAccess()]).then(() => onFinish(true)),
  );
  const actions = (
    <>
      <InlineError message={skip.error ?? allow.error} />
      <Button
        kind="quiet"
        label={t('account.onboarding.skipLocation')}
        onPress={skip.run}
        busy={skip.busy}
        disabled={allow.busy}
      />
      <Button
        label={t('account.onboarding.allowLocation')}
        onPress={allow.run}
        busy={allow.busy}
        disabled={skip.busy}
      />
    </>
  );
  return (
    <Screen wash actions={actions}>
      {header}
      <AppText>{t('account.timeZone.hint')}</AppText>
      <RowGroup>
        <TimeZoneRow value={field.value} onChange={field.onChange} />
        <ListRow
          icon="map-marker"
          hue="amber"
          title={t('account.onboarding.locationTitle')}
          description={t(`account.onboarding.locationReasons.${reason}`)}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
