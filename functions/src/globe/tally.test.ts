import fc from 'fast-check';
import { coarsen, packLights, peopleIn } from '../../../libs/domain/globe/lights';
import { countPerson, lightsOf, MOST_LIGHTS } from './tally';

const tenths = most => fc.integer({ min: -10 * most, max: 10 * most }).map(value => value / 10);
const anywhere = fc.record({ lat: tenths(90), lon: tenths(180) });
const crowd = fc.array(fc.oneof(anywhere, fc.record({ lat: tenths(2), lon: tenths(2) })), {
  size: 'medium',
});

function tallyOf(people) {
  const tally = new Map();
  people.forEach(person => countPerson(tally, person, 1));
  return tally;
}

test('someone alone is shown exactly where they said', () => {
  fc.assert(
    fc.property(anywhere, person => {
      expect(lightsOf([tallyOf([person])])).toEqual([{ ...person, count: 1 }]);
    }),
  );
});

test('everyone is counted, at no finer than one decimal', () => {
  fc.assert(
    fc.property(crowd, crowd, (east, west) => {
      const lights = lightsOf([tallyOf(east), tallyOf(west)]);
      expect(peopleIn(lights)).toBe(east.length + west.length);
      expect(lights).toMatchObject(lights.map(coarsen));
    }),
  );
});

test('neither the order of arrival nor those who left can be told from the lights', () => {
  fc.assert(
    fc.property(crowd, crowd, (staying, leaving) => {
      const tally = tallyOf([...staying, ...leaving].reverse());
      leaving.forEach(person => countPerson(tally, person, -1));
      expect(lightsOf([tally])).toEqual(lightsOf([tallyOf(staying)]));
    }),
  );
});

test('a million people over land and sea fit one tally and one small document', () => {
  const tally = new Map();
  for (let row = 0; row < 1000; row++) {
    for (let column = 0; column < 1000; column++) {
      countPerson(tally, { lat: row * 0.18 - 90, lon: column * 0.36 - 180 }, 1);
    }
  }
  const lights = lightsOf([tally]);
  expect(peopleIn(lights)).toBe(1_000_000);
  expect(lights.length).toBeLessThanOrEqual(MOST_LIGHTS);
  expect(packLights(lights).length).toBeLessThan(40_000);
  expect(JSON.stringify([...tally]).length).toBeLessThan(2 ** 20 / 3);
});
