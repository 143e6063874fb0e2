import { findOnsetsMs, measurePeak } from '../../../dev/testing/signal';
import {
  createDensestBeat,
  createTestBeat,
  fillRow,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setBpm, setSwing } from '../../core/beatEdits';
import { clearTrack } from '../../core/noteEdits';
import { setSectionBars } from '../../core/sectionEdits';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import { getLoopPosition } from '../playhead';

const addRimOnStep4 = beat => putTestSteps(beat, [{ index: 4, voice: 'rim' }]);

async function startPlayback(steps, fields) {
  const studio = await openTestEditor({ beat: createTestBeat(steps, fields) });
  studio.engine.play();
  return studio;
}

describe('the loop', () => {
  it('renders the downbeat of three passes at 0, 2 and 4 s', async () => {
    const studio = await startPlayback([{ index: 0, voice: 'kick' }]);
    studio.advanceTo(5900);
    const { left } = await studio.render();
    expect(findOnsetsMs(left)).toEqual([0, 2000, 4000]);
  });

  it('acceptance check 7: delays odd steps by 31.25 ms at swing 50 and 120 BPM', async () => {
    const renderOnsetFrame = async swing => {
      const studio = await startPlayback([{ index: 1, voice: 'rim' }], {
        swing,
      });
      studio.advanceTo(500);
      return (await studio.render()).left.findIndex(
        sample => Math.abs(sample) > 0.01,
      );
    };
    const delayFrames =
      (await renderOnsetFrame(50)) - (await renderOnsetFrame(0));
    expect(delayFrames / 44.1).toBeCloseTo(31.25, 1);
  });

  it('renders a ghost step at 35 % of the level', async () => {
    const studio = await startPlayback([
      { index: 0, voice: 'clap' },
      { index: 8, voice: 'clap', ghost: true },
    ]);
    studio.advanceTo(1500);
    const { left } = await studio.render();
    expect(measurePeak(left, 1, 1.5) / measurePeak(left, 0, 0.5)).toBeCloseTo(
      0.35,
      2,
    );
  });

  it.each([
    [60, 'core/snare_soft.wav'],
    [110, 'core/snare.wav'],
  ])('plays velocity %d from %s', async (velocity, expectedFile) => {
    const studio = await startPlayback([
      { index: 0, voice: 'snare', velocity },
    ]);
    studio.advanceTo(100);
    expect(studio.listVoices()[0].sampleFile).toBe(expectedFile);
  });

  it('pitches a note from the nearest root', async () => {
    const studio = await startPlayback([{ index: 0, voice: '38' }]);
    studio.advanceTo(100);
    expect(studio.listVoices()[0].detuneCents).toBe(200);
  });

  it('stays within one frame of the grid after 10 minutes at 137 BPM', async () => {
    const studio = await startPlayback([{ index: 8, voice: 'rim' }], {
      bpm: 137,
    });
    studio.advanceTo(600100);
    expect(Math.abs(studio.listVoices().at(-1).timeMs - 600000)).toBeLessThan(
      1 / 44.1,
    );
  });
});

describe('the metronome', () => {
  it('clicks on every quarter note while it is on', async () => {
    const studio = await openTestEditor();
    studio.engine.setMetronomeOn(true);
    studio.engine.play();
    studio.advanceTo(1900);
    expect(findOnsetsMs((await studio.render()).left)).toEqual([
      0, 500, 1000, 1500,
    ]);
  });

  it('accents the first click of a bar', async () => {
    const studio = await openTestEditor();
    studio.engine.play(1);
    studio.advanceTo(1000);
    const { left } = await studio.render();
    expect(measurePeak(left, 0, 0.4)).toBeGreaterThan(
      1.3 * measurePeak(left, 0.5, 0.9),
    );
  });

  it('plays two bars of count-in even while it is off', async () => {
    const studio = await openTestEditor();
    studio.engine.play(2);
    studio.advanceTo(6000);
    expect(studio.listStartTimesMs()).toEqual([
      0, 500, 1000, 1500, 2000, 2500, 3000, 3500,
    ]);
  });

  it('is heard with the master volume at 0', async () => {
    const studio = await openTestEditor({
      beat: createTestBeat([], { masterVolume: 0 }),
    });
    studio.engine.play(1);
    studio.advanceTo(400);
    expect(findOnsetsMs((await studio.render()).left)).toEqual([0]);
  });
});

