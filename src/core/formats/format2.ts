import { z } from 'zod';

import {
  BAR_COUNTS,
  type Beat,
  ECHO_TICKS,
  EFFECT_AMOUNT_RANGE,
  findSection,
  getNotes,
  getTickCount,
  getTrackDefaults,
  MAX_NAME_LENGTH,
  MAX_PART_NAME_LENGTH,
  PAN_RANGE,
  QUANTIZE_RANGE,
  REPEAT_COUNT_RANGE,
  REVERB_SIZES,
  SCHEMA_VERSION,
  type Section,
  SECTION_IDS,
  TONE_RANGE,
  type Track,
  VARIATION_KINDS,
} from '../beat';
import { updateBeat } from '../edits/beatEdits';
import { omitDefaults } from '../defaults';
import { findExceededLimit, LIMIT_MESSAGES, MAX_PART_COUNT } from '../limits';
import { replaceNotes } from '../edits/noteEdits';
import {
  DURATION_TICKS_RANGE,
  getNoteSound,
  getVoiceOrPitch,
  MIDI_NOTE_RANGE,
  type Note,
  OFFSET_TICKS_RANGE,
  PROBABILITY_RANGE,
  RATCHET_COUNT_RANGE,
  VELOCITY_RANGE,
} from '../notes';
import { getParts, hasSong } from '../song';
import { getLaneKey } from '../sound';
import { DRUM_VOICE_IDS, KIT_IDS, PRESET_IDS, TRACK_KINDS } from '../soundIds';
import { TICK_RESOLUTION } from '../ticks';
import { addMissingTracks } from '../edits/trackEdits';
import {
  type AddIssue,
  checkTrackKinds,
  createAddIssue,
  createListSchema,
  createNoteListSchema,
  createNumberSchema,
  createTextSchema,
  reportDuplicates,
  SHARED_BEAT_FIELDS,
  SHARED_TRACK_FIELDS,
} from './sharedFields';

const MISSING_SECTIONS_MESSAGE =
  'Missing. A beat with tracks[].steps in place of sections has schemaVersion 1';

const NOTE_FIELDS = {
  tick: z.int().min(0).multipleOf(TICK_RESOLUTION),
  velocity: createNumberSchema(VELOCITY_RANGE),
  ghost: z.boolean().optional(),
  durationTicks: z.int().min(1).max(DURATION_TICKS_RANGE.max).optional(),
  offsetTicks: createNumberSchema(OFFSET_TICKS_RANGE).optional(),
};

const drumNotesSchema = createNoteListSchema(
  z.object({
    ...NOTE_FIELDS,
    voice: z.enum(DRUM_VOICE_IDS),
    ratchetCount: createNumberSchema(RATCHET_COUNT_RANGE).int().optional(),
    probability: createNumberSchema(PROBABILITY_RANGE).optional(),
  }),
);

const pitchedNotesSchema = createNoteListSchema(
  z.object({
    ...NOTE_FIELDS,
    midiNote: createNumberSchema(MIDI_NOTE_RANGE).int(),
    glide: z.boolean().optional(),
  }),
);

const sectionSchema = z.object({
  id: z.enum(SECTION_IDS),
  bars: z.literal(BAR_COUNTS),
  // Strict, so that the notes of a misspelled track are not dropped silently.
  notes: z.strictObject({
    drums: drumNotesSchema.optional(),
    bass: pitchedNotesSchema.optional(),
    synth: pitchedNotesSchema.optional(),
    epiano: pitchedNotesSchema.optional(),
  }),
  variation: z
    .object({ sourceId: z.enum(SECTION_IDS), kind: z.enum(VARIATION_KINDS) })
    .optional(),
});

const padSoundSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('kit'),
    kitId: z.enum(KIT_IDS),
    voice: z.enum(DRUM_VOICE_IDS),
  }),
  z
    .object({
      kind: z.literal('sample'),
      sampleId: z.hash('sha256').lowercase(),
      label: createTextSchema(MAX_NAME_LENGTH),
      startFrame: z.int().min(0).optional(),
      endFrame: z.int().min(1).optional(),
      reversed: z.boolean().optional(),
      chokeGroup: z.int().optional(),
    })
    .refine(
      ({ startFrame = 0, endFrame = Infinity }) => startFrame < endFrame,
      'startFrame must be below endFrame',
    ),
]);

const effectAmountSchema = createNumberSchema(EFFECT_AMOUNT_RANGE).optional();

const trackSchema = z.object({
  ...SHARED_TRACK_FIELDS,
  presetId: z.enum(Object.values(PRESET_IDS).flat()).optional(),
  pan: createNumberSchema(PAN_RANGE).optional(),
  tone: createNumberSchema(TONE_RANGE).optional(),
  reverb: effectAmountSchema,
  echo: effectAmountSchema,
  duck: effectAmountSchema,
  padSounds: z.partialRecord(z.enum(DRUM_VOICE_IDS), padSoundSchema).optional(),
});

