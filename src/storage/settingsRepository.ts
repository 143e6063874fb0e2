import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { SETTINGS_KEY } from './storageKeys';

type SettingsFields = Record<string, unknown>;

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

export interface SettingsRepository {
  /** The stored fields, not validated. Empty when the value is not an object. */
  readFields(): Promise<SettingsFields>;
  /** Keeps all other stored fields, including those that this release ignores. */
  mergeFields(fields: SettingsFields): Promise<void>;
}

export function createSettingsRepository(
  storage: KeyValueStorage,
): SettingsRepository {
  async function readFields(): Promise<SettingsFields> {
    return fieldsSchema.parse(parseJson(await storage.getItem(SETTINGS_KEY)));
  }

  async function mergeFields(fields: SettingsFields): Promise<void> {
    const merged = { ...(await readFields()), ...fields };
    await storage.setItem(SETTINGS_KEY, JSON.stringify(merged));
  }

  return { readFields, mergeFields };
}
