import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout';
import { Heading } from '@/components/Text';
import { BackButton } from '@/components/TopBar';
import { useNarrow } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { CITIES, type City } from '@domain/geo';

interface Props {
  city: City;
  canGoBack: boolean;
  onSwitch: (city: City) => void;
}

export function PickerHeader({ city, canGoBack, onSwitch }: Props): ReactElement {
  const narrow = useNarrow();
  return (
    <View style={layout.tightRow}>
      {canGoBack ? <BackButton /> : <Image source={cutouts.logo} alt="" style={styles.logo} />}
      {!canGoBack && !narrow && <Heading variant="title">{t('common.appName')}</Heading>}
      <View
        role="radiogroup"
        aria-label={t('address.cityLabel')}
        style={[layout.tightRow, styles.cities]}
      >
        {CITIES.map((option) => (
          <Chip
            key={option}
            label={t(`address.city.${option}`)}
            selected={option === city}
            onPress={() => onSwitch(option)}
            style={option === 'spb' && layout.shrink}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { width: 38, height: 38 },
  cities: { flex: 1, justifyContent: 'flex-end' },
});
