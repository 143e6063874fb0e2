import type { ScreenDefinition } from './screenDefinition';

export const KEYS_SCREENS: ScreenDefinition[] = [];
