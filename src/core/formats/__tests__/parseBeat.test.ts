import { addTestSong, createTestBeat } from '../../../../dev/testing/testBeats';
import { parseBeat } from '../parseBeat';

const listErrorPaths = value =>
  parseBeat(value)
    .error?.message.split('\n')
    .map(line => line.split(':')[0]);

describe('format 1', () => {
  const KICK = { index: 0, voice: 'kick', velocity: 100, ghost: false };
  const createTrack = (kind, steps) => ({
    id: kind,
    kind,
    volume: 80,
    muted: false,
    steps,
  });
  const createFormat1Beat = fields => ({
    ...createTestBeat(),
    sections: undefined,
    bars: 1,
    tracks: [createTrack('drums', [])],
    schemaVersion: 1,
    ...fields,
  });
  const getErrorPaths = fields => listErrorPaths(createFormat1Beat(fields));
  const migrateSteps = (kind, steps) =>
    parseBeat(
      createFormat1Beat({ bars: 2, tracks: [createTrack(kind, steps)] }),
    ).beat.sections[0].notes[kind];

  it('becomes section A of a beat without any optional field', () => {
    const tracks = [
      createTrack('drums', [KICK]),
      createTrack('bass', [{ ...KICK, index: 2, voice: '36' }]),
    ];
    expect(parseBeat(createFormat1Beat({ tracks })).beat).toStrictEqual(
      createTestBeat([KICK, { index: 2, voice: '36' }]),
    );
  });

  it("keeps a drum step's ghost, roll and chance", () => {
    const step = {
      ...KICK,
      index: 17,
      ghost: true,
      ratchetCount: 3,
      probability: 40,
    };
    expect(migrateSteps('drums', [step])).toStrictEqual([
      {
        tick: 4080,
        voice: 'kick',
        velocity: 100,
        ghost: true,
        ratchetCount: 3,
        probability: 40,
      },
    ]);
  });

  it("converts a pitched step's length to ticks", () => {
    expect(
      migrateSteps('synth', [{ ...KICK, voice: '60', lengthInSteps: 32 }]),
    ).toStrictEqual([
      { tick: 0, midiNote: 60, velocity: 100, durationTicks: 7680 },
    ]);
  });

  it("drops a drum step's length, which would stretch its roll", () => {
    expect(
      migrateSteps('drums', [{ ...KICK, lengthInSteps: 4 }])[0].durationTicks,
    ).toBeUndefined();
  });

  it('keeps a chord of 13 notes, also once it is stored as format 2', () => {
    const steps = Array.from({ length: 13 }, (_, index) => ({
      ...KICK,
      voice: String(48 + index),
    }));
    const { beat } = parseBeat(
      createFormat1Beat({ tracks: [createTrack('synth', steps)] }),
    );
    expect(parseBeat(beat).beat.sections[0].notes.synth).toHaveLength(13);
  });

  it('counts the length of a name in code points', () => {
    expect(getErrorPaths({ name: '🥁'.repeat(40) })).toBeUndefined();
  });

  it.each([
    ['bpm', 241],
    ['bars', 3],
    ['swing', 76],
    ['name', 'x'.repeat(41)],
    ['kitId', 'jazz'],
    ['schemaVersion', 3],
  ])('names the field %s when its value is %p', (field, value) => {
    expect(getErrorPaths({ [field]: value })).toEqual([field]);
  });

  it('rejects a step beyond the last bar', () => {
    const tracks = [createTrack('drums', [{ ...KICK, index: 16 }])];
    expect(getErrorPaths({ tracks })).toEqual(['tracks[0].steps[0].index']);
  });

  it.each([
    ['drums', '36'],
    ['bass', 'kick'],
    ['bass', '23'],
    ['synth', '60.5'],
    ['synth', 'NaN'],
  ])('rejects on a %s track the voice "%s"', (kind, voice) => {
    const tracks = [createTrack(kind, [{ ...KICK, voice }])];
    expect(getErrorPaths({ tracks })).toEqual(['tracks[0].steps[0].voice']);
  });

  it('rejects two tracks of one kind', () => {
    const tracks = [createTrack('drums', []), createTrack('drums', [])];
    expect(getErrorPaths({ tracks })).toEqual(['tracks[1].kind']);
  });

  it('rejects a chord on the Bass track', () => {
    const steps = ['36', '40'].map(voice => ({ ...KICK, voice }));
    expect(getErrorPaths({ tracks: [createTrack('bass', steps)] })).toEqual([
      'tracks[0].steps[1]',
    ]);
  });

  it('refuses 200,000 steps in one line that names the limit', () => {
    const tracks = [
      createTrack('drums', new Array(200_000).fill({ index: -1 })),
    ];
    expect(parseBeat(createFormat1Beat({ tracks })).error.message).toBe(
      'tracks[0].steps: A beat can hold up to 16,000 notes',
    );
  });

  it('reports the first five of 100 faults', () => {
    const tracks = [
      createTrack('drums', new Array(100).fill({ ...KICK, velocity: 0 })),
    ];
    expect(getErrorPaths({ tracks }).slice(4)).toEqual([
      'tracks[0].steps[4].velocity',
      'and 95 more',
    ]);
  });
});

