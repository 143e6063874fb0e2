import { z } from 'zod';

import { type Beat, SCHEMA_VERSION, type Section } from '../beat';
import { clamp } from '../math';
import { replaceNotes } from '../edits/noteEdits';
import {
  MIDI_NOTE_RANGE,
  type Note,
  PROBABILITY_RANGE,
  RATCHET_COUNT_RANGE,
  VELOCITY_RANGE,
} from '../notes';
import { TRACK_PROPERTIES } from '../sound';
import {
  DRUM_VOICE_IDS,
  isDrumVoiceId,
  TRACK_KINDS,
  type TrackKind,
} from '../soundIds';
import { STEPS_PER_BAR, TICKS_PER_STEP } from '../ticks';
import {
  checkTrackKinds,
  createAddIssue,
  createListSchema,
  createNoteListSchema,
  createNumberSchema,
  reportDuplicates,
  SHARED_BEAT_FIELDS,
  SHARED_TRACK_FIELDS,
} from './sharedFields';

const stepSchema = z.object({
  index: z.int().min(0),
  /** A drum voice id, or a MIDI note number as a string. */
  voice: z.string(),
  velocity: createNumberSchema(VELOCITY_RANGE),
  ghost: z.boolean(),
  lengthInSteps: z.int().min(1).max(32).optional(),
  ratchetCount: createNumberSchema(RATCHET_COUNT_RANGE).int().optional(),
  probability: createNumberSchema(PROBABILITY_RANGE).optional(),
});

/** The fields as they are stored, without the checks between them. */
export const format1FieldsSchema = z.object({
  ...SHARED_BEAT_FIELDS,
  bars: z.literal([1, 2]),
  tracks: createListSchema(
    z.object({
      ...SHARED_TRACK_FIELDS,
      steps: createNoteListSchema(stepSchema),
    }),
    TRACK_KINDS.length,
  ),
  schemaVersion: z.literal(1),
});

type Format1Beat = z.infer<typeof format1FieldsSchema>;
type Format1Step = z.infer<typeof stepSchema>;

function isMidiNote(voice: string): boolean {
  const midiNote = clamp(Math.round(Number(voice)), MIDI_NOTE_RANGE);
  return !Number.isNaN(midiNote) && String(midiNote) === voice;
}

/** Describes why `voice` is invalid on a track of `kind`, or returns undefined. */
function getVoiceError(voice: string, kind: TrackKind): string | undefined {
  if (kind === 'drums') {
    return isDrumVoiceId(voice)
      ? undefined
      : `"${voice}" is not one of ${DRUM_VOICE_IDS.join(', ')}`;
  }
  return isMidiNote(voice)
    ? undefined
    : `"${voice}" is not a MIDI note from ${MIDI_NOTE_RANGE.min} to ${MIDI_NOTE_RANGE.max}`;
}

function checkTracks(beat: Format1Beat, context: z.RefinementCtx): void {
  const addIssue = createAddIssue(context);
  const stepCount = beat.bars * STEPS_PER_BAR;
  checkTrackKinds(beat.tracks, addIssue);
  beat.tracks.forEach(({ kind, steps }, trackIndex) => {
    const path = ['tracks', trackIndex, 'steps'];
    steps.forEach(({ index, voice }, position) => {
      if (index >= stepCount) {
        addIssue(
          [...path, position, 'index'],
          `Index ${index} must be below ${stepCount} when bars is ${beat.bars}`,
        );
      }
      const voiceError = getVoiceError(voice, kind);
      if (voiceError !== undefined) {
        addIssue([...path, position, 'voice'], voiceError);
      }
    });
    const stepKeys = steps.map(({ index, voice }) =>
      TRACK_PROPERTIES[kind].isMonophonic
        ? `index ${index}`
        : `index ${index}, voice "${voice}"`,
    );
    reportDuplicates(stepKeys, (key, position) =>
      addIssue([...path, position], `Duplicate step at ${key}`),
    );
  });
}

/** Format 1 ignored a drum's length and a pitched step's roll and chance. */
function convertStep(step: Format1Step): Note {
  const { voice, velocity, ghost, ratchetCount, probability } = step;
  const fields = { tick: step.index * TICKS_PER_STEP, velocity, ghost };
  const durationTicks = (step.lengthInSteps ?? 1) * TICKS_PER_STEP;
  return isDrumVoiceId(voice)
    ? { ...fields, voice, ratchetCount, probability }
    : { ...fields, midiNote: Number(voice), durationTicks };
}

function migrateBeat({ bars, tracks, ...fields }: Format1Beat): Beat {
  let section: Section = { id: 'A', bars, notes: {} };
  const migratedTracks = tracks.map(({ steps, ...track }) => {
    section = replaceNotes(section, track.kind, steps.map(convertStep));
    return track;
  });
  return {
    ...fields,
    tracks: migratedTracks,
    sections: [section],
    schemaVersion: SCHEMA_VERSION,
  };
}

/** Validates a format 1 beat, one loop of steps, and returns it as section A of the current format. */
export const format1Schema: z.ZodType<Beat> = format1FieldsSchema
  .superRefine(checkTracks, { when: ({ issues }) => issues.length === 0 })
  .transform(migrateBeat);
