import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { addToCart } from '@/stores/addToCart';
import type { MenuItem, Venue } from '@domain/catalogue';
import { buildLine } from '@domain/lines';

import { DishSheet } from './DishSheet';

export interface DishActions {
  open: (item: MenuItem) => void;
  /** Straight into the cart, unless the dish has options to choose. */
  add: (item: MenuItem) => void;
}

/** Draw `sheet` last in the screen, so that it lies on top. */
export function useDishSheet(venue: Venue): { actions: DishActions; sheet: ReactNode } {
  const [item, setItem] = useState<MenuItem | null>(null);

  const actions = useMemo((): DishActions => {
    const open = (dish: MenuItem): void => {
      Keyboard.dismiss();
      setItem(dish);
    };
    return {
      open,
      add: (dish) =>
        dish.optionGroups.length > 0 ? open(dish) : void addToCart(venue, buildLine(dish, [], 1)),
    };
  }, [venue]);

  return {
    actions,
    sheet: item && <DishSheet venue={venue} item={item} onClose={() => setItem(null)} />,
  };
}
