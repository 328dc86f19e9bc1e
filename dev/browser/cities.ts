import type { CityList } from '../../libs/ports/times';
import { location as standIn } from '../standIns/location';

let list: CityList | undefined;

// A phone leaves the list on its disk until a search. A browser would parse it before the app's first
// line, so here it is a file of its own. It loads beside the launch, before the page's `load` event.
const loading = import('../../src/services/cities').then(loaded => (list = loaded.cities));

export const cities: CityList = {
  search: (query, phoneZone) => list?.search(query, phoneZone) ?? [],
  near: position => list?.near(position) ?? [],
};

/** A position found at launch is named from the list, so it waits for it. */
export const location = { ...standIn, readPosition: () => loading.then(standIn.readPosition) };
