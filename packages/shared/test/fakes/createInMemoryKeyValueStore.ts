import type { KeyValueStore } from '../../src/adapters/KeyValueStore';

export function createInMemoryKeyValueStore(
  initialItems: Record<string, string> = {},
): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
  };
}
