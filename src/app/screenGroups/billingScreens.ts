import { PaywallScreen } from '../../screens/PaywallScreen';
import type { ScreenDefinition } from './screenDefinition';

export const BILLING_SCREENS: ScreenDefinition[] = [
  { name: 'Paywall', component: PaywallScreen, presentation: 'modal' },
];
