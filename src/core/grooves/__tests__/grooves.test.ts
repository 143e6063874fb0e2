import { type Beat, createBeat, findTrack } from '../../beat';
import { setKit } from '../../beatEdits';
import { beatSchema } from '../../beatSchema';
import { KIT_IDS } from '../../soundIds';
import { putStep } from '../../stepEdits';
import { setTrackVolume, updateVoiceMix } from '../../trackEdits';
import { applyGroove, type Groove, STARTER_GROOVES } from '..';

const EMPTY_BEAT = createBeat({
  id: 'beat-1',
  name: 'Beat 1',
  createdAt: '2026-01-01T00:00:00.000Z',
});

const GROOVE: Groove = {
  id: 'test',
  name: 'Test',
  bpm: 90,
  swing: 30,
  drums: { kick: 'x... .... .... .... | x...' },
  bassBars: ['C2 - . .', '. . . .'],
};

function getStepIndexes(beat: Beat, kind: 'drums' | 'bass' | 'synth') {
  return findTrack(beat, kind)?.steps.map(step => step.index);
}

describe('applyGroove', () => {
  it('sets the tempo, the swing and 2 bars', () => {
    const beat = applyGroove(EMPTY_BEAT, GROOVE);
    expect(beat).toMatchObject({ bpm: 90, swing: 30, bars: 2 });
  });

  it('replaces the drum and bass steps', () => {
    const step = { index: 5, voice: 'snare', velocity: 100, ghost: false };
    const beat = applyGroove(putStep(EMPTY_BEAT, 'drums', step), GROOVE);
    expect(getStepIndexes(beat, 'drums')).toEqual([0, 16]);
    expect(getStepIndexes(beat, 'bass')).toEqual([0]);
  });

  it('keeps the identity, the kit and the mix', () => {
    const mixed = updateVoiceMix(
      setTrackVolume(setKit(EMPTY_BEAT, 'trap'), 'bass', 55),
      'kick',
      { pan: 20 },
    );
    expect(applyGroove(mixed, GROOVE)).toMatchObject({
      id: 'beat-1',
      name: 'Beat 1',
      kitId: 'trap',
      tracks: [{ voiceMixes: { kick: { pan: 20 } } }, { volume: 55 }],
    });
  });

  it('repeats a one-bar synth part in the second bar', () => {
    const step = { index: 2, voice: '60', velocity: 100, ghost: false };
    const beat = applyGroove(putStep(EMPTY_BEAT, 'synth', step), GROOVE);
    expect(getStepIndexes(beat, 'synth')).toEqual([2, 18]);
  });
});

describe('STARTER_GROOVES', () => {
  it('offers eight styles', () => {
    expect(STARTER_GROOVES.map(groove => groove.name)).toEqual([
      'Boom bap',
      'House',
      'Trap',
      'Lo-fi',
      'Rock',
      'Funk',
      'Reggaeton',
      'Drum and bass',
    ]);
  });

  describe.each(STARTER_GROOVES)('$name', groove => {
    it('gives a valid beat on every kit', () => {
      for (const kitId of KIT_IDS) {
        const beat = applyGroove(setKit(EMPTY_BEAT, kitId), groove);
        expect(beatSchema.parse(beat)).toEqual(beat);
      }
    });

    it('has 16 steps in every bar of every row', () => {
      for (const row of Object.values(groove.drums)) {
        expect(row).toMatch(/^(\S{4} ){4}\|( \S{4}){4}$/);
      }
      for (const bar of groove.bassBars) {
        expect(bar.match(/[^ |]+/g)).toHaveLength(16);
      }
    });

    it('has ghost notes and held bass notes', () => {
      const [drums, bass] = applyGroove(EMPTY_BEAT, groove).tracks;
      expect(drums.steps.some(step => step.ghost)).toBe(true);
      expect(bass.steps.some(step => step.lengthInSteps! > 1)).toBe(true);
    });
  });
});
