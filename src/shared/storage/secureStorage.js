import * as SecureStore from 'expo-secure-store';

/** The iOS Keychain or Android Keystore, with AsyncStorage's method names. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
