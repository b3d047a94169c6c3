import { randomUUID } from 'node:crypto';

import type { Address } from '@domain/address';
import type { MenuItem, Venue } from '@domain/catalogue';
import { CITY_CENTRES } from '@domain/geo';

const CENTRE = { city: 'moscow', ...CITY_CENTRES.moscow } as const;

export const aVenue = (fields: Partial<Venue> = {}): Venue => ({
  ...CENTRE,
  id: randomUUID(),
  brand: null,
  name: 'Кухня',
  nameEn: 'Kitchen',
  branch: null,
  cuisines: [],
  openFrom: '00:00',
  openTo: '00:00',
  isOpen: true,
  minOrder: 0,
  etaMin: 40,
  etaMax: 60,
  logoUrl: null,
  ...fields,
});

export const aDish = (name: string, price: number, fields: Partial<MenuItem> = {}): MenuItem => ({
  id: randomUUID(),
  venueId: 'kitchen',
  categoryId: 'mains',
  name,
  price,
  available: true,
  optionGroups: [],
  ...fields,
});

export const anAddress = (fields: Partial<Address> = {}): Address => ({
  ...CENTRE,
  id: randomUUID(),
  line: 'Тверская улица, 7',
  exact: true,
  label: 'home',
  isDefault: false,
  ...fields,
});
