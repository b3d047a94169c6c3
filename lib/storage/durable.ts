import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearCache } from './cache';

/** For what cannot be fetched again. When the device is full, the cache makes way. */
export const durableStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  removeItem: (key: string): Promise<void> => write(key, null),
  setItem: (key: string, text: string): Promise<void> => write(key, text),
};

const newest = new Map<string, string | null>();

async function write(key: string, text: string | null): Promise<void> {
  newest.set(key, text);
  try {
    await writeNewest(key);
  } catch {
    await clearCache();
    await writeNewest(key);
  }
}

// A second try must not undo a write that came while the cache was being cleared.
function writeNewest(key: string): Promise<void> {
  const text = newest.get(key);
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}
