import { CalibrationPage } from '../features/calibration/CalibrationPage';

export function LatencyCalibrationScreen() {
  return <CalibrationPage />;
}
