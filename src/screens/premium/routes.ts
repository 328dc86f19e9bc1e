import { route, type ParamsOf } from '../../../libs/core/route';
import { PaywallScreen } from './PaywallScreen';

export const routes = {
  Paywall: route(() => PaywallScreen, { title: 'premium.title', modal: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
