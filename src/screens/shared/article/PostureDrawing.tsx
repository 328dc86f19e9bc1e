import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../../libs/common/theme';
import { Column } from '../../../../libs/components';
import type { Posture } from '../../../../libs/domain/content/marks';

const SIZE = 144;

/** Faceless figures on a 120 by 120 grid, whose floor is at 108. */
const FIGURES: Record<
  Posture,
  { head: [number, number]; trunk: string; legs: string; arms: string }
> = {
  raising: {
    head: [60, 21],
    trunk: 'M60 41V66',
    legs: 'M56 68L54 103M64 68L66 103',
    arms: 'M53 39L40 50L41 24M67 39L80 50L79 24',
  },
  standing: {
    head: [60, 21],
    trunk: 'M60 41V66',
    legs: 'M56 68L54 103M64 68L66 103',
    arms: 'M69 39L77 55L60 57M51 39L43 55L65 55',
  },
  upright: {
    head: [60, 21],
    trunk: 'M60 41V66',
    legs: 'M56 68L54 103M64 68L66 103',
    arms: 'M51 38L46 46L45 71M69 38L74 46L75 71',
  },
  bowing: { head: [91, 61], trunk: 'M44 61H71', legs: 'M41 64L44 103H52', arms: 'M70 62L50 85' },
  prostrating: {
    head: [91, 98],
    trunk: 'M49 76L73 89',
    legs: 'M46 77L52 103L25 97L24 103',
    arms: 'M73 88L68 97L78 105H84',
  },
  sitting: {
    head: [52, 44],
    trunk: 'M49 64L47 88',
    legs: 'M47 92L77 99L74 103H38',
    arms: 'M50 62L57 82L73 91',
  },
  turning: {
    head: [55, 44],
    trunk: 'M60 64V88',
    legs: 'M56 90L48 103H72L64 90',
    arms: 'M51 62L43 79L48 95M69 62L77 79L72 95M38 44H26L31 39M26 44L31 49M80 44H92L87 39M92 44L87 49',
  },
  palms: {
    head: [58, 21],
    trunk: 'M55 41V66',
    legs: 'M55 68V103H63',
    arms: 'M56 40L61 58L73 49L75 38',
  },
  inclining: {
    head: [82, 39],
    trunk: 'M45 64L66 50',
    legs: 'M43 67L46 103H54',
    arms: 'M65 51L52 81',
  },
  meditating: {
    head: [60, 42],
    trunk: 'M60 62V90',
    legs: 'M56 92L32 98L68 103M64 92L88 98L52 103',
    arms: 'M51 60L41 80L60 90L79 80L69 60',
  },
};

export function PostureDrawing({ posture }: { posture: Posture }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { head, trunk, legs, arms } = FIGURES[posture];
  return (
    <Column centered accessible role="img" aria-label={t(`content.postures.${posture}`)}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 120 120">
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M14 111H106" stroke={colors.accentTint} strokeWidth={6} />
          <Path d={trunk} strokeWidth={17} />
          <Path d={legs} strokeWidth={9} />
          <Path d={arms} stroke={colors.card} strokeWidth={8} />
          <Path d={arms} strokeWidth={5} />
        </G>
        <Circle cx={head[0]} cy={head[1]} r={9} fill={colors.accent} />
      </Svg>
    </Column>
  );
}
