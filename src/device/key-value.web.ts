import type { KeyValue } from './key-value';

// localStorage is written at once, so a save made as the page unloads survives.
export const keyValue: KeyValue = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
