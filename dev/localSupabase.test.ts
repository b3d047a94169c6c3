import { assertLocal } from './localSupabase';

test.each([
  'http://127.0.0.1:54321',
  'http://localhost:54321',
  'postgresql://postgres@[::1]:54322/postgres',
])('%s is local', (url) => {
  expect(assertLocal(url)).toBe(url);
});

test.each([
  'https://project.example',
  'http://127.0.0.1.example',
  'postgresql://localhost@db.example/postgres',
])('%s is refused', (url) => {
  expect(() => assertLocal(url)).toThrow('only with a Supabase on this computer');
});
