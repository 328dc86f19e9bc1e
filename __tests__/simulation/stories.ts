import { DAY_MS } from '../../libs/domain/localDate';
import { circle } from './circle';
import { friends } from './friends';
import { household } from './household';
import { seededLuck } from './luck';
import { simulatedPhone } from './phone';
import { simulatedServer, START } from './server';

const STORIES = [household, friends, circle];
const DAYS_BETWEEN_AUDITS = 20;

/** Seeds come in rounds, whose first telling of each story starts from version 1 if it can. */
export const SEEDS_A_ROUND = 4 * STORIES.length;

export const storyOf = seed => STORIES[seed % STORIES.length];

/** Lives through a seed's story, and gives what happened in figures. A shorter run is the start of a longer one. */
export async function liveThrough(seed, days, trace = () => {}) {
  const figures = {};
  const phones = [];
  const world = {
    trace,
    luck: seededLuck(seed),
    isUpgrade: seed % SEEDS_A_ROUND < STORIES.length,
    count: (figure, more = 1) => (figures[figure] = (figures[figure] ?? 0) + more),
    newPhone: () => phones[phones.push(simulatedPhone(world)) - 1],
  };
  const { luck, count } = world;
  const server = (world.server = simulatedServer(world));
  let day = 0;
  try {
    const story = await storyOf(seed)(world);
    while (++day <= days) {
      for (const moment of Array.from({ length: story.momentsADay }, luck.random).sort(
        (a, b) => a - b,
      )) {
        server.setTime(Math.floor(START + (day + moment) * DAY_MS));
        trace(`Day ${day},`, new Date(server.now()), server.now());
        await story.happen();
        await server.catchUp(luck.random());
      }
      // With luck restored, everything must come to rest as the model says.
      if (day % DAYS_BETWEEN_AUDITS === 0 || day === days) {
        trace('Audit');
        await story.audit(day === days);
      }
    }
    await server.mirror.checkWhole();
    count('memberDays', days * story.members);
    return figures;
  } catch (cause) {
    throw new Error(`Seed ${seed} (${storyOf(seed).name}), day ${day}: ${cause.message}`, {
      cause,
    });
  } finally {
    await Promise.all(phones.map(phone => phone.switchOff()));
    await server.close();
  }
}
