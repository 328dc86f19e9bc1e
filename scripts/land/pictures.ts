import { writeFileSync } from 'node:fs';
import { geoDistance, geoOrthographic, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import world from 'world-atlas/land-110m.json';
import { readTowns } from '../cities/geoNames';

// Explore's still pictures of the globe, each a ready path in a 200 by 200 box.
const OUTPUT = 'src/screens/explore/globePictures.generated.json';

/** In steradians. */
const SMALLEST_BEND = 0.0002;
const LIT_POPULATION = 1_500_000;
/** In radians. */
const LIGHT_SPACING = 0.13;
const LIGHT_REACH = 1.3;

type Point = [lon: number, lat: number];

const atlas = simplify(
  presimplify(world as unknown as Topology<{ land: GeometryCollection }>, sphericalTriangleArea),
  SMALLEST_BEND,
);

const cities: Point[] = [];
for (const { lon, lat, population } of readTowns().sort((a, b) => b.population - a.population)) {
  if (
    population >= LIT_POPULATION &&
    cities.every(other => geoDistance(other, [lon, lat]) > LIGHT_SPACING)
  ) {
    cities.push([lon, lat]);
  }
}

function pictureOver(center: Point) {
  const projection = geoOrthographic()
    .rotate([-center[0], -center[1]])
    .translate([100, 100])
    .scale(100);
  return {
    land: geoPath(projection).digits(1)(feature(atlas, atlas.objects.land)),
    lights: cities
      .filter(city => geoDistance(center, city) < LIGHT_REACH)
      .map(city => `M${projection(city)?.map(Math.round)}h.01`)
      .join(''),
  };
}

const pictures = {
  west: pictureOver([-80, 15]),
  middle: pictureOver([22, 22]),
  east: pictureOver([100, 15]),
};
writeFileSync(OUTPUT, `${JSON.stringify(pictures)}\n`);
console.log(`${OUTPUT}: ${Object.keys(pictures).length} pictures`);
