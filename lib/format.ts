import { MOSCOW_OFFSET_MS } from '@domain/hours';

import { inEnglish, t } from './i18n';

const NBSP = '\u00a0';
const DAY_MS = 24 * 60 * 60 * 1000;

export const formatNumber = (value: number): string =>
  String(value)
    .replace(/\B(?=(\d{3})+$)/g, inEnglish() ? ',' : NBSP)
    .replace('-', '−');

export const formatRubles = (amount: number): string => `${formatNumber(amount)}${NBSP}₽`;

export function formatDistance(metres: number): string {
  const km = Math.max(0.1, metres / 1000).toFixed(1);
  return t('common.km', { km: inEnglish() ? km : km.replace('.', ',') });
}

export const formatPhone = (phone: string): string =>
  phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');

/** A date whose UTC fields read as the clock in both cities, wherever the device is. */
const inMoscow = (time: string | number): Date =>
  new Date(new Date(time).getTime() + MOSCOW_OFFSET_MS);

export const formatTime = (time: string | number): string =>
  inMoscow(time).toISOString().slice(11, 16);

export function formatMoment(time: string, nowMs: number = Date.now()): string {
  const [date, today] = [inMoscow(time), inMoscow(nowMs)];
  const daysAgo = Math.floor(today.getTime() / DAY_MS) - Math.floor(date.getTime() / DAY_MS);
  const day =
    [t('common.today'), t('common.yesterday')][daysAgo] ??
    date.toLocaleDateString(inEnglish() ? 'en-GB' : 'ru-RU', {
      timeZone: 'UTC',
      day: 'numeric',
      month: 'long',
      year: date.getUTCFullYear() === today.getUTCFullYear() ? undefined : 'numeric',
    });
  return `${day}, ${formatTime(time)}`;
}

/** Joins the parts that are there: "40–50 min · 0.4 km". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(`${NBSP}· `);
