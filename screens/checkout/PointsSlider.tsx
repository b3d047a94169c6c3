import Slider from '@react-native-community/slider';
import type { KeyboardEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { colors, TOUCH_SIZE } from '@/lib/theme';

const LARGE_STEP = 10;

const STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -LARGE_STEP,
  PageUp: LARGE_STEP,
  Home: -Infinity,
  End: Infinity,
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** The library's slider handles touch. The wrapper adds screen reader and keyboard input. */
export function PointsSlider({ value, max, onChange }: Props): ReactElement {
  function changeValue(requestedValue: number): void {
    const clampedValue = Math.min(max, Math.max(0, Math.round(requestedValue)));
    // The web slider echoes its `value` prop, which must not count as the customer's input.
    if (clampedValue !== value) onChange(clampedValue);
  }

  // React Native's types omit this web prop.
  const keyboardProps: object = {
    onKeyDown(event: KeyboardEvent) {
      const step = STEP_BY_KEY[event.key];
      if (step === undefined) return;
      event.preventDefault();
      changeValue(value + step);
    },
  };

  return (
    <View
      accessible
      tabIndex={0}
      // iOS derives no adjustable trait from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={t('checkout.payWithPoints')}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={t('points.count', { count: value })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        changeValue(value + (actionName === 'increment' ? LARGE_STEP : -LARGE_STEP))
      }
      {...keyboardProps}
    >
      <View aria-hidden>
        <Slider
          value={value}
          maximumValue={max}
          step={1}
          disabled={max === 0}
          tapToSeek
          minimumTrackTintColor={colors.gold}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          onValueChange={changeValue}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
