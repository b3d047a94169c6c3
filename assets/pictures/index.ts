// Written by `npm run pictures` from the drawings in scripts/pictures.

export const dishPictures: Record<string, number> = {
  borscht: require('./dishes/borscht.webp'),
  shchi: require('./dishes/shchi.webp'),
  solyanka: require('./dishes/solyanka.webp'),
  ukha: require('./dishes/ukha.webp'),
  okroshka: require('./dishes/okroshka.webp'),
  'soup-chicken': require('./dishes/soup-chicken.webp'),
  'soup-mushroom': require('./dishes/soup-mushroom.webp'),
  'soup-pumpkin': require('./dishes/soup-pumpkin.webp'),
  'soup-broccoli': require('./dishes/soup-broccoli.webp'),
  'soup-tomato': require('./dishes/soup-tomato.webp'),
  kharcho: require('./dishes/kharcho.webp'),
  shurpa: require('./dishes/shurpa.webp'),
  miso: require('./dishes/miso.webp'),
  'tom-yum': require('./dishes/tom-yum.webp'),
  'pizza-margherita': require('./dishes/pizza-margherita.webp'),
  'pizza-pepperoni': require('./dishes/pizza-pepperoni.webp'),
  'pizza-cheese': require('./dishes/pizza-cheese.webp'),
  'pizza-mushroom': require('./dishes/pizza-mushroom.webp'),
  'pizza-hawaiian': require('./dishes/pizza-hawaiian.webp'),
  'pizza-vegetable': require('./dishes/pizza-vegetable.webp'),
  'pizza-meat': require('./dishes/pizza-meat.webp'),
  'pizza-seafood': require('./dishes/pizza-seafood.webp'),
  'pizza-prosciutto': require('./dishes/pizza-prosciutto.webp'),
  'pizza-pear': require('./dishes/pizza-pear.webp'),
  calzone: require('./dishes/calzone.webp'),
  bruschetta: require('./dishes/bruschetta.webp'),
  cloche: require('./dishes/cloche.webp'),
};

export const brandCovers: Record<string, number> = {};

export const cuisineCovers: Record<string, number> = {
  russian: require('./covers/russian.webp'),
  pizza: require('./covers/pizza.webp'),
};

export const brandMarks: Record<string, number> = {
  fallback: require('./marks/fallback.webp'),
};

export const cuisineCutouts: Record<string, number> = {
  russian: require('./cutouts/russian.webp'),
  pizza: require('./cutouts/pizza.webp'),
};

export const cutouts = {
  logo: require('./cutouts/logo.webp') as number,
  promo: require('./cutouts/promo.webp') as number,
  delivery: require('./cutouts/delivery.webp') as number,
  points: require('./cutouts/points.webp') as number,
  'empty-cart': require('./cutouts/empty-cart.webp') as number,
  'no-orders': require('./cutouts/no-orders.webp') as number,
  'no-venues': require('./cutouts/no-venues.webp') as number,
  'no-match': require('./cutouts/no-match.webp') as number,
  offline: require('./cutouts/offline.webp') as number,
  failed: require('./cutouts/failed.webp') as number,
  mail: require('./cutouts/mail.webp') as number,
  celebration: require('./cutouts/celebration.webp') as number,
  feedback: require('./cutouts/feedback.webp') as number,
};
