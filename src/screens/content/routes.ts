import { route, type ParamsOf } from '../../../libs/core/route';
import { CourseDayScreen } from './courses/CourseDayScreen';
import { CourseScreen } from './courses/CourseScreen';
import { GuideScreen } from './guides/GuideScreen';
import { GuidesScreen } from './guides/GuidesScreen';
import { TraditionScreen } from './guides/TraditionScreen';
import { FavouritesScreen } from './quotes/FavouritesScreen';

export const routes = {
  Guides: route(() => GuidesScreen, { title: 'content.guides.title' }),
  TraditionGuides: route(() => TraditionScreen, { title: 'content.guides.title' }),
  Guide: route(() => GuideScreen, { title: 'content.guide.title' }),
Course: route(() => CourseScreen, { title: 'content.course.title' }),
CourseDay: route(() => CourseDayScreen, { title: 'content.course.title' }),
FavouriteQuotes: route(() => FavouritesScreen, { title: 'content.favourites.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
