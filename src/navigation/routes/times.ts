import { CitySearchScreen } from '../../screens/Place/CitySearchScreen';
import { route } from '../route';

export const timesRoutes = {
  CitySearch: route(CitySearchScreen, { title: 'times.search.title' }),
};
