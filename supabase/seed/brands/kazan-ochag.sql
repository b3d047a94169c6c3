-- An Uzbek chain built on plov.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('kazan-ochag', 'Синий казан', 'Blue Kazan', '{uzbek}', '10:00', '23:00', 700, 40, 55);

call seed.category('kazan-ochag', 'Плов', 'Plov',
  ('Плов ферганский', 'Баранина, рис девзира, зира и чеснок', 350, 540, 'plov',
   'Fergana plov', 'Lamb, devzira rice, cumin and garlic', '{with-plov}'),
  ('Плов праздничный', 'Говядина, жёлтая морковь, нут и изюм', 350, 560, 'plov-fruit',
   'Festive plov', 'Beef, yellow carrots, chickpeas and raisins', '{with-plov}'),
  ('Плов с курицей', 'Полегче, с барбарисом и сладкой морковью', 350, 440, 'plov',
   'Chicken plov', 'A lighter one, with barberries and sweet carrot', '{with-plov}'),
  ('Плов с айвой и курагой', 'Без мяса, на кунжутном масле', 320, 410, 'plov-fruit',
   'Quince and apricot plov', 'Meat-free, cooked in sesame oil', '{}'));

call seed.category('kazan-ochag', 'Супы', 'Soups',
  ('Лагман', 'Тянутая лапша, говядина и овощи из казана', 420, 490, 'lagman',
   'Lagman', 'Pulled noodles, beef and vegetables in broth', '{heat}'),
  ('Шурпа', 'Прозрачный бульон, баранина и крупные овощи', 400, 480, 'shurpa',
   'Shurpa', 'Clear broth, lamb and chunky vegetables', '{}'),
  ('Чучвара', 'Маленькие пельмени с говядиной в бульоне', 350, 420, 'pelmeni-broth',
   'Chuchvara', 'Small beef dumplings in a spiced broth', '{}'));

call seed.category('kazan-ochag', 'Горячее', 'Mains',
  ('Манты с говядиной', 'Четыре штуки на пару, с рубленым мясом', 280, 480, 'manti',
   'Beef manti', 'Four steamed dumplings of chopped meat', '{dumpling-toppings}'),
  ('Казан-кабоб', 'Баранина и картофель, жаренные до корочки', 360, 740, 'pot-roast',
   'Kazan kabob', 'Lamb and potatoes fried to a deep crust', '{with-grill}'),
  ('Жареный лагман', 'Лапша с говядиной, перцем и сельдереем', 350, 520, 'wok-beef',
   'Fried lagman', 'Noodles with beef, peppers and celery', '{heat}'),
  ('Долма по-ташкентски', 'Баранина в виноградных листьях, с катыком', 220, 510, 'dolma',
   'Tashkent dolma', 'Lamb in vine leaves, with katyk yoghurt', '{}'));

call seed.category('kazan-ochag', 'Салаты и выпечка', 'Salads and breads',
  ('Самса с бараниной', 'Слоёная, с луком и зирой', 130, 210, 'samsa',
   'Lamb samsa', 'Flaky pastry with onion and cumin', '{}'),
  ('Ачичук', 'Тонко нарезанные томаты и лук: пара к плову', 180, 310, 'salad-tomato',
   'Achichuk', 'Finely sliced tomato and onion, made for plov', '{}'),
  ('Узбекская лепёшка', 'Горячая, с кунжутом', 150, 90, 'flatbread',
   'Uzbek flatbread', 'Hot, with sesame seeds', '{}'),
  ('Салат из зелёной редьки', 'С морковью и жареным луком', 170, 270, 'salad-coleslaw',
   'Green radish salad', 'Shredded with carrot and fried onion', '{}'),
  ('Самса с тыквой', 'Сладкая тыква и чёрный перец', 130, 170, 'samsa',
   'Pumpkin samsa', 'Sweet pumpkin and black pepper', '{}'));

call seed.category('kazan-ochag', 'Чай и сладости', 'Tea and sweets',
  ('Медовая пахлава', 'С миндалём и изюмом', 100, 270, 'baklava',
   'Honey baklava', 'With almonds and raisins', '{}'),
  ('Кок-чай', 'Крупнолистовой зелёный, как в чайхане', 400, 150, 'tea-green',
   'Kok-choy', 'Large-leaf green tea, as in a teahouse', '{}'),
  ('Компот из урюка', 'Янтарный, из сушёных абрикосов', 500, 190, 'compote',
   'Dried apricot compote', 'Amber-coloured and gently sweet', '{}'),
  ('Айран с райхоном', 'С фиолетовым базиликом и солью', 400, 170, 'ayran',
   'Basil ayran', 'Salted yoghurt drink with purple basil', '{}'));
