import { createTestBeat } from '../../../dev/testing/testBeats';
import { beatSchema } from '../beatSchema';

const KICK = { index: 0, voice: 'kick', velocity: 100, ghost: false };

const createTrack = (kind, steps) => ({
  id: kind,
  kind,
  volume: 80,
  muted: false,
  steps,
});

function getErrorPaths(fields) {
  const { error } = beatSchema.safeParse({ ...createTestBeat(), ...fields });
  return error?.issues.map(issue => issue.path.join('.'));
}

it('accepts a beat without any optional field', () => {
  const beat = createTestBeat([KICK, { index: 2, voice: '36' }]);
  expect(beatSchema.parse(beat)).toEqual(beat);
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
  ['schemaVersion', 2],
])('names the field %s when its value is %p', (field, value) => {
  expect(getErrorPaths({ [field]: value })).toEqual([field]);
});

it('rejects a step beyond the last bar', () => {
  const tracks = [createTrack('drums', [{ ...KICK, index: 16 }])];
  expect(getErrorPaths({ tracks })).toEqual(['tracks.0.steps.0.index']);
});

it.each([
  ['drums', '36'],
  ['bass', 'kick'],
  ['bass', '23'],
  ['synth', '60.5'],
  ['synth', 'NaN'],
])('rejects on a %s track the voice "%s"', (kind, voice) => {
  const tracks = [createTrack(kind, [{ ...KICK, voice }])];
  expect(getErrorPaths({ tracks })).toEqual(['tracks.0.steps.0.voice']);
});

it('rejects two tracks of one kind', () => {
  const tracks = [createTrack('drums', []), createTrack('drums', [])];
  expect(getErrorPaths({ tracks })).toEqual(['tracks.1.kind']);
});

it('rejects a chord on the Bass track', () => {
  const steps = ['36', '40'].map(voice => ({ ...KICK, voice }));
  expect(getErrorPaths({ tracks: [createTrack('bass', steps)] })).toEqual([
    'tracks.0.steps.1',
  ]);
});
