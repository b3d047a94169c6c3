import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { useTopGap } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { BackButton } from '@/components/TopBar';
import { useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { MAX_SEARCH_LENGTH } from '@domain/catalogue';

interface Props {
  text: string;
  /** Null closes the search. */
  onChange: (text: string | null) => void;
}

export function MenuSearchBar({ text, onChange }: Props): ReactElement {
  return (
    <View
      style={[layout.row, styles.bar, { paddingTop: useTopGap(), paddingHorizontal: useGutter() }]}
    >
      <BackButton onPress={() => onChange(null)} />
      <SearchField
        autoFocus
        label={t('menu.search')}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChange}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: 8 } });
