import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldButton } from '@/components/Field';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { useOfferedCodes } from '@/hooks/promoCodes';
import { fetchQuote } from '@/lib/api/orders';
import { explain, explainRefusal } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { colors, tint } from '@/lib/theme';
import type { OrderDraft } from '@domain/order';
import type { PromoCode } from '@domain/promo';
import { type Refusal, Refused } from '@domain/refusal';

import type { Choices } from './form';
import { isPromoRefusal } from './plan';

async function checkCode(draft: OrderDraft, promoCode: string): Promise<PromoCode> {
  const { promo, blockers } = await fetchQuote({ ...draft, promoCode });
  if (!promo) throw new Refused(blockers.find(isPromoRefusal) ?? { code: 'promo_invalid' });
  return promo;
}

interface Props {
  form: UseFormReturn<Choices>;
  draft: OrderDraft;
  promo: PromoCode | null;
  /** Why a code that was accepted no longer applies. */
  refusal: Refusal | undefined;
  onChange: (promo: PromoCode | null) => void;
}

export function PromoField({ form, draft, promo, refusal, onChange }: Props): ReactElement {
  const offered = useOfferedCodes();
  const typed = useWatch({ control: form.control, name: 'promoText' });
  const clear = (): void => form.setValue('promoText', '', { shouldValidate: true });
  const check = useMutation({
    mutationFn: (code: string) => checkCode(draft, code),
    onSuccess(accepted) {
      clear();
      onChange(accepted);
    },
  });

  async function apply(code: string): Promise<void> {
    form.setValue('promoText', code);
    if (code.trim() && (await form.trigger('promoText'))) check.mutate(code);
  }

  if (promo) {
    const color = refusal ? colors.danger : colors.success;
    return (
      <RowCard accent={color} style={layout.row}>
        <Icon name="pricetag" size={20} color={color} />
        <View aria-live="polite" style={layout.fill}>
          <Text variant="card">{promo.code}</Text>
          <Caption color={color}>
            {refusal ? explainRefusal(refusal) : t('checkout.codeApplied')}
          </Caption>
        </View>
        <FieldButton
          icon="close-circle"
          label={t('checkout.removeCode')}
          onPress={() => onChange(null)}
        />
      </RowCard>
    );
  }

  const error = check.variables === typed ? check.error : null;
  const action =
    error instanceof Refused ? (
      <FieldButton icon="close-circle" label={t('checkout.removeCode')} onPress={clear} />
    ) : (
      <Button
        kind="link"
        label={t('checkout.apply')}
        busy={check.isPending}
        onPress={() => apply(typed)}
      />
    );

  return (
    <>
      <FormField
        control={form.control}
        name="promoText"
        label={t('checkout.promoCode')}
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        error={error ? explain(error) : undefined}
        trailing={typed.trim() !== '' && action}
        onSubmitEditing={() => apply(typed)}
      />
      {offered.map(({ code, percent }) => (
        <Chip
          key={code}
          icon="gift-outline"
          label={t('checkout.useCode', { code, percent })}
          onPress={() => apply(code)}
          style={styles.offer}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -4,
    borderColor: tint(colors.gold, 0.6),
  },
});
