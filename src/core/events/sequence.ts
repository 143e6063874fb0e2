import { type Beat, findSection, findTrack, type Section } from '../beat';
import { listChokers } from './chokes';
import { wrap } from '../math';
import { getPlayedBar, type PlayOrder } from './playOrder';
import { type BarHits, getBarHits, type SectionHit } from './sectionHits';
import { type DrumSound, getLaneKey, type Sound } from '../sound';
import { DRUM_VOICE_IDS, type DrumVoiceId, type TrackKind } from '../soundIds';
import { TICKS_PER_BAR } from '../ticks';
import { createTimeline, type Timeline } from './timeline';

export interface SequenceOptions {
  order: PlayOrder;
  /** Humanize and probability are functions of this integer and the hit. */
  seed: number;
  /** By default, tick 0 falls at 0 s. */
  timeline?: Timeline;
  /**
   * For a file that loops: its length. Random values repeat after it, so a note
   * that rings past the end is choked by, or glides into, the file's first hit.
   */
  periodTicks?: number;
  /** One bar of the held pads' repeats. It plays in place of the drums that a part switches off. */
  repeatSection?: Section;
}

/** Everything that decides which hits play, and when. */
export interface Sequence extends SequenceOptions {
  beat: Beat;
  timeline: Timeline;
  /** The lanes whose hits end a hit of `sound`. A muted drum ends none. */
  getChokingLaneKeys(sound: Sound): readonly string[];
  /**
   * Undefined when nothing plays in that bar, or the track has no notes in its
   * section. Events read the sections and the order only through this.
   */
  findTrackBar(kind: TrackKind, absoluteBar: number): TrackBar | undefined;
}

/** One track in one absolute bar. */
export interface TrackBar {
  hits: BarHits;
  /** The absolute tick at which this pass of the section starts. */
  sectionStartTick: number;
  /** By the track's mute or by the part's switch. */
  isMuted: boolean;
}

/** A hit on one pass of its section. */
export interface HitOccurrence {
  hit: SectionHit;
  bar: TrackBar;
}

export function isDrumMuted(beat: Beat, voice: DrumVoiceId): boolean {
  return findTrack(beat, 'drums')?.voiceMixes?.[voice]?.muted ?? false;
}

/** By its track's mute or its drum's own. */
export function isSoundMuted(beat: Beat, sound: Sound): boolean {
  return (
    (findTrack(beat, sound.trackKind)?.muted ?? false) ||
    (sound.trackKind === 'drums' && isDrumMuted(beat, sound.voice))
  );
}

function findTrackBar(
  beat: Beat,
  { order, periodTicks, repeatSection }: SequenceOptions,
  kind: TrackKind,
  absoluteBar: number,
): TrackBar | undefined {
  const playedBar = getPlayedBar(
    order,
    periodTicks ? wrap(absoluteBar, periodTicks / TICKS_PER_BAR) : absoluteBar,
  );
  if (playedBar === undefined) {
    return undefined;
  }
  const isSwitchedOff = playedBar.song?.part.mutedTracks?.includes(kind);
  const repeats = isSwitchedOff && kind === 'drums' ? repeatSection : undefined;
  const section = repeats ?? findSection(beat, playedBar.sectionId);
  const barIndex = repeats ? 0 : playedBar.barIndex;
  const hits = section && getBarHits(section, kind, barIndex);
  return (
    hits && {
      hits,
      sectionStartTick: (absoluteBar - barIndex) * TICKS_PER_BAR,
      isMuted: Boolean(
        findTrack(beat, kind)?.muted || (isSwitchedOff && !repeats),
      ),
    }
  );
}

export function createSequence(beat: Beat, options: SequenceOptions): Sequence {
  const audibleDrums = DRUM_VOICE_IDS.filter(
    voice => !isDrumMuted(beat, voice),
  ).map((voice): DrumSound => ({ trackKind: 'drums', voice }));
  const laneKeysByVoice: Partial<Record<DrumVoiceId, string[]>> = {};
  return {
    ...options,
    beat,
    timeline: options.timeline ?? createTimeline(beat),
    getChokingLaneKeys: sound =>
      sound.trackKind === 'drums'
        ? (laneKeysByVoice[sound.voice] ??= listChokers(
            sound,
            audibleDrums,
            beat,
          ).map(getLaneKey))
        : [getLaneKey(sound)],
    findTrackBar: (kind, absoluteBar) =>
      findTrackBar(beat, options, kind, absoluteBar),
  };
}

/** The hit's absolute tick, without swing. */
export function getAbsoluteTick({ hit, bar }: HitOccurrence): number {
  return bar.sectionStartTick + hit.position;
}
