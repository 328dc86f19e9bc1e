import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ComponentType } from 'react';
import type { TextKey } from '../localization';

interface RouteOptions {
  /** The header's title. A screen without one has no header. */
  title?: TextKey;
  /** Slides up over the tab bar, instead of being pushed inside the current tab. */
  modal?: boolean;
  /** Its content is dragged or swiped, so only a swipe from the edge may go back. */
  swipeable?: boolean;
}

export interface Route<Params> extends RouteOptions {
  getComponent(): ComponentType;
  /** Carries the parameters' type; never set. */
  params?: [Params];
}

/** A screen is loaded when it first opens. Its parameters are read from its own `StaticScreenProps`. */
export function route<Params = undefined>(
  load: () => ComponentType<{ route: { params: Params } }>,
  options: RouteOptions = {},
): Route<Params> {
  return { getComponent: weakMapMemoize(load as () => ComponentType), ...options };
}

export type Routes = Record<string, Route<unknown>>;

/** Every route's parameters. Each feature adds its own to this interface in its `routes.ts`. @public */
export interface RouteParams {}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

export type ParamsOf<Table> = {
  [Name in keyof Table]: Table[Name] extends Route<infer Params> ? Params : never;
};
