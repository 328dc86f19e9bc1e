import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { FLAME_CORE, FLAME_OUTLINE } from '../../common/flameShape';
import { FLAME_COLORS } from '../../common/palette';

/** The Daywick flame: lit, or a plain silhouette when given a colour. */
export const Flame = memo(({ size, color }: { size: number; color?: string }) => {
  const gradientId = `flame${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {color ? (
          <Path d={FLAME_OUTLINE + FLAME_CORE} fillRule="evenodd" fill={color} />
        ) : (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={FLAME_COLORS.tip} />
                <Stop offset="1" stopColor={FLAME_COLORS.base} />
              </LinearGradient>
            </Defs>
            <Path d={FLAME_OUTLINE} fill={`url(#${gradientId})`} />
            <Path d={FLAME_CORE} fill={FLAME_COLORS.core} />
          </>
        )}
      </Svg>
    </View>
  );
});
