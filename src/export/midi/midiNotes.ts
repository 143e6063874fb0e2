import type { MidiEvent } from 'midi-file';

import { getBusLevels } from '../../audio/mixLevels';
import { type Beat, getPadSound } from '../../core/beat';
import type { NoteEvent } from '../../core/events/noteEvents';
import { createTimeline, getTickPosition } from '../../core/events/timeline';
import { clamp } from '../../core/math';
import { VELOCITY_RANGE } from '../../core/notes';
import type { TrackKind } from '../../core/soundIds';
import type { Task } from '../../core/task';
import { TICKS_PER_STEP } from '../../core/ticks';
import type { Pass, Score } from '../score';
import { MIDI_CHANNELS, MIDI_DRUM_NOTES } from './generalMidi';

interface MidiNote {
  noteNumber: number;
  velocity: number;
  startTick: number;
  endTick: number;
}

/** Each glide is a note of its own. The values may lie outside MIDI's and the file's ranges. */
function convertNote(
  beat: Beat,
  { tickCount, loopFrameCount }: Score,
  pass: Pass,
  note: NoteEvent,
): MidiNote[] {
  const timeline = createTimeline(beat, 0, pass.startTick);
  const getTick = (timeSeconds: number) =>
    Math.round(getTickPosition(timeline, timeSeconds));
  if (note.trackKind === 'drums') {
    const startTick = getTick(note.timeSeconds);
    // All drums share a channel, so velocity carries each drum's own volume.
    const velocity = note.velocity * getBusLevels(beat, note.voice).gain;
    const pad = getPadSound(beat, note.voice);
    const noteNumber =
      MIDI_DRUM_NOTES[pad.kind === 'kit' ? pad.voice : note.voice];
    return [
      { noteNumber, velocity, startTick, endTick: startTick + TICKS_PER_STEP },
    ];
  }
  const pitches = [note, ...(note.glides ?? [])];
  return pitches.map(({ midiNote, velocity, timeSeconds }, index) => {
    const startTick = getTick(timeSeconds);
    const endTick = getTick(
      pitches[index + 1]?.timeSeconds ?? note.endTimeSeconds,
    );
    // A glide past the end of a loop is the note at its start.
    const shiftTicks =
      index > 0 && loopFrameCount && startTick >= tickCount ? tickCount : 0;
    return {
      noteNumber: midiNote,
      velocity,
      startTick: startTick - shiftTicks,
      endTick: endTick - shiftTicks,
    };
  });
}

/** MIDI cannot wrap, so a note that crosses the end of the file ends there. */
function fitNote(note: MidiNote, tickCount: number): MidiNote {
  const startTick = Math.min(note.startTick, tickCount - 1);
  return {
    ...note,
    velocity: clamp(Math.round(note.velocity), VELOCITY_RANGE),
    startTick,
    endTick: clamp(note.endTick, { min: startTick + 1, max: tickCount }),
  };
}

/** Reports one unit of work for each of the track's notes. */
async function groupByStartTick(
  beat: Beat,
  score: Score,
  kind: TrackKind,
  task: Task,
): Promise<Map<number, MidiNote[]>> {
  const notesByTick = new Map<number, MidiNote[]>();
  for (const pass of score.passes) {
    const notes = await score.listNotes(pass);
    for (const note of notes.filter(each => each.trackKind === kind)) {
      for (const midiNote of convertNote(beat, score, pass, note)) {
        const fitted = fitNote(midiNote, score.tickCount);
        const { startTick } = fitted;
        notesByTick.set(startTick, [
          ...(notesByTick.get(startTick) ?? []),
          fitted,
        ]);
      }
      await task.advance(1);
    }
  }
  return notesByTick;
}

/** A track's notes and its end. Notes of one pitch never overlap: a new one ends the one that is sounding. */
export async function createNoteMessages(
  beat: Beat,
  score: Score,
  kind: TrackKind,
  task: Task,
): Promise<MidiEvent[]> {
  const notesByTick = await groupByStartTick(beat, score, kind, task);
  const channel = MIDI_CHANNELS[kind];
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
  endNotesUntil(score.tickCount);
  events.push({ type: 'endOfTrack', deltaTime: score.tickCount - lastTick });
  return events;
}
