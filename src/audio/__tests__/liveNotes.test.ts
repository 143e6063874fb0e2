import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { updateVoiceMix } from '../../core/edits/trackEdits';

it('a tap on a muted closed hat starts no voice and leaves the open hat ringing', async () => {
  const beat = createTestBeat([{ index: 0, voice: 'hatOpen' }]);
  const app = await openTestEditor({
    beat: updateVoiceMix(beat, 'hatClosed', { muted: true }),
  });
  app.engine.play();
  app.advanceTo(100);
  app.engine.playNote({ trackKind: 'drums', voice: 'hatClosed' }, 100);
  expect(app.listVoices()).toMatchObject([
    { sampleFile: 'core/hatOpen.wav', stopTimeMs: Infinity },
  ]);
});
