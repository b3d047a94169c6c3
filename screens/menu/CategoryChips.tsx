import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Shelf } from '@/components/Shelf';
import { t } from '@/lib/i18n';
import { titleOf } from '@/lib/wording';
import type { MenuCategory } from '@domain/catalogue';

import { CHIPS_HEIGHT, type MenuPosition } from './useMenuScroll';

/** Leaves the chip before the current one in view. */
const LEAD = 120;

interface Props {
  categories: MenuCategory[];
  position: MenuPosition;
  onJump: (categoryId: string) => void;
  onSearch: () => void;
}

export function CategoryChips({ categories, position, onJump, onSearch }: Props): ReactElement {
  const currentId = useStore(position, ({ categoryId }) => categoryId) ?? categories[0]?.id;
  const shelf = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string | undefined, number>());

  useEffect(() => {
    const left = lefts.current.get(currentId);
    if (left !== undefined) shelf.current?.scrollTo({ x: Math.max(0, left - LEAD) });
  }, [currentId]);

  function place(id: string, left: number): void {
    lefts.current.set(id, left);
    if (id === currentId && left > LEAD)
      shelf.current?.scrollTo({ x: left - LEAD, animated: false });
  }

  return (
    <View style={styles.chips}>
      <Shelf ref={shelf}>
        <IconButton icon="search" label={t('menu.search')} onPress={onSearch} />
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={titleOf(category)}
            selected={category.id === currentId}
            onPress={() => onJump(category.id)}
            onLayout={({ nativeEvent }) => place(category.id, nativeEvent.layout.x)}
          />
        ))}
      </Shelf>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { height: CHIPS_HEIGHT } });
