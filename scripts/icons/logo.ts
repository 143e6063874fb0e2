import { createStepMask } from '../../src/core/beatSummary';
import {
  createKickPath,
  createMarkerPath,
  OUTER_RADIUS,
} from '../../src/components/thumbnailPaths';

/** The side of the square, centred on the origin, that contains the logo. */
export const LOGO_SIZE = 64;

const SNARE_RADIUS = 3.2;
const HAT_RADIUS = 1.7;
/** The ring stops at the centre of each snare's outline. */
const RING_GAP_RADIANS = SNARE_RADIUS / OUTER_RADIUS;

/** One colour on transparency, as a monochrome icon requires. */
export interface LogoShape {
  path: string;
  opacity: number;
  /** Filled when absent. */
  strokeWidth?: number;
}

function createRingPath(): string {
  const x = (OUTER_RADIUS * Math.cos(RING_GAP_RADIANS)).toFixed(2);
  const y = (OUTER_RADIUS * Math.sin(RING_GAP_RADIANS)).toFixed(2);
  const arc = `A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1`;
  return `M-${x} -${y}${arc} ${x} -${y}M${x} ${y}${arc} -${x} ${y}`;
}

/** The thumbnail of a four-on-the-floor beat, with lines thick enough for an icon. */
export const LOGO_SHAPES: LogoShape[] = [
  { path: createRingPath(), opacity: 0.5, strokeWidth: 0.9 },
  {
    path: createKickPath(createStepMask([0, 4, 8, 12])),
    opacity: 1,
  },
  {
    path: createMarkerPath(createStepMask([2, 6, 10, 14]), HAT_RADIUS),
    opacity: 1,
  },
  {
    path: createMarkerPath(createStepMask([4, 12]), SNARE_RADIUS),
    opacity: 1,
    strokeWidth: 1.5,
  },
];
