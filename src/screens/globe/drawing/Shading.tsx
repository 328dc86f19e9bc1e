import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface Props {
  radius: number;
  /** From the middle outwards. */
  stops: readonly (readonly [offset: number, color: string, opacity: number])[];
  /** Where the light falls, if not in the middle. */
  focus?: { cx: string; cy: string; r: string };
}

/** A radial gradient centred on its parent. It is a separate SVG, so rotation does not repaint it. */
export function Shading({ radius, stops, focus }: Props) {
  const id = `shading${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={2 * radius} height={2 * radius} style={styles.layer}>
      <Defs>
        <RadialGradient id={id} {...focus}>
          {stops.map(([offset, color, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={radius} cy={radius} r={radius} fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
