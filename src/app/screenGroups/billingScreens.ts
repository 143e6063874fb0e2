import type { ScreenDefinition } from './screenDefinition';

export const BILLING_SCREENS: ScreenDefinition[] = [];
