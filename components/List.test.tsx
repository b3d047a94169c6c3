import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { List } from './List';

test('undefined data reaches FlashList as an empty array', () => {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <List data={undefined} renderItem={() => null} />
    </QueryClientProvider>,
  );
  expect(screen.UNSAFE_getByType(List).children[0].props.data).toEqual([]);
});
