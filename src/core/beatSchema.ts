import { z } from 'zod';

import {
  type Beat,
  BPM_RANGE,
  getStepCount,
  MAX_NAME_LENGTH,
  MIDI_NOTE_RANGE,
  NOTE_LENGTH_RANGE,
  PAN_RANGE,
  PROBABILITY_RANGE,
  RATCHET_COUNT_RANGE,
  SCHEMA_VERSION,
  type Step,
  SWING_RANGE,
  type Track,
  TUNE_RANGE,
  VELOCITY_RANGE,
  VOLUME_RANGE,
} from './beat';
import { clamp, type Range } from './math';
import { SCALE_IDS, SEMITONES_PER_OCTAVE } from './scales';
import {
  DRUM_VOICE_IDS,
  isDrumVoiceId,
  KIT_IDS,
  TRACK_KINDS,
} from './soundIds';

export function createNumberSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

const stepSchema = z.object({
  index: z.int().min(0),
  voice: z.string(),
  velocity: createNumberSchema(VELOCITY_RANGE),
  ghost: z.boolean(),
  lengthInSteps: createNumberSchema(NOTE_LENGTH_RANGE).int().optional(),
  ratchetCount: createNumberSchema(RATCHET_COUNT_RANGE).int().optional(),
  probability: createNumberSchema(PROBABILITY_RANGE).optional(),
});

const voiceMixSchema = z.object({
  volume: createNumberSchema(VOLUME_RANGE),
  muted: z.boolean(),
  pan: createNumberSchema(PAN_RANGE),
  tuneSemitones: createNumberSchema(TUNE_RANGE),
});

const trackSchema = z.object({
  id: z.string(),
  kind: z.enum(TRACK_KINDS),
  volume: createNumberSchema(VOLUME_RANGE),
  muted: z.boolean(),
  steps: z.array(stepSchema),
  voiceMixes: z
    .partialRecord(z.enum(DRUM_VOICE_IDS), voiceMixSchema.partial())
    .optional(),
});

function isMidiNote(voice: string): boolean {
  const midiNote = clamp(Math.round(Number(voice)), MIDI_NOTE_RANGE);
  return !Number.isNaN(midiNote) && String(midiNote) === voice;
}

/** Describes why `step.voice` is invalid on `track`, or returns undefined. */
function getVoiceError(step: Step, track: Track): string | undefined {
  if (track.kind === 'drums') {
    return isDrumVoiceId(step.voice)
      ? undefined
      : `"${step.voice}" is not one of ${DRUM_VOICE_IDS.join(', ')}`;
  }
  return isMidiNote(step.voice)
    ? undefined
    : `"${step.voice}" is not a MIDI note from ${MIDI_NOTE_RANGE.min} to ${MIDI_NOTE_RANGE.max}`;
}

function checkTracks(beat: Beat, context: z.RefinementCtx): void {
  const stepCount = getStepCount(beat);
  beat.tracks.forEach((track, trackIndex) => {
    const addIssue = (path: PropertyKey[], message: string) =>
      context.addIssue({
        code: 'custom',
        path: ['tracks', trackIndex, ...path],
        message,
      });

    if (beat.tracks.findIndex(({ kind }) => kind === track.kind) < trackIndex) {
      addIssue(['kind'], `Duplicate track of kind "${track.kind}"`);
    }

    const stepKeys = new Set<string>();
    track.steps.forEach((step, position) => {
      if (step.index >= stepCount) {
        addIssue(
          ['steps', position, 'index'],
          `Index ${step.index} must be below ${stepCount} when bars is ${beat.bars}`,
        );
      }
      const voiceError = getVoiceError(step, track);
      if (voiceError !== undefined) {
        addIssue(['steps', position, 'voice'], voiceError);
      }
      // Bass is monophonic, so its steps are identified by index alone.
      const stepKey =
        track.kind === 'bass'
          ? `index ${step.index}`
          : `index ${step.index}, voice "${step.voice}"`;
      if (stepKeys.has(stepKey)) {
        addIssue(['steps', position], `Duplicate step at ${stepKey}`);
      }
      stepKeys.add(stepKey);
    });
  });
}

export const beatSchema: z.ZodType<Beat> = z
  .object({
    id: z.string().min(1),
    name: z
      .string()
      .min(1)
      .refine(
        name => [...name].length <= MAX_NAME_LENGTH,
        `Too long: expected at most ${MAX_NAME_LENGTH} code points`,
      ),
    bpm: createNumberSchema(BPM_RANGE),
    bars: z.literal([1, 2]),
    swing: createNumberSchema(SWING_RANGE),
    humanize: z.boolean(),
    kitId: z.enum(KIT_IDS),
    masterVolume: createNumberSchema(VOLUME_RANGE),
    tracks: z.array(trackSchema),
    scaleLock: z
      .object({
        root: z.int().min(0).lt(SEMITONES_PER_OCTAVE),
        scale: z.enum(SCALE_IDS),
      })
      .optional(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
    schemaVersion: z.literal(SCHEMA_VERSION),
  })
  .superRefine(checkTracks);
