import { concatBytes } from '@noble/hashes/utils.js';
import { type MidiEvent, writeMidi } from 'midi-file';

import { getTrackGain } from '../../audio/mixLevels';
import { type Beat, getPresetId, getTickCount } from '../../core/beat';
import { convertVolumeToGain } from '../../core/gain';
import { getPartTitle } from '../../core/song';
import {
  isInstrumentId,
  TRACK_KINDS,
  type TrackKind,
} from '../../core/soundIds';
import type { Task } from '../../core/task';
import { TICKS_PER_QUARTER_NOTE } from '../../core/ticks';
import { getTrackName } from '../../sounds/catalog';
import {
  type ExportPlan,
  listAudibleSounds,
  listExportParts,
  SilentExportError,
} from '../exportPlan';
import type { Score } from '../score';
import { MIDI_CHANNELS, MIDI_PROGRAMS } from './generalMidi';
import { createNoteMessages } from './midiNotes';

/** Hermes has it, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MICROSECONDS_PER_MINUTE = 60e6;
const VOLUME_CONTROLLER = 7;
const MAX_CONTROLLER_VALUE = 127;

const FILE_HEADER_BYTE_COUNT = 14;
const TRACK_HEADER_BYTE_COUNT = 8;
const EVENTS_PER_SLICE = 256;

type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** midi-file writes one byte a character, so text is passed as UTF-8 bytes. */
function encodeText(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text));
}

function createNameEvent(name: string): MidiEvent {
  return { type: 'trackName', deltaTime: 0, text: encodeText(name) };
}

/** The name, meter and tempo, and a marker at the start of each part of a song. */
function createTempoTrack(plan: ExportPlan): MidiEvent[] {
  const events: MidiEvent[] = [
    createNameEvent(plan.beat.name),
    {
      type: 'timeSignature',
      deltaTime: 0,
      numerator: 4,
      denominator: 4,
      metronome: 24,
      thirtyseconds: 8,
    },
    {
      type: 'setTempo',
      deltaTime: 0,
      microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / plan.beat.bpm),
    },
  ];
  let deltaTime = 0;
  for (const part of listExportParts(plan)) {
    if (plan.source === 'song') {
      const text = encodeText(getPartTitle(part));
      events.push({ type: 'marker', deltaTime, text });
    }
    deltaTime = part.repeatCount * getTickCount(part.section);
  }
  return [...events, { type: 'endOfTrack', deltaTime }];
}

function createSetupEvents(beat: Beat, kind: TrackKind): MidiEvent[] {
  const event = { deltaTime: 0, channel: MIDI_CHANNELS[kind] };
  const gain =
    getTrackGain(beat, kind) * convertVolumeToGain(beat.masterVolume);
  const events: MidiEvent[] = [
    createNameEvent(getTrackName(kind)),
    {
      ...event,
      type: 'controller',
      controllerType: VOLUME_CONTROLLER,
      // General MIDI squares this value, as the mixer squares a volume.
      value: Math.round(Math.sqrt(gain) * MAX_CONTROLLER_VALUE),
    },
  ];
  if (isInstrumentId(kind)) {
    const programNumber = MIDI_PROGRAMS[getPresetId(beat, kind)];
    events.push({ ...event, type: 'programChange', programNumber });
  }
  return events;
}

/** A type 1 file. */
function encodeFile(tracks: MidiEvent[][]): Uint8Array {
  const header = {
    format: 1,
    numTracks: tracks.length,
    ticksPerBeat: TICKS_PER_QUARTER_NOTE,
  } as const;
  return new Uint8Array(writeMidi({ header, tracks }));
}

/** midi-file takes quadratic time and cannot yield, so it encodes a long track in slices. */
async function encodeTrack(
  events: MidiEvent[],
  task: Task,
): Promise<Uint8Array> {
  const slices: Uint8Array[] = [];
  for (let index = 0; index < events.length; index += EVENTS_PER_SLICE) {
    const file = encodeFile([events.slice(index, index + EVENTS_PER_SLICE)]);
    slices.push(
      file.subarray(FILE_HEADER_BYTE_COUNT + TRACK_HEADER_BYTE_COUNT),
    );
    await task.advance();
  }
  const track = concatBytes(
    encodeFile([[]]).subarray(FILE_HEADER_BYTE_COUNT),
    ...slices,
  );
  new DataView(track.buffer).setUint32(
    4,
    track.length - TRACK_HEADER_BYTE_COUNT,
  );
  return track;
}

/** Writes a tempo track, then one track for each audible track. */
export async function exportMidi(
  plan: ExportPlan,
  score: Score,
  task: Task,
  appendBytes: AppendBytes,
): Promise<void> {
  const { beat } = plan;
  const sounds = listAudibleSounds(plan);
  const kinds = TRACK_KINDS.filter(kind =>
    sounds.some(sound => sound.trackKind === kind),
  );
  let noteCount = 0;
  for (const pass of score.passes) {
    noteCount += (await score.listNotes(pass)).length;
  }
  if (noteCount === 0) {
    throw new SilentExportError();
  }
  task.setTotalWork(noteCount);

  const emptyTracks = [[], ...kinds.map(() => [])];
  await appendBytes(
    encodeFile(emptyTracks).subarray(0, FILE_HEADER_BYTE_COUNT),
  );
  await appendBytes(await encodeTrack(createTempoTrack(plan), task));
  for (const kind of kinds) {
    const messages = await createNoteMessages(beat, score, kind, task);
    const events = createSetupEvents(beat, kind).concat(messages);
    await appendBytes(await encodeTrack(events, task));
  }
}
