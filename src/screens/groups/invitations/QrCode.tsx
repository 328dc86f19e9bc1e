import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radius } from '../../../../libs/common/metrics';
import { WHITE } from '../../../../libs/common/palette';

/** The margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

/** Black on white in dark mode too, since some cameras cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, squares } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_ZONE });
    const dark = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, squares: dark.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: 222, height: 222, borderRadius: radius.field, backgroundColor: WHITE },
});
