import { MOSCOW_OFFSET_MS } from '@domain/hours';

import { formatTime } from './format';
import { t } from './i18n';

const keepsMoscowTime = (nowMs: number): boolean =>
  new Date(nowMs).getTimezoneOffset() * -60_000 === MOSCOW_OFFSET_MS;

/** When an order is due, in words. Once the time has passed it is late, never negative. */
export function arrivalOf(etaAt: string, nowMs: number): { headline: string; wait: string } {
  const minutes = Math.ceil((Date.parse(etaAt) - nowMs) / 60_000);
  const clock = formatTime(etaAt);
  const time = keepsMoscowTime(nowMs) ? clock : t('orders.moscowTime', { time: clock });
  return minutes > 0
    ? { headline: t('orders.arrivingAt', { time }), wait: t('orders.aboutMinutes', { minutes }) }
    : { headline: t('orders.late'), wait: t('orders.wasDue', { time }) };
}
