import { LAPSED_PRO_BEAT } from '../../../dev/sampleBeats';
import { addPart, togglePartTrack } from '../../core/edits/arrangementEdits';
import { type Beat, type BeatEdit, createBeat } from '../../core/beat';
import {
  setBpm,
  setHumanize,
  setKit,
  setMasterVolume,
  setScaleLock,
  setSwing,
} from '../../core/edits/beatEdits';
import { cycleCell, editCell, getCell } from '../../core/edits/cellEdits';
import { clearTrack } from '../../core/edits/noteEdits';
import { setPadSound } from '../../core/edits/padSounds';
import { clearRow } from '../../core/edits/rowEdits';
import {
  deleteSection,
  putSection,
  setSectionBars,
} from '../../core/edits/sectionEdits';
import { INSTRUMENT_IDS, KIT_IDS } from '../../core/soundIds';
import {
  addTrack,
  removeTrack,
  setPreset,
  setTrackMuted,
  setTrackVolume,
  updateVoiceMix,
} from '../../core/edits/trackEdits';
import {
  canAddBeat,
  isInstrumentLocked,
  isKitLocked,
  isProRequired,
} from '../gating';

const NEW_BEAT = createBeat({ id: 'new', name: 'Beat 1', createdAt: '' });
const KICK = getCell('A', { trackKind: 'drums', voice: 'kick' }, 0);
const CHORD = getCell('A', { trackKind: 'epiano' }, 0);
const BASS = getCell('A', { trackKind: 'bass' }, 0);
const TRAP_PAD = { kind: 'kit', kitId: 'trap', voice: 'snare' } as const;

const copySection = (beat: Beat) =>
  putSection(beat, { ...beat.sections[0], id: 'H' });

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
    ['choosing the 808 preset', beat => setPreset(beat, 'bass', '808'), true],
    ['borrowing a Trap pad', beat => setPadSound(beat, 'rim', TRAP_PAD), true],
    ['adding a section', copySection, false],
    ['adding a kick', beat => cycleCell(beat, KICK), false],
    ['adding a Bass note', beat => cycleCell(beat, BASS), false],
    ['going to two bars', beat => setSectionBars(beat, 'A', 2), false],
  ])('%s', (_name, edit, expected) => {
    expect(isEditGated(NEW_BEAT, edit)).toBe(expected);
  });
});

describe('a beat with Trap drums and E-Piano', () => {
  it.each<[string, BeatEdit]>([
    ['cycling a drum step', beat => cycleCell(beat, KICK)],
    ['changing a velocity', beat => editCell(beat, KICK, { velocity: 1 })],
    ['resizing a note', beat => editCell(beat, CHORD, { durationTicks: 480 })],
    ['clearing a drum row', beat => clearRow(beat, 'A', KICK.row)],
    ['clearing the E-Piano', beat => clearTrack(beat, 'A', 'epiano')],
    ['removing the E-Piano', beat => removeTrack(beat, 'epiano')],
    ['changing the bar count', beat => setSectionBars(beat, 'A', 1)],
    ['copying a section', copySection],
    ['muting one drum', beat => updateVoiceMix(beat, 'kick', { muted: true })],
    ['panning one drum', beat => updateVoiceMix(beat, 'kick', { pan: 50 })],
    ['choosing another Pro kit', beat => setKit(beat, 'lofi')],
    [
      'replacing the drums and choosing Core in one edit',
      beat => setKit(clearTrack(beat, 'A', 'drums'), 'core'),
    ],
  ])('requires Pro for %s', (_name, edit) => {
    expect(isEditGated(LAPSED_PRO_BEAT, edit)).toBe(true);
  });

  it.each<[string, BeatEdit]>([
    ['the drums’ volume', beat => setTrackVolume(beat, 'drums', 10)],
    ['muting the E-Piano', beat => setTrackMuted(beat, 'epiano', true)],
    ['the master volume', beat => setMasterVolume(beat, 10)],
    ['the tempo', beat => setBpm(beat, 90)],
    ['adding a part', beat => addPart(beat, 'A')],
    [
      "a part's switch",
      beat => togglePartTrack(addPart(beat, 'A'), 0, 'drums'),
    ],
    ['swing', beat => setSwing(beat, 50)],
    ['humanize', beat => setHumanize(beat, true)],
    ['a scale lock', beat => setScaleLock(beat, { root: 0, scale: 'major' })],
    ['editing the Bass', beat => cycleCell(beat, BASS)],
    ['removing the Bass', beat => removeTrack(beat, 'bass')],
    ['choosing the Core kit', beat => setKit(beat, 'core')],
  ])('allows %s', (_name, edit) => {
    expect(isEditGated(LAPSED_PRO_BEAT, edit)).toBe(false);
  });

  it('requires Pro for deleting a section', () => {
    expect(
      isEditGated(copySection(LAPSED_PRO_BEAT), beat =>
        deleteSection(beat, 'H'),
      ),
    ).toBe(true);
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

describe('an empty Synth row', () => {
  const beat = addTrack(NEW_BEAT, 'synth');

  it('does not lock the length', () => {
    expect(isEditGated(beat, before => setSectionBars(before, 'A', 2))).toBe(
      false,
    );
  });

  it('can be removed', () => {
    expect(isEditGated(beat, before => removeTrack(before, 'synth'))).toBe(
      false,
    );
  });
});

describe.each<[string, Beat, BeatEdit]>([
  [
    'the 808 preset',
    setPreset(cycleCell(NEW_BEAT, BASS), 'bass', '808'),
    beat => setPreset(beat, 'bass', 'finger'),
  ],
  [
    'a Trap pad',
    setPadSound(cycleCell(NEW_BEAT, KICK), 'rim', TRAP_PAD),
    beat => setPadSound(beat, 'rim', undefined),
  ],
])('a track with %s', (_name, beat, chooseFreeSound) => {
  it('is locked', () => {
    const clearNotes = (before: Beat) =>
      clearTrack(clearTrack(before, 'A', 'bass'), 'A', 'drums');
    expect(isEditGated(beat, clearNotes)).toBe(true);
  });

  it('can return to its free sound', () => {
    expect(isEditGated(beat, chooseFreeSound)).toBe(false);
  });

  it('can undo that return', () => {
    expect(
      isProRequired({
        before: chooseFreeSound(beat),
        after: beat,
        origin: 'history',
      }),
    ).toBe(false);
  });
});
