import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** A small, versioned AsyncStorage value. Android limits AsyncStorage to 6 MB in total. */
export function createStoredValue<Value>(name: string): StoredValue<Value> {
  const key = `nearhand.${name}`;
  return {
    async read(): Promise<Value | null> {
      const text = await AsyncStorage.getItem(key);
      return text === null ? null : (JSON.parse(text) as { value: Value }).value;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    clear: () => AsyncStorage.removeItem(key),
  };
}
