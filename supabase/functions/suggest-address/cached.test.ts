import { cached } from './cached.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads once for a lifetime, however many ask at once', async () => {
  const get = cached(1000, jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new'));

  expect(await Promise.all([get(), get()])).toEqual(['old', 'old']);
  jest.advanceTimersByTime(1000);
  expect(await get()).toBe('new');
});

it('keeps the last good value when a reload fails', async () => {
  const get = cached(
    1000,
    jest.fn().mockResolvedValueOnce('old').mockRejectedValue(new Error('down')),
  );

  await get();
  jest.advanceTimersByTime(1000);
  expect(await get()).toBe('old');
});

it('tries again at once when the first load fails', async () => {
  const get = cached(
    1000,
    jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('new'),
  );

  await expect(get()).rejects.toThrow('down');
  expect(await get()).toBe('new');
});
