import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDateSchema } from '../../domain/localDate';
import { MAX_ANY_COUNT, STRANDS } from '../../domain/pray/strands';
import { MAX_MINUTES, timerSchema } from '../../domain/pray/timer';
import { WAYS } from '../../domain/pray/ways';
import { wholeNumberUpTo } from '../../domain/pray/wholeNumber';
import type { AlarmObstacle } from '../../ports/pray';
import { kept } from '../core/storage/persist';

const schema = v.object({
  way: v.optional(v.picklist(WAYS)),
  strand: v.optional(v.picklist(STRANDS)),
  anyCount: v.optional(wholeNumberUpTo(MAX_ANY_COUNT), 21),
  /** Each strand has its own, so looking at another loses nothing. */
  counts: v.optional(
    v.record(v.picklist(STRANDS), v.object({ count: v.number(), roundBegunOn: localDateSchema })),
    {},
  ),
  minutes: v.optional(wholeNumberUpTo(MAX_MINUTES), 5),
  withBell: v.optional(v.boolean(), true),
  timer: v.nullish(timerSchema, null),
  guideId: v.optional(v.string()),
  guideStep: v.optional(v.number(), 0),
});

type Sitting = v.InferOutput<typeof schema>;

interface PrayState {
  entries: { sitting?: Sitting };
  alarmFault: AlarmObstacle | 'failed' | null;
}

const FIRST_SITTING = v.parse(schema, {});

const initialState: PrayState = { entries: {}, alarmFault: null };

const slice = createSlice({
  name: 'pray',
  initialState,
  reducers: {
    sittingChanged(state, { payload }: PayloadAction<Partial<Sitting>>) {
      state.entries.sitting = { ...(state.entries.sitting ?? FIRST_SITTING), ...payload };
    },
    alarmAnswered(state, { payload }: PayloadAction<PrayState['alarmFault']>) {
      state.alarmFault = payload;
    },
  },
  selectors: {
    /** The member's choices in Pray now, and how far they have come. */
    selectSitting: state => state.entries.sitting ?? FIRST_SITTING,
    selectAlarmFault: state => state.alarmFault,
  },
});

export const praySlice = kept(slice, { schema });

export const { sittingChanged, alarmAnswered } = slice.actions;
export const { selectSitting, selectAlarmFault } = slice.selectors;
