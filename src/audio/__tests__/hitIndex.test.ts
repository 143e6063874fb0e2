import fc from 'fast-check';

import {
  addTestSection,
  createTestBeat,
  fillRow,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { clearTrack } from '../../core/edits/noteEdits';
import { setTrackVolume, updateTrack } from '../../core/edits/trackEdits';
import { createSequence } from '../../core/events/sequence';
import { createTimeline } from '../../core/events/timeline';
import { createHitIndex } from '../hitIndex';
import { selectSounds } from '../soundSelection';

const STEP_COUNT = 48;

const BEAT = addTestSection(
  createTestBeat([
    ...fillRow('kick'),
    { index: 14, voice: 'hatOpen' },
    { index: 2, voice: 36 },
    { index: 12, voice: 38, lengthInSteps: 8 },
  ]),
  'B',
  [
    { index: 1, voice: 'hatClosed' },
    { index: 0, voice: 43, glide: true },
  ],
);
const TIMELINE = createTimeline(BEAT);
const BUFFER = { duration: 1 };
const BANK = { ...selectSounds(BEAT), samples: { get: () => BUFFER } };

/** Loops one bar for each letter of `sectionIds`. */
function createSource({
  beat = BEAT,
  sectionIds = 'A',
  timeline = TIMELINE,
  mutedTracks = [],
} = {}) {
  const loopedBars = [...sectionIds].map(sectionId => ({
    sectionId,
    barIndex: 0,
    song: { part: { mutedTracks: sectionId === 'B' ? mutedTracks : [] } },
  }));
  const order = { firstBar: 0, leadingBars: [], loopedBars };
  return {
    sequence: createSequence(beat, { order, timeline, seed: 1 }),
    bank: BANK,
    isMetronomeOn: false,
    startTick: 0,
  };
}

function listHits(index, stepCount) {
  return Array.from({ length: stepCount }, (_, step) =>
    index.listHits(step),
  ).flat();
}

/** The keys of the first bar's hits that changing to `source` creates again. */
function listRecreatedKeys(source) {
  const index = createHitIndex(createSource());
  const previousHits = listHits(index, 16);
  index.setSource(source);
  return listHits(index, 16)
    .filter(hit => !previousHits.includes(hit))
    .map(hit => hit.key);
}

it('creates only the hits of an edited track again', () => {
  const beat = putTestSteps(BEAT, [{ index: 4, voice: 40 }]);
  expect(listRecreatedKeys(createSource({ beat }))).toEqual([
    '480:bass:36:0',
    '960:bass:40:0',
    '2880:bass:38:0',
  ]);
});

it('creates only the steps that reach into a changed next bar again', () => {
  expect(listRecreatedKeys(createSource({ sectionIds: 'AB' }))).toEqual([
    '2880:bass:38:0',
    '3360:drums:kick:0',
    '3360:drums:hatOpen:0',
  ]);
});

it('keeps every hit when only a volume changes', () => {
  const beat = setTrackVolume(BEAT, 'drums', 10);
  expect(listRecreatedKeys(createSource({ beat }))).toEqual([]);
});

it('creates an evicted step again', () => {
  const index = createHitIndex(createSource());
  const [first] = index.listHits(0);
  const [second] = index.listHits(1);
  index.evictStepsBefore(1);
  expect(index.findHit(first)).not.toBe(first);
  expect(index.findHit(second)).toBe(second);
});

const editBeat = edit => (inputs, value) => ({
  ...inputs,
  beat: edit(inputs.beat, value),
});

const CHANGES = [
  ...['hatOpen', 'hatClosed', 36, 41].map(voice =>
    editBeat((beat, value) =>
      putTestSteps(
        beat,
        [
          {
            voice,
            index: value % 16,
            lengthInSteps: 1 + (value % 23),
            offsetTicks: value,
            ...(typeof voice === 'number'
              ? { glide: value % 3 === 0 }
              : { ratchetCount: 1 + (value % 3), probability: 100 - value }),
          },
        ],
        'AB'[value % 2],
      ),
    ),
  ),
  editBeat((beat, value) => clearTrack(beat, 'AB'[value % 2], 'bass')),
  editBeat(beat => ({ ...beat, humanize: !beat.humanize })),
  editBeat((beat, value) => ({ ...beat, quantizeStrength: value })),
  editBeat((beat, value) =>
    updateTrack(beat, 'drums', track => ({
      ...track,
      muted: value % 5 === 0,
      voiceMixes: { hatClosed: { muted: value % 2 === 0 } },
    })),
  ),
  (inputs, value) => ({
    ...inputs,
    sectionIds: ['A', 'AB', 'AAB', 'BA'][value % 4],
  }),
  (inputs, value) => ({
    ...inputs,
    mutedTracks: [[], ['bass'], ['drums']][value % 3],
  }),
  (inputs, value) => ({
    ...inputs,
    timeline: createTimeline({ bpm: 100 + value, swing: value }),
  }),
];

it('has the hits of a new index after any changes', () => {
  const change = fc.record({
    applyChange: fc.constantFrom(...CHANGES),
    value: fc.nat(75),
  });
  fc.assert(
    fc.property(fc.array(change, { minLength: 6 }), changes => {
      let inputs = { beat: BEAT };
      const index = createHitIndex(createSource());
      for (const { applyChange, value } of changes) {
        inputs = applyChange(inputs, value);
        const source = createSource(inputs);
        index.setSource(source);
        expect(listHits(index, STEP_COUNT)).toEqual(
          listHits(createHitIndex(source), STEP_COUNT),
        );
      }
    }),
    { seed: 20270110, numRuns: 60 },
  );
});
