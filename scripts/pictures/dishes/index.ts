import { dish, type Family } from '../kit';
import { asia } from './asia';
import { bakery } from './bakery';
import { blini } from './blini';
import { bowls } from './bowls';
import { breakfasts } from './breakfast';
import { burgers } from './burgers';
import { cakes } from './cakes';
import { caucasus } from './caucasus';
import { cloche } from './cloche';
import { coldDrinks } from './cold-drinks';
import { dumplings } from './dumplings';
import { fried } from './fried';
import { grill } from './grill';
import { hotDrinks } from './hot-drinks';
import { iceCreams } from './ice-cream';
import { mains } from './mains';
import { noodleDishes } from './noodles';
import { pies } from './pies';
import { pizzas } from './pizza';
import { salads } from './salads';
import { shakes } from './shakes';
import { soups } from './soups';
import { starters } from './starters';
import { steamed } from './steamed';
import { streetFood } from './street-food';
import { sushi } from './sushi';
import { sweets } from './sweets';
import { uzbek } from './uzbek';

export const dishes: Family = {
  ...asia,
  ...bakery,
  ...blini,
  ...bowls,
  ...breakfasts,
  ...burgers,
  ...cakes,
  ...caucasus,
  ...coldDrinks,
  ...dumplings,
  ...fried,
  ...grill,
  ...hotDrinks,
  ...iceCreams,
  ...mains,
  ...noodleDishes,
  ...pies,
  ...pizzas,
  ...salads,
  ...shakes,
  ...soups,
  ...starters,
  ...steamed,
  ...streetFood,
  ...sushi,
  ...sweets,
  ...uzbek,
  cloche: dish('amber', cloche),
};
