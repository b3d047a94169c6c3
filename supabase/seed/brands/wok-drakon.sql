-- A Chinese chain of woks and steamers.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('wok-drakon', 'Пар и пламя', 'Steam & Flame', '{asian}', '11:00', '00:00', 700, 35, 50);

call seed.choose_one('noodles', 'Лапша', 'Noodles',
  ('egg', 'Яичная лапша', 'Egg noodles', 0),
  ('udon', 'Удон', 'Udon', 0),
  ('buckwheat', 'Гречневая лапша', 'Buckwheat noodles', 0),
  ('glass', 'Стеклянная лапша', 'Glass noodles', 30));

call seed.category('wok-drakon', 'Вок', 'Wok',
  ('Вок с говядиной и чёрным перцем', 'Вырезка, сладкий лук и устричный соус', 350, 590, 'wok-beef',
   'Black pepper beef noodles', 'Tenderloin, sweet onion and oyster sauce', '{noodles, heat}'),
  ('Вок с курицей терияки', 'Сладкий соус, овощи и кунжут', 350, 470, 'wok-chicken',
   'Teriyaki chicken noodles', 'Sweet glaze, vegetables and sesame', '{noodles}'),
  ('Вок с креветками', 'Чеснок, имбирь и стручковый горошек', 340, 650, 'wok-shrimp',
   'Shrimp noodles', 'Garlic, ginger and snow peas', '{noodles, heat}'),
  ('Вок с тофу и шиитаке', 'Брокколи, пак-чой и соевый соус', 340, 430, 'wok-vegetable',
   'Tofu and shiitake noodles', 'Broccoli, pak choi and soy sauce', '{noodles}'),
  ('Лапша гунбао', 'Курица, арахис и сычуаньский перец', 350, 510, 'wok-chicken',
   'Kung pao noodles', 'Chicken, peanuts and Sichuan pepper', '{noodles, heat}'));

call seed.category('wok-drakon', 'На пару', 'Steamed',
  ('Бао со свиной грудинкой', 'Две пышные булочки, хойсин и огурец', 200, 440, 'bao',
   'Pork belly bao', 'Two fluffy buns with hoisin and cucumber', '{}'),
  ('Димсамы с креветкой', 'Четыре штуки в прозрачном тесте', 130, 470, 'dim-sum',
   'Shrimp dim sum', 'Four dumplings in translucent wrappers', '{}'),
  ('Бао с уткой', 'Утка по-пекински и сливовый соус, две штуки', 200, 520, 'bao',
   'Duck bao', 'Two buns with Peking duck and plum sauce', '{}'),
  ('Сяолунбао', 'Шанхайские пельмени с бульоном внутри', 160, 430, 'dim-sum',
   'Xiaolongbao', 'Shanghai pork dumplings with soup inside', '{}'));

call seed.category('wok-drakon', 'Супы и рис', 'Soups and rice',
  ('Сычуаньский суп с лапшой', 'Говядина и масло чили, от которого немеют губы', 500, 580, 'ramen-spicy',
   'Sichuan noodle soup', 'Beef and lip-tingling chilli oil', '{heat}'),
  ('Рис по-янчжоуски', 'Жаренный с креветками, яйцом и горошком', 320, 460, 'rice-fried',
   'Yangzhou fried rice', 'With shrimp, egg and green peas', '{}'),
  ('Суп с вонтонами', 'Куриный бульон с имбирём и кунжутным маслом', 380, 420, 'pelmeni-broth',
   'Wonton soup', 'Chicken broth with ginger and sesame oil', '{}'),
  ('Рис на пару', 'Белый, рассыпчатый, к любому блюду', 180, 120, 'rice-plain',
   'Steamed rice', 'White and fluffy, to go with anything', '{}'));

call seed.category('wok-drakon', 'Закуски', 'Starters',
  ('Битые огурцы', 'С чесноком, кинзой и чёрным уксусом', 180, 290, 'pickles',
   'Smashed cucumbers', 'With garlic, cilantro and black vinegar', '{}'),
  ('Спринг-роллы с овощами', 'Хрустящие, с кисло-сладким соусом', 150, 310, 'spring-rolls',
   'Vegetable spring rolls', 'Crackling crisp, with sweet and sour sauce', '{}'),
  ('Жареные цзяоцзы', 'Пять пельменей с говядиной и джусаем', 170, 390, 'gyoza',
   'Pan-fried jiaozi', 'Five dumplings with beef and garlic chives', '{}'),
  ('Крылья «Пять специй»', 'В соевой карамели с бадьяном', 260, 430, 'wings-glazed',
   'Five-spice wings', 'In soy caramel with star anise', '{}'));

call seed.category('wok-drakon', 'Напитки', 'Drinks',
  ('Бабл-ти с тапиокой', 'Чёрный чай, молоко и тростниковый сироп', 450, 360, 'bubble-tea',
   'Tapioca bubble tea', 'Black tea, milk and brown sugar syrup', '{milk}'),
  ('Жасминовый чай', 'Лёгкий, с цветочным ароматом', 400, 180, 'tea-green',
   'Jasmine tea', 'Light and floral', '{}'),
  ('Лимонад с личи', 'Личи, лайм и содовая', 400, 260, 'lemonade',
   'Lychee lemonade', 'Lychee, lime and soda', '{}'));
