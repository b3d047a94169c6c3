import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { layout } from '@/components/layout';
import { useNarrow } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { radii } from '@/lib/theme';
import { PAYMENT_METHODS } from '@domain/order';

import type { Choices } from './form';

const ICONS = { cash: 'cash-outline', card_on_delivery: 'card-outline' } as const;

export function Payment({ control }: { control: Control<Choices> }): ReactElement {
  const { field: chosen } = useController({ control, name: 'paymentMethod' });
  const narrow = useNarrow();
  return (
    <>
      <View role="radiogroup" aria-label={t('checkout.payment')} style={layout.wrap}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            icon={ICONS[method]}
            label={t(`checkout.method.${method}`)}
            selected={method === chosen.value}
            onPress={() => chosen.onChange(method)}
            style={[styles.tile, !narrow && styles.half]}
          />
        ))}
      </View>
      {chosen.value === 'cash' && (
        <FormField
          control={control}
          name="changeFrom"
          label={t('checkout.changeFrom')}
          icon="wallet-outline"
          inputMode="numeric"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: 0 },
  tile: { flexGrow: 1, paddingHorizontal: 8, minHeight: 50, borderRadius: radii.field },
});
