import type { Stop } from './listening';

/** Shown on a lock screen, so it says nothing of what was prayed or written. */
export interface PushPayload {
  kind: 'encouragement';
  title: string;
  body: string;
}

/** The phone uses the first three, and Cloud Functions the last. */
export interface PushService {
  /** Asks for this phone's token, which arrives through `onToken`. */
  register(): Promise<void>;
  onToken(listener: (token: string) => void): Stop;
  /** Gives the token up, so that nothing sent to it reaches this phone. */
  unregister(): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export interface CommunityDevice {
  push: Omit<PushService, 'send'>;
}
