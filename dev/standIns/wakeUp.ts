import { control, record } from '../controls';

const state = control('wakeUp', 'Background wake-up', ['waiting', 'running']);

/** Lets a person or a journey do what the system does a few times a day. */
export function offerWakeUp(work: () => Promise<void>) {
  state.watch(async value => {
    if (value === 'running') {
      await work();
      record('wakeUp', 'ended');
      state.set('waiting');
    }
  });
}
