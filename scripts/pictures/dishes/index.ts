import { dish, type Family } from '../kit';
import { asia } from './asia';
import { breakfasts } from './breakfast';
import { burgers } from './burgers';
import { caucasus } from './caucasus';
import { cloche } from './cloche';
import { dumplings } from './dumplings';
import { fried } from './fried';
import { mains } from './mains';
import { noodleDishes } from './noodles';
import { pizzas } from './pizza';
import { salads } from './salads';
import { soups } from './soups';
import { streetFood } from './street-food';
import { sushi } from './sushi';

export const dishes: Family = {
  ...asia,
  ...breakfasts,
  ...burgers,
  ...caucasus,
  ...dumplings,
  ...fried,
  ...mains,
  ...noodleDishes,
  ...pizzas,
  ...salads,
  ...soups,
  ...streetFood,
  ...sushi,
  cloche: dish('amber', cloche),
};
