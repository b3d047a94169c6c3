import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { encodeEntry, readEntry } from './entries';

// Android holds 6 MB in all, and cannot read back a value over 2 MB.
const BUDGET_BYTES = 3_500_000;
const MAX_ENTRY_BYTES = 1_900_000;

const PREFIX = 'kalach.cache.';
const INDEX_KEY = 'kalach.cacheIndex';

/** Least recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), bytes: z.number() }));
type Index = z.infer<typeof indexSchema>;

let lastChange: Promise<void> = Promise.resolve();

/** Changes share the index, so they take turns. A failed one only loses a copy of server data. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change).catch(() => undefined);
  return lastChange;
}

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

async function cachedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

async function rebuildIndex(): Promise<Index> {
  const entries = await AsyncStorage.multiGet(await cachedKeys());
  return entries.map(([key, text]) => ({ key, bytes: byteLength(text ?? '') }));
}

export const readCached = <T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> =>
  readEntry(PREFIX + name, schema);

export const writeCached = (name: string, data: unknown): Promise<void> =>
  inTurn(async () => {
    const key = PREFIX + name;
    const text = encodeEntry(data);
    const bytes = byteLength(text);
    if (bytes > MAX_ENTRY_BYTES) return AsyncStorage.removeItem(key);

    const index = (await readEntry(INDEX_KEY, indexSchema)) ?? (await rebuildIndex());
    const entries = [...index.filter((entry) => entry.key !== key), { key, bytes }];
    let excess = entries.reduce((sum, entry) => sum + entry.bytes, 0) - BUDGET_BYTES;
    const kept: Index = [];
    for (const entry of entries) {
      if (excess > 0) await AsyncStorage.removeItem(entry.key);
      else kept.push(entry);
      excess -= entry.bytes;
    }
    await AsyncStorage.setItem(INDEX_KEY, encodeEntry(kept));
    await AsyncStorage.setItem(key, text);
  });

export const clearCache = (): Promise<void> =>
  inTurn(async () => AsyncStorage.multiRemove([INDEX_KEY, ...(await cachedKeys())]));
