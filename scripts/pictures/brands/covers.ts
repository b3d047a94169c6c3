import type { Glow } from '../kit';

/** A glow, then the picture keys of the left, middle and right dishes. */
export type Cover = readonly [glow: Glow, left: string, middle: string, right: string];

export const brandCovers: Record<string, Cover> = {
  'bulka-kotleta': ['amber', 'fries', 'burger-classic', 'milkshake-berry'],
  drova: ['ember', 'salad-caprese', 'pizza-margherita', 'calzone'],
  gryadka: ['green', 'toast-avocado', 'poke-salmon', 'smoothie-green'],
  'kazan-ochag': ['amber', 'lagman', 'plov', 'manti'],
  'kinza-granat': ['berry', 'pkhali', 'shashlik-pork', 'eggplant-rolls'],
  koryushkin: ['blue', 'ukha', 'fish-fried', 'mussels'],
  krug: ['violet', 'wings-glazed', 'pizza-pepperoni', 'potato-wedges'],
  kupets: ['berry', 'blini-caviar', 'chicken-roast', 'pot-roast'],
  lepka: ['blue', 'vareniki-cherry', 'pelmeni-broth', 'pelmeni-green'],
  limonnik: ['green', 'spring-rolls', 'tom-yum', 'pad-thai'],
  'maslyany-blin': ['amber', 'syrniki', 'blini-honey', 'tea-berry'],
  'nochnoy-lavash': ['violet', 'falafel', 'shawarma', 'hummus'],
  'nonna-rosa': ['green', 'pizza-mushroom', 'pasta-bolognese', 'tiramisu'],
  pechka: ['red', 'pirozhki', 'borscht', 'pelmeni-broth'],
  petushok: ['red', 'burger-chicken', 'wings', 'nuggets'],
  pirogovaya: ['teal', 'pie-meat', 'pie-cherry', 'pie-fish'],
  plombir: ['violet', 'pyshki', 'ice-cream-vanilla', 'donut'],
  'ryba-luna': ['violet', 'nigiri-tuna', 'sushi-set', 'roll-california'],
  sakharnaya: ['berry', 'macarons', 'cake-berry', 'cupcake'],
  tamada: ['red', 'khinkali', 'khachapuri-adjarian', 'kharcho'],
  'tandyr-dvor': ['teal', 'samsa', 'flatbread', 'shashlik-chicken'],
  'tokyo-lane': ['teal', 'maki-salmon', 'roll-philadelphia', 'ramen-chicken'],
  'tri-zhuravlya': ['blue', 'gyoza', 'ramen-pork', 'katsu-curry'],
  ugolyok: ['ember', 'ribs', 'burger-black', 'onion-rings'],
  'wok-drakon': ['red', 'dim-sum', 'wok-shrimp', 'bao'],
  zakvaska: ['blue', 'croissant', 'bread-sourdough', 'cinnamon-bun'],
  zerno: ['cocoa', 'cheesecake', 'cappuccino', 'cookies'],
};

/** The middle dish also stands for the cuisine on its chip, and the chips keep this order. */
export const cuisineCovers: Record<string, Cover> = {
  russian: ['red', 'pelmeni', 'borscht', 'blini-caviar'],
  japanese: ['teal', 'maki-tuna', 'roll-philadelphia', 'nigiri-shrimp'],
  burgers: ['amber', 'fries', 'burger-classic', 'hot-dog'],
  pizza: ['ember', 'calzone', 'pizza-pepperoni', 'bruschetta'],
  georgian: ['green', 'khinkali', 'khachapuri-adjarian', 'shashlik-pork'],
  uzbek: ['ember', 'flatbread', 'plov', 'lagman'],
  asian: ['green', 'pho', 'wok-beef', 'bao'],
  healthy: ['green', 'bowl-quinoa', 'salad-garden', 'smoothie-mango'],
  bakery: ['amber', 'bread-sourdough', 'croissant', 'pie-cherry'],
  sweets: ['berry', 'cake-chocolate', 'cupcake', 'macarons'],
  coffee: ['cocoa', 'latte', 'cappuccino', 'croissant'],
};
