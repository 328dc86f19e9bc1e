import type { Position } from '../times/place';
import type { Light } from './lights';
import { closeness, DEGREE, vectorOf, type Vector } from './sphere';

interface Cluster {
  vector: Vector;
  count: number;
}

/**
 * The counts to write on the globe, at its most crowded lights and at least `degreesApart`.
 * Every light of several people is in one of them, so these and the lone lights make the total.
 * The crowds around `first` are counted there, and the other counts keep clear of it.
 */
export function clustersOf(lights: Light[], degreesApart: number, first: Position | null) {
  const inReach = Math.cos(degreesApart * DEGREE);
  const crowds = lights.filter(light => light.count > 1).sort((a, b) => b.count - a.count);
  const clusters: Cluster[] = first ? [{ vector: vectorOf(first), count: 0 }] : [];
  for (const crowd of crowds) {
    const vector = vectorOf(crowd);
    const nearness = clusters.map(cluster => closeness(cluster.vector, vector));
    const nearest = Math.max(...nearness);
    if (nearest >= inReach) {
      clusters[nearness.indexOf(nearest)]!.count += crowd.count;
    } else {
      clusters.push({ vector, count: crowd.count });
    }
  }
  return clusters.filter(cluster => cluster.count > 0);
}
