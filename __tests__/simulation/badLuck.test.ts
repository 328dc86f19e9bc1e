import { liveThrough } from './household';
import { EVENTFUL, tellStories, TIMEOUT_MS } from './stories';

test(
  'through days of bad luck nothing is lost, doubled or shown to the wrong account',
  async () => {
    const { holds, words, kills } = await tellStories(liveThrough);
    expect(Math.min(holds, words, kills)).toBeGreaterThan(EVENTFUL);
  },
  TIMEOUT_MS,
);
