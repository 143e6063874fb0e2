import type { ComponentProps } from 'react';

import { LabeledRow } from '../../components/LabeledRow';
import { Slider } from '../../components/Slider';
import { useFontScale } from '../../theme';

/** Coarse enough for a finger to find a default in the middle of a range. */
const INCREMENT = 5;
/** Fits the widest value, so that all sliders of a sheet have one length. */
const VALUE_WIDTH = 52;

interface MixSliderProps extends ComponentProps<typeof Slider> {
  rowLabel: string;
}

/** A sheet's row with a slider. */
export function MixSlider({ rowLabel, ...props }: MixSliderProps) {
  const valueWidth = VALUE_WIDTH * useFontScale();
  return (
    <LabeledRow label={rowLabel}>
      <Slider increment={INCREMENT} valueWidth={valueWidth} {...props} />
    </LabeledRow>
  );
}
