import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { clearCache, preloadCache, readCached, takePreloaded, writeCached } from './cache';
import { durableStorage } from './durable';

const ANDROID_ROOM = 6_000_000;
const kilobytes = (count) => 'щ'.repeat(count * 500);
const isCached = async (name) => (await readCached(name, z.string())) !== undefined;

async function bytesStored() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Buffer.byteLength(entries.flat().join(''));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  AsyncStorage.setItem.mockImplementation(async (key, text) => {
    if ((await bytesStored()) + Buffer.byteLength(text) > ANDROID_ROOM)
      throw new Error('database or disk is full');
    await AsyncStorage.multiSet([[key, text]]);
  });
});

test('browsing 24 MB of menus evicts the oldest, and the cart, session and pending order still save', async () => {
  await durableStorage.setItem('kalach.auth', 'tokens');
  await Promise.all(
    Array.from({ length: 240 }, (_, index) => writeCached(`menu${index}`, kilobytes(100))),
  );
  await durableStorage.setItem('kalach.cart', kilobytes(100));
  await durableStorage.setItem('kalach.pendingOrder', 'key');

  expect(await Promise.all(['menu0', 'menu210', 'menu239'].map(isCached))).toEqual([
    false,
    true,
    true,
  ]);
  expect(await AsyncStorage.getAllKeys()).toEqual(
    expect.arrayContaining(['kalach.auth', 'kalach.cart', 'kalach.pendingOrder']),
  );
});

test('a menu that Android could not read back is not kept, nor is its older copy', async () => {
  await writeCached('menu', kilobytes(10));
  await writeCached('menu', kilobytes(2100));
  expect(await isCached('menu')).toBe(false);
});

test('eviction goes on after the index is corrupted', async () => {
  await writeCached('first', kilobytes(1800));
  await AsyncStorage.setItem('kalach.cacheIndex', '{"version":1,"da');
  await writeCached('second', kilobytes(1800));
  expect(await Promise.all(['first', 'second'].map(isCached))).toEqual([false, true]);
});

describe('a preloaded entry', () => {
  beforeEach(async () => {
    await writeCached('profile', 'Anna');
    await preloadCache();
  });

  test('is returned synchronously, once', () => {
    expect(takePreloaded('profile', z.string())).toBe('Anna');
    expect(takePreloaded('profile', z.string())).toBeUndefined();
  });

  test('is removed when the cache is cleared', async () => {
    await clearCache();
    expect(takePreloaded('profile', z.string())).toBeUndefined();
  });
});
