import { PRODUCT_IDS } from '../billing';
import { createProAccess } from '../proAccess';
import { createEntitlementFixture } from './entitlementFixture';

function setUp() {
  const { entitlement } = createEntitlementFixture();
  return {
    proAccess: createProAccess({ entitlement }),
    action: jest.fn(),
    buyPro: () => entitlement.purchase(PRODUCT_IDS.yearly),
  };
}

it('runs the action at once with Pro', async () => {
  const { proAccess, action, buyPro } = setUp();
  await buyPro();

  proAccess.requirePro({ kind: 'export' }, action);

  expect(action).toHaveBeenCalledTimes(1);
  expect(proAccess.store.getState().paywallRequest).toBeNull();
});

it('runs the action after the purchase, once the Paywall has closed', async () => {
  const { proAccess, action, buyPro } = setUp();
  proAccess.requirePro({ kind: 'export' }, action);

  await buyPro();
  expect(action).not.toHaveBeenCalled();

  proAccess.settlePaywallRequest();
  expect(action).toHaveBeenCalledTimes(1);
});

it('never runs the action of a Paywall that closed without a purchase', async () => {
  const { proAccess, action, buyPro } = setUp();
  proAccess.requirePro({ kind: 'export' }, action);
  proAccess.settlePaywallRequest();

  await buyPro();
  proAccess.settlePaywallRequest();

  expect(action).not.toHaveBeenCalled();
});

it('opens one Paywall for repeated requests and keeps the first action', async () => {
  const { proAccess, action, buyPro } = setUp();
  const laterAction = jest.fn();
  const listener = jest.fn();
  proAccess.store.subscribe(listener);

  proAccess.requirePro({ kind: 'export' }, action);
  proAccess.requirePro({ kind: 'export' }, laterAction);
  expect(listener).toHaveBeenCalledTimes(1);

  await buyPro();
  proAccess.settlePaywallRequest();
  expect(action).toHaveBeenCalledTimes(1);
  expect(laterAction).not.toHaveBeenCalled();
});
