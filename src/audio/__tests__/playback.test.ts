import { findOnsetsMs, measurePeak } from '../../../dev/testing/signal';
import {
  createDensestBeat,
  createTestBeat,
  fillRow,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setBpm, setSwing } from '../../core/edits/beatEdits';
import { clearTrack } from '../../core/edits/noteEdits';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import { getLoopPosition } from '../playhead';

const addRimOnStep4 = beat => putTestSteps(beat, [{ index: 4, voice: 'rim' }]);

async function startPlayback(steps, fields) {
  const app = await openTestEditor({ beat: createTestBeat(steps, fields) });
  app.engine.play();
  return app;
}

describe('the loop', () => {
  it('renders the downbeat of three passes at 0, 2 and 4 s', async () => {
    const app = await startPlayback([{ index: 0, voice: 'kick' }]);
    app.advanceTo(5900);
    const { left } = await app.render();
    expect(findOnsetsMs(left)).toEqual([0, 2000, 4000]);
  });

  it('acceptance check 7: delays odd steps by 31.25 ms at swing 50 and 120 BPM', async () => {
    const renderOnsetFrame = async swing => {
      const app = await startPlayback([{ index: 1, voice: 'rim' }], {
        swing,
      });
      app.advanceTo(500);
      return (await app.render()).left.findIndex(
        sample => Math.abs(sample) > 0.01,
      );
    };
    const delayFrames =
      (await renderOnsetFrame(50)) - (await renderOnsetFrame(0));
    expect(delayFrames / 44.1).toBeCloseTo(31.25, 1);
  });

  it('renders a ghost step at 35 % of the level', async () => {
    const app = await startPlayback([
      { index: 0, voice: 'clap' },
      { index: 8, voice: 'clap', ghost: true },
    ]);
    app.advanceTo(1500);
    const { left } = await app.render();
    expect(measurePeak(left, 1, 1.5) / measurePeak(left, 0, 0.5)).toBeCloseTo(
      0.35,
      2,
    );
  });

  it.each([
    [60, 'core/snare_soft.wav'],
    [110, 'core/snare.wav'],
  ])('plays velocity %d from %s', async (velocity, expectedFile) => {
    const app = await startPlayback([{ index: 0, voice: 'snare', velocity }]);
    app.advanceTo(100);
    expect(app.listVoices()[0].sampleFile).toBe(expectedFile);
  });

  it('pitches a note from the nearest root', async () => {
    const app = await startPlayback([{ index: 0, voice: '38' }]);
    app.advanceTo(100);
    expect(app.listVoices()[0].detuneCents).toBe(200);
  });

  it('stays within one frame of the grid after 10 minutes at 137 BPM', async () => {
    const app = await startPlayback([{ index: 8, voice: 'rim' }], {
      bpm: 137,
    });
    app.advanceTo(600100);
    expect(Math.abs(app.listVoices().at(-1).timeMs - 600000)).toBeLessThan(
      1 / 44.1,
    );
  });
});

describe('the metronome', () => {
  it('clicks on every quarter note while it is on', async () => {
    const app = await openTestEditor();
    app.engine.setMetronomeOn(true);
    app.engine.play();
    app.advanceTo(1900);
    expect(findOnsetsMs((await app.render()).left)).toEqual([
      0, 500, 1000, 1500,
    ]);
  });

  it('accents the first click of a bar', async () => {
    const app = await openTestEditor();
    app.engine.play(1);
    app.advanceTo(1000);
    const { left } = await app.render();
    expect(measurePeak(left, 0, 0.4)).toBeGreaterThan(
      1.3 * measurePeak(left, 0.5, 0.9),
    );
  });

  it('plays two bars of count-in even while it is off', async () => {
    const app = await openTestEditor();
    app.engine.play(2);
    app.advanceTo(6000);
    expect(app.listStartTimesMs()).toEqual([
      0, 500, 1000, 1500, 2000, 2500, 3000, 3500,
    ]);
  });

  it('is heard with the master volume at 0', async () => {
    const app = await openTestEditor({
      beat: createTestBeat([], { masterVolume: 0 }),
    });
    app.engine.play(1);
    app.advanceTo(400);
    expect(findOnsetsMs((await app.render()).left)).toEqual([0]);
  });
});

