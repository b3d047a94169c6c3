import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { durableStorage } from '@/lib/storage/durable';
import { encodeEntry, readEntry } from '@/lib/storage/entries';

type StoredStore<T> = UseBoundStore<StoreApi<T>> & {
  restore: () => Promise<void>;
  /** Whether the latest change reached the device. */
  saved: () => Promise<boolean>;
  reset: () => void;
};

/** A store that outlives a restart, and is checked against its schema when read back. */
export function createStored<T extends object>(
  name: string,
  schema: z.ZodType<T>,
  initial: T,
): StoredStore<T> {
  const key = `kalach.${name}`;
  const store = create<T>(() => initial);
  let restored: T | undefined;
  let saving = Promise.resolve(true);

  async function save(state: T): Promise<boolean> {
    try {
      await durableStorage.setItem(key, encodeEntry(state));
      return true;
    } catch {
      showNotice(t('trouble.failure.storage'));
      return false;
    }
  }

  store.subscribe((state) => {
    if (state !== restored) saving = save(state);
  });

  return Object.assign(store, {
    async restore() {
      restored = await readEntry(key, schema);
      if (restored) store.setState(restored, true);
    },
    saved: () => saving,
    reset: () => store.setState(initial, true),
  });
}
