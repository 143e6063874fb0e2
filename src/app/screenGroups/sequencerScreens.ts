import type { ScreenDefinition } from './screenDefinition';

export const SEQUENCER_SCREENS: ScreenDefinition[] = [];
