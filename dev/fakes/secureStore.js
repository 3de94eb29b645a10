export const secureStore = {
  readSecret: async (key) => localStorage.getItem(key),
  writeSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
