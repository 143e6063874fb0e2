import { type Beat, getStepCount, type Step } from './beat';
import { isChokedBy, type Sound } from './chokes';
import { hashText } from './random';

/** A step with its defaults filled in and its choke relations resolved. */
export interface PatternNote extends Sound {
  step: Step;
  ratchetCount: number;
  probability: number;
  /** Infinity for a drum, which rings until its sample ends or it is choked. */
  lengthInSteps: number;
  /** Seeds the note's own random values. */
  voiceHash: number;
  /** Seeds the timing offset. The notes of a chord share it and move as one. */
  timingHash: number;
  /** The notes that choke this one, by step index; undefined when none does. */
  chokersByIndex: PatternNote[][] | undefined;
}

/** A beat indexed for playback. */
export interface Pattern {
  notesByIndex: PatternNote[][];
  humanize: boolean;
}

function groupByIndex(notes: PatternNote[], stepCount: number) {
  const groups = Array.from({ length: stepCount }, (): PatternNote[] => []);
  for (const note of notes) {
    groups[note.step.index]?.push(note);
  }
  return groups;
}

function createTrackNotes(beat: Beat, track: Beat['tracks'][number]) {
  const trackKind = track.kind;
  const isDrums = trackKind === 'drums';
  const stepsByVoice = new Map<string, Step[]>();
  for (const step of track.steps) {
    const steps = stepsByVoice.get(step.voice) ?? [];
    steps.push(step);
    stepsByVoice.set(step.voice, steps);
  }

  const voices = Array.from(stepsByVoice, ([voice, steps]) => {
    const voiceHash = hashText(`${trackKind}:${voice}`);
    const timingHash = isDrums ? voiceHash : hashText(trackKind);
    const notes = steps.map((step): PatternNote => ({
      trackKind,
      voice,
      step,
      ratchetCount: isDrums ? (step.ratchetCount ?? 1) : 1,
      probability: isDrums ? (step.probability ?? 100) : 100,
      lengthInSteps: isDrums ? Infinity : (step.lengthInSteps ?? 1),
      voiceHash,
      timingHash,
      chokersByIndex: undefined,
    }));
    return { trackKind, voice, notes };
  });

  for (const earlier of voices) {
    const chokers = voices
      .filter(later => isChokedBy(earlier, later, beat.kitId))
      .flatMap(later => later.notes);
    if (chokers.length > 0) {
      const chokersByIndex = groupByIndex(chokers, getStepCount(beat));
      for (const note of earlier.notes) {
        note.chokersByIndex = chokersByIndex;
      }
    }
  }
  return voices.flatMap(({ notes }) => notes);
}

/** Muted tracks are included, because mute acts on the mixer's gains. */
export function createPattern(beat: Beat): Pattern {
  const notes = beat.tracks.flatMap(track => createTrackNotes(beat, track));
  return {
    notesByIndex: groupByIndex(notes, getStepCount(beat)),
    humanize: beat.humanize,
  };
}
