import { findOnsetsMs } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setQuantizeStrength } from '../../core/edits/beatEdits';
import {
  hitPadAt,
  isRecording,
  listIndexes,
  listSteps,
  startRecording,
} from './recordingSupport';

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

  it('stops when Record is pressed again', async () => {
    const app = await startRecording({ countInBars: 1 });
    app.advanceTo(700);
    app.recorder.toggleRecording();
    app.advanceTo(3000);
    expect(isRecording(app)).toBe(false);
    expect(app.listStartTimesMs()).toEqual([0, 500]);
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

  it('puts a hit on the triplet grid of its row only', async () => {
    const app = await startRecording();
    app.editor.setRowGrid({ trackKind: 'drums', voice: 'rim' }, 'triplet');
    hitPadAt(app, 160, 'rim');
    hitPadAt(app, 160, 'kick');
    expect(listSteps(app).map(step => step.tick)).toEqual([320, 240]);
  });

  it.each([
    [100, 2500],
    [50, 2525],
    [0, 2550],
  ])(
    'at %d %% loops a hit from 550 ms at %d ms',
    async (strength, expectedMs) => {
      const app = await startRecording();
      hitPadAt(app, 550, 'kick');
      app.editor.apply(beat => setQuantizeStrength(beat, strength));
      app.advanceTo(3000);
      expect(app.listStartTimesMs(/kick/)).toEqual([550, expectedMs]);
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
    expect(app.listStartTimesMs(/snare/)).toEqual([480, 2500]);
  });

  it('cancels the scheduled hit that an early live hit replaces', async () => {
    const app = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(app, 480, 'snare');
    app.advanceTo(3000);
    expect(app.listStartTimesMs(/snare/)).toEqual([480, 2500]);
  });

  it('skips the occurrence in the next pass when a hit wraps', async () => {
    const app = await startRecording();
    hitPadAt(app, 1980, 'kick');
    app.advanceTo(4100);
    expect(app.listStartTimesMs(/kick/)).toEqual([1980, 4000]);
  });

  it('replaces an occupied step, which stops being a ghost', async () => {
    const app = await startRecording({ beat: createTestBeat([SNARE]) });
    hitPadAt(app, 500, 'snare', 60);
    expect(listSteps(app)).toMatchObject([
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
