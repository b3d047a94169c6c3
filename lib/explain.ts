import type { ReviewedLine } from '@domain/lines';
import { type Refusal, Refused } from '@domain/refusal';

import { Failure } from './failure';
import { formatRubles } from './format';
import { t } from './i18n';

export function explainRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'venue_closed':
      return t('venue.opensAt', { time: refusal.opensAt });
    case 'venue_paused':
      return t('venue.paused');
    case 'below_minimum':
      return t('trouble.refusal.below_minimum', {
        minimum: formatRubles(refusal.minOrder),
        missing: formatRubles(refusal.missing),
      });
    case 'promo_in_use':
      return t('trouble.refusal.promo_in_use', { number: refusal.orderNumber });
    case 'too_many_points':
      return t('trouble.refusal.too_many_points', { max: refusal.maxPoints });
    case 'change_too_small':
      return t('trouble.refusal.change_too_small', { total: formatRubles(refusal.total) });
    case 'not_cancellable':
      return t('trouble.refusal.not_cancellable', { status: t(`orders.status.${refusal.status}`) });
    default:
      return t(`trouble.refusal.${refusal.code}`);
  }
}

/** A sentence that a customer understands, for anything that can be thrown. */
export function explain(error: unknown): string {
  if (error instanceof Refused) return explainRefusal(error.refusal);
  return t(`trouble.failure.${error instanceof Failure ? error.reason : 'unknown'}`);
}

/** Schemas name a field's fault with a code. */
export const explainField = (code: string | undefined): string | undefined =>
  code && t(`trouble.field.${code}`, { defaultValue: t('trouble.field.invalid') });

export const explainChange = ({ problem, seenUnitPrice, unitPrice }: ReviewedLine): string =>
  problem
    ? t(`cart.problem.${problem}`)
    : t('cart.newPrice', { old: formatRubles(seenUnitPrice), now: formatRubles(unitPrice) });
