import { createTestBeat } from '../../../../dev/testing/testBeats';
import { getPadLabel } from '../../../sounds/padLabel';
import { findTrack, getPadSound, type SamplePadSound } from '../../beat';
import { setKit } from '../beatEdits';
import {
  chopPad,
  listSampleIds,
  setPadSound,
  updatePadSample,
} from '../padSounds';
import { updateVoiceMix } from '../trackEdits';

const SAMPLE: SamplePadSound = {
  kind: 'sample',
  sampleId: 'a'.repeat(64),
  label: 'Vox take',
};
const SLICES = [
  { voice: 'tomLow', startFrame: 0, endFrame: 100 },
  { voice: 'tomMid', startFrame: 100, endFrame: 200 },
] as const;
const beat = setPadSound(createTestBeat(), 'kick', SAMPLE);

it("leaves no trace when a pad returns to the kit's sound", () => {
  expect(setPadSound(beat, 'kick', undefined)).toStrictEqual(createTestBeat());
});

it('stores no default of a sample', () => {
  const changes = { startFrame: 0, endFrame: undefined, reversed: false };
  expect(updatePadSample(beat, 'kick', changes)).toStrictEqual(beat);
});

it('keeps a replaced pad and its label when the kit changes', () => {
  const borrowed = { kind: 'kit', kitId: 'lofi', voice: 'snareAlt' } as const;
  const changed = setKit(setPadSound(beat, 'snare', borrowed), 'trap');

  expect(
    (['kick', 'snare', 'rim'] as const).map(voice =>
      getPadLabel(changed, voice),
    ),
  ).toEqual(['Vox take', 'Brush', 'Snap']);
});

describe('chopPad', () => {
  it('numbers the slices and puts them in one choke group', () => {
    expect(
      findTrack(chopPad(beat, 'kick', SLICES), 'drums')?.padSounds,
    ).toEqual({
      kick: SAMPLE,
      tomLow: { ...SAMPLE, label: 'Vox 1', endFrame: 100, chokeGroup: 1 },
      tomMid: {
        ...SAMPLE,
        label: 'Vox 2',
        startFrame: 100,
        endFrame: 200,
        chokeGroup: 1,
      },
    });
  });

  it('keeps the slices of a second chop out of the first group', () => {
    const twice = chopPad(chopPad(beat, 'kick', SLICES), 'kick', [SLICES[0]]);
    expect(getPadSound(twice, 'tomLow')).toMatchObject({ chokeGroup: 2 });
  });

  it("gives each slice the source's mix in place of its pad's", () => {
    const tuned = updateVoiceMix(beat, 'kick', { tuneSemitones: -3 });
    const muted = updateVoiceMix(tuned, 'tomMid', { muted: true });

    expect(
      findTrack(chopPad(muted, 'kick', SLICES), 'drums')?.voiceMixes?.tomMid,
    ).toEqual({ tuneSemitones: -3 });
  });

  it('refers to the sample once', () => {
    expect(listSampleIds(chopPad(beat, 'kick', SLICES))).toEqual([
      SAMPLE.sampleId,
    ]);
  });
});