describe('edits during playback', () => {
  it('plays steps 8, 9 and 10 once each after the tempo halves at 1 s', async () => {
    const app = await startPlayback(fillRow('hatClosed'));
    app.advanceTo(1000);
    app.editor.apply(beat => setBpm(beat, 60));
    app.advanceTo(1600);
    expect(app.listStartTimesMs().slice(7)).toEqual([875, 1000, 1250, 1500]);
  });

  it('plays a step that was added 51 ms before its time', async () => {
    const app = await startPlayback([]);
    app.advanceTo(449);
    app.editor.apply(addRimOnStep4);
    app.advanceTo(1000);
    expect(app.listStartTimesMs()).toEqual([500]);
  });

  it('leaves out a step that was removed 51 ms before its time', async () => {
    const app = await startPlayback([{ index: 4, voice: 'rim' }]);
    app.advanceTo(449);
    app.editor.apply(beat => clearTrack(beat, 'A', 'drums'));
    app.advanceTo(1000);
    expect(measurePeak((await app.render()).left)).toBe(0);
  });

  it('does not repeat a sounded step that more swing moves later', async () => {
    const app = await startPlayback([{ index: 1, voice: 'rim' }], {
      bpm: 40,
    });
    app.advanceTo(400);
    app.editor.apply(beat => setSwing(beat, 75));
    app.advanceTo(1000);
    expect(app.listStartTimesMs()).toEqual([375]);
  });

  it('still plays a step that less swing moves into the past', async () => {
    const app = await startPlayback([{ index: 1, voice: 'rim' }], {
      bpm: 40,
      swing: 75,
    });
    app.advanceTo(450);
    app.editor.apply(beat => setSwing(beat, 0));
    app.advanceTo(1000);
    expect(app.listVoices()).toHaveLength(1);
  });

  it('keeps its position when a second bar is added', async () => {
    const app = await startPlayback([]);
    app.advanceTo(2250);
    app.editor.apply(beat => addRimOnStep4(setSectionBars(beat, 'A', 2)));
    app.advanceTo(7000);
    expect(app.listStartTimesMs()).toEqual([2500, 6500]);
  });

  it('lengthens a sounding note when the tempo drops', async () => {
    const app = await startPlayback([
      { index: 0, voice: '36', lengthInSteps: 8 },
    ]);
    app.advanceTo(500);
    app.editor.apply(beat => setBpm(beat, 60));
    app.advanceTo(1900);
    const { left } = await app.render();
    expect(measurePeak(left, 1.4, 1.5)).toBeGreaterThan(0.01);
    expect(measurePeak(left, 1.6, 1.9)).toBe(0);
  });

  it('releases a sounding note whose step is removed', async () => {
    const app = await startPlayback([
      { index: 0, voice: '36', lengthInSteps: 16 },
    ]);
    app.advanceTo(500);
    app.editor.apply(beat => clearTrack(beat, 'A', 'bass'));
    app.advanceTo(1000);
    expect(measurePeak((await app.render()).left, 0.65, 1)).toBe(0);
  });
});

describe('a stalled JS thread', () => {
  it('causes no late hit at 400 ms', async () => {
    const app = await startPlayback(fillRow('hatClosed'));
    app.advanceTo(200);
    app.clock.stall(400);
    app.advanceTo(900);
    expect(app.listStartTimesMs()).toEqual([
      0, 125, 250, 375, 500, 625, 750, 875,
    ]);
  });

  it('skips the hits missed in 2 s and returns to the grid', async () => {
    const app = await startPlayback(fillRow('hatClosed'));
    app.advanceTo(200);
    app.clock.stall(2000);
    app.advanceTo(2510);
    expect(app.listStartTimesMs().slice(5)).toEqual([625, 2250, 2375, 2500]);
  });
});

describe('rolls of 4 on every voice and step at 240 BPM', () => {
  const steps = DRUM_VOICE_IDS.flatMap(voice =>
    fillRow(voice, { ratchetCount: 4 }),
  );

  it("start all 1,024 hits of a bar within the phone's limits", async () => {
    const app = await startPlayback(steps, { bpm: 240 });
    app.advanceTo(1995);
    expect(
      app.listStartTimesMs().filter(timeMs => timeMs >= 1000),
    ).toHaveLength(1024);
  });

  it('cut the oldest tails first', async () => {
    const app = await startPlayback(steps, { bpm: 240 });
    app.advanceTo(1000);
    const ringing = app
      .listVoices(/crash/)
      .filter(({ stopTimeMs }) => stopTimeMs > 1000);
    expect(ringing[0].timeMs).toBeGreaterThan(850);
  });

  it('survive a continuous tempo drag and Stop', async () => {
    const app = await startPlayback(steps, { bpm: 240 });
    for (let bpm = 239; bpm > 140; bpm -= 1) {
      app.editor.apply(beat => setBpm(beat, bpm));
      app.clock.advance(16);
    }
    app.engine.stop();
    app.advanceTo(2000);
    expect(
      app
        .listVoices()
        .filter(
          ({ stopTimeMs }) => stopTimeMs > 1600 && stopTimeMs !== Infinity,
        ),
    ).toEqual([]);
  });
});

describe('the densest beat of the step grid', () => {
  async function playDensestBeat() {
    const app = await openTestEditor({ beat: createDensestBeat() });
    app.engine.play();
    app.advanceTo(300);
    return app;
  }

  it('starts all 1,424 hits of a bar on time through a 400 ms stall', async () => {
    const app = await playDensestBeat();
    app.clock.stall(400);
    app.advanceTo(995);
    // A late hit is logged at the time of its call, off the grid of 64 roll hits.
    const gridErrorsMs = app
      .listVoices()
      .map(({ timeMs }) =>
        Math.abs(timeMs - Math.round(timeMs / 15.625) * 15.625),
      );
    expect(gridErrorsMs).toHaveLength(1424);
    expect(Math.max(...gridErrorsMs)).toBeLessThan(0.03);
  });

  it('is silent 50 ms after a Stop that directly follows a tick', async () => {
    const app = await playDensestBeat();
    app.clock.stall(100);
    app.clock.advance(0);
    app.engine.stop();
    app.advanceTo(900);
    const { left } = await app.render();
    expect(measurePeak(left, 0.45)).toBeLessThan(0.001);
  });
});

describe('the playhead', () => {
  it('follows what is heard, not what is rendered', async () => {
    const app = await openTestEditor();
    app.settings.update({ latencyCalibration: { speaker: 250 } });
    app.engine.play();
    app.advanceTo(1000);
    const { playheadAnchor } = app.engine.transport.store.getState();
    expect(getLoopPosition(playheadAnchor, app.clock.getTimeMs())).toBeCloseTo(
      6 * 240,
    );
  });

  it('is not published again during steady playback', async () => {
    const app = await startPlayback(fillRow('hatClosed'));
    const listener = jest.fn();
    app.engine.transport.store.subscribe(listener);
    app.advanceTo(5000);
    expect(listener).not.toHaveBeenCalled();
  });
});
