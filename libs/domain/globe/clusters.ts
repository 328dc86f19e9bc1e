import type { Position } from '../times/place';
import { lightsNear, peopleIn, type Light } from './lights';
import { closeness, DEGREE, stepTowards, vectorOf, type Vector } from './sphere';

const MARGIN_DEGREES = 0.1;

interface Cluster {
  vector: Vector;
  count: number;
}

/**
 * The counts to write on the globe, at its most crowded lights and at least `degreesApart`.
 * Every light of several people is in one of them, so these and the lone lights make the total.
 * The count at `own` is of exactly the people near it, and the other counts step clear of it.
 */
export function clustersOf(lights: Light[], degreesApart: number, own: Position | null) {
  const inReach = Math.cos(degreesApart * DEGREE);
  const near = own ? lightsNear(lights, own) : [];
  const home = own && { vector: vectorOf(own), count: peopleIn(near) };
  const clearOfHome = (vector: Vector) =>
    home && closeness(home.vector, vector) >= inReach
      ? stepTowards(home.vector, vector, degreesApart + MARGIN_DEGREES)
      : vector;

  const crowds = lights.filter(light => light.count > 1 && !near.includes(light));
  const clusters: Cluster[] = [];
  for (const crowd of crowds.sort((a, b) => b.count - a.count)) {
    const vector = clearOfHome(vectorOf(crowd));
    const nearness = clusters.map(cluster => closeness(cluster.vector, vector));
    const nearest = Math.max(...nearness);
    if (nearest >= inReach) {
      clusters[nearness.indexOf(nearest)]!.count += crowd.count;
    } else {
      clusters.push({ vector, count: crowd.count });
    }
  }
  return home && home.count > 1 ? [home, ...clusters] : clusters;
}
