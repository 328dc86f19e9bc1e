import { createHash } from 'node:crypto';

/** Every choice of one story, fixed by its seed. */
export function seededLuck(seed) {
  let bytes = Buffer.alloc(0);
  let round = 0;

  function take(count) {
    if (bytes.length < count) {
      bytes = createHash('shake256', { outputLength: 4096 }).update(`${seed} ${round++}`).digest();
    }
    const taken = bytes.subarray(0, count);
    bytes = bytes.subarray(count);
    return taken;
  }

  const random = () => take(4).readUInt32BE() / 2 ** 32;
  const below = limit => Math.floor(random() * limit);
  const hex = length => take(length).toString('hex').slice(length);
  return {
    random,
    below,
    hex,
    chance: odds => random() < odds,
    pick: options => options[below(options.length)],
    /** Removes what it picks. */
    draw: options => options.splice(below(options.length), 1)[0],
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}
