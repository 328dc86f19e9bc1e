import { prayTogether } from './circle';
import { EVENTFUL, tellStories, TIMEOUT_MS } from './stories';

test(
  'through days of bad luck a group sees what was shared with it, and no more',
  async () => {
    const { choices, seen, unseen } = await tellStories(prayTogether);
    expect(choices).toBeGreaterThan(EVENTFUL);
    expect(Math.min(seen, unseen)).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
