import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build of the SDK exports this, but the `firebase` package ships only the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

// A push can wake the app while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain takes only letters, digits, `.`, `-` and `_` in a key. */
function toKeychainKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const authPersistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(toKeychainKey(key), KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(toKeychainKey(key), value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(toKeychainKey(key), KEYCHAIN_OPTIONS),
});
