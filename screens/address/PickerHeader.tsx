import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { Chip } from '@/components/Chip';
import { Cutout } from '@/components/Cutout';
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
      {canGoBack ? <BackButton /> : <Cutout source={cutouts.logo} size={38} />}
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
  cities: { flex: 1, justifyContent: 'flex-end' },
});
