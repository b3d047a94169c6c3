import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Bill } from '@/components/Bill';
import { Card, RowCard } from '@/components/Card';
import { DeliveryGoal } from '@/components/DeliveryGoal';
import { FormField } from '@/components/FormField';
import { LineSummary } from '@/components/LineSummary';
import { LinkRow } from '@/components/LinkRow';
import { Page } from '@/components/Page';
import { Caption } from '@/components/Text';
import { useProfile } from '@/hooks/profile';
import { useQuote } from '@/hooks/quote';
import { dotted, formatPhone } from '@/lib/format';
import { t } from '@/lib/i18n';
import { placeName } from '@/lib/placeName';
import { colors } from '@/lib/theme';
import { doorOf, etaOf, nameOf } from '@/lib/wording';
import { lineKey } from '@domain/lines';
import type { PromoCode } from '@domain/promo';

import { type Choices, choicesSchema } from './form';
import { Payment } from './Payment';
import { PlaceOrder } from './PlaceOrder';
import { type Basket, draftOf, planCheckout } from './plan';
import { PointsCard } from './PointsCard';
import { PromoField } from './PromoField';

export function CheckoutForm({ venue, lines, address }: Omit<Basket, 'promo'>): ReactElement {
  const navigation = useNavigation();
  const [promo, setPromo] = useState<PromoCode | null>(null);
  const basket = { venue, lines, address, promo };
  const draft = draftOf(basket);
  const quote = useQuote(draft);

  const phone = formatPhone(useProfile().data?.phone ?? '');
  const initial: Choices = {
    phone,
    promoText: '',
    requestedPoints: 0,
    paymentMethod: 'cash',
    changeFrom: '',
  };
  const form = useForm<Choices>({
    resolver: zodResolver(choicesSchema),
    mode: 'onTouched',
    // The remembered phone may arrive late, and must not replace anything already entered.
    values: initial,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const plan = planCheckout(basket, quote.data, { ...initial, ...useWatch({ control }) });
  const { totals } = plan;

  return (
    <Page footer={<PlaceOrder venue={venue} plan={plan} quote={quote} />}>
      <RowCard>
        <LinkRow
          icon="location"
          title={placeName(address.line)}
          detail={dotted(
            doorOf(address),
            t('checkout.arrivesIn', { eta: etaOf(quote.data?.venue ?? venue) }),
          )}
          onPress={() => navigation.navigate('Address')}
        />
      </RowCard>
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
        onChange={setPromo}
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
