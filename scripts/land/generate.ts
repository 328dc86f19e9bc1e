import { writeFileSync } from 'node:fs';
import { rawTimeZones } from '@vvo/tzdb';
import { feature } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import land from 'world-atlas/land-110m.json';
import { coarsen } from '../../libs/domain/globe/lights';
import { readTowns } from '../cities/geoNames';

const OUTPUT = 'src/screens/globe/drawing/earth.generated.json';

/** In steradians. A bend in a coast that is smaller covers at most four square points of the screen. */
const SMALLEST_BEND = 0.00015;

/** Each coast as [latitude, longitude] pairs, without the closing one. */
function coasts() {
  const atlas = land as unknown as Topology<{ land: GeometryCollection }>;
  const thinned = simplify(presimplify(atlas, sphericalTriangleArea), SMALLEST_BEND);
  return feature(thinned, thinned.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .filter(ring => ring.length > 3)
    .map(ring => ring.slice(1).map(([lon = 0, lat = 0]) => Object.values(coarsen({ lat, lon }))));
}

/** Each time zone's largest town, to the degree. */
function zones() {
  const largest = new Map(
    readTowns()
      .sort((a, b) => a.population - b.population)
      .map(town => [town.timeZone, [Math.round(town.lat), Math.round(town.lon)]]),
  );
  // Phones still report old names, such as Asia/Calcutta.
  for (const { name, group } of rawTimeZones) {
    const town = group.map(alias => largest.get(name) ?? largest.get(alias)).find(Boolean);
    group.forEach(alias => town && !largest.has(alias) && largest.set(alias, town));
  }
  return Object.fromEntries([...largest].sort());
}

const earth = { coasts: coasts(), zones: zones() };
writeFileSync(OUTPUT, `${JSON.stringify(earth)}\n`);
console.log(
  `${OUTPUT}: ${earth.coasts.length} coasts of ${earth.coasts.flat().length} points, ${Object.keys(earth.zones).length} zones`,
);
