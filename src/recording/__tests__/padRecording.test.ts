import { findOnsetsMs } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { hitPadAt, listSteps, startRecording } from './recordingSupport';

const listIndexes = app => listSteps(app).map(step => step.index);
const isRecording = app => app.recorder.store.getState().isRecording;

describe('a pad touch', () => {
  it('acceptance check 2: starts the sound synchronously, before the haptic', async () => {
    const app = await openTestEditor();
    let voiceCountAtHaptic;
    app.services.haptics.triggerLightImpact = () => {
      voiceCountAtHaptic = app.listVoices().length;
    };
    hitPadAt(app, 0, 'kick');
    expect(voiceCountAtHaptic).toBe(1);
  });

  it('acceptance check 2: fires no haptic while haptics are off', async () => {
    const app = await openTestEditor();
    app.settings.update({ haptics: false });
    hitPadAt(app, 0, 'kick');
    expect(app.services.haptics.impactCount).toBe(0);
  });

  it('sounds within 1 ms of audio time', async () => {
    const app = await openTestEditor();
    hitPadAt(app, 100, 'rim');
    app.advanceTo(500);
    expect(findOnsetsMs((await app.render()).left)).toEqual([100]);
  });

  it('records nothing while the loop only plays', async () => {
    const app = await openTestEditor();
    app.engine.play();
    hitPadAt(app, 500, 'kick');
    expect(listSteps(app)).toEqual([]);
  });
});

describe('the count-in', () => {
  it('acceptance check 4: plays four clicks, then records taps that loop back after the bar', async () => {
    const app = await openTestEditor();
    app.engine.setMetronomeOn(true);
    app.recorder.toggleRecording();
    hitPadAt(app, 2010, 'kick');
    hitPadAt(app, 2740, 'kick');
    app.advanceTo(5000);
    expect(
      app.listStartTimesMs(/click/).filter(timeMs => timeMs < 2000),
    ).toEqual([0, 500, 1000, 1500]);
    expect(app.listStartTimesMs(/kick/)).toEqual([2010, 2740, 4000, 4750]);
  });

  it('records a hit 20 ms before its end on step 0, heard once', async () => {
    const app = await startRecording({ countInBars: 1 });
    hitPadAt(app, 1980, 'kick');
    app.advanceTo(3900);
    expect(listIndexes(app)).toEqual([0]);
    expect(app.listStartTimesMs(/kick/)).toEqual([1980]);
  });

  it('ignores an earlier hit', async () => {
    const app = await startRecording({ countInBars: 1 });
    hitPadAt(app, 1930, 'kick');
    expect(listSteps(app)).toEqual([]);
  });

  it('is skipped when Record is pressed during playback', async () => {
    const app = await openTestEditor();
    app.engine.play();
    app.advanceTo(400);
    app.recorder.toggleRecording();
    hitPadAt(app, 500, 'kick');
    expect(listIndexes(app)).toEqual([4]);
  });

  it('starts from the default in Settings when the editor opens', async () => {
    const app = await openTestEditor();
    app.engine.closeEditor();
    app.settings.update({ countInBars: 2 });
    app.engine.openEditor();
    expect(app.recorder.store.getState().countInBars).toBe(2);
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
      const app = await startRecording({
        beat: createTestBeat([], { swing }),
      });
      hitPadAt(app, timeMs, 'kick');
      expect(listIndexes(app)).toEqual([expectedIndex]);
    },
  );

  it('uses the time of the touch, not of its delivery', async () => {
    const app = await startRecording();
    app.advanceTo(620);
    app.recorder.hitPad('kick', 100, app.clock.getTimeMs() - 120);
    expect(listIndexes(app)).toEqual([4]);
  });

  it('subtracts the output latency of Bluetooth headphones', async () => {
    const app = await startRecording();
    app.services.audioSession.setRoute('wireless');
    await app.waitUntilIdle();
    hitPadAt(app, 680, 'kick');
    expect(listIndexes(app)).toEqual([4]);
  });
});

describe('overdub', () => {
  const SNARE = { index: 4, voice: 'snare', ghost: true };

  it('plays a hit at 480 ms at 480 and 2,500 ms, not at 500', async () => {
    const app = await startRecording();
    hitPadAt(app, 480, 'snare');
    app.advanceTo(3000);
    expect(app.listStartTimesMs()).toEqual([480, 2500]);
  });

  it('cancels the scheduled hit that an early live hit replaces', async () => {
    const app = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(app, 480, 'snare');
    app.advanceTo(3000);
    expect(app.listStartTimesMs()).toEqual([480, 2500]);
  });

  it('skips the occurrence in the next pass when a hit wraps', async () => {
    const app = await startRecording();
    hitPadAt(app, 1980, 'kick');
    app.advanceTo(4100);
    expect(app.listStartTimesMs()).toEqual([1980, 4000]);
  });

  it('replaces an occupied step, which stops being a ghost', async () => {
    const app = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(app, 500, 'snare', 60);
    expect(listSteps(app)).toEqual([
      { index: 4, voice: 'snare', velocity: 60, ghost: false },
    ]);
  });

  it('merges hits over several passes', async () => {
    const app = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(app, 0, 'kick');
    hitPadAt(app, 5000, 'kick');
    expect(listIndexes(app)).toEqual([4, 0, 8]);
  });
});

describe('with overdub off', () => {
  const beat = createTestBeat([
    { index: 4, voice: 'snare' },
    { index: 0, voice: '36' },
  ]);

  it('clears only the played track, at the first hit', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(app, 250, 'kick');
    hitPadAt(app, 750, 'kick');
    expect(listIndexes(app)).toEqual([2, 6]);
    expect(listSteps(app, 'bass')).toHaveLength(1);
  });

  it('stops recording after one loop length and keeps playing', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    app.advanceTo(1950);
    expect(isRecording(app)).toBe(true);
    app.advanceTo(2050);
    expect(isRecording(app)).toBe(false);
    expect(app.engine.transport.store.getState().status).toBe('playing');
  });

  it('counts the loop length from a Record pressed during playback', async () => {
    const app = await openTestEditor();
    app.recorder.setOptions({ isOverdubOn: false });
    app.engine.play();
    app.advanceTo(1000);
    app.recorder.toggleRecording();
    hitPadAt(app, 2875, 'kick');
    hitPadAt(app, 3125, 'kick');
    expect(listIndexes(app)).toEqual([7]);
  });
});

describe('a take', () => {
  it('undoes as one entry', async () => {
    const app = await startRecording();
    hitPadAt(app, 0, 'kick');
    hitPadAt(app, 500, 'snare');
    app.recorder.toggleRecording();
    app.editor.undo();
    expect(listSteps(app)).toEqual([]);
  });

  it('ends and is kept on an interruption', async () => {
    const app = await startRecording();
    hitPadAt(app, 500, 'snare');
    app.services.audioSession.emit('interrupted');
    expect(isRecording(app)).toBe(false);
    expect(listIndexes(app)).toEqual([4]);
  });

  it('ends without a change on a locked track', async () => {
    const beat = createTestBeat([], { kitId: 'trap' });
    const app = await startRecording({ beat, isPro: false });
    hitPadAt(app, 500, 'snare');
    expect(isRecording(app)).toBe(false);
    expect(listSteps(app)).toEqual([]);
  });
});
