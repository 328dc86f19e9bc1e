import { route, type ParamsOf } from '../../../libs/core/route';
import { GuideScreen } from './guides/GuideScreen';
import { GuidesScreen } from './guides/GuidesScreen';
import { TraditionScreen } from './guides/TraditionScreen';

export const routes = {
  Guides: route(GuidesScreen, { title: 'content.guides.title' }),
  TraditionGuides: route(TraditionScreen, { title: 'content.guides.title' }),
  Guide: route(GuideScreen, { title: 'content.guide.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
