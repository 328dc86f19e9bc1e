import { coarsen, type Light } from '../../../libs/domain/globe/lights';
import { DEGREE } from '../../../libs/domain/globe/sphere';
import type { Position } from '../../../libs/domain/times/place';

/** About the width of one dot on a phone. The whole earth has some 10,400 such cells. */
const CELL_DEGREES = 2;
const WIDENING_DEGREES = 0.5;
export const MOST_LIGHTS = 1600;

/** Positions are summed in whole tenths of a degree, so subtracting a person leaves no rounding error. */
type Sums = [count: number, latTenths: number, lonTenths: number];

/** People by grid cell. It never outgrows the number of cells, however many people there are. */
export type Tally = Map<number, Sums>;

/** Cells keep their width towards the poles, where each row has fewer. */
function cellOf({ lat, lon }: Position, degrees: number) {
  const row = Math.round(lat / degrees);
  const columns = Math.ceil((360 / degrees) * Math.abs(Math.cos(row * degrees * DEGREE)));
  return row * 1000 + Math.floor(((lon + 180) / 360) * columns);
}

function addSums(tally: Tally, cell: number, [count, lat, lon]: Sums) {
  const before = tally.get(cell) ?? [0, 0, 0];
  if (before[0] + count > 0) {
    tally.set(cell, [before[0] + count, before[1] + lat, before[2] + lon]);
  } else {
    tally.delete(cell);
  }
}

const middleOf = ([count, lat, lon]: Sums) =>
  coarsen({ lat: lat / count / 10, lon: lon / count / 10 });

export function countPerson(tally: Tally, position: Position, change: 1 | -1) {
  const tenths = (degrees: number) => change * Math.round(degrees * 10);
  addSums(tally, cellOf(position, CELL_DEGREES), [
    change,
    tenths(position.lat),
    tenths(position.lon),
  ]);
}

/** Everyone in the tallies, in cells just wide enough to make at most `MOST_LIGHTS`. */
export function lightsOf(tallies: Tally[]): Light[] {
  const everyone = tallies.flatMap(tally => [...tally.values()]);
  for (let degrees = CELL_DEGREES; ; degrees += WIDENING_DEGREES) {
    const merged: Tally = new Map();
    everyone.forEach(sums => addSums(merged, cellOf(middleOf(sums), degrees), sums));
    if (merged.size <= MOST_LIGHTS) {
      // By place, so that the order does not tell who prayed first.
      return [...merged]
        .sort(([a], [b]) => a - b)
        .map(([, sums]) => ({ ...middleOf(sums), count: sums[0] }));
    }
  }
}
