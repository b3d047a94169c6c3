import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time, renewed on each whole period and when the app returns to the foreground. */
export function useNow(periodMs = 60_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setTimeout(tick, periodMs - (Date.now() % periodMs));
    const unsubscribe = focusManager.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [now, periodMs]);

  return now;
}

/** The value once it has stopped changing, so that a burst of typing makes one request. */
export function useSettled<T>(value: T, quietMs = 120): T {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);

  return settled;
}
