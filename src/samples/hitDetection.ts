import type { Task } from '../core/task';
import { type FrameRange, getFrameCount, listBlocks } from './audioSource';

/** 0.7 ms. */
const FRAMES_PER_HOP = 32;
/** The attack that is compared with what came before: 4 ms. */
const ATTACK_HOP_COUNT = 6;
/** 35 ms, so that a flam is one hit. */
const MIN_GAP_HOP_COUNT = 48;
/** Relative to the band's loudest attack, in energy: −40 dB. */
const ENERGY_FLOOR_RATIO = 1e-4;

export interface Hit {
  frame: number;
  /** The energy that the hit adds, relative to the loudest one. */
  strength: number;
}

interface Band {
  /** The sum of the energies of all earlier hops. */
  cumulativeEnergy: Float64Array;
  /** How far back the level before an attack is measured. */
  historyHopCount: number;
  /** A hit raises the energy by at least this factor. */
  minRise: number;
}

/** The treble is the second difference. It shows a soft hat under a kick's tail. */
function accumulateEnergy(
  frames: Float32Array,
  { startFrame, endFrame }: FrameRange,
  full: Float64Array,
  treble: Float64Array,
): void {
  let previous = frames[startFrame - 1] ?? 0;
  let previousSlope = previous - (frames[startFrame - 2] ?? 0);
  for (let start = startFrame; start < endFrame; start += FRAMES_PER_HOP) {
    const end = start + FRAMES_PER_HOP;
    let fullEnergy = 0;
    let trebleEnergy = 0;
    for (let frame = start; frame < end; frame += 1) {
      const sample = frames[frame]!;
      const slope = sample - previous;
      const curvature = slope - previousSlope;
      fullEnergy += sample * sample;
      trebleEnergy += curvature * curvature;
      previous = sample;
      previousSlope = slope;
    }
    const hop = start / FRAMES_PER_HOP;
    full[hop + 1] = full[hop]! + fullEnergy;
    treble[hop + 1] = treble[hop]! + trebleEnergy;
  }
}

/** The mean energy of `hopCount` hops. Hops outside the signal are silent. */
function getMeanEnergy(band: Band, startHop: number, hopCount: number) {
  const { cumulativeEnergy } = band;
  const endHop = Math.min(startHop + hopCount, cumulativeEnergy.length - 1);
  return (
    (cumulativeEnergy[endHop]! - cumulativeEnergy[Math.max(0, startHop)]!) /
    hopCount
  );
}

/** Hits in one band, with their hop in place of a frame. */
async function findBandHits(band: Band, task: Task): Promise<Hit[]> {
  const { historyHopCount, minRise } = band;
  const hopCount = band.cumulativeEnergy.length - 1;
  const blocks = listBlocks({ startFrame: 0, endFrame: hopCount }, 8);
  const getAttack = (hop: number) => getMeanEnergy(band, hop, ATTACK_HOP_COUNT);
  let loudestAttack = 0;
  for (const { startFrame, endFrame } of blocks) {
    for (let hop = startFrame; hop < endFrame; hop += ATTACK_HOP_COUNT) {
      loudestAttack = Math.max(loudestAttack, getAttack(hop));
    }
    await task.advance();
  }

  const floor = loudestAttack * ENERGY_FLOOR_RATIO;
  const hits: Hit[] = [];
  let lastHop = -Infinity;
  for (const { startFrame, endFrame } of blocks) {
    for (let hop = startFrame; hop < endFrame; hop += 1) {
      const before =
        floor + getMeanEnergy(band, hop - historyHopCount, historyHopCount);
      const threshold = before * minRise;
      const isHit =
        hop - lastHop >= MIN_GAP_HOP_COUNT &&
        getMeanEnergy(band, hop, 1) > threshold &&
        getAttack(hop) > threshold;
      if (isHit) {
        const added = getMeanEnergy(band, hop, 2 * ATTACK_HOP_COUNT) - before;
        hits.push({ frame: hop, strength: added / loudestAttack });
        lastHop = hop;
      }
    }
    await task.advance();
  }
  return hits;
}

/** Finds the attacks in `range` of `frames`, in order. Sound at its start is one. */
export async function findHits(
  frames: Float32Array,
  range: FrameRange,
  task: Task,
): Promise<Hit[]> {
  const region = frames.subarray(range.startFrame, range.endFrame);
  const hopCount = Math.floor(getFrameCount(range) / FRAMES_PER_HOP);
  const full = new Float64Array(hopCount + 1);
  const treble = new Float64Array(hopCount + 1);
  const hops = { startFrame: 0, endFrame: hopCount * FRAMES_PER_HOP };
  for (const block of listBlocks(hops)) {
    accumulateEnergy(region, block, full, treble);
    await task.advance();
  }

  // The full band looks back over a whole cycle of a deep kick.
  const bands: Band[] = [
    { cumulativeEnergy: full, historyHopCount: 40, minRise: 4 },
    { cumulativeEnergy: treble, historyHopCount: 24, minRise: 2.5 },
  ];
  const bandHits: Hit[] = [];
  for (const band of bands) {
    bandHits.push(...(await findBandHits(band, task)));
  }

  const hits: Hit[] = [];
  for (const hit of bandHits.sort((a, b) => a.frame - b.frame)) {
    const last = hits.at(-1);
    if (last && hit.frame - last.frame < MIN_GAP_HOP_COUNT) {
      last.strength += hit.strength;
    } else {
      hits.push(hit);
    }
  }
  return hits.map(({ frame: hop, strength }) => ({
    frame: range.startFrame + hop * FRAMES_PER_HOP,
    strength,
  }));
}
