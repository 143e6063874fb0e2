import { LAPSED_PRO_BEAT } from '../../../dev/sampleBeats';
import { type Beat, type BeatEdit, createBeat } from '../../core/beat';
import {
  setBars,
  setBpm,
  setHumanize,
  setKit,
  setMasterVolume,
  setScaleLock,
  setSwing,
} from '../../core/beatEdits';
import { INSTRUMENT_IDS, KIT_IDS } from '../../core/soundIds';
import { clearRow, cycleCell, updateCell } from '../../core/stepEdits';
import {
  addTrack,
  clearTrack,
  removeTrack,
  setTrackMuted,
  setTrackVolume,
  updateVoiceMix,
} from '../../core/trackEdits';
import {
  canAddBeat,
  isInstrumentLocked,
  isKitLocked,
  isProRequired,
} from '../gating';

const NEW_BEAT = createBeat({ id: 'new', name: 'Beat 1', createdAt: '' });
const KICK = { row: { trackKind: 'drums', voice: 'kick' }, index: 0 } as const;
const CHORD = { row: { trackKind: 'epiano' }, index: 0 } as const;
const BASS = { row: { trackKind: 'bass' }, index: 0 } as const;

function isEditGated(before: Beat, edit: BeatEdit): boolean {
  return isProRequired({ before, after: edit(before), origin: 'edit' });
}

it('leaves only the Core kit and the Bass free', () => {
  expect(KIT_IDS.filter(id => !isKitLocked(id, false))).toEqual(['core']);
  expect(INSTRUMENT_IDS.filter(id => !isInstrumentLocked(id, false))).toEqual([
    'bass',
  ]);
});

it('locks no sound with Pro', () => {
  expect(KIT_IDS.filter(id => isKitLocked(id, true))).toEqual([]);
  expect(INSTRUMENT_IDS.filter(id => isInstrumentLocked(id, true))).toEqual([]);
});

it.each([
  [2, false, true],
  [3, false, false],
  [7, false, false],
  [500, true, true],
])('with %d beats and isPro %s, canAddBeat is %s', (count, isPro, expected) => {
  expect(canAddBeat(count, isPro)).toBe(expected);
});

describe('a new beat', () => {
  it.each<[string, BeatEdit, boolean]>([
    ['choosing the Trap kit', beat => setKit(beat, 'trap'), true],
    ['adding a Synth row', beat => addTrack(beat, 'synth'), true],
    ['adding an E-Piano note', beat => cycleCell(beat, CHORD), true],
    ['adding a kick', beat => cycleCell(beat, KICK), false],
    ['adding a Bass note', beat => cycleCell(beat, BASS), false],
    ['going to two bars', beat => setBars(beat, 2), false],
  ])('%s', (_name, edit, expected) => {
    expect(isEditGated(NEW_BEAT, edit)).toBe(expected);
  });
});

describe('a beat with Trap drums and E-Piano', () => {
  it.each<[string, BeatEdit]>([
    ['cycling a drum step', beat => cycleCell(beat, KICK)],
    ['changing a velocity', beat => updateCell(beat, KICK, { velocity: 1 })],
    ['resizing a note', beat => updateCell(beat, CHORD, { lengthInSteps: 2 })],
    ['clearing a drum row', beat => clearRow(beat, KICK.row)],
    ['clearing the E-Piano', beat => clearTrack(beat, 'epiano')],
    ['removing the E-Piano', beat => removeTrack(beat, 'epiano')],
    ['changing the bar count', beat => setBars(beat, 1)],
    ['muting one drum', beat => updateVoiceMix(beat, 'kick', { muted: true })],
    ['panning one drum', beat => updateVoiceMix(beat, 'kick', { pan: 50 })],
    ['choosing another Pro kit', beat => setKit(beat, 'lofi')],
    [
      'replacing the drums and choosing Core in one edit',
      beat => setKit(clearTrack(beat, 'drums'), 'core'),
    ],
  ])('requires Pro for %s', (_name, edit) => {
    expect(isEditGated(LAPSED_PRO_BEAT, edit)).toBe(true);
  });

  it.each<[string, BeatEdit]>([
    ['the drums’ volume', beat => setTrackVolume(beat, 'drums', 10)],
    ['muting the E-Piano', beat => setTrackMuted(beat, 'epiano', true)],
    ['the master volume', beat => setMasterVolume(beat, 10)],
    ['the tempo', beat => setBpm(beat, 90)],
    ['swing', beat => setSwing(beat, 50)],
    ['humanize', beat => setHumanize(beat, true)],
    ['a scale lock', beat => setScaleLock(beat, { root: 0, scale: 'major' })],
    ['editing the Bass', beat => cycleCell(beat, BASS)],
    ['removing the Bass', beat => removeTrack(beat, 'bass')],
    ['choosing the Core kit', beat => setKit(beat, 'core')],
  ])('allows %s', (_name, edit) => {
    expect(isEditGated(LAPSED_PRO_BEAT, edit)).toBe(false);
  });

  it('requires Pro for the bar count even when the locked track is empty', () => {
    const beat = addTrack(NEW_BEAT, 'synth');

    expect(isEditGated(beat, before => setBars(before, 2))).toBe(true);
  });

  it.each([
    ['core', 'history', false],
    ['core', 'edit', true],
    ['lofi', 'history', true],
  ] as const)(
    'for a change from %s to Trap by %s, isProRequired is %s',
    (kitId, origin, expected) => {
      const before = setKit(LAPSED_PRO_BEAT, kitId);

      expect(isProRequired({ before, after: LAPSED_PRO_BEAT, origin })).toBe(
        expected,
      );
    },
  );
});
