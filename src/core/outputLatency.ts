/** The kinds of output that the settings keep a latency calibration for. */
export type OutputConnection = 'speaker' | 'wired' | 'wireless';

export const OUTPUT_LATENCY_MS_RANGE = { min: 0, max: 500 };

export type LatencyCalibration = Partial<Record<OutputConnection, number>>;

/** Typical values, because the audio library does not report output latency. */
const ESTIMATED_LATENCY_MS: Record<OutputConnection, number> = {
  speaker: 15,
  wired: 15,
  wireless: 180,
};

export function getOutputLatencyMs(
  connection: OutputConnection,
  calibration: LatencyCalibration,
): number {
  return calibration[connection] ?? ESTIMATED_LATENCY_MS[connection];
}
