// Plain data, which needs no database.

import type { MenuItem, Option, OptionGroup } from '@domain/catalogue';

export const SIZE: OptionGroup = {
  id: 'size',
  title: 'Размер',
  titleEn: 'Size',
  required: true,
  maxChoices: 1,
  options: [
    { id: 'small', name: 'Маленькая', nameEn: 'Small', priceDelta: 0 },
    { id: 'large', name: 'Большая', nameEn: 'Large', priceDelta: 200 },
  ],
};

export const EXTRAS: OptionGroup = {
  id: 'extras',
  title: 'Добавки',
  titleEn: 'Extras',
  required: false,
  maxChoices: 2,
  options: [
    { id: 'cheese', name: 'Сыр', nameEn: 'Cheese', priceDelta: 50 },
    { id: 'ham', name: 'Ветчина', nameEn: 'Ham', priceDelta: 70 },
    { id: 'olives', name: 'Оливки', nameEn: 'Olives', priceDelta: 30 },
  ],
};

export const PIZZA: MenuItem = {
  id: 'pizza',
  venueId: 'kitchen',
  categoryId: 'mains',
  name: 'Пицца',
  price: 500,
  available: true,
  optionGroups: [SIZE, EXTRAS],
};

export const withOption = (item: MenuItem, id: string, changes: Partial<Option>): MenuItem => ({
  ...item,
  optionGroups: item.optionGroups.map((group) => ({
    ...group,
    options: group.options.map((option) => (option.id === id ? { ...option, ...changes } : option)),
  })),
});
