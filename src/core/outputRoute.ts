/** Where the sound goes. Each route has its own output latency. */
export const OUTPUT_ROUTES = ['speaker', 'wired', 'wireless'] as const;
export type OutputRoute = (typeof OUTPUT_ROUTES)[number];

export const OUTPUT_LATENCY_MS_RANGE = { min: 0, max: 500 };

export type LatencyCalibration = Partial<Record<OutputRoute, number>>;

/** Typical values, because the audio library does not report output latency. */
const ESTIMATED_LATENCY_MS: Record<OutputRoute, number> = {
  speaker: 15,
  wired: 15,
  wireless: 180,
};

export function getOutputLatencyMs(
  route: OutputRoute,
  calibration: LatencyCalibration,
): number {
  return calibration[route] ?? ESTIMATED_LATENCY_MS[route];
}
