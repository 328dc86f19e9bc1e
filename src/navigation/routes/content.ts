import { GuideScreen } from '../../screens/Guides/GuideScreen';
import { GuidesScreen } from '../../screens/Guides/GuidesScreen';
import { TraditionScreen } from '../../screens/Guides/TraditionScreen';
import { route } from '../route';

export const contentRoutes = {
  Guides: route(GuidesScreen, { title: 'content.guides.title' }),
  TraditionGuides: route(TraditionScreen, { title: 'content.guides.title' }),
  Guide: route(GuideScreen, { title: 'content.guide.title' }),
};
