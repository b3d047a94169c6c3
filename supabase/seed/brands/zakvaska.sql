-- A chain of sourdough bakeries.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('zakvaska', 'Тёплый мякиш', 'Warm Crumb', '{bakery, coffee}', '07:00', '21:00', 500, 35, 45);

call seed.choose_one('slicing', 'Нарезка', 'Slicing',
  ('whole', 'Не резать', 'Leave whole', 0),
  ('sliced', 'Нарезать ломтями', 'Sliced', 0));

call seed.choose_up_to(2, 'spreads', 'Намазать', 'Spreads',
  ('butter', 'Взбитое масло', 'Whipped butter', 60),
  ('jam', 'Абрикосовый джем', 'Apricot jam', 60),
  ('cream-cheese', 'Творожный сыр', 'Cream cheese', 80));

call seed.category('zakvaska', 'Хлеб', 'Bread',
  ('Хлеб на закваске', 'Звонкая корка и влажный ажурный мякиш', 650, 340, 'bread-sourdough',
   'Sourdough bread', 'A crackling crust and a moist, open crumb', '{slicing}'),
  ('Бородинский хлеб', 'Заварной ржаной, с солодом и кориандром', 450, 230, 'bread-rye',
   'Borodinsky bread', 'Scalded rye with malt and coriander', '{slicing}'),
  ('Багет', 'Печём каждые три часа', 260, 180, 'baguette',
   'Baguette', 'Baked every three hours', '{}'),
  ('Калач с ручкой', 'Белый, воздушный, припудренный мукой', 180, 150, 'kalach',
   'Kalach with a handle', 'White, airy and dusted with flour', '{spreads}'),
  ('Ржаной хлеб с клюквой', 'Плотный, с фундуком, хорош с сыром', 400, 320, 'bread-rye',
   'Cranberry rye bread', 'Dense, with hazelnuts, and good with cheese', '{slicing}'));

call seed.category('zakvaska', 'Сладкая выпечка', 'Pastries',
  ('Круассан', 'Двадцать семь слоёв на сливочном масле', 75, 190, 'croissant',
   'Butter croissant', 'Twenty-seven buttery layers', '{spreads}'),
  ('Булочка с корицей', 'Мягкая, под шапкой сливочного крема', 130, 240, 'cinnamon-bun',
   'Cinnamon bun', 'Soft, under cream cheese frosting', '{}'),
  ('Круассан с шоколадом', 'С тёмным ганашем внутри', 100, 260, 'croissant-chocolate',
   'Chocolate croissant', 'Filled with dark ganache', '{}'),
  ('Завиток с маком', 'Мака больше, чем теста', 120, 210, 'poppy-roll',
   'Poppy seed swirl', 'More poppy seed than dough', '{}'),
  ('Миндальный круассан', 'С франжипаном и хрустящими лепестками', 115, 290, 'croissant',
   'Almond croissant', 'With frangipane and toasted flakes', '{}'),
  ('Бриошь с творогом', 'Сдобная ватрушка с ванилью и цедрой', 130, 220, 'vatrushka',
   'Curd cheese brioche', 'A rich open bun with vanilla and zest', '{}'));

call seed.category('zakvaska', 'Сытное', 'Savoury',
  ('Круассан с ветчиной и сыром', 'С дижонской горчицей и салатом', 170, 390, 'croissant-filled',
   'Ham and cheese croissant', 'With Dijon mustard and lettuce', '{}'),
  ('Киш лорен', 'Бекон, порей и сливки в песочном тесте', 170, 370, 'quiche',
   'Quiche Lorraine', 'Bacon, leek and cream in shortcrust', '{}'),
  ('Багет с ростбифом', 'Корнишоны, руккола и соус с хреном', 240, 520, 'sandwich-baguette',
   'Roast beef baguette', 'Cornichons, rocket and horseradish sauce', '{}'),
  ('Круассан с лососем', 'Творожный сыр, огурец и шпинат', 175, 520, 'croissant-filled',
   'Salmon croissant', 'Cream cheese, cucumber and spinach', '{}'),
  ('Грибной крем-суп', 'С гренками из нашего хлеба', 300, 360, 'soup-mushroom',
   'Cream of mushroom soup', 'With croutons of our own bread', '{}'));

call seed.category('zakvaska', 'Кофе и чай', 'Coffee and tea',
  ('Кофе с молоком', 'Большая мягкая чашка к круассану', 300, 240, 'latte',
   'Café au lait', 'A big, mellow cup to go with a croissant', '{cup, milk}'),
  ('Чёрный кофе', 'Бразильское зерно с ореховым вкусом', 300, 190, 'americano',
   'Black coffee', 'Nutty Brazilian beans', '{cup}'),
  ('Капучино с корицей', 'Плотная пенка и щепотка пряности', 300, 260, 'cappuccino',
   'Cinnamon cappuccino', 'Thick foam and a pinch of spice', '{}'),
  ('Чай с бергамотом', 'Цейлонский, крупнолистовой', 400, 170, 'tea-black',
   'Earl Grey', 'Large-leaf Ceylon tea with bergamot', '{}'));
