import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { LineChange } from '@/components/LineSummary';
import { DishPicture } from '@/components/Picture';
import { Stepper } from '@/components/Stepper';
import { Caption, Text } from '@/components/Text';
import { formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { colors, radii } from '@/lib/theme';
import { nameOf, optionsOf, weightOf } from '@/lib/wording';
import { removeLine, setLineQty } from '@/stores/cart';
import { type Line, MAX_LINE_QTY, type ReviewedLine } from '@domain/lines';

import { SwipeAway } from './SwipeAway';

export function CartLine({ line }: { line: Line & ReviewedLine }): ReactElement {
  const name = nameOf(line);
  const detail = optionsOf(line) || weightOf(line);

  function remove(): void {
    showNotice(t('cart.removed', { name }), { label: t('common.undo'), onPress: removeLine(line) });
  }

  return (
    <SwipeAway onSwiped={remove}>
      <View testID="cart-line" style={[layout.smoked, styles.line]}>
        <DishPicture dish={line} style={styles.picture} />
        <View style={layout.fill}>
          <Text variant="card">{name}</Text>
          {detail ? <Caption>{detail}</Caption> : null}
          <LineChange line={line} />
          <View style={[layout.tightRow, styles.amount]}>
            <Text
              variant="section"
              color={line.problem ? colors.muted : colors.gold}
              style={[layout.fill, line.problem && styles.struck]}
            >
              {formatRubles(line.unitPrice * line.qty)}
            </Text>
            {line.problem ? (
              <IconButton
                bare
                icon="trash-outline"
                color={colors.danger}
                label={t('cart.remove', { name })}
                onPress={remove}
              />
            ) : (
              <Stepper
                name={name}
                count={line.qty}
                onAdd={line.qty < MAX_LINE_QTY ? () => setLineQty(line, line.qty + 1) : undefined}
                onTake={line.qty > 1 ? () => setLineQty(line, line.qty - 1) : remove}
              />
            )}
          </View>
        </View>
      </View>
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12, padding: 12 },
  picture: { width: 76, height: 76, borderRadius: radii.picture },
  amount: { marginTop: 'auto', marginRight: -5, marginBottom: -6 },
  struck: { textDecorationLine: 'line-through' },
});
