import { z } from 'zod';

import type { KeyValueStore } from '../adapters/KeyValueStore';
import { LineproofError } from '../errors/LineproofError';
import { parseJson } from '../schemas/parseJson';
import { CASE_MODES, WHITESPACE_MODES } from '../types/diff';
import {
  APPEARANCES,
  DIFF_LAYOUTS,
  DIFF_PALETTES,
  EXPORT_FORMATS,
  TEXT_FONTS,
  TEXT_SIZES,
  type Settings,
} from '../types/settings';

// Each `catch` value is the default, which replaces an absent or invalid value.
const settingsSchema = z.object({
  defaultCaseMode: z.enum(CASE_MODES).catch('sensitive'),
  defaultWhitespaceMode: z.enum(WHITESPACE_MODES).catch('exact'),
  lastExportFormat: z.enum(EXPORT_FORMATS).catch('pdf'),
  appearance: z.enum(APPEARANCES).catch('system'),
  textSize: z.enum(TEXT_SIZES).catch('medium'),
  textFont: z.enum(TEXT_FONTS).catch('monospace'),
  showsCharacterLabels: z.boolean().catch(true),
  diffPalette: z.enum(DIFF_PALETTES).catch('greenRed'),
  diffLayout: z.enum(DIFF_LAYOUTS).catch('automatic'),
});

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Never rejects: a key that is absent, invalid or unreadable has its default value. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const entries = await Promise.all(
    Object.keys(DEFAULT_SETTINGS).map(async (key) => {
      const json = await store.getItem(key).catch(() => null);
      return [key, parseJson(json)];
    }),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
}

/** Stores `value` as JSON under `key`. Rejects with the `saveFailed` error. */
export async function saveSetting<Key extends keyof Settings>(
  store: KeyValueStore,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  try {
    await store.setItem(key, JSON.stringify(value));
  } catch (error) {
    throw new LineproofError('saveFailed', `Writing setting ${key} failed`, error);
  }
}
