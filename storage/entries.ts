import { FORMAT_VERSION } from './formats';
import type { KeyValueStorage } from './keyValueStorage';

/** Resolves null if the entry is missing, cannot be read, or is not in this format version. */
export async function readEntry<Data>(storage: KeyValueStorage, key: string): Promise<Data | null> {
  try {
    // An unreadable entry is later overwritten, so a failed read is retried once.
    const text = await storage.getItem(key).catch(() => storage.getItem(key));
    if (text === null) return null;
    const { version, data } = JSON.parse(text) as { version: number; data?: Data };
    return version === FORMAT_VERSION ? (data ?? null) : null;
  } catch {
    return null;
  }
}

export function writeEntry<Data>(storage: KeyValueStorage, key: string, data: Data): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
