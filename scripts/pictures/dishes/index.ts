import { dish, type Family } from '../kit';
import { asia } from './asia';
import { bakery } from './bakery';
import { breakfasts } from './breakfast';
import { burgers } from './burgers';
import { cakes } from './cakes';
import { caucasus } from './caucasus';
import { cloche } from './cloche';
import { coldDrinks } from './cold-drinks';
import { dumplings } from './dumplings';
import { fried } from './fried';
import { hotDrinks } from './hot-drinks';
import { mains } from './mains';
import { noodleDishes } from './noodles';
import { pies } from './pies';
import { pizzas } from './pizza';
import { salads } from './salads';
import { soups } from './soups';
import { streetFood } from './street-food';
import { sushi } from './sushi';
import { sweets } from './sweets';

export const dishes: Family = {
  ...asia,
  ...bakery,
  ...breakfasts,
  ...burgers,
  ...cakes,
  ...caucasus,
  ...coldDrinks,
  ...dumplings,
  ...fried,
  ...hotDrinks,
  ...mains,
  ...noodleDishes,
  ...pies,
  ...pizzas,
  ...salads,
  ...soups,
  ...streetFood,
  ...sushi,
  ...sweets,
  cloche: dish('amber', cloche),
};
