import type { Stop } from './listening';

export interface Alarm {
  /** By the phone's clock. */
  at: number;
  withBell: boolean;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  kindName: string;
}

/** Why the phone will not show an alarm, or may show it late. */
export type AlarmObstacle = 'blocked' | 'inexact';

/** The one notification that ends the timer while the app is out of sight. Calls take effect in order. */
export interface TimerAlarm {
  /** Shows the phone's own question, unless that has been settled. */
  requestAccess(): Promise<void>;
  /** Replaces any earlier alarm. */
  set(alarm: Alarm): Promise<AlarmObstacle | null>;
  /** Removes it, whether it is waiting or shown. */
  clear(): Promise<void>;
  openSettings(obstacle: AlarmObstacle): Promise<void>;
}

export interface PrayDevice {
  timerAlarm: TimerAlarm;
  bell: { ring(): Promise<void> };
  display: { keepAwake(): Stop };
}
