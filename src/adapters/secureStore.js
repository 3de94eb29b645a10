import * as SecureStore from 'expo-secure-store';

// The background task reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  readSecret: (key) => SecureStore.getItemAsync(key, options),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
};
