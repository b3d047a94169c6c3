import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, typography } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  centred,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], { color }, centred && styles.centred, style]}
      {...props}
    />
  );
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" variant="section" {...props} />;
}

export function Caption(props: Props): ReactElement {
  return <Text variant="caption" color={colors.muted} {...props} />;
}

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' } });
