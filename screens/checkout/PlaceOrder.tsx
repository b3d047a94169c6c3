import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AlertCaption } from '@/components/AlertCaption';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useOnline } from '@/hooks/online';
import { usePlaceOrder } from '@/hooks/placement';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { fillCart } from '@/stores/cart';
import type { Venue } from '@domain/catalogue';
import { lineSchema, orderable } from '@domain/lines';
import type { Quote } from '@domain/quote';
import { Refused } from '@domain/refusal';

import type { Plan } from './plan';

interface Props {
  venue: Venue;
  plan: Plan;
  quote: UseQueryResult<Quote>;
}

/** The button that places the order, or what must happen first. */
export function PlaceOrder({ venue, plan, quote }: Props): ReactElement {
  const online = useOnline();
  const placing = usePlaceOrder();
  const { total } = plan.totals;

  if (plan.changed) {
    const remaining = lineSchema.array().parse(orderable(plan.lines));
    return (
      <>
        <Callout tone="warning" text={t('trouble.refusal.lines_changed')} />
        <Button
          label={t('checkout.acceptChanges')}
          amount={remaining.length > 0 ? total : undefined}
          onPress={() => fillCart(venue, remaining)}
        />
      </>
    );
  }

  const quoted = quote.data !== undefined && !quote.isPlaceholderData;
  const waiting = !quoted && !quote.error ? t('checkout.checkingPrices') : null;
  const obstacle = online ? (waiting ?? plan.obstacle) : t('checkout.needsConnection');

  // A refusal is stale once the order has been changed, or the reason is on show below.
  const isStale =
    placing.error instanceof Refused &&
    (obstacle !== null || JSON.stringify(placing.variables) !== JSON.stringify(plan.order));

  return (
    <>
      {placing.error && !isStale && (
        <Callout tone="danger" title={t('checkout.notPlaced')} text={explain(placing.error)} />
      )}
      {online && !quoted && quote.error && (
        <Callout
          tone="danger"
          text={explain(quote.error)}
          action={{ label: t('common.retry'), onPress: quote.refetch }}
        />
      )}
      {obstacle && (
        <AlertCaption centred color={waiting ? colors.muted : colors.warning}>
          {obstacle}
        </AlertCaption>
      )}
      <Button
        key="place"
        label={t('checkout.place')}
        amount={total}
        disabled={!quoted || obstacle !== null}
        busy={placing.isPending}
        onPress={() => placing.mutate(plan.order)}
      />
    </>
  );
}
