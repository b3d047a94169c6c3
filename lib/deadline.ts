import { Failure } from './failure';

const DEADLINE_MS = 12_000;

/** Stops waiting for work that does not finish in time. */
export function withDeadline<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('unreachable')), DEADLINE_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
