import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { layout } from '@/components/layout';
import { t } from '@/lib/i18n';
import { ADDRESS_LABELS } from '@domain/address';

import { LABEL_ICONS } from './AddressRow';
import type { Door } from './useAddressForm';

export function DoorFields({ control }: { control: Control<Door> }): ReactElement {
  const { field: label } = useController({ control, name: 'label' });
  return (
    <>
      <View style={styles.row}>
        {(['apartment', 'entrance', 'floor'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`address.${name}`)}
            keyboardType="numbers-and-punctuation"
            style={name === 'entrance' ? styles.wider : layout.fill}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="comment"
        icon="chatbubble-outline"
        label={t('address.comment')}
      />
      <View role="radiogroup" aria-label={t('address.saveAs')} style={layout.wrap}>
        {ADDRESS_LABELS.map((option) => (
          <Chip
            key={option}
            icon={option === 'other' ? undefined : LABEL_ICONS[option]}
            label={t(`address.label.${option}`)}
            selected={option === label.value}
            onPress={() => label.onChange(option)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, wider: { flex: 1.4 } });
