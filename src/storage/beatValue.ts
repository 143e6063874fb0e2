import type { Beat } from '../core/beat';
import { parseBeat } from '../core/formats/parseBeat';
import { parseJson } from './parseJson';

/** Migrates any released format. Returns undefined when `value` is missing, invalid or of a newer version. */
export function parseBeatValue(
  value: string | null | undefined,
): Beat | undefined {
  return parseBeat(parseJson(value)).beat;
}

/** The key identifies a beat, so `beatId` replaces the id inside `value`. */
export function parseStoredBeat(
  beatId: string,
  value: string | null | undefined,
): Beat | undefined {
  const beat = parseBeatValue(value);
  return beat && { ...beat, id: beatId };
}

/** Throws for an invalid beat, which must not replace a readable version. */
export function serializeBeat(beat: Beat): string {
  const { beat: validBeat, error } = parseBeat(beat);
  if (error !== undefined) {
    throw new Error(`Beat "${beat.id}" is invalid:\n${error.message}`);
  }
  return JSON.stringify(validBeat);
}

/** For storing `value` under another id, which a beat file then carries too. An unreadable value stays as it is. */
export function replaceBeatId(value: string, beatId: string): string {
  const beat = parseStoredBeat(beatId, value);
  return beat === undefined ? value : JSON.stringify(beat);
}
