import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DishTile } from '@/components/DishTile';
import { Shelf } from '@/components/Shelf';
import { Heading } from '@/components/Text';
import { useUsualDishes } from '@/hooks/venues';
import { t } from '@/lib/i18n';
import { nameOf } from '@/lib/wording';
import type { CityPoint } from '@domain/geo';

export function UsualDishes({ address }: { address: CityPoint }): ReactElement | null {
  const navigation = useNavigation();
  const dishes = useUsualDishes(address);
  if (dishes.length === 0) return null;

  return (
    <>
      <Heading>{t('home.usual')}</Heading>
      <Shelf>
        {dishes.map(({ item, venue }) => (
          <DishTile
            key={item.id}
            item={item}
            label={`${nameOf(item)}, ${nameOf(venue)}`}
            caption={nameOf(venue)}
            icon="arrow-forward"
            onPress={() => navigation.navigate('Menu', { venueId: venue.id, dishId: item.id })}
          />
        ))}
      </Shelf>
    </>
  );
}
