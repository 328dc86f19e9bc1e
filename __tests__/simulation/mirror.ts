import assert from 'node:assert';
import { Timestamp, WriteBatch } from 'firebase-admin/firestore';

/** By database: the paths written since its mirror last caught up. */
const written = new WeakMap();

// Transactions and single writes go through a batch too. `checkWhole` fails if one ever does not.
for (const method of ['create', 'set', 'update', 'delete']) {
  const write = WriteBatch.prototype[method];
  WriteBatch.prototype[method] = function (ref, ...rest) {
    written.get(ref.firestore)?.add(ref.path);
    return write.call(this, ref, ...rest);
  };
}

const TESTS = {
  '==': (found, value) => found === value,
  '<': (found, value) => found < value,
  '<=': (found, value) => found <= value,
  '>': (found, value) => found > value,
  '>=': (found, value) => found >= value,
  in: (found, values) => values.includes(found),
  'array-contains': (found, value) => found?.includes(value),
};

function recordIn(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

function answer(records, { where = [], orderBy = [], startAt, startAfter, endAt, limit }) {
  const placeOf = record => orderBy.map(([field]) => record[field]);
  function compare(record, cursor) {
    const at = cursor.findIndex((value, index) => value !== record[orderBy[index][0]]);
    const [field, way] = orderBy[at] ?? [];
    return field ? (record[field] < cursor[at] ? -1 : 1) * (way === 'desc' ? -1 : 1) : 0;
  }
  return records
    .filter(
      record =>
        where.every(([field, test, value]) => TESTS[test](record[field], value)) &&
        !placeOf(record).includes(undefined) &&
        (!startAt || compare(record, startAt) >= 0) &&
        (!startAfter || compare(record, startAfter) > 0) &&
        (!endAt || compare(record, endAt) <= 0),
    )
    .sort((a, b) => compare(a, placeOf(b)))
    .slice(0, limit);
}

/**
 * A copy of an emulator's database, read back after each write. Phones and checks read this,
 * since each request to the emulator takes milliseconds.
 */
export function mirrorOf(db) {
  const paths = written.set(db, new Set()).get(db);
  const snapshots = new Map();
  const versions = new Map();
  const collections = {};
  /** By collection and query, until that collection changes. */
  const answers = {};
  const byId = name => (collections[name] ??= new Map());

  function take(after) {
    const { path, parent, id } = after.ref;
    const before = snapshots.get(path);
    if (before?.exists ? after.updateTime?.isEqual(before.updateTime) : !after.exists) {
      return [];
    }
    snapshots.set(path, after);
    answers[parent.id] = null;
    if (after.exists) {
      byId(parent.id).set(id, recordIn(after));
      versions.set(path, [byId(parent.id).get(id), ...(versions.get(path) ?? [])]);
    } else {
      byId(parent.id).delete(id);
    }
    return { collection: parent.id, id, before, after };
  }

  return {
    get: (name, id) => byId(name).get(id) ?? null,
    list: (name, query = {}) =>
      ((answers[name] ??= {})[JSON.stringify(query)] ??= answer([...byId(name).values()], query)),
    /** Whether the document has these fields, or had them until a later write. */
    hasHeld: (name, id, fields = {}) =>
      !!versions
        .get(`${name}/${id}`)
        ?.some(record => Object.keys(fields).every(field => record[field] === fields[field])),

    /** Call it when no write is under way. Gives each change, as a trigger would hear of it. */
    async catchUp() {
      const refs = [...paths].map(path => db.doc(path));
      paths.clear();
      return refs.length > 0 ? (await db.getAll(...refs)).flatMap(take) : [];
    },

    async checkWhole() {
      const stamps = found =>
        found.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`).sort();
      const stored = await Promise.all((await db.listCollections()).map(all => all.select().get()));
      assert.deepEqual(
        stamps([...snapshots.values()].filter(({ exists }) => exists)),
        stamps(stored.flatMap(({ docs }) => docs)),
      );
    },
  };
}
