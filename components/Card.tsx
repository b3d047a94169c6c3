import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { tint } from '@/lib/theme';

import { layout } from './layout';

interface Props extends ViewProps {
  /** Colours the border. */
  accent?: string;
}

export function Card({ accent, style, ...props }: Props): ReactElement {
  const border = accent ? { borderColor: tint(accent, 0.45) } : null;
  return <View style={[layout.smoked, styles.card, border, style]} {...props} />;
}

/** A card of rows that bring their own height. */
export function RowCard({ style, ...props }: Props): ReactElement {
  return <Card style={[styles.rows, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  rows: { paddingVertical: 4, gap: 0 },
});
