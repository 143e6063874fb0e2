import { z } from 'zod';

import {
  BPM_RANGE,
  DRUM_VOLUME_RANGE,
  MAX_NAME_LENGTH,
  PAN_RANGE,
  SWING_RANGE,
  TUNE_RANGE,
  VOLUME_RANGE,
} from '../beat';
import { LIMIT_MESSAGES, MAX_NOTE_COUNT } from '../limits';
import type { Range } from '../math';
import { SCALE_IDS, SEMITONES_PER_OCTAVE } from '../harmony/scales';
import { DRUM_VOICE_IDS, KIT_IDS, TRACK_KINDS } from '../soundIds';

export function createNumberSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .min(1)
    .refine(
      text => [...text].length <= maxLength,
      `Too long: expected at most ${maxLength} code points`,
    );
}

/** Checks the length first, so that an oversized list is refused without reading it. */
export function createListSchema<Item extends z.ZodType>(
  item: Item,
  maxLength: number,
  message?: string,
) {
  return z
    .array(z.any())
    .max(maxLength, { error: message, abort: true })
    .pipe(z.array(item));
}

/** Compiled, because a beat's thousands of notes take most of the time to read it. */
export function createNoteListSchema<Item extends z.ZodType>(note: Item) {
  return z.compile(
    createListSchema(note, MAX_NOTE_COUNT, LIMIT_MESSAGES.notes),
  );
}

export type AddIssue = (path: PropertyKey[], message: string) => void;

export function createAddIssue(context: z.RefinementCtx): AddIssue {
  return (path, message) => context.addIssue({ code: 'custom', path, message });
}

/** Reports each key that an earlier one equals. */
export function reportDuplicates(
  keys: readonly string[],
  report: (key: string, index: number) => void,
): void {
  const seenKeys = new Set<string>();
  keys.forEach((key, index) => {
    if (seenKeys.has(key)) {
      report(key, index);
    }
    seenKeys.add(key);
  });
}

export function checkTrackKinds(
  tracks: readonly { kind: string }[],
  addIssue: AddIssue,
): void {
  reportDuplicates(
    tracks.map(track => track.kind),
    (kind, index) =>
      addIssue(['tracks', index, 'kind'], `Duplicate track of kind "${kind}"`),
  );
}

/** Also takes a space for the `T` and an offset without its colon, as many programs write them. */
const timestampSchema = z
  .string()
  .overwrite(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true }));

const voiceMixSchema = z.object({
  volume: createNumberSchema(DRUM_VOLUME_RANGE),
  muted: z.boolean(),
  pan: createNumberSchema(PAN_RANGE),
  tuneSemitones: createNumberSchema(TUNE_RANGE),
});

export const SHARED_TRACK_FIELDS = {
  id: z.string(),
  kind: z.enum(TRACK_KINDS),
  volume: createNumberSchema(VOLUME_RANGE),
  muted: z.boolean(),
  voiceMixes: z
    .partialRecord(z.enum(DRUM_VOICE_IDS), voiceMixSchema.partial())
    .optional(),
};

export const SHARED_BEAT_FIELDS = {
  id: z.string().min(1),
  name: createTextSchema(MAX_NAME_LENGTH),
  bpm: createNumberSchema(BPM_RANGE),
  swing: createNumberSchema(SWING_RANGE),
  humanize: z.boolean(),
  kitId: z.enum(KIT_IDS),
  masterVolume: createNumberSchema(VOLUME_RANGE),
  scaleLock: z
    .object({
      root: z.int().min(0).lt(SEMITONES_PER_OCTAVE),
      scale: z.enum(SCALE_IDS),
    })
    .optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};
