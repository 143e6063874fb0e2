import {
  createApplication,
  startApplication,
} from '../../src/app/createApplication';
import { START_DELAY_SECONDS } from '../../src/audio/playback';
import { SAMPLE_RATE } from '../../src/audio/webAudio';
import type { Beat } from '../../src/core/beat';
import { createTestBeat } from './testBeats';
import { createTestServices, type TestServices } from './testServices';

interface TestEditorOptions {
  beat?: Beat;
  isPro?: boolean;
  services?: TestServices;
}

/**
 * The whole application on fakes, with the editor open and an output latency
 * of 0. Its helpers count time from the start of the last playback, count-in
 * included, or from now until something plays.
 */
export async function openTestEditor({
  beat = createTestBeat(),
  isPro = true,
  services = createTestServices(),
}: TestEditorOptions = {}) {
  const { clock, output } = services;
  if (isPro) {
    services.billing.grantPlan('lifetime');
  }
  const application = createApplication(services);
  const { engine } = application;
  let originSeconds = 0;
  engine.transport.store.subscribe(({ playheadAnchor }, previous) => {
    if (playheadAnchor && !previous.playheadAnchor) {
      originSeconds = output.getTimeSeconds() + START_DELAY_SECONDS;
    }
  });

  const isResuming = () => engine.outputStore.getState().status === 'resuming';

  /** Waits for pending promises and the sounds, and advances the clock until the output has started. */
  async function waitUntilIdle(): Promise<void> {
    await output.waitForPendingCalls();
    while (isResuming() || engine.soundStore.getState().status === 'loading') {
      if (isResuming()) {
        clock.advance(1);
      }
      await output.waitForPendingCalls();
    }
  }

  await startApplication(application);
  application.settings.update({ latencyCalibration: { speaker: 0 } });
  application.editor.load(beat);
  engine.openEditor();
  await waitUntilIdle();

  const toRelativeMs = (seconds: number) => (seconds - originSeconds) * 1000;

  function listVoices(filePattern = /./) {
    return output
      .listVoices()
      .filter(({ sampleFile }) => filePattern.test(sampleFile))
      .map(({ timeSeconds, stopTimeSeconds, ...voice }) => ({
        ...voice,
        timeMs: toRelativeMs(timeSeconds),
        stopTimeMs: toRelativeMs(stopTimeSeconds),
      }));
  }

  return {
    ...application,
    application,
    services,
    clock,
    waitUntilIdle,
    listVoices,
    advanceTo(timeMs: number) {
      clock.advance(Math.round(timeMs - toRelativeMs(output.getTimeSeconds())));
    },
    /** Start times in whole milliseconds. */
    listStartTimesMs: (filePattern?: RegExp) =>
      listVoices(filePattern).map(({ timeMs }) => Math.round(timeMs) + 0),
    async render() {
      const { left, right } = await output.render();
      const firstFrame = Math.round(originSeconds * SAMPLE_RATE);
      return {
        left: left.subarray(firstFrame),
        right: right.subarray(firstFrame),
      };
    },
  };
}

export type TestEditor = Awaited<ReturnType<typeof openTestEditor>>;
