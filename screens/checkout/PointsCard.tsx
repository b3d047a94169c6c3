import Slider from '@react-native-community/slider';
import type { KeyboardEvent, ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, TOUCH_SIZE } from '@/lib/theme';

import type { Choices } from './form';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

/** A phone's slider takes a keyboard and a screen reader by itself. The web's needs telling. */
function webAccess(value: number, max: number, onChange: (value: number) => void): object {
  return {
    tabIndex: 0,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      onChange(Math.min(max, Math.max(0, value + step)));
    },
  };
}

interface Props {
  control: Control<Choices>;
  balance: number;
  max: number;
  used: number;
}

export function PointsCard({ control, balance, max, used }: Props): ReactElement {
  const { field: wanted } = useController({ control, name: 'pointsWanted' });
  // The web's slider also reports a value that it was just given, which would hide a drop.
  const slide = (points: number): void => void (points !== used && wanted.onChange(points));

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
      <Slider
        accessibilityLabel={t('checkout.payWithPoints')}
        value={used}
        maximumValue={max}
        step={1}
        disabled={max === 0}
        tapToSeek
        minimumTrackTintColor={colors.gold}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        onValueChange={(points) => slide(Math.round(points))}
        style={styles.slider}
        {...(Platform.OS === 'web' && webAccess(used, max, wanted.onChange))}
      />
      <Caption>
        {t('checkout.pointsLimit', { balance: formatNumber(balance), max: formatNumber(max) })}
      </Caption>
      {wanted.value > max && (
        <Caption role="alert" color={colors.warning}>
          {t('checkout.pointsLowered', { from: wanted.value, to: max })}
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 }, slider: { height: TOUCH_SIZE } });
