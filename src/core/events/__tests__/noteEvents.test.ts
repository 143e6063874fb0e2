import { createTestBeat, fillRow } from '../../../../dev/testing/testBeats';
import { createNoteEvents } from '../noteEvents';
import { createLoopOrder } from '../playOrder';
import { createSequence } from '../sequence';

function createEvents(steps, fields = {}, { passCount = 1, ...options } = {}) {
  const beat = createTestBeat(steps, fields);
  const sequence = createSequence(beat, {
    order: createLoopOrder(beat.sections[0]),
    seed: 1,
    ...options,
  });
  return createNoteEvents(sequence, 0, 3840 * passCount);
}

const listTimes = events => events.map(event => event.timeSeconds);
const listEndTimes = events => events.map(event => event.endTimeSeconds);

it('plays a ghost step at 35 % of its velocity', () => {
  const [event] = createEvents([{ index: 0, voice: 'kick', ghost: true }]);
  expect(event.velocity).toBe(35);
});

it('lets a note cross the loop end', () => {
  const events = createEvents([{ index: 14, voice: '36', lengthInSteps: 4 }]);
  expect(listEndTimes(events)).toEqual([2.25]);
});

describe('humanize', () => {
  const events = createEvents(
    fillRow('hatClosed'),
    { humanize: true },
    { passCount: 50 },
  );
  const offsetsMs = events.map(
    event => event.timeSeconds * 1000 - (event.absoluteTick / 240) * 125,
  );

  it('spreads timing over ±10 ms', () => {
    expect(Math.min(...offsetsMs)).toBeCloseTo(-10, 0);
    expect(Math.max(...offsetsMs)).toBeCloseTo(10, 0);
    expect(offsetsMs.every(offsetMs => Math.abs(offsetMs) <= 10)).toBe(true);
  });

  it('spreads velocity over ±10 %', () => {
    const velocities = events.map(event => event.velocity);
    expect(Math.min(...velocities)).toBeCloseTo(90, 0);
    expect(Math.max(...velocities)).toBeCloseTo(110, 0);
  });

  it('draws new values on every pass', () => {
    const stepOffsets = offsetsMs.filter((_, step) => step % 16 === 1);
    expect(new Set(stepOffsets.map(ms => ms.toFixed(6))).size).toBe(50);
  });

  it('gives the same events when asked twice', () => {
    expect(createEvents(fillRow('hatClosed'), { humanize: true })).toEqual(
      events.slice(0, 16),
    );
  });

  it('keeps velocity at or below 127', () => {
    const steps = fillRow('kick', { velocity: 127 });
    const loud = createEvents(steps, { humanize: true });
    expect(Math.max(...loud.map(event => event.velocity))).toBe(127);
  });

  it('never moves a hit before the start', () => {
    const firstTimes = Array.from(
      { length: 20 },
      (_, seed) =>
        createEvents(fillRow('kick'), { humanize: true }, { seed })[0]
          .timeSeconds,
    );
    expect(Math.min(...firstTimes)).toBe(0);
  });

  it('moves a chord as one', () => {
    const chord = ['60', '64', '67'].map(voice => ({
      index: 4,
      voice,
      trackKind: 'epiano',
    }));
    const times = listTimes(createEvents(chord, { humanize: true }));
    expect(new Set(times).size).toBe(1);
  });
});

