import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** `items` is the stored content, for a test to inspect or damage. */
export function createMemoryKeyValueStorage(items = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
  return { ...storage, items };
}
