import { findOnsetsMs, measurePeak } from '../../../dev/testing/signal';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { togglePartTrack } from '../../core/edits/arrangementEdits';
import { setBpm } from '../../core/edits/beatEdits';
import { deleteSection } from '../../core/edits/sectionEdits';

/** A is one bar with a rim, and B two bars with a clap, each on its downbeat. */
const BEAT = addTestSection(
  createTestBeat([{ index: 0, voice: 'rim' }]),
  'B',
  [{ index: 0, voice: 'clap' }],
  2,
);

async function playSong(sectionIds, { beat = BEAT, partIndex = 0 } = {}) {
  const app = await openTestEditor({ beat: addTestSong(beat, sectionIds) });
  app.engine.playSong(partIndex);
  return app;
}

async function playLoop() {
  const app = await openTestEditor({ beat: addTestSong(BEAT, 'BA') });
  app.engine.play();
  return app;
}

const listStarts = app => ({
  A: app.listStartTimesMs(/rim/),
  B: app.listStartTimesMs(/clap/),
});
const getTransportState = app => app.engine.transport.store.getState();

describe('the song', () => {
  it('renders the parts of A B A at 0, 2 and 6 s', async () => {
    const app = await playSong('ABA');
    app.advanceTo(7900);
    expect(findOnsetsMs((await app.render()).left)).toEqual([0, 2000, 6000]);
  });

  it('keeps those times while other sections are selected', async () => {
    const app = await playSong('ABA');
    app.advanceTo(1000);
    app.editor.selectSection('B');
    app.advanceTo(3000);
    app.editor.selectSection('A');
    app.advanceTo(7900);
    expect(listStarts(app)).toEqual({ A: [0, 6000], B: [2000] });
  });

  it('starts from any part', async () => {
    const app = await playSong('ABA', { partIndex: 1 });
    app.advanceTo(9000);
    expect(listStarts(app)).toEqual({ A: [4000], B: [0] });
  });

  it('jumps to a part at the next bar line', async () => {
    const app = await playSong('BBA');
    app.advanceTo(500);
    app.engine.playSong(2);
    app.advanceTo(9000);
    expect(listStarts(app)).toEqual({ A: [2000], B: [0] });
  });

  it('stops after its last bar', async () => {
    const app = await playSong('A');
    app.advanceTo(2100);
    expect(getTransportState(app).status).toBe('stopped');
  });

  it('lets its last hit ring out', async () => {
    const app = await playSong('A', {
      beat: createTestBeat([{ index: 15, voice: 'crash' }]),
    });
    app.advanceTo(2600);
    expect(measurePeak((await app.render()).left, 2.3, 2.5)).toBeGreaterThan(
      0.005,
    );
  });

  it('starts again with Loop song on', async () => {
    const app = await playSong('AB');
    app.engine.setSongLooping(true);
    app.advanceTo(8500);
    expect(listStarts(app)).toEqual({ A: [0, 6000], B: [2000, 8000] });
  });

  it('plays a deleted section in its turn once the deletion is undone', async () => {
    const app = await playSong('ABA');
    app.advanceTo(1600);
    app.editor.apply(beat => deleteSection(beat, 'B'));
    app.advanceTo(1800);
    app.editor.undo();
    app.advanceTo(7900);
    expect(listStarts(app)).toEqual({ A: [0, 6000], B: [2000] });
  });

  it('follows a tempo change', async () => {
    const app = await playSong('AB');
    app.advanceTo(1000);
    app.editor.apply(beat => setBpm(beat, 60));
    app.advanceTo(3500);
    expect(listStarts(app)).toEqual({ A: [0], B: [3000] });
  });

  it("does not cut a held note when its part's switch is turned off", async () => {
    const beat = createTestBeat([{ index: 0, voice: 36, lengthInSteps: 12 }]);
    const app = await playSong('A', { beat });
    app.advanceTo(500);
    app.editor.apply(song => togglePartTrack(song, 0, 'bass'));
    app.advanceTo(1500);
    expect(measurePeak((await app.render()).left, 1.2, 1.4)).toBeGreaterThan(
      0.01,
    );
  });

  it('gives way to a loop of the selected section at the next bar line', async () => {
    const app = await playSong('BB');
    app.advanceTo(500);
    app.engine.play();
    app.advanceTo(4500);
    expect(listStarts(app)).toEqual({ A: [2000, 4000], B: [0] });
  });

  it('publishes its state only when a part starts', async () => {
    const app = await playSong('BA');
    const partIndexes = [];
    app.engine.transport.store.subscribe(state =>
      partIndexes.push(state.partIndex),
    );
    app.advanceTo(5900);
    expect(partIndexes).toEqual([1]);
  });
});

describe('selecting another section during a loop', () => {
  it('starts it at the next bar line', async () => {
    const app = await playLoop();
    app.advanceTo(1700);
    app.editor.selectSection('B');
    app.advanceTo(6500);
    expect(listStarts(app)).toEqual({ A: [0], B: [2000, 6000] });
  });

  it('starts it in time although the JS thread then stalls', async () => {
    const app = await playLoop();
    app.advanceTo(1900);
    app.editor.selectSection('B');
    app.clock.stall(300);
    app.advanceTo(2500);
    expect(listStarts(app)).toEqual({ A: [0], B: [2000] });
  });

  it('waits a bar when the bar line is too close to cancel its downbeat', async () => {
    const app = await playLoop();
    app.advanceTo(1995);
    app.editor.selectSection('B');
    app.advanceTo(4500);
    expect(listStarts(app)).toEqual({ A: [0, 2000], B: [4000] });
  });

  it('reports the section being heard until then', async () => {
    const app = await playLoop();
    app.advanceTo(500);
    app.editor.selectSection('B');
    app.advanceTo(1900);
    expect(getTransportState(app).sectionId).toBe('A');
  });
});