describe('edits during playback', () => {
  it('plays steps 8, 9 and 10 once each after the tempo halves at 1 s', async () => {
    const studio = await startPlayback(fillRow('hatClosed'));
    studio.advanceTo(1000);
    studio.editor.apply(beat => setBpm(beat, 60));
    studio.advanceTo(1600);
    expect(studio.listStartTimesMs().slice(7)).toEqual([875, 1000, 1250, 1500]);
  });

  it('plays a step that was added 51 ms before its time', async () => {
    const studio = await startPlayback([]);
    studio.advanceTo(449);
    studio.editor.apply(addRimOnStep4);
    studio.advanceTo(1000);
    expect(studio.listStartTimesMs()).toEqual([500]);
  });

  it('leaves out a step that was removed 51 ms before its time', async () => {
    const studio = await startPlayback([{ index: 4, voice: 'rim' }]);
    studio.advanceTo(449);
    studio.editor.apply(beat => clearTrack(beat, 'A', 'drums'));
    studio.advanceTo(1000);
    expect(measurePeak((await studio.render()).left)).toBe(0);
  });

  it('does not repeat a sounded step that more swing moves later', async () => {
    const studio = await startPlayback([{ index: 1, voice: 'rim' }], {
      bpm: 40,
    });
    studio.advanceTo(400);
    studio.editor.apply(beat => setSwing(beat, 75));
    studio.advanceTo(1000);
    expect(studio.listStartTimesMs()).toEqual([375]);
  });

  it('still plays a step that less swing moves into the past', async () => {
    const studio = await startPlayback([{ index: 1, voice: 'rim' }], {
      bpm: 40,
      swing: 75,
    });
    studio.advanceTo(450);
    studio.editor.apply(beat => setSwing(beat, 0));
    studio.advanceTo(1000);
    expect(studio.listVoices()).toHaveLength(1);
  });

  it('keeps its position when a second bar is added', async () => {
    const studio = await startPlayback([]);
    studio.advanceTo(2250);
    studio.editor.apply(beat => addRimOnStep4(setSectionBars(beat, 'A', 2)));
    studio.advanceTo(7000);
    expect(studio.listStartTimesMs()).toEqual([2500, 6500]);
  });

  it('lengthens a sounding note when the tempo drops', async () => {
    const studio = await startPlayback([
      { index: 0, voice: '36', lengthInSteps: 8 },
    ]);
    studio.advanceTo(500);
    studio.editor.apply(beat => setBpm(beat, 60));
    studio.advanceTo(1900);
    const { left } = await studio.render();
    expect(measurePeak(left, 1.4, 1.5)).toBeGreaterThan(0.01);
    expect(measurePeak(left, 1.6, 1.9)).toBe(0);
  });

  it('releases a sounding note whose step is removed', async () => {
    const studio = await startPlayback([
      { index: 0, voice: '36', lengthInSteps: 16 },
    ]);
    studio.advanceTo(500);
    studio.editor.apply(beat => clearTrack(beat, 'A', 'bass'));
    studio.advanceTo(1000);
    expect(measurePeak((await studio.render()).left, 0.65, 1)).toBe(0);
  });
});

