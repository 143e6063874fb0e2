import { z } from 'zod';

import { VOLUME_RANGE } from '../core/beat';
import { createNumberSchema } from '../core/formats/sharedFields';
import {
  type LatencyCalibration,
  OUTPUT_LATENCY_MS_RANGE,
} from '../core/outputLatency';
import type { InstrumentId } from '../core/soundIds';

export const KEYBOARD_OCTAVE_RANGE = { min: -2, max: 2 };
const DEFAULT_KEYBOARD_OCTAVES = { bass: -1, synth: 0, epiano: 0 };

const HINT_IDS = ['padVelocity', 'stepLongPress'] as const;
export type HintId = (typeof HINT_IDS)[number];

export type CountInBars = 0 | 1 | 2;

export interface Settings {
  haptics: boolean;
  countInBars: CountInBars;
  metronomeVolume: number;
  /** Stored by version 1.0 for every instrument. `keyboardOctaves` takes precedence. */
  keyboardOctave?: number;
  keyboardOctaves: Partial<Record<InstrumentId, number>>;
  latencyCalibration: LatencyCalibration;
  dismissedHints: HintId[];
}

export const DEFAULT_SETTINGS: Settings = {
  haptics: true,
  countInBars: 1,
  metronomeVolume: 70,
  keyboardOctaves: {},
  latencyCalibration: {},
  dismissedHints: [],
};

const latencySchema = createNumberSchema(OUTPUT_LATENCY_MS_RANGE)
  .optional()
  .catch(undefined);

const octaveSchema = createNumberSchema(KEYBOARD_OCTAVE_RANGE)
  .int()
  .optional()
  .catch(undefined);

/** Each missing or invalid field falls back to its own default. */
export const settingsSchema: z.ZodType<Settings> = z.object({
  haptics: z.boolean().catch(DEFAULT_SETTINGS.haptics),
  countInBars: z.literal([0, 1, 2]).catch(DEFAULT_SETTINGS.countInBars),
  metronomeVolume: createNumberSchema(VOLUME_RANGE).catch(
    DEFAULT_SETTINGS.metronomeVolume,
  ),
  keyboardOctave: octaveSchema,
  keyboardOctaves: z
    .object({ bass: octaveSchema, synth: octaveSchema, epiano: octaveSchema })
    .catch(DEFAULT_SETTINGS.keyboardOctaves),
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

export function getKeyboardOctave(
  settings: Settings,
  instrumentId: InstrumentId,
): number {
  return (
    settings.keyboardOctaves[instrumentId] ??
    settings.keyboardOctave ??
    DEFAULT_KEYBOARD_OCTAVES[instrumentId]
  );
}
