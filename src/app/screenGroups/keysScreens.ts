import { DrumMixerScreen } from '../../screens/DrumMixerScreen';
import { LatencyCalibrationScreen } from '../../screens/LatencyCalibrationScreen';
import { ScaleLockScreen } from '../../screens/ScaleLockScreen';
import type { ScreenDefinition } from './screenDefinition';

export const KEYS_SCREENS: ScreenDefinition[] = [
  { name: 'ScaleLock', component: ScaleLockScreen, presentation: 'sheet' },
  { name: 'DrumMixer', component: DrumMixerScreen, presentation: 'sheet' },
  {
    name: 'LatencyCalibration',
    component: LatencyCalibrationScreen,
    presentation: 'page',
  },
];
