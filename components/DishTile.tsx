import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRubles } from '@/lib/format';
import { colors, radii } from '@/lib/theme';
import { nameOf } from '@/lib/wording';
import type { MenuItem } from '@domain/catalogue';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { DishPicture } from './Picture';
import { Caption, Text } from './Text';
import { Touch } from './Touch';

interface Props {
  item: MenuItem;
  label: string;
  caption?: string;
  icon: IconName;
  onPress: () => void;
}

/** A dish on a shelf. */
export function DishTile({ item, label, caption, icon, onPress }: Props): ReactElement {
  const price = formatRubles(item.price);
  return (
    <Touch label={`${label}, ${price}`} onPress={onPress} style={[layout.smoked, styles.tile]}>
      <DishPicture dish={item} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="caption" numberOfLines={2}>
          {nameOf(item)}
        </Text>
        {caption ? <Caption numberOfLines={1}>{caption}</Caption> : null}
      </View>
      <View style={layout.tightRow}>
        <Text variant="card" color={colors.gold} style={layout.fill}>
          {price}
        </Text>
        <View style={[layout.centre, styles.disc]}>
          <Icon name={icon} size={20} color={colors.ink} />
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { width: 132, padding: 8, gap: 6 },
  picture: { height: 108, borderRadius: radii.picture },
  words: { flexGrow: 1 },
  disc: { width: 32, height: 32, borderRadius: 16, backgroundColor: colors.gold },
});
