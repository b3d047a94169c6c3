import * as z from 'zod';

import { citySchema, pointSchema } from './geo.ts';

export const venueSchema = pointSchema.extend({
  id: z.string(),
  city: citySchema,
  brand: z.string().nullable(),
  name: z.string(),
  nameEn: z.string().nullable(),
  branch: z.string().nullable(),
  cuisines: z.array(z.string()),
  openFrom: z.string(),
  openTo: z.string(),
  isOpen: z.boolean(),
  minOrder: z.number(),
  etaMin: z.number(),
  etaMax: z.number(),
  logoUrl: z.string().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const optionSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().nullish(),
  priceDelta: z.number(),
  /** Only `false` means sold out. */
  available: z.boolean().nullish(),
});
export type Option = z.infer<typeof optionSchema>;

const optionGroupSchema = z.object({
  id: z.string(),
  title: z.string(),
  titleEn: z.string().nullish(),
  required: z.boolean(),
  maxChoices: z.number(),
  options: z.array(optionSchema),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const menuItemSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  categoryId: z.string(),
  name: z.string(),
  nameEn: z.string().nullish(),
  description: z.string().nullish(),
  descriptionEn: z.string().nullish(),
  weightG: z.number().nullish(),
  price: z.number(),
  photoUrl: z.string().nullish(),
  picture: z.string().nullish(),
  available: z.boolean(),
  optionGroups: z.array(optionGroupSchema),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

const menuCategorySchema = z.object({
  id: z.string(),
  title: z.string(),
  titleEn: z.string().nullish(),
});
export type MenuCategory = z.infer<typeof menuCategorySchema>;

/** Categories and items come in menu order. */
export const menuSchema = z.object({
  venue: venueSchema,
  categories: z.array(menuCategorySchema),
  items: z.array(menuItemSchema),
});
export type Menu = z.infer<typeof menuSchema>;

export const venuePageSchema = z.object({
  venues: z.array(venueSchema),
  /** How many venues pass the filter, on all pages. */
  total: z.number(),
  /** Every cuisine in range, whatever the filter. */
  cuisines: z.array(z.string()),
});
export type VenuePage = z.infer<typeof venuePageSchema>;

export const dishHitSchema = z.object({ item: menuItemSchema, venue: venueSchema });
export type DishHit = z.infer<typeof dishHitSchema>;

export const MAX_SEARCH_LENGTH = 100;

export const searchResultSchema = z.object({
  venues: z.array(venueSchema),
  dishes: z.array(dishHitSchema),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
