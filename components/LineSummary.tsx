import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { explainChange } from '@/lib/explain';
import { formatRubles } from '@/lib/format';
import { colors } from '@/lib/theme';
import { nameOf, optionsOf } from '@/lib/wording';
import { hasChanged, type Line, type ReviewedLine } from '@domain/lines';

import { layout } from './layout';
import { Caption, Text } from './Text';

/** Says how a line differs from what the customer saw, if it does. */
export function LineChange({ line }: { line: ReviewedLine }): ReactElement | null {
  if (!hasChanged(line)) return null;
  return (
    <Text variant="tag" color={line.problem ? colors.danger : colors.warning}>
      {explainChange(line)}
    </Text>
  );
}

/** One line of a checkout or a receipt. */
export function LineSummary({ line }: { line: Line | (Line & ReviewedLine) }): ReactElement {
  const reviewed = 'problem' in line ? line : null;
  const struck = reviewed?.problem ? styles.struck : null;
  return (
    <View accessible style={styles.line}>
      <View style={layout.fill}>
        <Text style={struck}>{`${line.qty} × ${nameOf(line)}`}</Text>
        {line.options.length > 0 && <Caption>{optionsOf(line)}</Caption>}
        {reviewed && <LineChange line={reviewed} />}
      </View>
      <Text variant="label" style={struck}>
        {formatRubles(line.unitPrice * line.qty)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});
