import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGutter, useNarrow } from '@/hooks/layout';
import { dotted, formatRubles } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { descriptionOf, nameOf, titleOf, weightOf } from '@/lib/wording';
import { addToCart } from '@/stores/addToCart';
import { getLatestLine } from '@/stores/cart';
import type { MenuItem, Venue } from '@domain/catalogue';
import { buildLine, MAX_LINE_QTY } from '@domain/lines';
import { defaultOptionIds, optionProblem, unansweredGroup } from '@domain/options';

import { Button } from '../Button';
import { layout } from '../layout';
import { DishPicture } from '../Picture';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Caption, Heading, Text } from '../Text';
import { OptionChoices } from './OptionChoices';

/** The options of the item's latest cart line, if they are still valid, or else the defaults. */
function getInitialOptionIds(item: MenuItem): string[] {
  const line = getLatestLine(item.id);
  return line && !optionProblem(item, line.optionIds) ? line.optionIds : defaultOptionIds(item);
}

interface Props {
  venue: Venue;
  item: MenuItem;
  onClose: () => void;
}

export function DishSheet({ venue, item, onClose }: Props): ReactElement {
  const [optionIds, setOptionIds] = useState(() => getInitialOptionIds(item));
  const [qty, setQty] = useState(1);
  const paddingHorizontal = useGutter();
  const narrow = useNarrow();
  const name = nameOf(item);
  const line = buildLine(item, optionIds, qty);
  const unanswered = item.available ? unansweredGroup(item, optionIds) : undefined;

  async function add(): Promise<void> {
    if (await addToCart(venue, line)) onClose();
  }

  const footer = (
    <View style={layout.tightStack}>
      {unanswered && (
        <Caption centred color={colors.warning}>
          {t('menu.chooseFirst', { group: titleOf(unanswered) })}
        </Caption>
      )}
      <View style={layout.tightRow}>
        {item.available && (
          <Stepper
            name={name}
            count={qty}
            onAdd={qty < MAX_LINE_QTY ? () => setQty(qty + 1) : undefined}
            onTake={qty > 1 ? () => setQty(qty - 1) : undefined}
          />
        )}
        <Button
          label={t(item.available ? 'menu.add' : 'menu.soldOut')}
          amount={item.available ? line.unitPrice * qty : undefined}
          disabled={!item.available || unanswered !== undefined}
          onPress={add}
          style={layout.fill}
        />
      </View>
    </View>
  );

  return (
    <Sheet label={name} footer={footer} onClose={onClose}>
      <DishPicture dish={item} style={narrow ? styles.lowPicture : styles.picture} />
      <View style={[styles.body, { paddingHorizontal }]}>
        <View style={styles.title}>
          <Heading variant="title" style={layout.fill}>
            {name}
          </Heading>
          <Text variant="title" color={colors.gold}>
            {formatRubles(line.unitPrice)}
          </Text>
        </View>
        <Text color={colors.muted}>{dotted(descriptionOf(item), weightOf(item))}</Text>
        {item.optionGroups.map((group) => (
          <OptionChoices
            key={group.id}
            group={group}
            optionIds={optionIds}
            onChange={setOptionIds}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { height: 240 },
  lowPicture: { height: 170 },
  body: { paddingVertical: 16, gap: 4 },
  title: { flexDirection: 'row', gap: 12 },
});
