import type { ScreenDefinition } from './screenDefinition';

export const LIBRARY_SCREENS: ScreenDefinition[] = [];
