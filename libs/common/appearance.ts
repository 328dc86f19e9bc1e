import * as v from 'valibot';
import { ACCENTS } from './palette';

export const TEXT_SCALES = { small: 0.9, standard: 1, large: 1.1, largest: 1.2 } as const;

const keyOf = <Name extends string>(table: Record<Name, unknown>) =>
  v.picklist(Object.keys(table) as Name[]);

export const appearanceSchema = v.object({
  mode: v.picklist(['system', 'light', 'dark']),
  accent: keyOf(ACCENTS),
  textSize: keyOf(TEXT_SCALES),
});

export type Appearance = v.InferOutput<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = {
  mode: 'system',
  accent: 'teal',
  textSize: 'standard',
};
