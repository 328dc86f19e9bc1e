import { createContext, use, type ComponentProps } from 'react';
import { directionOf, type Direction } from '../../domain/direction';
import { Column } from './Layout';

const DirectionContext = createContext<Direction>('ltr');

export const useDirection = () => use(DirectionContext);

/** A column whose contents run one way, whichever way those around it run. */
export function Directed({
  direction,
  style,
  ...column
}: ComponentProps<typeof Column> & { direction: Direction }) {
  // React Native for Web takes the direction from a prop of its own.
  const web = { dir: direction };
  return (
    <DirectionContext value={direction}>
      <Column style={[{ direction }, style]} {...web} {...column} />
    </DirectionContext>
  );
}

/** Starts a text input at the side where its `text` starts, or with none, where the layout does. */
export function useInputAlignment(text = '') {
  return { textAlign: directionOf(text, useDirection()) === 'rtl' ? 'right' : 'left' } as const;
}
