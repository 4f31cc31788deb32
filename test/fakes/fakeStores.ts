export function fakeSecureStore() {
  const values = new Map();
  return {
    values,
    read: async (name) => values.get(name) ?? null,
    write: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

export function fakePreferenceStore() {
  let stored = null;
  return {
    read: async () => stored,
    async write(json) {
      stored = json;
    },
  };
}
