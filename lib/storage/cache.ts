import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { decodeEntry, encodeEntry, readEntry } from './entries';

// Android holds 6 MB in all, and cannot read back a value over 2 MB.
const BUDGET_BYTES = 3_500_000;
const MAX_ENTRY_BYTES = 1_900_000;

const MAX_PRELOADED_ENTRIES = 30;
const MAX_PRELOADED_ENTRY_BYTES = 50_000;

const PREFIX = 'kalach.cache.';
const INDEX_KEY = 'kalach.cacheIndex';

/** Least recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), bytes: z.number() }));
type Index = z.infer<typeof indexSchema>;

let lastOperation: Promise<void> = Promise.resolve();

/** Operations share the index, so they run serially. A failure only loses a copy of server data. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation).catch(() => undefined);
  return lastOperation;
}

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

async function cachedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

async function rebuildIndex(): Promise<Index> {
  const entries = await AsyncStorage.multiGet(await cachedKeys());
  return entries.map(([key, text]) => ({ key, bytes: byteLength(text ?? '') }));
}

const preloadedTextByKey = new Map<string, string | null>();

/** Reads the newest small entries into memory, so that the first screen renders with its data. */
export const preloadCache = (): Promise<void> =>
  enqueueOperation(async () => {
    const index = (await readEntry(INDEX_KEY, indexSchema)) ?? [];
    const keys = index
      .filter(({ bytes }) => bytes <= MAX_PRELOADED_ENTRY_BYTES)
      .slice(-MAX_PRELOADED_ENTRIES)
      .map(({ key }) => key);
    for (const [key, text] of await AsyncStorage.multiGet(keys)) preloadedTextByKey.set(key, text);
  });

/** Returns a preloaded entry once. Later reads go to storage, which may hold a newer value. */
export function takePreloaded<T>(name: string, schema: z.ZodType<T>): T | undefined {
  const text = preloadedTextByKey.get(PREFIX + name);
  preloadedTextByKey.delete(PREFIX + name);
  return decodeEntry(text, schema);
}

export const readCached = <T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> =>
  readEntry(PREFIX + name, schema);

export const writeCached = (name: string, data: unknown): Promise<void> =>
  enqueueOperation(async () => {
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

export function clearCache(): Promise<void> {
  preloadedTextByKey.clear();
  return enqueueOperation(async () =>
    AsyncStorage.multiRemove([INDEX_KEY, ...(await cachedKeys())]),
  );
}
