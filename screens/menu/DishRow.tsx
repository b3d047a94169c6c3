import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DishActions } from '@/components/dish/useDishSheet';
import { layout } from '@/components/layout';
import { DishPicture } from '@/components/Picture';
import { Stepper } from '@/components/Stepper';
import { Tag } from '@/components/Tag';
import { Caption, Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { dotted, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';
import { descriptionOf, nameOf, weightOf } from '@/lib/wording';
import { takeOneAway, useDishCount } from '@/stores/cart';
import type { MenuItem } from '@domain/catalogue';

interface Props {
  item: MenuItem;
  actions: DishActions;
  narrow: boolean;
  highlighted: boolean;
}

export const DishRow = memo(function DishRow({
  item,
  actions,
  narrow,
  highlighted,
}: Props): ReactElement {
  const count = useDishCount(item.id);
  const name = nameOf(item);
  const price = formatRubles(item.price);

  return (
    <View testID="dish" style={[layout.smoked, styles.row, highlighted && styles.highlighted]}>
      <Touch label={`${name}, ${price}`} onPress={() => actions.open(item)} style={styles.body}>
        <DishPicture
          dish={item}
          style={[styles.picture, narrow && styles.smallPicture, !item.available && styles.faded]}
        />
        <View style={styles.words}>
          <Text variant="card">{name}</Text>
          <Caption numberOfLines={narrow ? 3 : 2} style={styles.description}>
            {dotted(weightOf(item), descriptionOf(item))}
          </Caption>
          <Text
            variant={narrow ? 'card' : 'section'}
            color={item.available ? colors.gold : colors.muted}
          >
            {price}
          </Text>
        </View>
      </Touch>
      <View style={item.available || count > 0 ? styles.stepper : styles.soldOut}>
        {item.available || count > 0 ? (
          <Stepper
            name={name}
            count={count}
            onAdd={item.available ? () => actions.add(item) : undefined}
            onTake={() => takeOneAway(item.id)}
          />
        ) : (
          <Tag label={t('menu.soldOut')} color={colors.danger} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: 12 },
  highlighted: { borderColor: colors.gold },
  body: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: radii.card },
  picture: { width: 100, height: 100, borderRadius: radii.picture },
  smallPicture: { width: 76, height: 76 },
  faded: { opacity: 0.4 },
  words: { flex: 1, gap: 2, paddingBottom: 5 },
  description: { flexGrow: 1, marginBottom: 10 },
  stepper: { position: 'absolute', right: 7, bottom: 7 },
  soldOut: { position: 'absolute', right: 12, bottom: 16, pointerEvents: 'none' },
});
