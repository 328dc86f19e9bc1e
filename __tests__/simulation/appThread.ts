const REAL = { setTimeout, clearTimeout, setInterval, clearInterval, performance };

/**
 * Runs one phone's code on timers of its own, so that a slow machine changes nothing in a story.
 * `uptime` turns the time that those timers have run into the phone's `performance.now()`.
 */
export function appThread(uptime) {
  const timers = new Set();
  let now = 0;

  const start = repeats => (fire, delay) => {
    const timer = { fire, due: now + (delay || 1), every: repeats && (delay || 1) };
    timers.add(timer);
    return timer;
  };
  const clear = timer => timers.delete(timer);
  const own = {
    setTimeout: start(false),
    setInterval: start(true),
    clearTimeout: clear,
    clearInterval: clear,
    performance: { now: () => uptime(now) },
  };

  function fireUntil(end) {
    const firstDue = () => [...timers].sort((a, b) => a.due - b.due)[0];
    for (let timer; (timer = firstDue())?.due <= end;) {
      now = timer.due;
      if (timer.every) {
        timer.due += timer.every;
      } else {
        clear(timer);
      }
      timer.fire();
    }
    now = end;
  }

  // Between two immediates Node runs every promise that the first set off, and nothing else.
  const run = work =>
    new Promise(resolve => {
      let outcome;
      setImmediate(() => {
        Object.assign(globalThis, own);
        outcome = Promise.resolve().then(work);
        outcome.catch(() => {});
      });
      setImmediate(() => {
        Object.assign(globalThis, REAL);
        resolve(outcome);
      });
    });

  return { run, wait: milliseconds => run(() => fireUntil(now + milliseconds)) };
}
