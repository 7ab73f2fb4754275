import type { SecureStore } from '@/app/services/secureStore';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`secureStore.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secureStore.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secureStore.${key}`),
};
