import { listTestSteps } from '../../../../dev/testing/testBeats';
import { openTestEditor } from '../../../../dev/testing/testEditor';
import { createLatencyCalibrator } from '../latencyCalibrator';

const JITTER_MS = [30, -25, 10, 0, -15, 20, 0, -5, 15, -30, 5, -10];

/** The calibrator outside the editor, on an uncalibrated wireless route. */
async function openCalibrator() {
  const app = await openTestEditor();
  app.engine.closeEditor();
  app.services.audioSession.setRoute('wireless');
  await app.waitUntilIdle();
  const calibrator = createLatencyCalibrator(app);
  return {
    ...app,
    calibrator,
    getStatus: () => calibrator.store.getState().status,
    getCalibration: () => app.settings.store.getState().latencyCalibration,
    async startPulse() {
      calibrator.start();
      await app.waitUntilIdle();
    },
    /** One tap for each offset, on consecutive pulses from the third. */
    tapAlong(offsetsMs: number[]) {
      offsetsMs.forEach((offsetMs, index) => {
        app.advanceTo((index + 2) * 1200 + offsetMs);
        calibrator.addTap(app.clock.getTimeMs());
      });
    },
  };
}

function createOffsetsMs(latencyMs: number): number[] {
  return JITTER_MS.map(jitterMs => latencyMs + jitterMs);
}

describe('the latency calibrator', () => {
  it('plays a pulse every 1,200 ms', async () => {
    const app = await openCalibrator();
    await app.startPulse();
    app.advanceTo(3700);
    expect(app.listStartTimesMs()).toEqual([0, 1200, 2400, 3600]);
  });

  it.each([0, 200, 480])(
    'stores a latency of %d ms for the current route only',
    async latencyMs => {
      const app = await openCalibrator();
      await app.startPulse();
      app.tapAlong(createOffsetsMs(latencyMs));
      expect(app.getCalibration()).toEqual({ speaker: 0, wireless: latencyMs });
    },
  );

  it('stops the pulse after the twelfth tap and ignores further taps', async () => {
    const app = await openCalibrator();
    await app.startPulse();
    app.tapAlong([...createOffsetsMs(200), 400]);
    expect(app.engine.transport.store.getState().status).toBe('stopped');
    expect(app.calibrator.store.getState().offsetsMs).toHaveLength(12);
  });

  it('makes a recording with 200 ms of latency land on the right step', async () => {
    const app = await openCalibrator();
    app.calibrator.setLatency(0);
    async function recordOnHeardStep4(voice: 'kick' | 'snare') {
      app.engine.openEditor();
      app.recorder.setOptions({ countInBars: 0 });
      app.recorder.toggleRecording();
      await app.waitUntilIdle();
      app.advanceTo(500 + 200);
      app.recorder.hitPad(voice, 100, app.clock.getTimeMs());
      app.engine.closeEditor();
    }

    await recordOnHeardStep4('kick');
    await app.startPulse();
    app.tapAlong(createOffsetsMs(200));
    await recordOnHeardStep4('snare');

    expect(listTestSteps(app.editor.getBeat(), 'drums')).toMatchObject([
      { voice: 'kick', index: 6 },
      { voice: 'snare', index: 4 },
    ]);
  });

  it('keeps the stored latency when the taps are too uneven', async () => {
    const app = await openCalibrator();
    app.calibrator.setLatency(150);
    await app.startPulse();
    app.tapAlong([0, 300, 90, 450, 200, 10, 380, 120, 500, 250, 40, 330]);
    expect(app.getStatus()).toBe('uneven');
    expect(app.getCalibration().wireless).toBe(150);
  });

  it.each([0, 200, 400])(
    'refuses taps halfway between the clicks at a latency of %d ms',
    async latencyMs => {
      const app = await openCalibrator();
      await app.startPulse();
      app.tapAlong(createOffsetsMs(latencyMs + 600));
      expect(app.getStatus()).toBe('offPulse');
      expect(app.getCalibration()).toEqual({ speaker: 0 });
    },
  );

  it('discards the taps so far when the route changes', async () => {
    const app = await openCalibrator();
    await app.startPulse();
    app.tapAlong([200, 200, 200]);
    app.services.audioSession.setRoute('wired');
    await app.waitUntilIdle();
    expect(app.calibrator.store.getState()).toEqual({
      status: 'measuring',
      offsetsMs: [],
    });
  });

  it('ends when the audio session is interrupted', async () => {
    const app = await openCalibrator();
    await app.startPulse();
    app.services.audioSession.emit('interrupted');
    expect(app.getStatus()).toBe('interrupted');
  });

  it('ends after 34 seconds without taps', async () => {
    const app = await openCalibrator();
    await app.startPulse();
    app.advanceTo(35_000);
    expect(app.getStatus()).toBe('interrupted');
  });

  it('reports a sample that fails to decode', async () => {
    const app = await openCalibrator();
    jest
      .spyOn(app.services.audio, 'decodeSample')
      .mockRejectedValue(new Error('Decoding failed.'));
    await app.startPulse();
    expect(app.getStatus()).toBe('audioFailed');
  });

  it('stores a reset, so that the estimate applies after a restart', async () => {
    const app = await openCalibrator();
    app.calibrator.setLatency(300);
    await app.settings.flush();
    app.calibrator.setLatency(undefined);
    await app.settings.flush();
    await app.settings.load();
    expect(app.engine.getLatencyMs()).toBe(180);
  });
});
