import { findMidiNote, measureRmsDb } from '../../../dev/testing/signal';
import {
  addTestSong,
  createTestBeat,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { togglePartTrack } from '../../core/edits/arrangementEdits';
import { setPreset, setTrackMuted } from '../../core/edits/trackEdits';

const FIRST_NOTE = { index: 0, voice: 48, lengthInSteps: 8 };
const GLIDING_NOTE = { index: 8, voice: 55, lengthInSteps: 6, glide: true };

const open808 = (...steps) =>
  openTestEditor({ beat: setPreset(createTestBeat(steps), 'bass', '808') });

/** The pitch of the 40 ms after each time. */
async function listPitches(app, ...timesSeconds: number[]) {
  const { left } = await app.render();
  return timesSeconds.map(time =>
    findMidiNote(left, time, time + 0.04, 46, 57),
  );
}

describe('a sequenced glide', () => {
  it('bends the previous voice within 80 ms', async () => {
    const app = await open808(FIRST_NOTE, GLIDING_NOTE);
    app.engine.play();
    app.advanceTo(1500);
    expect(app.listVoices()).toHaveLength(1);
    expect(await listPitches(app, 0.95, 1.08)).toEqual([48, 55]);
  });

  it('passes through the pitches in between', async () => {
    const app = await open808(FIRST_NOTE, GLIDING_NOTE);
    app.engine.play();
    app.advanceTo(1500);
    const [midiNote] = await listPitches(app, 1);
    expect([51, 52, 53]).toContain(midiNote);
  });

  it('is heard when it is added after the previous note started', async () => {
    const app = await open808(FIRST_NOTE);
    app.engine.play();
    app.advanceTo(700);
    app.editor.apply(beat => putTestSteps(beat, [GLIDING_NOTE]));
    app.advanceTo(1500);
    expect(await listPitches(app, 0.9, 1.3)).toEqual([48, 55]);
  });

  it('follows an edit of its pitch while it sounds', async () => {
    const app = await open808(FIRST_NOTE, GLIDING_NOTE);
    app.engine.play();
    app.advanceTo(1300);
    app.editor.apply(beat =>
      putTestSteps(beat, [{ ...GLIDING_NOTE, voice: 51 }]),
    );
    app.advanceTo(1700);
    expect(await listPitches(app, 1.2, 1.6)).toEqual([55, 51]);
  });

  it.each([
    [
      "its part's Bass is switched off",
      [beat => togglePartTrack(beat, 0, 'bass')],
    ],
    [
      'a mute and an unmute',
      [true, false].map(muted => beat => setTrackMuted(beat, 'bass', muted)),
    ],
  ])('sounds on at its pitch after %s', async (_, edits) => {
    const app = await open808(FIRST_NOTE, GLIDING_NOTE);
    app.editor.apply(beat => addTestSong(beat, 'A'));
    app.engine.playSong();
    edits.forEach((edit, index) => {
      app.advanceTo(1200 + 100 * index);
      app.editor.apply(edit);
    });
    app.advanceTo(1700);
    expect(app.listVoices()[0].stopTimeMs).toBeCloseTo(1830, 0);
    expect(await listPitches(app, 1.6)).toEqual([55]);
  });
});

describe('a held Bass key', () => {
  const playKey = (app, midiNote: number) =>
    app.engine.playNote({ trackKind: 'bass', midiNote }, 100);

  it('glides up and back on one voice', async () => {
    const app = await open808();
    const note = playKey(app, 47);
    app.advanceTo(300);
    note.glideTo(54);
    app.advanceTo(600);
    note.glideTo(47);
    app.advanceTo(900);
    expect(app.listVoices()).toHaveLength(1);
    expect(await listPitches(app, 0.2, 0.5, 0.8)).toEqual([47, 54, 47]);
  });

  it('starts again when it glides after Stop cut it', async () => {
    const app = await open808();
    const note = playKey(app, 47);
    app.advanceTo(200);
    app.engine.stop();
    app.advanceTo(300);
    note.glideTo(54);
    app.advanceTo(600);
    expect(await listPitches(app, 0.5)).toEqual([54]);
  });

  it("silences the loop's Bass", async () => {
    const app = await open808({ index: 4, voice: 55, lengthInSteps: 8 });
    app.engine.play();
    app.advanceTo(300);
    playKey(app, 48);
    app.advanceTo(1400);
    const { left } = await app.render();
    const keyAlone = await open808();
    playKey(keyAlone, 48);
    keyAlone.advanceTo(1100);
    expect(measureRmsDb(left, 0.6, 1.3)).toBeCloseTo(
      measureRmsDb((await keyAlone.render()).left, 0.3, 1),
      1,
    );
  });

  it("gives way to the loop's Bass when it is released", async () => {
    const app = await open808({ index: 4, voice: 55, lengthInSteps: 8 });
    app.engine.play();
    app.advanceTo(300);
    const note = playKey(app, 48);
    app.advanceTo(800);
    note.release();
    app.advanceTo(1400);
    expect(await listPitches(app, 0.7, 1)).toEqual([48, 55]);
  });
});
