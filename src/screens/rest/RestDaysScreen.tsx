import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { AppText, PendingNote, PromptCard, RowGroup, Screen } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { restWeeklyOn } from '../../../libs/redux/rest/changes';
import {
  restLane,
  selectKeepsSabbath,
  selectRestChoices,
} from '../../../libs/redux/rest/selectors';
import { PauseBanner } from '../shared/PauseBanner';
import { WeekdayPicker } from '../shared/WeekdayPicker';
import { PauseGroup } from './PauseGroup';
import { SabbathGroup } from './SabbathGroup';

export function RestDaysScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pause, weekdays } = useAppSelector(selectRestChoices);
  const keepsSabbath = useAppSelector(selectKeepsSabbath);
  const pending = useAppSelector(restLane.selectIsPending);
  return (
    <Screen>
      <PromptCard icon="leaf" title={t('rest.intro.title')} body={t('rest.intro.body')} />
      {pause ? <PauseBanner /> : <PauseGroup />}
      <RowGroup title={t('rest.weekly.title')} footnote={t('rest.weekly.hint')}>
        <View style={styles.week}>
          <WeekdayPicker
            label={t('rest.weekly.label')}
            value={weekdays}
            onChange={chosen => dispatch(restWeeklyOn(chosen))}
          />
        </View>
      </RowGroup>
      {keepsSabbath && <SabbathGroup />}
      <AppText variant="caption" tone="muted" style={styles.note}>
        {t('rest.streakNote')}
      </AppText>
      {pending && <PendingNote />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { padding: space.md },
  note: { paddingHorizontal: space.sm },
});
