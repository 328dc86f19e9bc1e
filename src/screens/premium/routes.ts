import { route } from '../../../libs/core/route';
import { PaywallScreen } from './PaywallScreen';

export const routes = {
  Paywall: route(PaywallScreen, { title: 'premium.title', modal: true }),
};
