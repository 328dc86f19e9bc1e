import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Touchable, usePagePadding } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { countBead, selectBeadPlace } from '../../../../libs/redux/pray/beads';
import { BeadCard } from './BeadCard';
import { useRun } from './useRun';

function CountButton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { inRun } = useAppSelector(selectBeadPlace);
  const run = useRun();
  useAnnouncement(run.news);
  return (
    <Touchable
      label={t('pray.beads.button', { counted: inRun, total: run.beads, about: run.about })}
      accessibilityHint={run.words}
      android_disableSound
      repeats
      onPress={() => dispatch(countBead)}
      // A press ends only when the last finger lifts, and quick taps with two fingers overlap.
      onTouchEnd={({ nativeEvent }) => nativeEvent.touches.length > 0 && dispatch(countBead)}
      style={styles.grow}
    >
      {children}
    </Touchable>
  );
}

/** One button that fills the screen below the toolbar, so that it can be found with eyes shut. */
export function BeadPad() {
  return (
    // It scrolls only if the words overflow, so that a finger which slides still counts.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
      <CountButton>
        <View style={[styles.grow, usePagePadding(), styles.page]}>
          <BeadCard />
        </View>
      </CountButton>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, page: { paddingTop: space.sm } });
