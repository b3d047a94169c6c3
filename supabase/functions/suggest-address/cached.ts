/**
 * Remembers what `load` gave for `lifeMs`. Calls that overlap share one load, and if it fails the
 * last good value serves for another term.
 */
export function cached<T>(lifeMs: number, load: () => Promise<T>): () => Promise<T> {
  let current: { value: Promise<T>; expiresAt: number } | undefined;
  return () => {
    if (current && Date.now() < current.expiresAt) return current.value;
    const stale = current?.value;
    const value = load().catch((error: unknown) => {
      if (stale) return stale;
      current = undefined;
      throw error;
    });
    current = { value, expiresAt: Date.now() + lifeMs };
    return value;
  };
}
