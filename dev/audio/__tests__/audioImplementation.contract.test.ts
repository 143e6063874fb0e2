import { WaveFile } from 'wavefile';

import { createFakeClock } from '../../clock.fake';
import { createTestAudio } from '../testAudio';
import { testImplementation } from '../testImplementation';

function playSamples(context, samples: number[], destination, fields = {}) {
  const buffer = testImplementation.createBuffer(samples.length);
  buffer.getChannelData(0).set(samples);
  const source = context.createBufferSource();
  Object.assign(source, { buffer }, fields);
  source.connect(destination);
  return source;
}

async function renderLeft(buildGraph, frameCount: number): Promise<number[]> {
  const context = testImplementation.createOfflineContext(1024);
  buildGraph(context);
  const buffer = await context.startRendering();
  return Array.from(buffer.getChannelData(0).subarray(0, frameCount), sample =>
    Number(sample.toFixed(3)),
  );
}

async function resumeContext() {
  const clock = createFakeClock();
  const audio = createTestAudio(clock, testImplementation);
  const context = audio.backend.createContext();
  await context.resume();
  return { audio, clock, context };
}

it('truncates a start time to a frame', async () => {
  const samples = await renderLeft(context => {
    playSamples(context, [0.5, 0.25], context.destination).start(2.9 / 44100);
  }, 5);
  expect(samples).toEqual([0, 0, 0.5, 0.25, 0]);
});

it('plays the frames before loopStart once', async () => {
  const samples = await renderLeft(context => {
    const ramp = Array.from({ length: 400 }, (_, frame) => frame / 1000);
    const loop = { loop: true, loopStart: 0.005, loopEnd: 0.008 };
    playSamples(context, ramp, context.destination, loop).start(0);
  }, 400);
  expect(samples.slice(100, 103)).toEqual([0.1, 0.101, 0.102]);
  expect(samples[399]).toBeCloseTo(0.267, 2);
});

it('splits a signal between explicit gains', async () => {
  const samples = await renderLeft(context => {
    const splitter = context.createExplicitGain(2);
    for (const level of [0.5, 0.25]) {
      const branch = context.createExplicitGain(2);
      branch.gain.value = level;
      splitter.connect(branch);
      branch.connect(context.destination);
    }
    playSamples(context, new Array(512).fill(1), splitter).start(0);
  }, 1);
  expect(samples).toEqual([0.75]);
});

it('decodes a WAV file', async () => {
  const wav = new WaveFile();
  wav.fromScratch(1, 44100, '16', [0, 16384, -16384]);
  const buffer = await testImplementation.decodeBytes(wav.toBuffer());
  expect([...buffer.getChannelData(0)]).toEqual([0, 0.5, -0.5]);
});

it('runs a live context 20 ms after resume() has resolved', async () => {
  const { clock, context } = await resumeContext();
  clock.advance(19);
  expect(context.state).toBe('suspended');
  clock.advance(1);
  expect(context.state).toBe('running');
});

it('stops the clock of a suspended context', async () => {
  const { clock, context } = await resumeContext();
  clock.advance(120);
  await context.suspend();
  clock.advance(1000);
  expect(context.currentTime).toBe(0.1);
});

it('never runs a context whose stream has failed', async () => {
  const { audio, clock, context } = await resumeContext();
  audio.failStream();
  await context.resume();
  clock.advance(1000);
  expect(context.state).toBe('suspended');
});
