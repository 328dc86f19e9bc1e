import { randomUUID } from 'node:crypto';

/** Writes entries that have no member behind them, and gives a way to take them out again. */
export async function fillBoard({ db }, entries) {
  const refs = entries.map(() => db.doc(`leaderboard/${randomUUID()}`));
  const inBulk = write => {
    const writer = db.bulkWriter({ throttling: false });
    refs.forEach((ref, index) => write(writer, ref, entries[index]));
    return writer.close();
  };
  await inBulk((writer, ref, entry) =>
    writer.set(ref, { today: 0, week: 0, allTime: 0, ...entry }),
  );
  return { refs, remove: () => inBulk((writer, ref) => writer.delete(ref)) };
}
