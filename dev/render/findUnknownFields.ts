import { z } from 'zod';

import { format1FieldsSchema } from '../../src/core/formats/format1';
import { format2FieldsSchema } from '../../src/core/formats/format2';

/** The paths that `value` has and `knownValue` lacks. */
function listExtraPaths(value: unknown, knownValue: unknown): PropertyKey[][] {
  if (knownValue === undefined) {
    return [[]];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const knownFields = new Map(Object.entries(knownValue as object));
  return Object.entries(value).flatMap(([key, field]) =>
    listExtraPaths(field, knownFields.get(key)).map(path => [
      Array.isArray(value) ? Number(key) : key,
      ...path,
    ]),
  );
}

/** The path of each field that `parseBeat` ignores in `json`, a valid beat. */
export function findUnknownFields(json: string): string[] {
  const value = JSON.parse(json);
  const schema =
    value.schemaVersion === 1 ? format1FieldsSchema : format2FieldsSchema;
  return listExtraPaths(value, schema.parse(value)).map(z.core.toDotPath);
}
