import { findOnsetsMs } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { hitPadAt, listSteps, startRecording } from './recordingSupport';

const listIndexes = studio => listSteps(studio).map(step => step.index);
const isRecording = studio => studio.recorder.store.getState().isRecording;

describe('a pad touch', () => {
  it('acceptance check 2: starts the sound synchronously, before the haptic', async () => {
    const studio = await openTestEditor();
    let voiceCountAtHaptic;
    studio.services.haptics.triggerLightImpact = () => {
      voiceCountAtHaptic = studio.listVoices().length;
    };
    hitPadAt(studio, 0, 'kick');
    expect(voiceCountAtHaptic).toBe(1);
  });

  it('acceptance check 2: fires no haptic while haptics are off', async () => {
    const studio = await openTestEditor();
    studio.settings.update({ haptics: false });
    hitPadAt(studio, 0, 'kick');
    expect(studio.services.haptics.impactCount).toBe(0);
  });

  it('sounds within 1 ms of audio time', async () => {
    const studio = await openTestEditor();
    hitPadAt(studio, 100, 'rim');
    studio.advanceTo(500);
    expect(findOnsetsMs((await studio.render()).left)).toEqual([100]);
  });

  it('records nothing while the loop only plays', async () => {
    const studio = await openTestEditor();
    studio.engine.play();
    hitPadAt(studio, 500, 'kick');
    expect(listSteps(studio)).toEqual([]);
  });
});

describe('the count-in', () => {
  it('acceptance check 4: plays four clicks, then records taps that loop back after the bar', async () => {
    const studio = await openTestEditor();
    studio.engine.setMetronomeOn(true);
    studio.recorder.toggleRecording();
    hitPadAt(studio, 2010, 'kick');
    hitPadAt(studio, 2740, 'kick');
    studio.advanceTo(5000);
    expect(
      studio.listStartTimesMs(/click/).filter(timeMs => timeMs < 2000),
    ).toEqual([0, 500, 1000, 1500]);
    expect(studio.listStartTimesMs(/kick/)).toEqual([2010, 2740, 4000, 4750]);
  });

  it('records a hit 20 ms before its end on step 0, heard once', async () => {
    const studio = await startRecording({ countInBars: 1 });
    hitPadAt(studio, 1980, 'kick');
    studio.advanceTo(3900);
    expect(listIndexes(studio)).toEqual([0]);
    expect(studio.listStartTimesMs(/kick/)).toEqual([1980]);
  });

  it('ignores an earlier hit', async () => {
    const studio = await startRecording({ countInBars: 1 });
    hitPadAt(studio, 1930, 'kick');
    expect(listSteps(studio)).toEqual([]);
  });

  it('is skipped when Record is pressed during playback', async () => {
    const studio = await openTestEditor();
    studio.engine.play();
    studio.advanceTo(400);
    studio.recorder.toggleRecording();
    hitPadAt(studio, 500, 'kick');
    expect(listIndexes(studio)).toEqual([4]);
  });

  it('starts from the default in Settings when the editor opens', async () => {
    const studio = await openTestEditor();
    studio.engine.closeEditor();
    studio.settings.update({ countInBars: 2 });
    studio.engine.openEditor();
    expect(studio.recorder.store.getState().countInBars).toBe(2);
  });
});

describe('quantization', () => {
  it.each([
    [490, 0, 4],
    [560, 0, 4],
    [195, 75, 1],
    [1980, 0, 0],
  ])(
    'puts a hit at %d ms with swing %d on index %d',
    async (timeMs, swing, expectedIndex) => {
      const studio = await startRecording({
        beat: createTestBeat([], { swing }),
      });
      hitPadAt(studio, timeMs, 'kick');
      expect(listIndexes(studio)).toEqual([expectedIndex]);
    },
  );

  it('uses the time of the touch, not of its delivery', async () => {
    const studio = await startRecording();
    studio.advanceTo(620);
    studio.recorder.hitPad('kick', 100, studio.clock.getTimeMs() - 120);
    expect(listIndexes(studio)).toEqual([4]);
  });

  it('subtracts the output latency of Bluetooth headphones', async () => {
    const studio = await startRecording();
    studio.services.audioSession.setRoute('wireless');
    await studio.waitUntilIdle();
    hitPadAt(studio, 680, 'kick');
    expect(listIndexes(studio)).toEqual([4]);
  });
});

