import { dish, type Family } from '../kit';
import { asia } from './asia';
import { breakfasts } from './breakfast';
import { caucasus } from './caucasus';
import { cloche } from './cloche';
import { dumplings } from './dumplings';
import { mains } from './mains';
import { noodleDishes } from './noodles';
import { pizzas } from './pizza';
import { soups } from './soups';
import { sushi } from './sushi';

export const dishes: Family = {
  ...soups,
  ...noodleDishes,
  ...dumplings,
  ...breakfasts,
  ...mains,
  ...caucasus,
  ...asia,
  ...sushi,
  ...pizzas,
  cloche: dish('amber', cloche),
};
