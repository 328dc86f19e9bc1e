import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Button, Screen, Segments } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useWhileOnScreen } from '../../../libs/core/useOnScreen';
import { WAYS } from '../../../libs/domain/pray/ways';
import { selectWay } from '../../../libs/redux/pray/choices';
import { sittingChanged } from '../../../libs/redux/pray/praySlice';
import { BeadsPage } from './beads/BeadsPage';
import { GuidePage } from './guide/GuidePage';
import { TimerPage } from './timer/TimerPage';
import { useFinish } from './useFinish';

const PAGES = { beads: BeadsPage, timer: TimerPage, guide: GuidePage };

function FinishButton() {
  const { t } = useTranslation();
  return <Button compact kind="quiet" label={t('pray.finish')} onPress={useFinish()} />;
}

// A finger that slides while counting must not swipe the screen away.
const OPTIONS = { headerRight: () => <FinishButton />, gestureEnabled: false };

export function PrayNowScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const way = useAppSelector(selectWay);
  const Page = PAGES[way];
  useWhileOnScreen(useServices().display.keepAwake);
  useLayoutEffect(() => navigation.setOptions(OPTIONS), [navigation]);
  return (
    <Screen fixed>
      <View style={styles.ways}>
        <Segments
          label={t('pray.ways.label')}
          options={WAYS.map(value => ({ value, label: t(`pray.ways.${value}`) }))}
          value={way}
          onChange={chosen => dispatch(sittingChanged({ way: chosen }))}
        />
      </View>
      <Page />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