const partSchema = z.object({
  sectionId: z.enum(SECTION_IDS),
  repeatCount: createNumberSchema(REPEAT_COUNT_RANGE).int(),
  name: createTextSchema(MAX_PART_NAME_LENGTH).optional(),
  mutedTracks: z.array(z.enum(TRACK_KINDS)).optional(),
});

function checkPreset(
  { kind, presetId }: Track,
  index: number,
  addIssue: AddIssue,
) {
  const presetIds: readonly string[] = kind === 'drums' ? [] : PRESET_IDS[kind];
  if (presetId !== undefined && !presetIds.includes(presetId)) {
    addIssue(
      ['tracks', index, 'presetId'],
      `"${presetId}" is not a preset of the ${kind} track`,
    );
  }
}

function checkNotes(
  section: Section,
  sectionIndex: number,
  addIssue: AddIssue,
) {
  const tickCount = getTickCount(section);
  for (const kind of TRACK_KINDS) {
    const path = ['sections', sectionIndex, 'notes', kind];
    const getNoteLaneKey = (note: Note) => getLaneKey(getNoteSound(kind, note));
    const ticksByLane: Record<string, Set<number>> = {};
    // The same sets, so that a lane key is built once for each sound.
    const ticksBySound: Record<string, Set<number>> = {};
    getNotes(section, kind).forEach((note, index) => {
      const { tick } = note;
      if (tick >= tickCount) {
        addIssue(
          [...path, index, 'tick'],
          `Tick ${tick} must be below ${tickCount} when bars is ${section.bars}`,
        );
      }
      const laneTicks =
        (ticksBySound[getVoiceOrPitch(note)] ??=
        ticksByLane[getNoteLaneKey(note)] ??=
          new Set());
      if (laneTicks.has(tick)) {
        addIssue(
          [...path, index],
          `Duplicate note at tick ${tick} of ${getNoteLaneKey(note)}`,
        );
      }
      laneTicks.add(tick);
    });
  }
}

function checkBeat(beat: Beat, context: z.RefinementCtx): void {
  const addIssue = createAddIssue(context);
  const limit = findExceededLimit(beat);
  if (limit !== undefined) {
    addIssue(
      [limit === 'notes' ? 'sections' : 'arrangement'],
      LIMIT_MESSAGES[limit],
    );
    return;
  }
  checkTrackKinds(beat.tracks, addIssue);
  beat.tracks.forEach((track, index) => checkPreset(track, index, addIssue));
  reportDuplicates(
    beat.sections.map(section => section.id),
    (id, index) =>
      addIssue(['sections', index, 'id'], `Duplicate section "${id}"`),
  );
  beat.sections.forEach((section, index) =>
    checkNotes(section, index, addIssue),
  );
  getParts(beat).forEach(({ sectionId }, index) => {
    if (findSection(beat, sectionId) === undefined) {
      addIssue(
        ['arrangement', index, 'sectionId'],
        `No section has the id "${sectionId}"`,
      );
    }
  });
}

/** Removes the defaults and empty lists that a file may spell out. */
function normalizeBeat(beat: Beat): Beat {
  const sections = beat.sections.map(section =>
    TRACK_KINDS.reduce(
      (result, kind) => replaceNotes(result, kind, getNotes(section, kind)),
      section,
    ),
  );
  const parts = getParts(beat).map(part =>
    omitDefaults({
      ...part,
      mutedTracks: part.mutedTracks?.length ? part.mutedTracks : undefined,
    }),
  );
  return addMissingTracks(
    updateBeat(beat, {
      tracks: beat.tracks.map(track =>
        omitDefaults(track, getTrackDefaults(track.kind)),
      ),
      sections: sections as Beat['sections'],
      arrangement: hasSong(beat) ? parts : undefined,
    }),
  );
}

/** The fields as they are stored, without the checks between them. */
export const format2FieldsSchema = z.object({
  ...SHARED_BEAT_FIELDS,
  tracks: createListSchema(trackSchema, TRACK_KINDS.length),
  sections: z
    .array(z.any(), {
      error: ({ input }) =>
        input === undefined ? MISSING_SECTIONS_MESSAGE : undefined,
    })
    .min(1, { abort: true })
    .max(SECTION_IDS.length, { abort: true })
    .pipe(z.array(sectionSchema))
    .transform(sections => sections as Beat['sections']),
  arrangement: createListSchema(
    partSchema,
    MAX_PART_COUNT,
    LIMIT_MESSAGES.parts,
  ).optional(),
  quantizeStrength: createNumberSchema(QUANTIZE_RANGE).optional(),
  reverbSize: z.enum(REVERB_SIZES).optional(),
  echoTicks: z.literal(ECHO_TICKS).optional(),
  vinyl: effectAmountSchema,
  schemaVersion: z.literal(SCHEMA_VERSION),
});

export const format2Schema: z.ZodType<Beat> = format2FieldsSchema
  .superRefine(checkBeat, { when: ({ issues }) => issues.length === 0 })
  .transform(normalizeBeat);
