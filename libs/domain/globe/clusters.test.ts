import fc from 'fast-check';
import { clustersOf } from './clusters';
import { lightsNear, peopleIn } from './lights';
import { closeness, DEGREE, vectorOf } from './sphere';

const anyLights = fc.array(
  fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
    count: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 50_000 })),
  }),
  { maxLength: 60, size: 'max' },
);

test('the counts and the lone lights add up to everyone, and no two counts crowd each other', () => {
  fc.assert(
    fc.property(anyLights, fc.integer({ min: 5, max: 40 }), (lights, degreesApart) => {
      const clusters = clustersOf(lights, degreesApart, lights[0] ?? null);
      const near = lights[0] ? lightsNear(lights, lights[0]) : [];
      const underFlame = near.length > 1 ? near : [];
      const alone = lights.filter(light => light.count === 1 && !underFlame.includes(light)).length;
      expect(peopleIn(clusters) + alone).toBe(peopleIn(lights));
      const pairs = clusters.flatMap((one, index) =>
        clusters.slice(0, index).map(other => closeness(one.vector, other.vector)),
      );
      expect(Math.max(...pairs)).toBeLessThan(Math.cos(degreesApart * DEGREE));
    }),
  );
});

test('a count stands on its most crowded light, and reaches across the date line', () => {
  const suva = { lat: -18.1, lon: 178.4, count: 5 };
  const nukualofa = { lat: -21.1, lon: -175.2, count: 2 };
  const apia = { lat: -13.8, lon: -171.8, count: 1 };
  expect(clustersOf([nukualofa, apia, suva], 15, null)).toEqual([
    { vector: vectorOf(suva), count: 7 },
  ]);
});

const delhi = { lat: 28.7, lon: 77.2, count: 900 };
const colombo = { lat: 6.9, lon: 79.8, count: 300 };
const chagos = { lat: -7.3, lon: 72.4, count: 2 };

test('a small island does not take the count of a coast near it', () => {
  const counts = clustersOf([chagos, colombo, delhi], 25, null).map(cluster => cluster.count);
  expect(counts).toEqual([1200, 2]);
});

test('the count under the member’s flame is of those near them, and the next keeps clear of it', () => {
  const mumbai = { lat: 19.1, lon: 72.9, count: 3 };
  const pune = { lat: 18.5, lon: 73.9, count: 1 };
  const [own, next] = clustersOf([delhi, mumbai, pune], 25, mumbai);
  expect(own).toEqual({ vector: vectorOf(mumbai), count: 4 });
  expect(next.count).toBe(900);
  const degreesTo = place => Math.acos(closeness(next.vector, vectorOf(place))) / DEGREE;
  expect(degreesTo(mumbai)).toBeCloseTo(25, 0);
  expect(degreesTo(delhi)).toBeCloseTo(14.6, 0);
});

test('a member with nobody near has no count', () => {
  const alone = { ...chagos, count: 1 };
  expect(clustersOf([alone, delhi], 25, alone)).toEqual([{ vector: vectorOf(delhi), count: 900 }]);
});
