import { z } from 'zod';

import { type Beat, SCHEMA_VERSION } from '../beat';
import { format1Schema } from './format1';
import { format2Schema } from './format2';
import { normalizeVoiceMixes } from '../edits/trackEdits';

const MAX_REPORTED_ISSUE_COUNT = 5;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

export interface BeatParseError {
  /** `newer` was written by a later release. */
  reason: 'invalid' | 'newer';
  /** One line for each of the first few faults, with its path. */
  message: string;
}

export type ParsedBeat =
  | { beat: Beat; error?: undefined }
  | { beat?: undefined; error: BeatParseError };

function createInvalidResult({ issues }: z.ZodError): ParsedBeat {
  const lines = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(
      ({ path, message }) => `${z.core.toDotPath(path) || 'beat'}: ${message}`,
    );
  if (issues.length > lines.length) {
    lines.push(`and ${issues.length - lines.length} more`);
  }
  return { error: { reason: 'invalid', message: lines.join('\n') } };
}

/** Validates a beat in any released format, and returns it in the current one. */
export function parseBeat(value: unknown): ParsedBeat {
  const version = versionSchema.safeParse(value);
  if (!version.success) {
    return createInvalidResult(version.error);
  }
  const { schemaVersion } = version.data;
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion: ${schemaVersion} is newer than ${SCHEMA_VERSION}. Update Tactus to open this beat.`;
    return { error: { reason: 'newer', message } };
  }
  const schema = schemaVersion === 1 ? format1Schema : format2Schema;
  const result = schema.safeParse(value);
  return result.success
    ? { beat: normalizeVoiceMixes(result.data) }
    : createInvalidResult(result.error);
}
