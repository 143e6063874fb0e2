import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createArchive,
  createTestSample,
  listArchiveEntries,
  setKickSample,
} from '../../testing/testBeatFiles';
import { measureFrequency } from '../../testing/signal';
import { createSine, encodeWav } from '../../testing/testAudioFiles';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../testing/testBeats';
import { readWav } from '../../../src/export/__tests__/testExport';
import { runRenderCommand } from '../runRenderCommand';

const BEAT = createTestBeat(
  [
    { index: 2, voice: 'kick' },
    { index: 4, voice: '36' },
  ],
  { humanize: true },
);

let directory: string;

function writeInput(content: unknown): void {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  writeFileSync(path.join(directory, 'beat.json'), text);
}

const render = (...args: string[]) =>
  runRenderCommand(['beat.json', ...args], directory);
const readOutput = (name: string) => readFileSync(path.join(directory, name));

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tactus-render-'));
  writeInput(BEAT);
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('the render command', () => {
  it('renders the first beat of a .tactus file as it renders that JSON', async () => {
    const entries = listArchiveEntries([BEAT, createTestBeat([], { id: 'b' })]);
    writeFileSync(path.join(directory, 'a.tactus'), createArchive(entries));
    await runRenderCommand(['a.tactus', 'archive.wav'], directory);
    await render('json.wav');

    expect(readOutput('archive.wav').equals(readOutput('json.wav'))).toBe(true);
  });

  it('warns of a pad whose sample the input lacks', async () => {
    writeInput(setKickSample(BEAT, createTestSample(200)));
    const logWarning = jest.fn();
    await runRenderCommand(['beat.json', 'out.wav'], directory, logWarning);

    expect(logWarning.mock.calls).toEqual([
      [expect.stringMatching(/has no samples\/\w{64}\.wav/)],
    ]);
  });

  it('names each unknown field, and no default that is spelled out', async () => {
    const note = { tick: 0, voice: 'kick', velocity: 100, ghost: false };
    const notes = { drums: [{ ...note, probabilty: 50 }] };
    writeInput({
      ...BEAT,
      vinil: 30,
      vinyl: 0,
      sections: [{ id: 'A', bars: 1, notes }],
    });
    const logWarning = jest.fn();
    await runRenderCommand(['beat.json', 'out.mid'], directory, logWarning);

    expect(logWarning.mock.calls[0][0].split('\n').slice(1)).toEqual([
      'sections[0].notes.drums[0].probabilty',
      'vinil',
    ]);
  });

  it('leaves no stem when a later one cannot be written', async () => {
    const blockedName = `${BEAT.name} - Bass.wav`;
    mkdirSync(path.join(directory, 'stems', blockedName), { recursive: true });

    await expect(render('stems', '--format', 'stems')).rejects.toThrow(
      /^Cannot write ".*Bass\.wav": /,
    );
    expect(readdirSync(path.join(directory, 'stems'))).toEqual([blockedName]);
  });

  it('names the version of a beat that has steps in place of sections', async () => {
    writeInput({ ...BEAT, sections: undefined, bars: 1 });

    await expect(render('out.wav')).rejects.toThrow('has schemaVersion 1');
  });

  it('writes a WAV of the requested loops, creating its directory', async () => {
    await render('new/out.wav', '--loops', '2');
    expect(readOutput('new/out.wav')).toHaveLength(705644);
  });

  it.each([
    [[], 352844],
    [['--section', 'b'], 705644],
    [['--song'], 1411244],
  ])(
    'renders the arguments %j of a song as %i bytes',
    async (args, byteCount) => {
      writeInput(
        addTestSong(addTestSection(BEAT, 'B', [{ voice: 'rim' }], 2), 'AAB'),
      );
      await render('out.wav', ...args);
      expect(readOutput('out.wav')).toHaveLength(byteCount);
    },
  );

  it('reads a beat in format 1', async () => {
    const steps = [{ index: 31, voice: 'kick', velocity: 100, ghost: false }];
    const tracks = [{ ...BEAT.tracks[0], steps }];
    writeInput({
      ...BEAT,
      sections: undefined,
      schemaVersion: 1,
      bars: 2,
      tracks,
    });
    await render('out.wav');
    expect(readOutput('out.wav')).toHaveLength(705644);
  });

  it('writes M4A for that extension', async () => {
    await render('out.m4a', '--level', 'loud');
    expect(readOutput('out.m4a').toString('latin1', 4, 8)).toBe('ftyp');
  });

  it('names only the first few of 200,000 bad notes', async () => {
    const drums = Array.from({ length: 200000 }, () => ({ tick: -1 }));
    writeInput({ ...BEAT, sections: [{ id: 'A', bars: 1, notes: { drums } }] });
    const { message } = await render('out.wav').catch(error => error);
    expect(message).toContain('is not a valid beat');
    expect(message.split('\n').length).toBeLessThan(10);
  });

  it('writes stems into a directory', async () => {
    await render('stems', '--format=stems');
    expect(readdirSync(path.join(directory, 'stems')).sort()).toEqual([
      'Test beat - Bass.wav',
      'Test beat - Drums.wav',
    ]);
  });

  it.each([[['out', '--format', 'midi']], [['out.mid']]])(
    'writes MIDI for the arguments %j',
    async args => {
      await render(...args);
      expect(readOutput(args[0]).toString('latin1', 0, 4)).toBe('MThd');
    },
  );

  it('gives the same bytes for the same seed only', async () => {
    await render('a.wav', '--seed', '2');
    await render('b.wav', '--seed', '2');
    await render('c.wav', '--seed', '3');
    expect(readOutput('a.wav').equals(readOutput('b.wav'))).toBe(true);
    expect(readOutput('a.wav').equals(readOutput('c.wav'))).toBe(false);
  });

  it('reads a file with a byte order mark', async () => {
    writeInput(`\uFEFF${JSON.stringify(BEAT)}`);
    await render('out.wav');
    expect(readOutput('out.wav')).toHaveLength(352844);
  });

  it.each([
    ['bpm', { ...BEAT, bpm: 300 }],
    ['kitId', { ...BEAT, kitId: 'jazz' }],
    [
      'sections[0].notes.drums[0].velocity',
      createTestBeat([{ index: 0, voice: 'kick', velocity: 0 }]),
    ],
    ['steps', createTestBeat()],
    ['masterVolume', { ...BEAT, masterVolume: 0 }],
    ['chance skipped', createTestBeat([{ voice: 'kick', probability: 1 }])],
    ['as JSON', '{"bpm": 120'],
  ])('names "%s" in its error and writes no file', async (text, input) => {
    writeInput(input);
    await expect(render('out.wav')).rejects.toThrow(text);
    expect(readdirSync(directory)).toEqual(['beat.json']);
  });

  it.each([
    ['--loops "3"', ['out.wav', '--loops', '3']],
    ['--seed "1.5"', ['out.wav', '--seed', '1.5']],
    ['.mp3 is not supported', ['out.mp3']],
    ['.flac is not supported', ['out.FLAC', '--format', 'wav']],
    ['.wav does not match --format midi', ['out.wav', '--format', 'midi']],
    ['--format "mp3"', ['out.wav', '--format', 'mp3']],
    ['--level "max"', ['out.wav', '--level', 'max']],
    ['--engine "phone"', ['out.wav', '--engine', 'phone']],
    ['sections are A', ['out.wav', '--section', 'B']],
    ['no arrangement', ['out.wav', '--song']],
    ['cannot be combined', ['out.wav', '--song', '--loops', '2']],
    ['--loop', ['out.wav', '--loop', '2']],
    ['Usage', []],
    ['Usage', ['out.wav', '2']],
    ['is the input file', ['./beat.json']],
  ])('reports %s for the arguments %j', async (text, args) => {
    await expect(render(...args)).rejects.toThrow(text);
    expect(readdirSync(directory)).toEqual(['beat.json']);
  });

  it('exits with code 1 and prints only the message for invalid input', () => {
    writeInput({ ...BEAT, swing: 80 });
    const { status, stderr } = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/render/main.ts', 'beat.json', 'out.wav'],
      { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/is not a valid beat:\nswing: .*75\n$/);
  });
});

