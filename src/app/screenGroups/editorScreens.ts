import type { ScreenDefinition } from './screenDefinition';

export const EDITOR_SCREENS: ScreenDefinition[] = [];
