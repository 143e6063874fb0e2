import { createFakeClock } from '../../clock.fake';
import { createSimulatedAudio } from '../simulatedAudio';

const clock = createFakeClock();
const createBackend = () => createSimulatedAudio(clock).backend;

async function createRunningContext() {
  const context = createBackend().createContext();
  await context.resume();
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
  expect(repeat(49, () => context.createBufferSource().start())).toThrow(
    /49 voices/,
  );
});

it('rejects 1,024 graph operations before an offline render', () => {
  const context = createBackend().createOfflineContext(128);
  expect(repeat(1024, () => context.createGain())).toThrow(/graph operations/);
});

it('rejects a second destination', async () => {
  const context = await createRunningContext();
  const node = context.createGain();
  expect(repeat(2, () => node.connect(context.createGain()))).toThrow(
    /second destination/,
  );
});

it('rejects a 65th event on a gain without a running input', async () => {
  const { gain } = (await createRunningContext()).createGain();
  const writeLater = () => {
    clock.advance(100);
    gain.value = 0.5;
  };
  expect(repeat(65, writeLater)).toThrow(/65 events/);
});

it('rejects an offline render above full scale', async () => {
  const context = createBackend().createOfflineContext(128);
  const source = context.createConstantSource();
  source.offset.value = 1.5;
  source.connect(context.destination);
  source.start();
  await expect(context.startRendering()).rejects.toThrow(/full scale/);
});
