import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AlertCaption } from '@/components/AlertCaption';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';

import type { Choices } from './form';
import { PointsSlider } from './PointsSlider';

interface Props {
  control: Control<Choices>;
  balance: number;
  max: number;
  used: number;
}

export function PointsCard({ control, balance, max, used }: Props): ReactElement {
  const { field } = useController({ control, name: 'requestedPoints' });

  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <Icon name="star" size={20} color={colors.gold} />
        <Text variant="card" style={layout.fill}>
          {t('checkout.payWithPoints')}
        </Text>
        <Text variant="section" color={colors.gold}>
          {formatNumber(used)}
        </Text>
      </View>
      <PointsSlider value={used} max={max} onChange={field.onChange} />
      <Caption>
        {t('checkout.pointsLimit', { balance: formatNumber(balance), max: formatNumber(max) })}
      </Caption>
      {field.value > max && (
        <AlertCaption>{t('checkout.pointsLowered', { from: field.value, to: max })}</AlertCaption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
