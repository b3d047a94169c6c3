import { anAddress } from '@/testing/samples';

import { removeGuestAddresses, saveGuestAddress, useGuest } from './guest';

beforeEach(() => useGuest.reset());

test('the same door saved again is one address, which keeps its details', () => {
  saveGuestAddress(anAddress({ apartment: '12а', floor: '3' }));
  saveGuestAddress(anAddress({ apartment: '12 А', comment: 'Ring twice' }));
  expect(useGuest.getState().addresses).toMatchObject([
    { floor: '3', comment: 'Ring twice', isDefault: true },
  ]);
});

test('a street of the same name in another district is another address', () => {
  saveGuestAddress(anAddress({ line: 'Центральная улица, 1' }));
  saveGuestAddress(anAddress({ line: 'Центральная улица, 1', lat: 55.98, lng: 37.2 }));
  expect(useGuest.getState().addresses).toHaveLength(2);
});

test('when the default goes, the next address takes its place', () => {
  const [home, work] = [anAddress(), anAddress({ line: 'улица Арбат, 10' })];
  [home, work].forEach(saveGuestAddress);
  removeGuestAddresses([home.id]);
  expect(useGuest.getState().addresses).toMatchObject([{ id: work.id, isDefault: true }]);
});

test('retyping an address keeps its exact pin and its label', () => {
  saveGuestAddress(anAddress({ lat: 55.7585, exact: true, label: 'home' }));
  saveGuestAddress(anAddress({ lat: 55.76, exact: false, label: 'other' }));
  expect(useGuest.getState().addresses).toMatchObject([
    { lat: 55.7585, exact: true, label: 'home' },
  ]);
});
