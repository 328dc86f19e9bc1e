import type { Routes } from '../../libs/core/route';
import { features } from '../features';

const memberRoutes = features.flatMap(feature => Object.entries(feature.screens?.().routes ?? {}));

const memberRoutesWhere = (modal: boolean): Routes =>
  Object.fromEntries(memberRoutes.filter(([, route]) => !!route.modal === modal));

/** Every tab's stack holds all of these, so any screen can open any other without leaving its tab. */
export const pushedRoutes = memberRoutesWhere(false);

export const modalRoutes = memberRoutesWhere(true);
