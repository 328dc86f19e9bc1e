import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { GLOBE_COLORS } from '../../../libs/common/globeColors';
import { radius, space } from '../../../libs/common/metrics';
import { WHITE } from '../../../libs/common/palette';
import { AppText, Column, Icon, Row, Touchable } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { utcOffsetMinutesAt } from '../../../libs/domain/localDate';
import { formatList } from '../../../libs/localization/formats';
import { createLatestSelector } from '../../../libs/redux/core/memoize';
import { selectNow } from '../../../libs/redux/core/statusSlice';
import { selectTimeZone } from '../../../libs/redux/member/selectors';

type Side = 'west' | 'middle' | 'east';

// Required on first use, so that launching the app does not evaluate it.
const pictures = (): Record<Side, { land: string; lights: string }> =>
  require('./globePictures.generated.json');

const selectSide = createLatestSelector([selectNow, selectTimeZone], (now, timeZone): Side => {
  const hours = utcOffsetMinutesAt(now, timeZone) / 60;
  if (hours <= -2) {
    return 'west';
  }
  return hours < 5 ? 'middle' : 'east';
});

const { air, sea, seaLit, shade, land, glow, core } = GLOBE_COLORS;

/** The member's side of the earth. Its lights are large cities, so it costs no read. */
function GlobePicture({ size }: { size: number }) {
  const id = useId().replace(/\W/g, '');
  const picture = pictures()[useAppSelector(selectSide)];
  return (
    <Svg width={size} height={size} viewBox="-14 -14 228 228">
      <Defs>
        <RadialGradient id={`air${id}`}>
          <Stop offset="0.86" stopColor={air} stopOpacity={0.6} />
          <Stop offset="0.92" stopColor={air} stopOpacity={0.16} />
          <Stop offset="1" stopColor={air} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`sea${id}`} cx="34%" cy="26%" r="82%">
          <Stop offset="0" stopColor={seaLit} />
          <Stop offset="1" stopColor={shade} />
        </RadialGradient>
      </Defs>
      <Circle cx={100} cy={100} r={114} fill={`url(#air${id})`} />
      <Circle cx={100} cy={100} r={100} fill={`url(#sea${id})`} />
      <Path d={picture.land} fill={land} />
      <G strokeLinecap="round">
        <Path d={picture.lights} stroke={glow} strokeOpacity={0.35} strokeWidth={5} />
        <Path d={picture.lights} stroke={core} strokeWidth={2} />
      </G>
    </Svg>
  );
}

export function GlobeCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { height } = useWindowDimensions();
  const title = t('common.explore.Globe.title');
  const description = t('common.explore.Globe.description');
  return (
    <Touchable
      label={formatList([title, description], 'comma')}
      onPress={() => navigate('Globe')}
      style={styles.card}
    >
      <View aria-hidden style={styles.picture}>
        <GlobePicture size={height < 700 ? 140 : 190} />
      </View>
      <Row>
        <Column fill>
          <AppText variant="heading" style={styles.words}>
            {title}
          </AppText>
          <AppText variant="caption" style={styles.words}>
            {description}
          </AppText>
        </Column>
        <Icon name="chevron-right" color={WHITE} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.xl,
    paddingTop: space.md,
    borderRadius: radius.hero,
    backgroundColor: sea,
  },
  picture: { alignItems: 'center' },
  words: { color: WHITE },
});
