import Svg, { Path } from 'react-native-svg';

import { type ColorName, useColors } from '../theme';

const VIEW_BOX_SIZE = 24;
const STROKE_WIDTH = 1.4;

function createDotPath(centerX: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} 12${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const ICONS = {
  back: { stroke: 'M15.5 4.5 8 12l7.5 7.5' },
  chevronRight: { stroke: 'm9.5 6.5 5.5 5.5-5.5 5.5' },
  chevronLeft: { stroke: 'M14.5 6.5 9 12l5.5 5.5' },
  chevronUp: { stroke: 'M6.5 14.5 12 9l5.5 5.5' },
  chevronDown: { stroke: 'M6.5 9.5 12 15l5.5-5.5' },
  shorten: { stroke: 'M21 12h-9M15.5 8.5 12 12l3.5 3.5', fill: 'M3 8h6v8H3Z' },
  lengthen: { stroke: 'M12 12h9M17.5 8.5 21 12l-3.5 3.5', fill: 'M3 8h6v8H3Z' },
  undo: { stroke: 'M8.5 5 4 9.5 8.5 14M4 9.5h11a5 5 0 0 1 0 10h-3.5' },
  redo: { stroke: 'M15.5 5 20 9.5 15.5 14M20 9.5H9a5 5 0 0 0 0 10h3.5' },
  export: { stroke: 'M12 15V3M7.5 7.5 12 3l4.5 4.5M4 12.5V21h16v-8.5' },
  settings: {
    stroke:
      'M3 7h4.5M12 7h9M7.5 4.5H12v5H7.5ZM3 17h10M17.5 17H21M13 14.5h4.5v5H13Z',
  },
  search: {
    stroke: 'M4 10.5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0M15.2 15.2 21 21',
  },
  reorder: { stroke: 'M4 7h16M4 12h16M4 17h16' },
  close: { stroke: 'm6 6 12 12M18 6 6 18' },
  plus: { stroke: 'M6.5 12h11M12 6.5v11' },
  minus: { stroke: 'M6.5 12h11' },
  more: { fill: [6, 12, 18].map(x => createDotPath(x, 1.3)).join('') },
  lock: { stroke: 'M7.5 11V8a4.5 4.5 0 0 1 9 0v3', fill: 'M4 10h16v12H4Z' },
  play: { fill: 'M7 4.5 20 12 7 19.5Z' },
  stop: { fill: 'M5 5h14v14H5Z' },
  record: { fill: createDotPath(12, 8) },
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = VIEW_BOX_SIZE,
  color = 'foreground',
}: IconProps) {
  const iconColor = useColors()[color];
  const { stroke, fill }: { stroke?: string; fill?: string } = ICONS[name];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      aria-hidden
    >
      {stroke && (
        <Path
          d={stroke}
          fill="none"
          stroke={iconColor}
          strokeWidth={(STROKE_WIDTH * VIEW_BOX_SIZE) / size}
        />
      )}
      {fill && <Path d={fill} fill={iconColor} />}
    </Svg>
  );
}
