import { type MidiEvent, writeMidi } from 'midi-file';

import { getBusLevels, getTrackGain } from '../audio/mixLevels';
import { type Beat, getTickCount } from '../core/beat';
import { VELOCITY_RANGE } from '../core/notes';
import { convertVolumeToGain } from '../core/gain';
import { clamp } from '../core/math';
import { isInstrumentId, type TrackKind } from '../core/soundIds';
import { TICKS_PER_QUARTER_NOTE, TICKS_PER_STEP } from '../core/ticks';
import { getTrackName } from '../sounds/catalog';
import type { ExportEnvironment } from './exportEnvironment';
import { createExportNotes, type ExportNote } from './exportNotes';
import { type ExportRequest, listAudibleTracks } from './exportPlan';
import type { Task } from '../core/task';
import { MIDI_CHANNELS, MIDI_DRUM_NOTES, MIDI_PROGRAMS } from './generalMidi';

/** Hermes has it, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MICROSECONDS_PER_MINUTE = 60e6;
const VOLUME_CONTROLLER = 7;
const MAX_CONTROLLER_VALUE = 127;

interface MidiNote {
  noteNumber: number;
  velocity: number;
  startTick: number;
  endTick: number;
}

/** midi-file writes one byte a character, so text is passed as UTF-8 bytes. */
function createNameEvent(name: string): MidiEvent {
  const text = String.fromCharCode(...new TextEncoder().encode(name));
  return { type: 'trackName', deltaTime: 0, text };
}

function createTempoTrack(beat: Beat, tickCount: number): MidiEvent[] {
  return [
    createNameEvent(beat.name),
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
      microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / beat.bpm),
    },
    { type: 'endOfTrack', deltaTime: tickCount },
  ];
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
    const programNumber = MIDI_PROGRAMS[kind];
    events.push({ ...event, type: 'programChange', programNumber });
  }
  return events;
}

/** MIDI cannot wrap, so a note that crosses the end of the file ends there. */
function createMidiNote(
  beat: Beat,
  { event, loopIndex }: ExportNote,
  tickCount: number,
): MidiNote {
  const convertToTick = (timeSeconds: number) =>
    Math.round(
      loopIndex * getTickCount(beat.sections[0]) +
        ((timeSeconds * beat.bpm) / 60) * TICKS_PER_QUARTER_NOTE,
    );
  const isDrum = event.trackKind === 'drums';
  const startTick = Math.min(convertToTick(event.timeSeconds), tickCount - 1);
  const endTick = isDrum
    ? startTick + TICKS_PER_STEP
    : convertToTick(event.endTimeSeconds);
  // All drums share a channel, so velocity carries each drum's own volume.
  const gain = isDrum ? getBusLevels(beat, event.voice).gain : 1;
  return {
    noteNumber: isDrum ? MIDI_DRUM_NOTES[event.voice] : event.midiNote,
    velocity: clamp(Math.round(event.velocity * gain), VELOCITY_RANGE),
    startTick,
    endTick: clamp(endTick, { min: startTick + 1, max: tickCount }),
  };
}

/** The notes that start at each tick. */
async function groupByStartTick(
  beat: Beat,
  notes: ExportNote[],
  tickCount: number,
  task: Task,
): Promise<Map<number, MidiNote[]>> {
  const notesByTick = new Map<number, MidiNote[]>();
  for (const note of notes) {
    const midiNote = createMidiNote(beat, note, tickCount);
    const { startTick } = midiNote;
    notesByTick.set(startTick, [
      ...(notesByTick.get(startTick) ?? []),
      midiNote,
    ]);
    await task.advance(1);
  }
  return notesByTick;
}

/** Notes of one pitch never overlap: a new one ends the one that is sounding. */
async function createNoteMessages(
  notesByTick: Map<number, MidiNote[]>,
  channel: number,
  tickCount: number,
  task: Task,
): Promise<MidiEvent[]> {
  const events: MidiEvent[] = [];
  const soundingNotes = new Map<number, MidiNote>();
  let lastTick = 0;

  function addEvent(type: 'noteOn' | 'noteOff', note: MidiNote, tick: number) {
    const { noteNumber } = note;
    const velocity = type === 'noteOn' ? note.velocity : 0;
    const deltaTime = tick - lastTick;
    events.push({ type, deltaTime, channel, noteNumber, velocity });
    lastTick = tick;
  }

  function endNotesUntil(tick: number): void {
    const endedNotes = [...soundingNotes.values()]
      .filter(note => note.endTick <= tick)
      .sort((a, b) => a.endTick - b.endTick);
    for (const note of endedNotes) {
      addEvent('noteOff', note, note.endTick);
      soundingNotes.delete(note.noteNumber);
    }
  }

  for (const tick of Uint32Array.from(notesByTick.keys()).sort()) {
    endNotesUntil(tick);
    for (const note of notesByTick.get(tick)!) {
      if (soundingNotes.has(note.noteNumber)) {
        addEvent('noteOff', note, tick);
      }
      addEvent('noteOn', note, tick);
      soundingNotes.set(note.noteNumber, note);
    }
    await task.advance();
  }
  endNotesUntil(tickCount);
  events.push({ type: 'endOfTrack', deltaTime: tickCount - lastTick });
  return events;
}

/** Writes a type 1 file: a tempo track, then one track for each audible track. */
export async function exportMidi(
  request: ExportRequest,
  { task, openFile }: ExportEnvironment,
): Promise<void> {
  const { beat, loops } = request;
  const tickCount = loops * getTickCount(beat.sections[0]);
  const notes = await createExportNotes(request, loops, task);
  task.setTotalWork(notes.length);

  const tracks = [createTempoTrack(beat, tickCount)];
  for (const kind of listAudibleTracks(beat)) {
    const trackNotes = notes.filter(({ event }) => event.trackKind === kind);
    const messages = await createNoteMessages(
      await groupByStartTick(beat, trackNotes, tickCount, task),
      MIDI_CHANNELS[kind],
      tickCount,
      task,
    );
    tracks.push(createSetupEvents(beat, kind).concat(messages));
  }
  const bytes = writeMidi({
    header: {
      format: 1,
      numTracks: tracks.length,
      ticksPerBeat: TICKS_PER_QUARTER_NOTE,
    },
    tracks,
  });
  await openFile(0)(new Uint8Array(bytes));
}