describe('--sample', () => {
  const writeTone = (name: string, frequency: number) =>
    writeFileSync(
      path.join(directory, name),
      encodeWav([createSine(frequency, 9600, 48000)], { sampleRate: 48000 }),
    );

  it('plays each imported file on its pad', async () => {
    writeInput(
      createTestBeat([
        { index: 0, voice: 'kick' },
        { index: 4, voice: 'hatOpen' },
      ]),
    );
    writeTone('a=1.wav', 200);
    writeTone('b #2.wav', 800);
    await render(
      'out.wav',
      '--sample',
      'kick=a=1.wav',
      '--sample',
      'hatopen=b #2.wav',
    );
    const left = Float32Array.from(readWav(readOutput('out.wav')).left);

    expect(measureFrequency(left, 0.01, 0.19)).toBeCloseTo(200, -1);
    expect(measureFrequency(left, 0.51, 0.69)).toBeCloseTo(800, -1);
  });

  it.each([
    ['kick=beat.json', /kick=".*beat.json": Unknown kind of file/],
    ['kick=missing.wav', /kick=".*missing.wav": no such file/],
    ['kick=out.wav', /is the input file/],
    ['bongo=a.wav', /<pad> is one of kick, /],
    ['kick', /expected <pad>=<file>/],
  ])('refuses %s and writes nothing', async (argument, message) => {
    await expect(render('out.wav', '--sample', argument)).rejects.toThrow(
      message,
    );
    expect(readdirSync(directory)).toEqual(['beat.json']);
  });
});
