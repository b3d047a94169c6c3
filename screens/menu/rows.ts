import type { Menu, MenuCategory, MenuItem } from '@domain/catalogue';

export type MenuRow = MenuCategory | MenuItem;

export const isDish = (row: MenuRow): row is MenuItem => 'price' in row;

const fold = (text: string): string => text.toLowerCase().replaceAll('ё', 'е');

/** Each category that has a dish matching every word of the search, followed by those dishes. */
export function menuRows({ categories, items }: Menu, search: string): MenuRow[] {
  const words = fold(search)
    .split(/[\s,]+/)
    .filter(Boolean);
  const sections = new Map(
    categories.map((category) => [category.id, { category, dishes: [] as MenuItem[] }]),
  );

  function matches(item: MenuItem, { title, titleEn }: MenuCategory): boolean {
    const text = fold(
      [item.name, item.nameEn, item.description, item.descriptionEn, title, titleEn].join(' '),
    );
    return words.every((word) => text.includes(word));
  }

  for (const item of items) {
    const section = sections.get(item.categoryId);
    if (section && (words.length === 0 || matches(item, section.category)))
      section.dishes.push(item);
  }
  return [...sections.values()].flatMap(({ category, dishes }) =>
    dishes.length > 0 ? [category, ...dishes] : [],
  );
}
