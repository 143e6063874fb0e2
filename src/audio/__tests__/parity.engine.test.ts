import { webImplementation } from '../../../dev/audio/nodeAudio';
import { nativeImplementation } from '../../../dev/engine/nativeAudio';
import { measureErrorDb } from '../../../dev/testing/signal';
import { createTestBeat, putTestSteps } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';
import type { Beat } from '../../core/beat';
import {
  DRUM_VOICE_IDS,
  INSTRUMENT_IDS,
  KIT_IDS,
  PRESET_IDS,
} from '../../core/soundIds';
import {
  setPreset,
  updateTrack,
  updateVoiceMix,
} from '../../core/edits/trackEdits';
import { exportWav } from '../../export/__tests__/testExport';

/** An error of 0.1 dB in level or pan measures −39 dB. */
const MAX_ERROR_DB = -45;
const WINDOW_FRAME_COUNT = 22050;
/** Two bars at 120 BPM. */
const LOOP_FRAME_COUNT = 176400;
/** Low enough for the soft clipper and the limiter to leave the signal alone. */
const BEAT_FIELDS = { bars: 2, masterVolume: 60, swing: 30 } as const;
const PANS = [0, -100, 100, 40];
const MIDI_NOTES = { bass: [33, 40, 46], synth: [60, 67], epiano: [55, 74] };

function createKitBeat(kitId): Beat {
  const steps = DRUM_VOICE_IDS.map((voice, index) => ({
    voice,
    index: index * 2 + (index % 2),
  }));
  return DRUM_VOICE_IDS.reduce(
    (beat, voice, index) =>
      updateVoiceMix(beat, voice, { pan: PANS[index % PANS.length] }),
    createTestBeat(steps, { ...BEAT_FIELDS, kitId }),
  );
}

function createPresetBeat(trackKind, presetId): Beat {
  const steps = MIDI_NOTES[trackKind].map((voice, index) => ({
    trackKind,
    voice,
    index: index * 9,
    lengthInSteps: 6,
  }));
  const beat = createTestBeat(steps, BEAT_FIELDS);
  return updateTrack(
    setPreset(beat, trackKind, presetId),
    trackKind,
    track => ({
      ...track,
      pan: -30,
    }),
  );
}

function createSustainBeat(): Beat {
  const steps = INSTRUMENT_IDS.map(trackKind => ({
    trackKind,
    voice: MIDI_NOTES[trackKind][0],
    lengthInSteps: 30,
  }));
  return setPreset(createTestBeat(steps, BEAT_FIELDS), 'bass', '808');
}

function createEffectsBeat(): Beat {
  const beat = putTestSteps(createKitBeat('core'), [
    { trackKind: 'synth', voice: 60, index: 0, lengthInSteps: 8 },
  ]);
  const effects = { pan: 40, tone: -30, reverb: 30, echo: 20, duck: 60 };
  const drumEffects = { tone: 20, reverb: 25, echo: 15 };
  return updateTrack(
    updateTrack(
      { ...beat, reverbSize: 'hall', echoTicks: 480 },
      'drums',
      track => ({ ...track, ...drumEffects }),
    ),
    'synth',
    track => ({ ...track, ...effects }),
  );
}

/** To cover a new feature, add a two-bar beat that uses it. */
const BEATS: [string, Beat][] = [
  ...KIT_IDS.map(kitId => [`the ${kitId} kit`, createKitBeat(kitId)]),
  ...INSTRUMENT_IDS.flatMap(kind =>
    PRESET_IDS[kind].map(presetId => [
      `the ${presetId} preset of ${kind}`,
      createPresetBeat(kind, presetId),
    ]),
  ),
  ['notes held past their loop points', createSustainBeat()],
  ['effects', createEffectsBeat()],
];

/** The second pass, which starts with the first one's tails, as an exported loop does. */
async function playLive(beat: Beat) {
  const services = createTestServices(nativeImplementation);
  const app = await openTestEditor({ beat, services });
  app.engine.play();
  app.advanceTo(8010);
  const { left, right } = await app.render();
  return [left, right].map(channel => channel.subarray(LOOP_FRAME_COUNT));
}

async function exportLoop(beat: Beat, implementation) {
  const { audio } = createTestServices(implementation);
  const { left, right } = await exportWav(beat, { audio, level: 'mix' });
  return [left, right].map(channel =>
    Float32Array.from(channel, sample => sample / 32768),
  );
}

/** Of both channels together, in the worst half second that is not nearly silent. */
function measureWorstErrorDb(actual, expected): number {
  const errorsDb = [];
  for (let start = 0; start < LOOP_FRAME_COUNT; start += WINDOW_FRAME_COUNT) {
    const [actualWindow, expectedWindow] = [actual, expected].map(channels =>
      Float32Array.from(
        channels.flatMap(channel => [
          ...channel.subarray(start, start + WINDOW_FRAME_COUNT),
        ]),
      ),
    );
    if (expectedWindow.some(sample => Math.abs(sample) > 0.02)) {
      errorsDb.push(measureErrorDb(actualWindow, expectedWindow));
    }
  }
  expect(errorsDb.length).toBeGreaterThan(1);
  return Math.max(...errorsDb);
}

describe.each(BEATS)('with %s', (_, beat) => {
  let nativeExport;

  beforeAll(async () => {
    nativeExport = await exportLoop(beat, nativeImplementation);
  });

  it('the native engine plays live what it exports', async () => {
    const live = await playLive(beat);
    expect(measureWorstErrorDb(live, nativeExport)).toBeLessThan(MAX_ERROR_DB);
  });

  it('Web Audio exports what the native engine exports', async () => {
    const webExport = await exportLoop(beat, webImplementation);
    expect(measureWorstErrorDb(webExport, nativeExport)).toBeLessThan(
      MAX_ERROR_DB,
    );
  });
});
