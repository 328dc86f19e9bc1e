import { useTranslation } from 'react-i18next';
import { AppText, PRAYER_BADGES, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  METHODS,
} from '../../../../libs/domain/times/calculation';
import { selectCalculation, selectCustomary } from '../../../../libs/redux/times/schedule';
import { changePrayerSettings, selectPrayerSettings } from '../../../../libs/redux/times/settings';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { ChoiceRow } from './ChoiceRow';
import { OffsetsGroup } from './OffsetsGroup';
import { useMosquesNote } from './useMosquesNote';

type Wording<Value extends string> = Record<Value, { name: string; detail: string }>;

function optionsFrom<Value extends string>(values: readonly Value[], wording: Wording<Value>) {
  return values.map(value => ({
    value,
    label: wording[value].name,
    description: wording[value].detail,
  }));
}

export function CalculationScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectPrayerSettings);
  const customary = useAppSelector(selectCustomary);
  const mosquesNote = useMosquesNote();
  const methods = t('times.calculation.methods', { returnObjects: true });
  const schools = t('times.calculation.schools', { returnObjects: true });
  const rules = t('times.calculation.rules', { returnObjects: true });
  const hasOwnSummerRule = useAppSelector(selectCalculation).method === 'Moonsighting';
  const automatic = ({ name }: { name: string }) => ({
    value: null,
    label: t('times.calculation.automatic', { name }),
    description: t('times.calculation.automaticHint'),
  });
  return (
    <Screen>
      <RowGroup footnote={mosquesNote}>
        <ChoiceRow
          icon="sun-clock"
          hue="amber"
          title={t('times.calculation.method')}
          options={[automatic(methods[customary.method]), ...optionsFrom(METHODS, methods)]}
          value={settings.method}
          onChoose={method => dispatch(changePrayerSettings({ method }))}
        />
        <ChoiceRow
          {...PRAYER_BADGES.asr}
          title={t('times.calculation.asr')}
          options={[automatic(schools[customary.asr]), ...optionsFrom(ASR_SCHOOLS, schools)]}
          value={settings.asr}
          onChoose={asr => dispatch(changePrayerSettings({ asr }))}
        />
        {!hasOwnSummerRule && (
          <ChoiceRow
            {...PRAYER_BADGES.isha}
            title={t('times.calculation.highLatitudeRule')}
            options={optionsFrom(HIGH_LATITUDE_RULES, rules)}
            value={settings.highLatitudeRule}
            onChoose={highLatitudeRule => dispatch(changePrayerSettings({ highLatitudeRule }))}
          >
            <AppText tone="muted">{t('times.calculation.highLatitudeHint')}</AppText>
          </ChoiceRow>
        )}
      </RowGroup>
      <OffsetsGroup />
      <PrayerSettingsPending />
    </Screen>
  );
}
