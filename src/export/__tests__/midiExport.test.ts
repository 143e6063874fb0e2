import { type MidiEvent, parseMidi } from 'midi-file';

import {
  addTestSection,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import { setPadSound } from '../../core/edits/padSounds';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import { setPreset } from '../../core/edits/trackEdits';
import type { LoopCount } from '../exportPlan';
import {
  changeTrack,
  createDensestBeat,
  createPulseAudio,
  exportFiles,
  exportWav,
  getLargestDifference,
  listPulses,
} from './testExport';

const KICK = { index: 0, voice: 'kick' };
const BAND_BEAT = createTestBeat(
  [
    KICK,
    { index: 0, voice: '36' },
    { index: 0, voice: '60', trackKind: 'synth' },
    { index: 0, voice: '60', trackKind: 'epiano' },
  ],
  { bpm: 92, name: 'Café 🥁' },
);

async function exportMidi(beat: Beat, loops: LoopCount = 1) {
  const [file] = await exportFiles(beat, { format: 'midi', loops });
  return parseMidi(file!.bytes);
}

/** Throws when notes of one pitch overlap, or when a note never ends. */
function listNotes(track: MidiEvent[]) {
  const notes = [];
  const soundingNotes = new Map<number, { tick: number; length: number }>();
  let tick = 0;
  for (const event of track) {
    tick += event.deltaTime;
    if (event.type === 'noteOn') {
      const { channel, noteNumber, velocity } = event;
      const note = { channel, noteNumber, velocity, tick, length: 0 };
      if (soundingNotes.has(noteNumber)) {
        throw new Error(`Note ${noteNumber} overlaps at tick ${tick}`);
      }
      notes.push(note);
      soundingNotes.set(noteNumber, note);
    } else if (event.type === 'noteOff') {
      const note = soundingNotes.get(event.noteNumber)!;
      note.length = tick - note.tick;
      soundingNotes.delete(event.noteNumber);
    }
  }
  expect(soundingNotes.size).toBe(0);
  return notes;
}

async function exportNotes(beat: Beat, loops?: LoopCount) {
  return (await exportMidi(beat, loops)).tracks.flatMap(listNotes);
}

describe('the MIDI file', () => {
  it('is type 1 with a tempo track', async () => {
    const { header, tracks } = await exportMidi(BAND_BEAT);
    expect(header).toEqual({ format: 1, numTracks: 5, ticksPerBeat: 960 });
    expect(tracks[0]).toMatchObject([
      { type: 'trackName' },
      { type: 'timeSignature', numerator: 4, denominator: 4 },
      { type: 'setTempo', microsecondsPerBeat: 652174 },
      { type: 'endOfTrack' },
    ]);
  });

  it('names every track in UTF-8', async () => {
    const { tracks } = await exportMidi(BAND_BEAT);
    const names = tracks
      .flat()
      .filter(event => event.type === 'trackName')
      .map(({ text }) => Buffer.from(text, 'latin1').toString());
    expect(names).toEqual(['Café 🥁', 'Drums', 'Bass', 'Synth', 'E-Piano']);
  });

  it("chooses the program by the track's preset", async () => {
    const beat = setPreset(BAND_BEAT, 'epiano', 'organ');
    expect((await exportMidi(beat)).tracks.flat()).toContainEqual(
      expect.objectContaining({ channel: 2, programNumber: 16 }),
    );
  });

  it('gives each instrument a channel and a General MIDI program', async () => {
    const events = (await exportMidi(BAND_BEAT)).tracks.flat();
    expect(events.filter(({ type }) => type === 'programChange')).toMatchObject(
      [
        { channel: 0, programNumber: 33 },
        { channel: 1, programNumber: 81 },
        { channel: 2, programNumber: 4 },
      ],
    );
  });

  it('ends every track exactly at the end of the last loop', async () => {
    const { tracks } = await exportMidi(BAND_BEAT, 2);
    const lengths = tracks.map(track =>
      track.reduce((tick, event) => tick + event.deltaTime, 0),
    );
    expect(lengths).toEqual([7680, 7680, 7680, 7680, 7680]);
  });

  it('carries volumes as controller 7 and leaves out a muted track', async () => {
    const beat = changeTrack(
      changeTrack({ ...BAND_BEAT, masterVolume: 50 }, 'bass', { volume: 100 }),
      'synth',
      { muted: true },
    );
    const events = (await exportMidi(beat)).tracks.flat();
    expect(events.filter(({ type }) => type === 'controller')).toMatchObject([
      { channel: 9, controllerType: 7, value: 51 },
      { channel: 0, controllerType: 7, value: 64 },
      { channel: 2, controllerType: 7, value: 51 },
    ]);
  });
});

describe('a song’s MIDI file', () => {
  const song: Beat = {
    ...addTestSection(BAND_BEAT, 'B', [{ index: 16, voice: 'snare' }], 2),
    arrangement: [
      {
        sectionId: 'A',
        repeatCount: 2,
        name: 'Intro',
        mutedTracks: ['drums', 'synth'],
      },
      { sectionId: 'B', repeatCount: 1 },
      { sectionId: 'A', repeatCount: 1, name: 'Höök', mutedTracks: ['synth'] },
    ],
  };

  async function exportSong() {
    const [file] = await exportFiles(song, { format: 'midi', source: 'song' });
    return parseMidi(file!.bytes).tracks;
  }

  it('has a marker at the start of each part', async () => {
    const [tempoTrack] = await exportSong();
    expect(tempoTrack.slice(3)).toMatchObject([
      { type: 'marker', deltaTime: 0, text: 'Intro' },
      { type: 'marker', deltaTime: 7680, text: 'Section B' },
      {
        type: 'marker',
        deltaTime: 7680,
        text: Buffer.from('Höök').toString('latin1'),
      },
      { type: 'endOfTrack', deltaTime: 3840 },
    ]);
  });

  it('follows the repeats and the switches of the parts', async () => {
    const tracks = (await exportSong()).slice(1);
    expect(
      tracks.map(track => listNotes(track).map(note => note.tick)),
    ).toEqual([
      [11520, 15360],
      [0, 3840, 15360],
      [0, 3840, 15360],
    ]);
  });
});

describe('MIDI notes', () => {
  it('carry triplets and repeated notes on their ticks, without swing', async () => {
    const ticks = [0, 120, 160, 320, 360, 640];
    const beat = createTestBeat(
      ticks.map(tick => ({ voice: 'hatClosed', tick })),
      { bpm: 97, swing: 60 },
    );
    expect((await exportNotes(beat)).map(note => note.tick)).toEqual(ticks);
  });

  it.each([
    [100, [960, 1920]],
    [50, [990, 1900]],
    [0, [1020, 1880]],
  ])(
    'carry the played offsets at Quantize %i',
    async (quantizeStrength, ticks) => {
      const beat = createTestBeat(
        [
          { ...KICK, index: 4, offsetTicks: 60 },
          { ...KICK, index: 8, offsetTicks: -40 },
        ],
        { quantizeStrength },
      );
      expect((await exportNotes(beat)).map(note => note.tick)).toEqual(ticks);
    },
  );

  it('write a glide as a note that starts where the previous one ends', async () => {
    const beat = createTestBeat([
      { index: 0, voice: '36', lengthInSteps: 4 },
      { index: 2, voice: '43', lengthInSteps: 3, glide: true, velocity: 80 },
    ]);
    expect(await exportNotes(beat)).toMatchObject([
      { noteNumber: 36, tick: 0, length: 480, velocity: 100 },
      { noteNumber: 43, tick: 480, length: 720, velocity: 80 },
    ]);
  });

  it("start a loop with the note that glides from the loop's last one", async () => {
    const beat = createTestBeat([
      { index: 0, voice: '36', lengthInSteps: 4, glide: true },
      { index: 12, voice: '43', lengthInSteps: 4 },
    ]);
    expect(await exportNotes(beat)).toMatchObject([
      { noteNumber: 36, tick: 0, length: 960 },
      { noteNumber: 43, tick: 2880, length: 960 },
    ]);
  });

  it('use the note of the drum that a pad has borrowed', async () => {
    const clap = { kind: 'kit', kitId: 'trap', voice: 'clap' } as const;
    const beat = setPadSound(createTestBeat([KICK]), 'kick', clap);
    expect(await exportNotes(beat)).toMatchObject([{ noteNumber: 39 }]);
  });

  it('use General MIDI drum notes on channel 10', async () => {
    const steps = DRUM_VOICE_IDS.map((voice, index) => ({ index, voice }));
    const notes = await exportNotes(createTestBeat(steps));
    expect(notes.map(note => note.noteNumber)).toEqual([
      36, 35, 38, 40, 37, 39, 42, 44, 46, 45, 47, 50, 49, 51, 70, 56,
    ]);
    expect(new Set(notes.map(note => note.channel))).toEqual(new Set([9]));
  });

  it('carry swing in every loop', async () => {
    const beat = createTestBeat(fillRow('kick', {}, 3), { bpm: 97, swing: 50 });
    expect((await exportNotes(beat, 2)).map(note => note.tick)).toEqual([
      0, 300, 480, 3840, 4140, 4320,
    ]);
  });

  it('carry ghost steps at 35 % velocity, and never 0', async () => {
    const beat = createTestBeat([
      KICK,
      { ...KICK, index: 1, ghost: true },
      { ...KICK, index: 2, ghost: true, velocity: 1 },
    ]);
    const notes = await exportNotes(beat);
    expect(notes.map(note => note.velocity)).toEqual([100, 35, 1]);
  });

  it('end at their length, at the next bass note, or at the end of the file', async () => {
    const beat = createTestBeat([
      { index: 0, voice: '36', lengthInSteps: 3 },
      { index: 4, voice: '38', lengthInSteps: 8 },
      { index: 6, voice: '40' },
      { index: 14, voice: '41', lengthInSteps: 8 },
    ]);
    const notes = await exportNotes(beat);
    expect(notes.map(note => note.length)).toEqual([720, 480, 240, 480]);
  });

  it('write a roll as separate notes', async () => {
    const beat = createTestBeat([{ ...KICK, ratchetCount: 3 }]);
    const notes = await exportNotes(beat);
    expect(notes.map(note => note.tick)).toEqual([0, 80, 160]);
  });

  it('carry a drum’s volume as velocity and leave out a muted drum', async () => {
    const beat = changeTrack(
      createTestBeat([KICK, { index: 4, voice: 'snare' }]),
      'drums',
      { voiceMixes: { kick: { volume: 50 }, snare: { muted: true } } },
    );
    expect(await exportNotes(beat)).toMatchObject([
      { noteNumber: 36, velocity: 25 },
    ]);
  });

  it('match the WAV’s humanize and chance for the same seed', async () => {
    const beat = createTestBeat(fillRow('kick', { probability: 60 }), {
      humanize: true,
    });
    const wav = await exportWav(beat, { audio: createPulseAudio(), loops: 4 });
    const ticks = (await exportNotes(beat, 4)).map(note => note.tick);
    const wavTicks = listPulses(wav.left).map(
      ({ frame }) => (frame / 44100) * 1920,
    );
    expect(getLargestDifference(ticks, wavTicks)).toBeLessThan(0.6);
  });

  it('keep every hit of humanized rolls on every drum and step at 240 BPM', async () => {
    const beat = createDensestBeat(
      { bpm: 240, swing: 75, humanize: true },
      { ratchetCount: 4 },
    );
    expect(await exportNotes(beat, 4)).toHaveLength(8576);
  });
});