describe('format 2', () => {
  const KICK = { tick: 0, voice: 'kick', velocity: 100 };
  const createBeat = (notes, fields = {}) => ({
    ...createTestBeat(),
    sections: [{ id: 'A', bars: 1, notes }],
    ...fields,
  });
  const getMessage = beat => parseBeat(beat).error?.message;

  it('accepts a song unchanged', () => {
    const beat = addTestSong(
      createTestBeat([{ index: 2, voice: '36', glide: true }]),
      'AA',
    );
    expect(parseBeat(JSON.parse(JSON.stringify(beat))).beat).toStrictEqual(
      beat,
    );
  });

  it('removes the defaults that a file spells out', () => {
    const notes = {
      drums: [{ ...KICK, ghost: false, durationTicks: 240, offsetTicks: 0 }],
      bass: [],
    };
    const tracks = [
      { id: 'drums', kind: 'drums', volume: 80, muted: false, reverb: 0 },
    ];
    const beat = createBeat(notes, {
      tracks,
      arrangement: [],
      vinyl: 0,
      quantizeStrength: 100,
    });
    expect(parseBeat(beat).beat).toStrictEqual(createBeat({ drums: [KICK] }));
  });

  it('adds the track of notes that have none', () => {
    const { beat } = parseBeat(
      createBeat({ synth: [{ tick: 0, midiNote: 60, velocity: 90 }] }),
    );
    expect(beat.tracks.map(track => track.kind)).toEqual(['drums', 'synth']);
  });

  it.each([
    [
      'a tick off the resolution',
      { drums: [{ ...KICK, tick: 50 }] },
      'sections[0].notes.drums[0].tick',
    ],
    [
      'a tick past the end',
      { drums: [{ ...KICK, tick: 3840 }] },
      'sections[0].notes.drums[0].tick',
    ],
    ['a repeated note', { drums: [KICK, KICK] }, 'sections[0].notes.drums[1]'],
    [
      'a drum on an instrument',
      { bass: [KICK] },
      'sections[0].notes.bass[0].midiNote',
    ],
    ['an unknown track', { piano: [] }, 'sections[0].notes'],
  ])('rejects %s', (_, notes, expectedPath) => {
    expect(listErrorPaths(createBeat(notes))).toEqual([expectedPath]);
  });

  it('rejects a beat without sections', () => {
    expect(listErrorPaths(createBeat({}, { sections: [] }))).toEqual([
      'sections',
    ]);
  });

  it('rejects a part whose section is missing', () => {
    expect(getMessage(addTestSong(createTestBeat(), 'AB'))).toBe(
      'arrangement[1].sectionId: No section has the id "B"',
    );
  });

  it("rejects another instrument's preset", () => {
    const tracks = [
      { id: 'bass', kind: 'bass', volume: 80, muted: false, presetId: 'organ' },
    ];
    expect(listErrorPaths(createBeat({}, { tracks }))).toEqual([
      'tracks[0].presetId',
    ]);
  });

  it('refuses a song of 416 bars and names the limit', () => {
    const arrangement = new Array(26).fill({ sectionId: 'A', repeatCount: 16 });
    expect(getMessage(createBeat({}, { arrangement }))).toBe(
      'arrangement: A song can be up to 400 bars long',
    );
  });
});

it('tells a newer format from a damaged beat', () => {
  expect(parseBeat({ schemaVersion: 3 }).error.reason).toBe('newer');
});

it.each([null, 'text', [], {}])('rejects %p', value => {
  expect(parseBeat(value).error.reason).toBe('invalid');
});
