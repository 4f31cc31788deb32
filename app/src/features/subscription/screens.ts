import { PaywallScreen } from './PaywallScreens';

export const subscriptionScreens = { Paywall: PaywallScreen };
