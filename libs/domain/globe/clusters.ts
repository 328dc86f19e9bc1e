import type { Light } from './lights';
import { closeness, DEGREE, vectorOf, type Vector } from './sphere';

export interface Cluster {
  vector: Vector;
  count: number;
}

/**
 * The counts to write on the globe, at its most crowded lights and at least `degreesApart`.
 * Every light of several people joins the nearest, so these and the lone lights make the total.
 */
export function clustersOf(lights: Light[], degreesApart: number): Cluster[] {
  const tooClose = Math.cos(degreesApart * DEGREE);
  const crowds = lights
    .filter(light => light.count > 1)
    .sort((a, b) => b.count - a.count)
    .map(light => ({ vector: vectorOf(light), count: light.count }));

  const clusters: Cluster[] = [];
  for (const { vector } of crowds) {
    if (clusters.every(cluster => closeness(cluster.vector, vector) < tooClose)) {
      clusters.push({ vector, count: 0 });
    }
  }
  for (const { vector, count } of crowds) {
    const nearness = clusters.map(cluster => closeness(cluster.vector, vector));
    clusters[nearness.indexOf(Math.max(...nearness))]!.count += count;
  }
  return clusters;
}
