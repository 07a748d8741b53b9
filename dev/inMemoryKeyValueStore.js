/** A stand-in for AsyncStorage that keeps its data in the Map `values`. */
export function createInMemoryKeyValueStore(values = new Map()) {
  const getValue = (key) => values.get(key) ?? null;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => getValue(key),
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
