import { render, screen } from '@testing-library/react-native';

test('without its settings the app names what is missing, and calls no server', async () => {
  process.env.EXPO_PUBLIC_SUPABASE_URL = '';
  const calls = jest.spyOn(globalThis, 'fetch');
  const { App } = await import('@/App');
  render(<App />);

  expect(await screen.findByText('EXPO_PUBLIC_SUPABASE_URL')).toBeOnTheScreen();
  expect(screen.queryByText('EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY')).toBeNull();
  expect(calls).not.toHaveBeenCalled();
});
