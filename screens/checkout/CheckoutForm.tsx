import type { ReactElement } from 'react';

import { Bill } from '@/components/Bill';
import { Card } from '@/components/Card';
import { DeliveryGoal } from '@/components/DeliveryGoal';
import { FormField } from '@/components/FormField';
import { LineSummary } from '@/components/LineSummary';
import { Page } from '@/components/Page';
import { Caption } from '@/components/Text';
import { useQuote } from '@/hooks/quote';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { etaOf, nameOf } from '@/lib/wording';
import { useCheckoutInput } from '@/stores/checkout';
import { lineKey } from '@domain/lines';

import { AddressCard } from './AddressCard';
import { Payment } from './Payment';
import { PlaceOrder } from './PlaceOrder';
import { type Basket, draftOf, planCheckout } from './plan';
import { PointsCard } from './PointsCard';
import { PromoField } from './PromoField';
import { useCheckoutForm } from './useCheckoutForm';

export function CheckoutForm({ venue, lines, address }: Omit<Basket, 'promo'>): ReactElement {
  const promo = useCheckoutInput((input) => input.promo);
  const basket = { venue, lines, address, promo };
  const draft = draftOf(basket);
  const quote = useQuote(draft);

  const { form, values } = useCheckoutForm();
  const { control } = form;
  const plan = planCheckout(basket, quote.data, values);
  const { totals } = plan;

  return (
    <Page footer={<PlaceOrder venue={venue} plan={plan} quote={quote} />}>
      <AddressCard address={address} eta={etaOf(quote.data?.venue ?? venue)} />
      <FormField
        control={control}
        name="phone"
        label={t('checkout.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <Card accent={plan.changed ? colors.warning : undefined}>
        <Caption>{nameOf(venue)}</Caption>
        {plan.lines.map((line) => (
          <LineSummary key={lineKey(line)} line={line} />
        ))}
      </Card>
      {totals.deliveryFee > 0 && <DeliveryGoal subtotal={totals.subtotal} />}
      <PromoField
        form={form}
        draft={draft}
        promo={promo}
        refusal={plan.promoRefusal}
        onChange={(appliedPromo) => useCheckoutInput.setState({ promo: appliedPromo })}
      />
      {quote.data && quote.data.pointsBalance > 0 && (
        <PointsCard
          control={control}
          balance={quote.data.pointsBalance}
          max={plan.maxPoints}
          used={totals.pointsUsed}
        />
      )}
      <Payment control={control} />
      <Bill amounts={totals} promoCode={promo?.code} />
      {totals.pointsToEarn > 0 && (
        <Caption color={colors.success}>
          {t('checkout.willEarn', { count: totals.pointsToEarn })}
        </Caption>
      )}
    </Page>
  );
}
