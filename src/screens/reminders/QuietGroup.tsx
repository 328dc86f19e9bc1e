import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { selectSilenceWishes } from '../../../libs/redux/reminders/selectors';
import { selectKeepsSabbath, selectRestChoices } from '../../../libs/redux/rest/selectors';
import { changePrayerSettings } from '../../../libs/redux/times/settings';
import { RestDaysRow } from '../shared/RestDaysRow';

export function QuietGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sabbath } = useAppSelector(selectSilenceWishes);
  // As rest days they are silent anyway.
  const hasChoice = useAppSelector(
    state => selectKeepsSabbath(state) && !selectRestChoices(state).sabbath,
  );
  const hint = sabbath?.place ? 'reminders.sabbath.hint' : 'reminders.sabbath.noPlaceHint';
  return (
    <RowGroup title={t('reminders.quiet')} footnote={sabbath ? t(hint) : undefined}>
      <RestDaysRow />
      {hasChoice && (
        <SwitchRow
          icon="bell-sleep"
          hue="night"
          title={t('reminders.sabbath.title')}
          description={t('reminders.sabbath.description')}
          value={sabbath !== null}
          onChange={silentOnSabbath => dispatch(changePrayerSettings({ silentOnSabbath }))}
        />
      )}
    </RowGroup>
  );
}
