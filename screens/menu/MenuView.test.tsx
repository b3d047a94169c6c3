import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import * as wording from '@/lib/wording';
import { aDish, aVenue } from '@/testing/samples';

import { MenuView } from './MenuView';
import { menuRows } from './rows';

const menu = {
  venue: aVenue(),
  categories: [
    { id: 'mains', title: 'Горячее', titleEn: 'Mains' },
    { id: 'sweets', title: 'Сладкое' },
  ],
  items: [
    aDish('Медовик', 300, { categoryId: 'sweets', description: 'Мёд и сметана' }),
    aDish('Борщ', 390, { nameEn: 'Borscht', description: 'Свёкла, сметана' }),
    aDish('Сок 100%', 150),
  ],
};

afterEach(() => queryClient.clear());

test('adding a dish redraws only its row and the cart bar, and calls no server', async () => {
  const calls = jest.spyOn(globalThis, 'fetch');
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <MenuView menu={menu} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  const plus = await screen.findByRole('button', { name: 'Add Borscht' });

  // Each row and the header ask for their name as they draw.
  const named = jest.spyOn(wording, 'nameOf');
  fireEvent.press(plus);
  expect(await screen.findByTestId('cart-bar')).toHaveTextContent(/1\sitem\s·\s390/);
  expect(named.mock.calls.map(([{ name }]) => name)).toEqual(['Борщ']);
  expect(calls).not.toHaveBeenCalled();
});

test.each([
  ['', ['Горячее', 'Борщ', 'Сок 100%', 'Сладкое', 'Медовик']],
  ['  СВЕКЛА ', ['Горячее', 'Борщ']],
  ['сметана, мед', ['Сладкое', 'Медовик']],
  ['borsch mains', ['Горячее', 'Борщ']],
  ['%', ['Горячее', 'Сок 100%']],
  ['_', []],
])('a search for "%s" leaves %j', (search, rows) => {
  expect(menuRows(menu, search).map((row) => row.name ?? row.title)).toEqual(rows);
});
