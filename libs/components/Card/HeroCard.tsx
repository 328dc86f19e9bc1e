import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../common/metrics';
import { WHITE, withOpacity } from '../../common/palette';
import { themedStyles } from '../../common/theme';
import { formatLabeled } from '../../localization/formats';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';

/** The accent card at the top of a screen. Text on it takes the `onAccent` tone. */
export function HeroCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      {children}
    </View>
  );
}

interface FigureProps {
  icon: IconName | ReactElement;
  label: string;
  figure: string;
}

export function HeroFigure({ icon, label, figure }: FigureProps) {
  const styles = useStyles();
  return (
    <Row gap="lg" accessible role="group" aria-label={formatLabeled(label, figure)}>
      <View style={styles.iconTile}>
        {typeof icon === 'string' ? <Icon name={icon} size={30} tone="onAccent" /> : icon}
      </View>
      <Column fill>
        <AppText variant="label" tone="onAccent">
          {label}
        </AppText>
        <AppText variant="hero" tone="onAccent" style={styles.figure}>
          {figure}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hero: {
    backgroundColor: colors.accent,
    borderRadius: radius.hero,
    padding: space.xl,
    gap: space.lg,
    overflow: 'hidden',
  },
  disc: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.heroDisc },
  upperDisc: { width: 120, height: 120, top: -36, end: -24 },
  lowerDisc: { width: 70, height: 70, bottom: -28, start: -20 },
  iconTile: {
    width: 56,
    height: 56,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: withOpacity(WHITE, 0.22),
  },
  figure: { fontVariant: ['tabular-nums'] },
}));
