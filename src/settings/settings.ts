import { z } from 'zod';

import { VOLUME_RANGE } from '../core/beat';
import { createNumberSchema } from '../core/beatSchema';
import {
  type LatencyCalibration,
  OUTPUT_LATENCY_MS_RANGE,
} from '../core/outputRoute';

export const KEYBOARD_OCTAVE_RANGE = { min: -2, max: 2 };

const HINT_IDS = ['padVelocity', 'stepLongPress'] as const;
export type HintId = (typeof HINT_IDS)[number];

export type CountInBars = 0 | 1 | 2;

export interface Settings {
  haptics: boolean;
  countInBars: CountInBars;
  metronomeVolume: number;
  keyboardOctave: number;
  latencyCalibration: LatencyCalibration;
  dismissedHints: HintId[];
}

export const DEFAULT_SETTINGS: Settings = {
  haptics: true,
  countInBars: 1,
  metronomeVolume: 70,
  keyboardOctave: -1,
  latencyCalibration: {},
  dismissedHints: [],
};

const latencySchema = createNumberSchema(OUTPUT_LATENCY_MS_RANGE)
  .optional()
  .catch(undefined);

/** Each missing or invalid field falls back to its own default. */
export const settingsSchema: z.ZodType<Settings> = z.object({
  haptics: z.boolean().catch(DEFAULT_SETTINGS.haptics),
  countInBars: z.literal([0, 1, 2]).catch(DEFAULT_SETTINGS.countInBars),
  metronomeVolume: createNumberSchema(VOLUME_RANGE).catch(
    DEFAULT_SETTINGS.metronomeVolume,
  ),
  keyboardOctave: createNumberSchema(KEYBOARD_OCTAVE_RANGE)
    .int()
    .catch(DEFAULT_SETTINGS.keyboardOctave),
  latencyCalibration: z
    .object({
      speaker: latencySchema,
      wired: latencySchema,
      wireless: latencySchema,
    })
    .catch(DEFAULT_SETTINGS.latencyCalibration),
  dismissedHints: z
    .array(z.unknown())
    .transform(stored => HINT_IDS.filter(hintId => stored.includes(hintId)))
    .catch(DEFAULT_SETTINGS.dismissedHints),
});
