import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../libs/common/theme';
import { AppText, Button, Column, InlineError, Row, Sheet } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import type { DailyTime } from '../../../libs/domain/reminders/settings';
import { currentLanguage } from '../../../libs/localization';
import { formatList, formatTimeOfDay } from '../../../libs/localization/formats';
import { LANGUAGES } from '../../../libs/localization/languages';
import { WeekdayPicker } from '../shared/WeekdayPicker';

interface Props {
  title: string;
  initial: DailyTime;
  onSave(time: DailyTime): void;
  onRemove?(): void;
  onClose(): void;
}

export function DailyTimeSheet({ initial, onSave, onRemove, ...sheet }: Props) {
  const { t } = useTranslation();
  const { clock, TimePicker } = useServices();
  const { scheme } = useTheme();
  const [at, setAt] = useState(initial.at);
  const [weekdays, setWeekdays] = useState(initial.weekdays);
  const label = t('reminders.times.at');
  const shown = formatTimeOfDay(at, clock.uses24Hours());
  return (
    <Sheet {...sheet}>
      <Row>
        <Column fill>
          <AppText variant="row">{label}</AppText>
        </Column>
        <TimePicker
          label={label}
          value={at}
          onChange={setAt}
          scheme={scheme}
          locale={`${LANGUAGES[currentLanguage()].locale}-u-hc-${clock.uses24Hours() ? 'h23' : 'h12'}-nu-latn`}
          buttons={{ confirm: t('common.continue'), cancel: t('common.cancel') }}
          renderButton={open => (
            <Button
              compact
              kind="secondary"
              label={shown}
              accessibilityLabel={formatList([label, shown], 'space')}
              onPress={open}
            />
          )}
        />
      </Row>
      <AppText variant="row">{t('reminders.times.days')}</AppText>
      <WeekdayPicker label={t('reminders.times.days')} value={weekdays} onChange={setWeekdays} />
      {weekdays.length === 0 && <InlineError message={t('reminders.times.noDays')} />}
      <Button
        label={t('common.save')}
        disabled={weekdays.length === 0}
        onPress={() => onSave({ at, weekdays })}
      />
      {onRemove && (
        <Button kind="quietDanger" label={t('reminders.times.remove')} onPress={onRemove} />
      )}
    </Sheet>
  );
}
