import fc from 'fast-check';

import { createTestBeat } from '../../../dev/testing/testBeats';
import { setPadSound } from '../../core/edits/padSounds';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import { listExportFiles } from '../exportFiles';
import { DEFAULT_EXPORT_OPTIONS } from '../exportPlan';
import { sanitizeBeatName } from '../fileNames';
import { createPulseAudio, exportFiles } from './testExport';

const audio = createPulseAudio();
const STEPS = [{ index: 0, voice: '60', trackKind: 'epiano' as const }];

describe('sanitizeBeatName', () => {
  it.each([
    ['Night Bus', 'Night Bus'],
    ['a\\b:c*d?e<f>g|h\ni', 'a_b_c_d_e_f_g_h_i'],
    ['夜のバス 🥁 #1 100%', '夜のバス 🥁 #1 100%'],
    ['Vol. 2', 'Vol. 2'],
    ['../up', '_._up'],
    ['.hidden', '_hidden'],
    ['Wait...', 'Wait_'],
    ['Aux', '_Aux'],
    ['half \uD83E', 'half _'],
    ['   ', 'Beat'],
  ])('turns %j into %j', (name, expected) => {
    expect(sanitizeBeatName(name)).toBe(expected);
  });

  it('returns one visible path segment that can be shared as a URL', () => {
    const codeUnit = fc.oneof(
      fc.constantFrom('.', '/', ' '),
      fc.nat(0xffff).map(code => String.fromCharCode(code)),
    );
    fc.assert(
      fc.property(fc.string({ unit: codeUnit, maxLength: 40 }), name => {
        const safeName = sanitizeBeatName(name);
        expect(safeName).toMatch(/^[^./][^/]*$/);
        expect(decodeURIComponent(encodeURIComponent(safeName))).toBe(safeName);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('exported file names', () => {
  it('turn 12" A/B into 12_ A_B.wav and leave the beat’s name unchanged', async () => {
    const beat = createTestBeat(STEPS, { name: '12" A/B' });
    const [file] = await exportFiles(beat, { audio });
    expect([file!.name, beat.name]).toEqual(['12_ A_B.wav', '12" A/B']);
  });

  it('keep 40 emoji and the longest suffix within 255 bytes', async () => {
    const name = '🥁'.repeat(40);
    const beat = createTestBeat(STEPS, { name });
    const [file] = await exportFiles(beat, { audio, format: 'stems' });
    expect(file!.name).toBe(`${name} - E-Piano.wav`);
  });

  it('keep the characters that Android cannot write directly', async () => {
    const beat = createTestBeat(STEPS, { name: '#1 100%' });
    const [file] = await exportFiles(beat, { format: 'midi' });
    expect(file).toMatchObject({ name: '#1 100%.mid', mimeType: 'audio/midi' });
  });
});

describe('the names of drum stems', () => {
  function listNames(name: string, labels: string[]): string[] {
    const voices = DRUM_VOICE_IDS.slice(0, labels.length);
    const beat = voices.reduce(
      (result, voice, index) =>
        setPadSound(result, voice, {
          kind: 'sample',
          sampleId: '0',
          label: labels[index],
        }),
      createTestBeat(
        voices.map(voice => ({ voice })),
        { name },
      ),
    );
    const plan = { ...DEFAULT_EXPORT_OPTIONS, beat };
    return listExportFiles({ ...plan, format: 'stems', stemSplit: 'drum' }).map(
      file => file.name,
    );
  }

  it('are safe and distinct for any labels of samples', () => {
    expect(listNames('Loop', ['a/b', 'A_B', 'a_b 2'])).toEqual([
      'Loop - a_b.wav',
      'Loop - A_B 2.wav',
      'Loop - a_b 2 2.wav',
    ]);
  });

  it('stay within 255 bytes', () => {
    const longName = '🥁'.repeat(40);
    const [, name] = listNames(longName, [longName, longName]);
    expect(Buffer.byteLength(name)).toBe(249);
  });
});
