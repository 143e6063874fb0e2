/** Every stored sample is 16-bit mono at this rate, which is also the engine's. */
export const STORED_SAMPLE_RATE = 44100;
export const MAX_SAMPLE_SECONDS = 30;

export const MAX_SOURCE_SECONDS = 6 * 60;
export const MAX_SOURCE_CHANNEL_COUNT = 8;
export const SOURCE_RATE_RANGE = { min: 8000, max: 192000 };
