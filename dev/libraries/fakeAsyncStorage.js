/** An in-memory stand-in for AsyncStorage. `values` is its content. */
export function createFakeAsyncStorage(values = new Map()) {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
