import { summarizeBeat } from '../../core/beatSummary';

/** The thumbnail of a beat whose steps are unknown. */
export const EMPTY_SUMMARY = summarizeBeat({ bars: 1, tracks: [] });
