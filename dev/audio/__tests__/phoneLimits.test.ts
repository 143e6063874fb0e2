import { createFakeClock } from '../../clock.fake';
import { webImplementation } from '../nodeAudio';
import { createTestAudio } from '../testAudio';

const clock = createFakeClock();
const createBackend = () => createTestAudio(clock, webImplementation).backend;

async function createRunningContext() {
  const context = createBackend().createContext();
  await context.resume();
  clock.advance(20);
  return context;
}

function repeat(count, action) {
  return () => Array.from({ length: count }, action);
}

it('rejects a node on a suspended context', () => {
  expect(() => createBackend().createContext().createGain()).toThrow(
    /suspended/,
  );
});

it('rejects a 49th voice between two audio callbacks', async () => {
  const context = await createRunningContext();
  expect(repeat(49, () => context.createBufferSource().start(1))).toThrow(
    /49 voices/,
  );
});

it('rejects 1,024 graph operations before an offline render', () => {
  const context = createBackend().createOfflineContext(128);
  expect(repeat(1024, () => context.createGain())).toThrow(/graph operations/);
});

it('rejects a 65th pending event on a parameter', async () => {
  const { gain } = (await createRunningContext()).createGain();
  expect(repeat(65, () => gain.setValueAtTime(0.5, 1))).toThrow(/65 events/);
});

it('rejects an offline render above full scale', async () => {
  const context = createBackend().createOfflineContext(128);
  const source = context.createBufferSource();
  const buffer = context.createBuffer(1, 128, 44100);
  buffer.getChannelData(0).fill(1.5);
  source.buffer = buffer;
  source.connect(context.destination);
  source.start();
  await expect(context.startRendering()).rejects.toThrow(/full scale/);
});
