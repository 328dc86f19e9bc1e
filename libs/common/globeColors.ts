import { FLAME_COLORS, withOpacity } from './palette';

/** The earth is at night in both looks, since a light needs the dark to glow. */
export const GLOBE_COLORS = {
  star: '#DCE9FF',
  air: '#4C9BFF',
  seaLit: '#123C8F',
  sea: '#071C52',
  shade: '#020A24',
  /** Sheer, so that the sea's shading falls on it too. */
  land: withOpacity('#38A6FF', 0.35),
  glow: FLAME_COLORS.tip,
  ember: '#FFD27A',
  core: FLAME_COLORS.core,
};