describe('chokes', () => {
  it.each(['hatClosed', 'hatPedal'])(
    'ends an open hat at the next %s',
    voice => {
      const events = createEvents([
        { index: 0, voice: 'hatOpen' },
        { index: 2, voice },
      ]);
      expect(listEndTimes(events)).toEqual([0.25, Infinity]);
    },
  );

  it('chokes across the loop end', () => {
    const events = createEvents([
      { index: 0, voice: 'hatClosed' },
      { index: 14, voice: 'hatOpen' },
    ]);
    expect(events[1].endTimeSeconds).toBe(2);
  });

  it('lets an open hat ring over a closed hat on the same step', () => {
    const [openHat] = createEvents([
      { index: 0, voice: 'hatOpen' },
      { index: 0, voice: 'hatClosed' },
    ]);
    expect(openHat.endTimeSeconds).toBe(2);
  });

  it.each([
    ['trap', 0.5],
    ['core', Infinity],
  ])('ends the first of two %s kicks at %d s', (kitId, expectedSeconds) => {
    const steps = [0, 4].map(index => ({ index, voice: 'kick' }));
    expect(createEvents(steps, { kitId })[0].endTimeSeconds).toBe(
      expectedSeconds,
    );
  });

  it('ends a Bass note at the next one', () => {
    const events = createEvents([
      { index: 0, voice: '36', lengthInSteps: 8 },
      { index: 2, voice: '43' },
    ]);
    expect(listEndTimes(events)).toEqual([0.25, 0.375]);
  });

  it('lets Synth notes of different pitches overlap', () => {
    const events = createEvents([
      { index: 0, voice: '60', lengthInSteps: 8, trackKind: 'synth' },
      { index: 2, voice: '64', trackKind: 'synth' },
    ]);
    expect(events[0].endTimeSeconds).toBe(1);
  });

  it('is not choked by a hit that its probability left out', () => {
    const [openHat] = createEvents([
      { index: 0, voice: 'hatOpen' },
      { index: 1, voice: 'hatClosed', probability: 1 },
      { index: 4, voice: 'hatPedal' },
    ]);
    expect(openHat.endTimeSeconds).toBe(0.5);
  });

  it("chokes the end of a looping file with the hit at the file's start", () => {
    const steps = [0, 15].map(index => ({
      index,
      voice: '36',
      lengthInSteps: 4,
    }));
    const [first, last] = createEvents(
      steps,
      { humanize: true },
      { periodTicks: 3840 },
    );
    expect(last.endTimeSeconds).toBeCloseTo(2 + first.timeSeconds, 9);
  });
});

describe('rolls', () => {
  it('spaces four hits evenly within the step', () => {
    const events = createEvents([
      { index: 2, voice: 'hatClosed', ratchetCount: 4 },
    ]);
    expect(listTimes(events)).toEqual([0.25, 0.28125, 0.3125, 0.34375]);
  });

  it('continues a roll across the bar line', () => {
    const steps = [
      { index: 15, voice: 'snare', ratchetCount: 2, lengthInSteps: 2 },
    ];
    const events = createEvents(steps, { bars: 2 }, { passCount: 2 });
    expect(listTimes(events)).toEqual([1.875, 2]);
  });

  it('fits a roll into a step that swing has shortened', () => {
    const steps = [{ index: 1, voice: 'hatClosed', ratchetCount: 2 }];
    expect(listTimes(createEvents(steps, { swing: 50 }))).toEqual([
      0.15625, 0.203125,
    ]);
  });

  it('chokes each hit of an 808 kick roll with the next', () => {
    const steps = [{ index: 0, voice: 'kick', ratchetCount: 2 }];
    const events = createEvents(steps, { kitId: 'electro808' });
    expect(listEndTimes(events)).toEqual([0.0625, 2]);
  });
});

describe('probability', () => {
  it('plays a 25 % step on about a quarter of 2,000 passes', () => {
    const steps = [{ index: 0, voice: 'snare', probability: 25 }];
    const { length } = createEvents(steps, {}, { passCount: 2000 });
    expect(length).toBeGreaterThan(450);
    expect(length).toBeLessThan(550);
  });

  it('plays or leaves out a roll as a whole', () => {
    const steps = [
      { index: 0, voice: 'snare', probability: 50, ratchetCount: 3 },
    ];
    const events = createEvents(steps, {}, { passCount: 20 });
    const playedSteps = new Set(
      events.map(event => Math.floor(event.absoluteTick / 240)),
    );
    expect(events).toHaveLength(playedSteps.size * 3);
  });
});
