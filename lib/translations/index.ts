import { address } from './address';
import { auth } from './auth';
import { cart } from './cart';
import { checkout } from './checkout';
import { common } from './common';
import { feedback } from './feedback';
import { home } from './home';
import { menu } from './menu';
import { orders } from './orders';
import { points } from './points';
import { profile } from './profile';
import { trouble } from './trouble';
import { venue } from './venue';

/** Each area keeps its English and its Russian side by side. */
const areas = {
  address,
  auth,
  cart,
  checkout,
  common,
  feedback,
  home,
  menu,
  orders,
  points,
  profile,
  trouble,
  venue,
};
type Areas = typeof areas;

export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

type Translations<L extends Language> = { [Area in keyof Areas]: Areas[Area][L] };

export function translationsIn<L extends Language>(language: L): Translations<L> {
  const entries = Object.entries(areas).map(([area, texts]) => [area, texts[language]]);
  return Object.fromEntries(entries) as Translations<L>;
}
