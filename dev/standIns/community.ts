import type { CommunityDevice } from '../../libs/ports/community';
import { basics } from '../../src/services/phone/basics';

const TOKEN_KEY = 'dev:pushToken';

const listeners = new Set<(token: string) => void>();

export const communityStandIns: CommunityDevice = {
  push: {
    async register() {
      const token = (await basics.storage.getItem(TOKEN_KEY)) ?? `dev-${basics.newId()}`;
      await basics.storage.setItem(TOKEN_KEY, token);
      listeners.forEach(listener => listener(token));
    },
    onToken(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister: () => basics.storage.removeItem(TOKEN_KEY),
  },
};
