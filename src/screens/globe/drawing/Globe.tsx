import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius as corner, space } from '../../../../libs/common/metrics';
import { Directed, IconButton, Row } from '../../../../libs/components';
import type { Light } from '../../../../libs/domain/globe/lights';
import type { Position } from '../../../../libs/domain/times/place';
import { Backdrop } from './Backdrop';
import { Counts, OwnFlame } from './Labels';
import { Surface } from './Surface';
import { useRotation } from './useRotation';

/** Keeps the disc clear of the edge where iOS's back swipe starts. */
const SIDE_MARGIN = 26;
/** Leaves room around it for a finger to scroll the page. */
const MOST_OF_HEIGHT = 0.46;
const WIDEST = 520;
const STEP_DEGREES = 60;

interface Props {
  lights: Light[];
  home: Position;
  ownLight: Position | null;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

export function Globe({ lights, home, ownLight, summary }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const radius = Math.floor(Math.min(width - 2 * SIDE_MARGIN, height * MOST_OF_HEIGHT, WIDEST) / 2);
  const { camera, isRough, drag, turnBy, turnHome } = useRotation(home, radius);
  const view = { camera, radius };
  return (
    <Directed direction="ltr" style={styles.stage}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="img"
          aria-label={summary}
          style={[styles.disc, { width: 2 * radius, height: 2 * radius }]}
        >
          <View aria-hidden style={styles.layers}>
            <Backdrop radius={radius} />
            <Surface lights={lights} isRough={isRough} {...view} />
            {ownLight && <OwnFlame position={ownLight} {...view} />}
            <Counts lights={lights} isRough={isRough} ownLight={ownLight} {...view} />
          </View>
        </View>
      </GestureDetector>
      <Row gap="lg" centered>
        <IconButton
          repeats
          icon="chevron-left"
          label={t('globe.turnWest')}
          onPress={() => turnBy(-STEP_DEGREES)}
        />
        <IconButton tinted icon="crosshairs-gps" label={t('globe.turnHome')} onPress={turnHome} />
        <IconButton
          repeats
          icon="chevron-right"
          label={t('globe.turnEast')}
          onPress={() => turnBy(STEP_DEGREES)}
        />
      </Row>
    </Directed>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', gap: space.lg, paddingTop: space.md },
  disc: { borderRadius: corner.round },
  layers: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
