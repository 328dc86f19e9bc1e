import { logger } from 'firebase-functions';
import type { PushPayload } from '../../libs/ports/community';

export function communityFakes() {
  const sent: { userId: string; payload: PushPayload }[] = [];
  return {
    push: {
      sent,
      async send(userId: string, payload: PushPayload) {
        sent.push({ userId, payload });
        // Each emulated function has a memory of its own, so there the log is the place to look.
        if (process.env.FUNCTIONS_EMULATOR) {
          logger.info(`Push for ${userId}: ${payload.body}`);
        }
      },
    },
  };
}
