import { act } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/testServices';
import { pressControl, renderApp } from '../../../app/__tests__/renderApp';
import type { Plan } from '../../../billing/billing';

/** Renders the app at the Library, for a store account that owns `plan`. */
export async function renderWithPlan(plan?: Plan) {
  const services = createTestServices();
  if (plan !== undefined) {
    services.billing.grantPlan(plan);
  }
  const app = await renderApp({ services, isPro: false });

  /** Runs `action` and waits for the store's replies. */
  function perform(action: () => void): Promise<void> {
    return act(async () => {
      action();
      await app.waitUntilIdle();
    });
  }

  async function press(name: string | RegExp, role = 'button') {
    pressControl(role, name);
    await act(app.waitUntilIdle);
  }

  return { ...app, billing: services.billing, perform, press };
}