describe('a stalled JS thread', () => {
  it('causes no late hit at 400 ms', async () => {
    const studio = await startPlayback(fillRow('hatClosed'));
    studio.advanceTo(200);
    studio.clock.stall(400);
    studio.advanceTo(900);
    expect(studio.listStartTimesMs()).toEqual([
      0, 125, 250, 375, 500, 625, 750, 875,
    ]);
  });

  it('skips the hits missed in 2 s and returns to the grid', async () => {
    const studio = await startPlayback(fillRow('hatClosed'));
    studio.advanceTo(200);
    studio.clock.stall(2000);
    studio.advanceTo(2510);
    expect(studio.listStartTimesMs().slice(5)).toEqual([625, 2250, 2375, 2500]);
  });
});

describe('rolls of 4 on every voice and step at 240 BPM', () => {
  const steps = DRUM_VOICE_IDS.flatMap(voice =>
    fillRow(voice, { ratchetCount: 4 }),
  );

  it("start all 1,024 hits of a bar within the phone's limits", async () => {
    const studio = await startPlayback(steps, { bpm: 240 });
    studio.advanceTo(1995);
    expect(
      studio.listStartTimesMs().filter(timeMs => timeMs >= 1000),
    ).toHaveLength(1024);
  });

  it('cut the oldest tails first', async () => {
    const studio = await startPlayback(steps, { bpm: 240 });
    studio.advanceTo(1000);
    const ringing = studio
      .listVoices(/crash/)
      .filter(({ stopTimeMs }) => stopTimeMs > 1000);
    expect(ringing[0].timeMs).toBeGreaterThan(850);
  });

  it('survive a continuous tempo drag and Stop', async () => {
    const studio = await startPlayback(steps, { bpm: 240 });
    for (let bpm = 239; bpm > 140; bpm -= 1) {
      studio.editor.apply(beat => setBpm(beat, bpm));
      studio.clock.advance(16);
    }
    studio.engine.stop();
    studio.advanceTo(2000);
    expect(
      studio
        .listVoices()
        .filter(
          ({ stopTimeMs }) => stopTimeMs > 1600 && stopTimeMs !== Infinity,
        ),
    ).toEqual([]);
  });
});

describe('the densest beat of the step grid', () => {
  async function playDensestBeat() {
    const studio = await openTestEditor({ beat: createDensestBeat() });
    studio.engine.play();
    studio.advanceTo(300);
    return studio;
  }

  it('starts all 1,424 hits of a bar on time through a 400 ms stall', async () => {
    const studio = await playDensestBeat();
    studio.clock.stall(400);
    studio.advanceTo(995);
    // A late hit is logged at the time of its call, off the grid of 64 roll hits.
    const gridErrorsMs = studio
      .listVoices()
      .map(({ timeMs }) =>
        Math.abs(timeMs - Math.round(timeMs / 15.625) * 15.625),
      );
    expect(gridErrorsMs).toHaveLength(1424);
    expect(Math.max(...gridErrorsMs)).toBeLessThan(0.03);
  });

  it('is silent 50 ms after a Stop that directly follows a tick', async () => {
    const studio = await playDensestBeat();
    studio.clock.stall(100);
    studio.clock.advance(0);
    studio.engine.stop();
    studio.advanceTo(900);
    const { left } = await studio.render();
    expect(measurePeak(left, 0.45)).toBeLessThan(0.001);
  });
});

describe('the playhead', () => {
  it('follows what is heard, not what is rendered', async () => {
    const studio = await openTestEditor();
    studio.settings.update({ latencyCalibration: { speaker: 250 } });
    studio.engine.play();
    studio.advanceTo(1000);
    const { playheadAnchor } = studio.engine.transport.store.getState();
    expect(
      getLoopPosition(playheadAnchor, studio.clock.getTimeMs()),
    ).toBeCloseTo(6 * 240);
  });

  it('is not published again during steady playback', async () => {
    const studio = await startPlayback(fillRow('hatClosed'));
    const listener = jest.fn();
    studio.engine.transport.store.subscribe(listener);
    studio.advanceTo(5000);
    expect(listener).not.toHaveBeenCalled();
  });
});
