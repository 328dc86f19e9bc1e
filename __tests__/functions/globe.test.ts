import fc from 'fast-check';
import { gatherCrowd } from '../../dev/sample/globe';
import { deleteAll } from '../../functions/src/core/bulkWrites';
import { readMember } from '../../functions/src/core/members';
import { globeFeature } from '../../functions/src/globe';
import { PAGE_SIZE } from '../../functions/src/globe/publish';
import { peopleIn, unpackLights } from '../../libs/domain/globe/lights';
import { choiceToShare } from '../../libs/domain/globe/sharing';
import { HOUR_MS, localDateAt } from '../../libs/domain/localDate';
import { testServer } from '../support/server';

const server = testServer();
const globe = globeFeature(server);

const NOON = Date.parse('2030-03-05T12:00Z');
const LONDON = { lat: 51.5, lon: -0.1 };
const LAGOS = { lat: 6.5, lon: 3.4 };
const KATHMANDU = { lat: 27.7, lon: 85.3 };

async function startAfresh() {
  server.setTime(NOON);
  await Promise.all(
    ['globe', 'globeDots', 'globeTallies'].map(name => deleteAll(server.db.collection(name))),
  );
}
beforeEach(startAfresh);

async function lights() {
  await server.runJob('publishGlobe');
  return unpackLights((await server.read('globe/today'))?.lights ?? '[]');
}

async function prayingIn(position, timeZone) {
  const { uid } = await server.member({ ...choiceToShare(position), timeZone });
  await server.pray(uid);
  return uid;
}

/** Changes the member, and gives the trigger to be delivered later. */
async function changeQuietly(uid, fields) {
  const before = await readMember(server.db, uid);
  await server.db.doc(`users/${uid}`).update(fields);
  return () => globe.onMemberChange({ uid, before, after: { ...before, ...fields } });
}

test('the globe holds a position and a count for those who opted in and prayed, and nothing else', async () => {
  await prayingIn(null);
  await server.member(choiceToShare(LAGOS));
  await prayingIn(LONDON);
  await prayingIn(LONDON, 'Asia/Tokyo');
  await lights();
  expect(await server.read('globe/today')).toEqual({ lights: '[[51.5,-0.1,2]]' });
});

test('a dot comes with opting in after praying, follows a move and goes with opting out', async () => {
  const uid = await prayingIn(null);
  for (const position of [LONDON, LAGOS]) {
    await server.changeMember(uid, choiceToShare(position));
    expect(await lights()).toEqual([{ ...position, count: 1 }]);
  }
  await server.changeMember(uid, choiceToShare(null));
  expect(await lights()).toEqual([]);
  expect(await server.read(`globeDots/${uid}`)).toBeNull();
});

test('a hold that arrives a day late lights nothing', async () => {
  const { uid } = await server.member(choiceToShare(LONDON));
  await server.pray(uid, NOON - 24 * HOUR_MS);
  expect(await lights()).toEqual([]);
});

test('each dot goes out at its own midnight, and returns with the next prayer', async () => {
  const uid = await prayingIn(KATHMANDU, 'Asia/Kathmandu');
  await prayingIn(LONDON, 'Europe/London');
  server.setTime('2030-03-05T18:14:59Z');
  expect(await lights()).toHaveLength(2);
  server.setTime('2030-03-05T18:15Z');
  expect(await lights()).toEqual([{ ...LONDON, count: 1 }]);
  await server.pray(uid);
  server.setTime('2030-03-06T00:00Z');
  expect(await lights()).toEqual([{ ...KATHMANDU, count: 1 }]);
});

test.each(['counted', 'not yet counted'])(
  'deleting an account removes a dot that is %s, and no late trigger brings it back',
  async state => {
    await prayingIn(LONDON);
    const uid = await prayingIn(LONDON);
    if (state === 'counted') {
      await lights();
    }
    const lateTrigger = await changeQuietly(uid, choiceToShare(LAGOS));
    await server.db.doc(`users/${uid}`).delete();
    await globe.erase(uid);
    await globe.erase(uid);
    await lateTrigger();

    const dots = await server.db.collection('globeDots').get();
    expect(JSON.stringify(dots.docs.map(dot => [dot.id, dot.data()]))).not.toContain(uid);
    expect(await lights()).toEqual([{ ...LONDON, count: 1 }]);
    expect((await server.db.collection('globeDots').get()).size).toBe(1);
  },
);

test('whatever a member does, late, doubled and reordered triggers leave the count exact', async () => {
  const step = fc.oneof(
    fc.record({ position: fc.constantFrom(LONDON, LAGOS, KATHMANDU, null) }),
    fc.record({ timeZone: fc.constantFrom('UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati') }),
    fc.constantFrom({ pray: true }, { hours: 7 }),
    fc.record({ deliver: fc.nat() }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 12 }), async steps => {
      await startAfresh();
      const { uid } = await server.member(choiceToShare(LONDON));
      const truth = { position: LONDON, timeZone: 'UTC' };
      const prayedOn = new Set();
      const triggers = [];
      for (const { pray, hours, deliver, ...change } of [{ pray: true }, ...steps]) {
        if (pray) {
          const date = await server.writeHold(uid);
          prayedOn.add(date);
          triggers.push(() => server.deliverLog(uid, date));
        } else if (hours) {
          server.setTime(server.now() + hours * HOUR_MS);
        } else if (deliver !== undefined) {
          await triggers[deliver % triggers.length]();
          expect(peopleIn(await lights())).toBeLessThanOrEqual(1);
        } else {
          const { position, timeZone } = Object.assign(truth, change);
          triggers.push(await changeQuietly(uid, { ...choiceToShare(position), timeZone }));
        }
      }
      for (const trigger of triggers.reverse()) {
        await trigger();
      }
      const today = localDateAt(server.now(), truth.timeZone);
      const lit = truth.position && [...prayedOn].some(date => date >= today);
      expect(await lights()).toEqual(lit ? [{ ...truth.position, count: 1 }] : []);
    }),
    { numRuns: 12 },
  );
});

test('overlapping runs count everyone once', async () => {
  await gatherCrowd(server, 20);
  await Promise.all([lights(), lights()]);
  expect(peopleIn(await lights())).toBe(20);
});

test('one run clears more than a page, and a quiet minute writes nothing', async () => {
  await gatherCrowd(server, PAGE_SIZE + 50);
  expect(peopleIn(await lights())).toBe(PAGE_SIZE + 50);
  await server.db.doc('globe/today').delete();
  await server.runJob('publishGlobe');
  expect(await server.read('globe/today')).toBeNull();
});

test('a date that was prayed before moving west still has its light when it comes round again', async () => {
  const uid = await prayingIn(LAGOS, 'Pacific/Kiritimati');
  await server.changeMember(uid, { timeZone: 'Pacific/Honolulu' });
  server.setTime(NOON + 24 * HOUR_MS);
  expect(await lights()).toMatchObject([LAGOS]);
  server.setTime(NOON + 48 * HOUR_MS);
  expect(await lights()).toEqual([]);
});
