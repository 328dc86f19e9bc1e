import * as v from 'valibot';

export const MAX_MINUTES = 180;

/** `endsAt` is by the phone's clock, which is the one that its alarms ring by. */
export const timerSchema = v.variant('phase', [
  v.object({ phase: v.picklist(['running', 'ended']), endsAt: v.number() }),
  v.object({ phase: v.literal('paused'), leftMs: v.number() }),
]);

export type Timer = v.InferOutput<typeof timerSchema>;

export function timeLeft(timer: Timer, now: number) {
  if (timer.phase === 'paused') {
    return timer.leftMs;
  }
  return timer.phase === 'running' ? Math.max(0, timer.endsAt - now) : 0;
}
