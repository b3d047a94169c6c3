import type { ReactElement } from 'react';

import { cuisineCutouts } from '@/assets/pictures';
import { Chip } from '@/components/Chip';
import { Shelf } from '@/components/Shelf';
import { t } from '@/lib/i18n';
import { cuisineName } from '@/lib/wording';

/** With neither, every venue in range. */
export interface Choice {
  cuisine?: string;
  favourites?: boolean;
}

interface Props {
  cuisines: string[];
  hasFavourites: boolean;
  choice: Choice;
  onChoose: (choice: Choice) => void;
}

export function FilterChips({ cuisines, hasFavourites, choice, onChoose }: Props): ReactElement {
  const illustratedFirst = new Set([
    ...Object.keys(cuisineCutouts).filter((known) => cuisines.includes(known)),
    ...cuisines,
  ]);
  return (
    <Shelf role="radiogroup" aria-label={t('home.cuisines')}>
      <Chip
        label={t('home.all')}
        selected={!choice.cuisine && !choice.favourites}
        onPress={() => onChoose({})}
      />
      {(hasFavourites || choice.favourites) && (
        <Chip
          icon="heart"
          label={t('home.favourites')}
          selected={choice.favourites === true}
          onPress={() => onChoose({ favourites: true })}
        />
      )}
      {[...illustratedFirst].map((cuisine) => (
        <Chip
          key={cuisine}
          picture={cuisineCutouts[cuisine]}
          label={cuisineName(cuisine)}
          selected={cuisine === choice.cuisine}
          onPress={() => onChoose(cuisine === choice.cuisine ? {} : { cuisine })}
        />
      ))}
    </Shelf>
  );
}
