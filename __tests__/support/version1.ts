import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { SAMPLE_PASSWORD } from '../../dev/sample/members';

/** Each recorded uid starts with its role. `gone` is an account in the middle of deletion. */
const UID = /(owner|follower|pending|mate|blocked|stranger|gone)[0-9a-f]{20,24}/g;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const GENERATED_ID = /"(?:feedPosts|followerChunks|groups|photoChecks|receipts)\/(\w+)"/g;

/** Collections whose documents belong to the whole project, or are counted in one that does. */
const SHARED = /^(catalogue|quotes|guides|globe|globeDots|globeTallies|server)\//;

const read = name => readFileSync(`__tests__/fixtures/version1/${name}`, 'utf8');
const randomHex = length => randomBytes(length).toString('hex').slice(0, length);
const randomInviteCode = () => [...randomBytes(8)].map(byte => 2 + (byte % 8)).join('');

// Spelt out here, so that a change to the app's own formula fails a test.
const postIdOf = (uid, reflectionId) =>
  createHash('sha256').update(`${uid}/${reflectionId}`).digest('hex').slice(0, 32);

/** Gives a function that replaces every id in the recording with a fresh one. */
function idSwapper(recording) {
  const found = pattern => [...recording.matchAll(pattern)];
  const uids = new Map(found(UID).map(([uid, role]) => [uid, (role + randomHex(28)).slice(0, 28)]));
  const uuids = new Map(found(UUID).map(([id]) => [id, randomUUID()]));
  const postIds = [...uids].flatMap(([uid, newUid]) =>
    [...uuids].map(([id, newId]) => [postIdOf(uid, id), postIdOf(newUid, newId)]),
  );
  const fresh = new Map([
    ...uids,
    ...uuids,
    ...found(GENERATED_ID).map(([, id]) => [id, randomHex(id.length)]),
    ...found(/"inviteCode":"(\w+)"/g).map(([, code]) => [code, randomInviteCode()]),
    ...postIds.filter(([id]) => recording.includes(id)),
  ]);
  const anyId = new RegExp([...fresh.keys()].join('|'), 'g');
  return text => text.replace(anyId, id => fresh.get(id));
}

function untagged(_key, value) {
  if (value?.$timestamp) {
    return Timestamp.fromDate(new Date(value.$timestamp));
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/**
 * What release 1.0.0 stored for one member, in Firestore and on their phone. The files are a
 * recording and never change. Each call gives a copy with ids of its own; the dates stay.
 */
export function version1() {
  const recorded = [read('firestore.json'), read('phone.json')];
  const [firestore, phone] = recorded.map(idSwapper(recorded.join()));
  const documents = JSON.parse(firestore, untagged);
  const { storage, files } = JSON.parse(phone);
  const { owner, ...people } = Object.fromEntries(
    [...firestore.matchAll(UID)].map(([uid, role]) => [
      role,
      { uid, email: `${uid}@example.test`, password: SAMPLE_PASSWORD },
    ]),
  );

  return {
    member: owner,
    people,
    /** By path. */
    documents,
    /** AsyncStorage's keys and values. */
    disk: new Map(Object.entries(storage)),
    /** Base64, by `uid/photoKey`. */
    photoFiles: new Map(
      Object.entries(files).map(([path, jpeg]) => [
        /^unsent-photos\/(.+)\.jpg$/.exec(path)[1],
        jpeg,
      ]),
    ),
    /** What that phone exported, unsent work included. */
    exported: { json: JSON.parse(read('export.json')), text: read('export.txt') },

    /** Creates the logins and documents. Ask for the `shared` ones only in an isolated project. */
    async loadInto({ auth, db }, { shared = false } = {}) {
      const logins = [owner, ...Object.values(people)].filter(
        ({ uid }) => documents[`users/${uid}`],
      );
      await Promise.all(logins.map(login => auth.createUser(login)));

      const batch = db.batch();
      Object.entries(documents)
        .filter(([path]) => shared || !SHARED.test(path))
        .forEach(([path, data]) => batch.set(db.doc(path), data));
      // The stand-in store's own record of the purchase.
      const { externalId: id, plan, status } = documents[`subscriptions/${owner.uid}`];
      const { billingId } = documents[`users/${owner.uid}`];
      batch.set(db.doc(`devStore/${id}`), {
        id,
        plan,
        status,
        billingId,
        boughtAt: Date.UTC(2099),
      });
      await batch.commit();
    },
  };
}
