import type { CityList } from '../../../libs/ports/times';
import { citiesNear } from './near';
import { searchCities } from './search';

export { searchCities };

export const cities: CityList = { search: searchCities, near: citiesNear };
