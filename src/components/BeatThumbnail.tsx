import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type BeatSummary, createStepMask } from '../core/beatSummary';
import { useColors } from '../theme';
import {
  createKickPath,
  createMarkerPath,
  createNotePath,
  INNER_RADIUS,
  OUTER_RADIUS,
} from './thumbnailPaths';

const SNARE_RADIUS = 3;
const HAT_RADIUS = 1.1;

/** The beat that the app icon shows. */
const LOGO_SUMMARY: BeatSummary = {
  kickMask: createStepMask([0, 4, 8, 12]),
  snareMask: createStepMask([4, 12]),
  hatMask: createStepMask([2, 6, 10, 14]),
  noteMask: 0,
};

interface BeatThumbnailProps {
  /** Defaults to the app's logo. */
  summary?: BeatSummary;
  size?: number;
}

/** One bar as a clock face: kicks are the filled shape, snares rings, hats dots, notes arcs. */
export const BeatThumbnail = memo(function BeatThumbnailView({
  summary = LOGO_SUMMARY,
  size = 64,
}: BeatThumbnailProps) {
  const { background, border, foreground } = useColors();
  const { kickMask, snareMask, hatMask, noteMask } = summary;
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64" aria-hidden>
      <Circle r={OUTER_RADIUS} fill="none" stroke={border} />
      <Circle r={INNER_RADIUS} fill="none" stroke={border} />
      <Path d={createKickPath(kickMask)} fill={foreground} />
      <Path d={createNotePath(noteMask)} fill="none" stroke={foreground} />
      <Path d={createMarkerPath(hatMask, HAT_RADIUS)} fill={foreground} />
      <Path
        d={createMarkerPath(snareMask, SNARE_RADIUS)}
        fill={background}
        stroke={foreground}
        strokeWidth={1.2}
      />
    </Svg>
  );
});
