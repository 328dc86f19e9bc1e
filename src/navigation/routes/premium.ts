import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { route } from '../route';

export const premiumRoutes = {
  Paywall: route(PaywallScreen, { title: 'premium.title', modal: true }),
};
