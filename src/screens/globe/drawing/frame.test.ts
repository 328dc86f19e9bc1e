import { geoDistance, geoOrthographic, geoPath } from 'd3-geo';
import fc from 'fast-check';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-110m.json';
import { vectorOf } from '../../../../libs/domain/globe/sphere';
import { tiersOf } from './brightness';
import { loadCoasts, positionOfZone } from './earth';
import { cameraOver, CENTER, dotsPath, landPath, locate, RADIUS, toPoints } from './frame';

const degrees = most => fc.noBias(fc.integer({ min: -10 * most, max: 10 * most })).map(n => n / 10);
const position = fc.record({ lat: degrees(90), lon: degrees(180) });
const facing = fc.record({ lat: degrees(80), lon: degrees(720) });

const numbersIn = text => (text.match(/\d+/g) ?? []).map(Number);
const d3Facing = ({ lat, lon }) =>
  geoOrthographic().scale(RADIUS).translate([CENTER, CENTER]).rotate([-lon, -lat]);

/** The shoelace formula about the disc's centre, where an arc of the horizon sweeps a sector. */
function areaOf(path) {
  let twice = 0;
  let last;
  for (const [, command, text] of path.matchAll(/([MLA])([^MLA]*)/g)) {
    const numbers = numbersIn(text);
    const [, , , , clockwise] = command === 'A' ? numbers.splice(0, 5) : [];
    for (let at = 0; at < numbers.length; at += 2) {
      const [x, y] = [numbers[at] - CENTER, numbers[at + 1] - CENTER];
      const cross = command === 'M' && at === 0 ? 0 : last.x * y - last.y * x;
      twice += cross;
      if (command === 'A') {
        const angle = Math.abs(Math.atan2(cross, last.x * x + last.y * y));
        twice += (clockwise ? 1 : -1) * RADIUS ** 2 * (angle - Math.sin(angle));
      }
      last = { x, y };
    }
  }
  return twice / 2;
}

test('from any side, the land covers what d3-geo says it does', () => {
  const coasts = loadCoasts();
  const land = feature(atlas, atlas.objects.land);
  fc.assert(
    fc.property(facing, view => {
      const path = landPath(coasts, cameraOver(view.lat, view.lon));
      // Android's parser throws on anything else, such as NaN.
      expect(path).toMatch(/^M[\d MAL]+\d$/);
      const error = areaOf(path) - geoPath(d3Facing(view)).area(land);
      expect(Math.abs(error) / (Math.PI * RADIUS ** 2)).toBeLessThan(0.003);
    }),
    { examples: [0, 90, 180, -90].map(lon => [{ lat: 0, lon }]) },
  );
});

test('a light is drawn where d3-geo puts it, and not at all on the far side', () => {
  fc.assert(
    fc.property(facing, position, (view, { lat, lon }) => {
      const depth = Math.cos(geoDistance([view.lon, view.lat], [lon, lat]));
      fc.pre(Math.abs(depth) > 0.001);
      const point = toPoints([vectorOf({ lat, lon })]);
      const camera = cameraOver(view.lat, view.lon);
      const [x, y] = d3Facing(view)([lon, lat]);

      const near = value => expect.closeTo(value, -0.3);
      expect(numbersIn(dotsPath(point, camera))).toEqual(depth > 0 ? [near(x), near(y), 1] : []);
      expect(locate(point, camera)).toEqual({
        right: expect.closeTo((x - CENTER) / RADIUS, 3),
        down: expect.closeTo((y - CENTER) / RADIUS, 3),
        depth: expect.closeTo(depth, 3),
      });
    }),
  );
});

test.each([0, 1, 60, 61, 601, 1600])('each of %d lights is drawn once', length => {
  const lights = fc.sample(position, length).map((one, index) => ({ ...one, count: index + 1 }));
  expect(tiersOf(lights).flatMap(tier => [...tier.points])).toHaveLength(3 * length);
});

test.each([
  ['America/Sao_Paulo', -24, -47],
  ['Africa/Johannesburg', -30, 23],
  ['Europe/Helsinki', 60, 25],
  ['Asia/Calcutta', 19, 73],
  ['Etc/GMT-9', 25, 135],
  ['UTC', 25, 0],
])('%s suggests its own part of the world', (zone, lat, lon) => {
  const near = value => expect.closeTo(value, -1.1);
  expect(positionOfZone(zone, 0)).toEqual({ lat: near(lat), lon: near(lon) });
});

test('the land is not evaluated until it is asked for', () => {
  jest.isolateModules(() => {
    const evaluate = jest.fn(() => ({ coasts: [] }));
    jest.doMock('./earth.generated.json', evaluate);
    const earth = require('./earth');
    expect(evaluate).not.toHaveBeenCalled();
    earth.loadCoasts();
    expect(evaluate).toHaveBeenCalled();
  });
});
