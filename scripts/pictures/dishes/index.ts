import { dish, type Family } from '../kit';
import { cloche } from './cloche';
import { pizzas } from './pizza';
import { soups } from './soups';

export const dishes: Family = {
  ...soups,
  ...pizzas,
  cloche: dish('amber', cloche),
};
