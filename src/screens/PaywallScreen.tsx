import { Paywall } from '../features/paywall/Paywall';

export function PaywallScreen() {
  return <Paywall />;
}
