import type { ScreenDefinition } from './screenDefinition';

export const EXPORT_SCREENS: ScreenDefinition[] = [];
