import type { AccentName } from './palette';

export const TEXT_SCALES = { small: 0.9, standard: 1, large: 1.1, largest: 1.2 } as const;

export interface Appearance {
  mode: 'system' | 'light' | 'dark';
  accent: AccentName;
  textSize: keyof typeof TEXT_SCALES;
}

export const DEFAULT_APPEARANCE: Appearance = {
  mode: 'system',
  accent: 'teal',
  textSize: 'standard',
};
