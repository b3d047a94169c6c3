import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useHardwareBack } from '@/hooks/backNavigation';
import { useSettled } from '@/hooks/clock';
import { useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { useChosenAddress } from '@/stores/address';
import { MAX_SEARCH_LENGTH } from '@domain/catalogue';

import { HomeHeader } from './HomeHeader';
import { SearchResults } from './SearchResults';
import { VenueList } from './VenueList';

export function HomeScreen(): ReactElement | null {
  const address = useChosenAddress();
  const [text, setText] = useState('');
  const query = useSettled(text.trim());
  const paddingHorizontal = useGutter();
  useHardwareBack(text !== '', () => setText(''));
  if (!address) return null;

  return (
    <Screen animated={false}>
      <View style={[styles.top, { paddingHorizontal }]}>
        <HomeHeader address={address} />
        <SearchField
          label={t('home.search')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
        />
      </View>
      {text && query ? (
        <SearchResults address={address} query={query} onClear={() => setText('')} />
      ) : (
        <VenueList key={address.id} address={address} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: 10, paddingBottom: 12 } });
