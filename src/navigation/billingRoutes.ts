export type BillingRoutes = {
  Paywall: undefined;
};
