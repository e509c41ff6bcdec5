/** The part of AsyncStorage that the door uses. `refuses(key, value)` makes a write fail, as a full disk does. */
export function memoryStorage({ refuses = () => false } = {}) {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async setItem(key, value) {
      if (refuses(key, value)) throw new Error('database or disk is full');
      values.set(key, value);
    },
  };
}