describe('overdub', () => {
  const SNARE = { index: 4, voice: 'snare', ghost: true };

  it('plays a hit at 480 ms at 480 and 2,500 ms, not at 500', async () => {
    const studio = await startRecording();
    hitPadAt(studio, 480, 'snare');
    studio.advanceTo(3000);
    expect(studio.listStartTimesMs()).toEqual([480, 2500]);
  });

  it('cancels the scheduled hit that an early live hit replaces', async () => {
    const studio = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(studio, 480, 'snare');
    studio.advanceTo(3000);
    expect(studio.listStartTimesMs()).toEqual([480, 2500]);
  });

  it('skips the occurrence in the next pass when a hit wraps', async () => {
    const studio = await startRecording();
    hitPadAt(studio, 1980, 'kick');
    studio.advanceTo(4100);
    expect(studio.listStartTimesMs()).toEqual([1980, 4000]);
  });

  it('replaces an occupied step, which stops being a ghost', async () => {
    const studio = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(studio, 500, 'snare', 60);
    expect(listSteps(studio)).toEqual([
      { index: 4, voice: 'snare', velocity: 60, ghost: false },
    ]);
  });

  it('merges hits over several passes', async () => {
    const studio = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(studio, 0, 'kick');
    hitPadAt(studio, 5000, 'kick');
    expect(listIndexes(studio)).toEqual([4, 0, 8]);
  });
});

describe('with overdub off', () => {
  const beat = createTestBeat([
    { index: 4, voice: 'snare' },
    { index: 0, voice: '36' },
  ]);

  it('clears only the played track, at the first hit', async () => {
    const studio = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(studio, 250, 'kick');
    hitPadAt(studio, 750, 'kick');
    expect(listIndexes(studio)).toEqual([2, 6]);
    expect(listSteps(studio, 'bass')).toHaveLength(1);
  });

  it('stops recording after one loop length and keeps playing', async () => {
    const studio = await startRecording({ beat, isOverdubOn: false });
    studio.advanceTo(1950);
    expect(isRecording(studio)).toBe(true);
    studio.advanceTo(2050);
    expect(isRecording(studio)).toBe(false);
    expect(studio.engine.transport.store.getState().status).toBe('playing');
  });

  it('counts the loop length from a Record pressed during playback', async () => {
    const studio = await openTestEditor();
    studio.recorder.setOverdubOn(false);
    studio.engine.play();
    studio.advanceTo(1000);
    studio.recorder.toggleRecording();
    hitPadAt(studio, 2875, 'kick');
    hitPadAt(studio, 3125, 'kick');
    expect(listIndexes(studio)).toEqual([7]);
  });
});

describe('a take', () => {
  it('undoes as one entry', async () => {
    const studio = await startRecording();
    hitPadAt(studio, 0, 'kick');
    hitPadAt(studio, 500, 'snare');
    studio.recorder.toggleRecording();
    studio.editor.undo();
    expect(listSteps(studio)).toEqual([]);
  });

  it('ends and is kept on an interruption', async () => {
    const studio = await startRecording();
    hitPadAt(studio, 500, 'snare');
    studio.services.audioSession.emit('interrupted');
    expect(isRecording(studio)).toBe(false);
    expect(listIndexes(studio)).toEqual([4]);
  });

  it('ends without a change on a locked track', async () => {
    const beat = createTestBeat([], { kitId: 'trap' });
    const studio = await startRecording({ beat, isPro: false });
    hitPadAt(studio, 500, 'snare');
    expect(isRecording(studio)).toBe(false);
    expect(listSteps(studio)).toEqual([]);
  });
});
