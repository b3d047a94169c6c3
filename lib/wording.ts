import type { DeliveryAddress } from '@domain/address';
import type { MenuItem, Venue } from '@domain/catalogue';
import type { Line } from '@domain/lines';

import { dotted, formatRubles } from './format';
import { inEnglish, t } from './i18n';

/** Catalogue text is Russian, with an English twin where the venue gave one. */
const localised = (russian: string, english?: string | null): string =>
  (inEnglish() && english) || russian;

export const nameOf = (named: { name: string; nameEn?: string | null }): string =>
  localised(named.name, named.nameEn);

export const titleOf = (titled: { title: string; titleEn?: string | null }): string =>
  localised(titled.title, titled.titleEn);

export const descriptionOf = (item: MenuItem): string =>
  localised(item.description ?? '', item.descriptionEn);

export const venueNameOf = (record: { venueName: string; venueNameEn: string | null }): string =>
  localised(record.venueName, record.venueNameEn);

export const weightOf = ({ weightG }: { weightG?: number | null }): string =>
  weightG ? t('common.grams', { grams: weightG }) : '';

export const optionsOf = ({ options }: Line): string => options.map(nameOf).join(', ');

export const cuisineName = (cuisine: string): string =>
  t(`venue.cuisine.${cuisine}`, { defaultValue: '' }) || cuisine;

export const etaOf = ({ etaMin, etaMax }: Venue): string =>
  t('venue.eta', { range: etaMin === etaMax ? etaMax : `${etaMin}–${etaMax}` });

export const minimumOf = ({ minOrder }: Venue): string =>
  minOrder > 0 ? t('venue.minimum', { amount: formatRubles(minOrder) }) : t('venue.noMinimum');

export const doorOf = ({ apartment, entrance, floor }: DeliveryAddress): string =>
  dotted(
    apartment && t('address.door.apartment', { apartment }),
    entrance && t('address.door.entrance', { entrance }),
    floor && t('address.door.floor', { floor }),
  );
