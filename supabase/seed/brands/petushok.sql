-- A fried chicken chain.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('petushok', 'Хрустящий петух', 'Crispy Rooster', '{burgers}', '09:00', '00:00', 500, 35, 45);

call seed.choose_one('chicken-portion', 'Порция', 'Portion',
  ('6-pieces', '6 штук', '6 pieces', 0),
  ('9-pieces', '9 штук', '9 pieces', 150),
  ('15-pieces', '15 штук', '15 pieces', 420));

call seed.category('petushok', 'Курица', 'Chicken',
  ('Хрустящие крылья', 'Ночь в пахте и двойная панировка', 270, 390, 'wings',
   'Crispy wings', 'Soaked overnight in buttermilk, breaded twice', '{chicken-portion, dip}'),
  ('Крылья по-корейски', 'Липкая глазурь кочудян и кунжут', 290, 440, 'wings-glazed',
   'Korean wings', 'Sticky gochujang glaze and sesame', '{chicken-portion, heat}'),
  ('Куриные стрипсы', 'Полоски филе в кукурузных хлопьях', 210, 370, 'nuggets',
   'Chicken strips', 'Fillet in a cornflake crust', '{chicken-portion, dip}'),
  ('Крылья баффало', 'Жгучий соус и палочки сельдерея', 290, 430, 'wings-glazed',
   'Buffalo wings', 'Tangy hot sauce and celery sticks', '{chicken-portion}'),
  ('Курица с вертела', 'Целая, с чесноком и румяной кожицей', 950, 790, 'chicken-roast',
   'Rotisserie chicken', 'A whole bird with garlic and golden skin', '{}'),
  ('Куриный попкорн', 'Маленькие кусочки на один укус', 160, 260, 'nuggets',
   'Chicken bites', 'Small, peppery and hard to stop eating', '{}'));

call seed.category('petushok', 'Бургеры и роллы', 'Burgers and wraps',
  ('Бургер «Кукареку»', 'Хрустящее бедро, огурчики и медовая горчица', 270, 380, 'burger-chicken',
   'Cock-a-doodle burger', 'Crispy thigh, pickles and honey mustard', '{meal}'),
  ('Бургер «Задира»', 'Филе в кайенском масле и капустный салат', 280, 410, 'burger-spicy',
   'Hothead burger', 'Fillet dipped in cayenne oil, with slaw', '{meal}'),
  ('Ролл «Цезарь»', 'Стрипсы, романо и пармезан в зелёной лепёшке', 240, 340, 'wrap-green',
   'Caesar wrap', 'Strips, romaine and parmesan in a green tortilla', '{}'),
  ('Бургер «Два петуха»', 'Два филе, два ломтика сыра и бекон', 390, 560, 'burger-double',
   'Two Roosters burger', 'Two fillets, two slices of cheese and bacon', '{meal}'));

call seed.category('petushok', 'Гарниры и соусы', 'Sides and sauces',
  ('Фри с паприкой', 'В копчёной пряной обсыпке', 130, 170, 'fries',
   'Paprika fries', 'Dusted with smoky seasoning', '{}'),
  ('Картофель по-деревенски', 'Крупные дольки с травами', 170, 190, 'potato-wedges',
   'Country potatoes', 'Chunky wedges with herbs', '{}'),
  ('Капустный салат с кукурузой', 'Остужает после острых крыльев', 140, 150, 'salad-coleslaw',
   'Sweetcorn slaw', 'Cools things down after hot wings', '{}'),
  ('Медово-горчичный соус', 'Сладкий, с лёгкой остринкой', 40, 60, 'sauce-yellow',
   'Honey mustard sauce', 'Sweet, with a gentle bite', '{}'),
  ('Соус сладкий чили', 'С чесноком и хлопьями перца', 40, 60, 'sauce-red',
   'Sweet chilli sauce', 'With garlic and pepper flakes', '{}'));

call seed.category('petushok', 'Десерты и напитки', 'Desserts and drinks',
  ('Вафля с кленовым сиропом', 'Тёплая, хороша и с курицей', 130, 240, 'waffle',
   'Maple syrup waffle', 'Served warm, and good with chicken too', '{}'),
  ('Шоколадный сандей', 'Мороженое с горячей помадкой', 140, 190, 'ice-cream-chocolate',
   'Chocolate sundae', 'Ice cream with hot fudge', '{}'),
  ('Кола без сахара', 'Ледяная, с долькой лимона', 400, 150, 'cola',
   'Sugar-free cola', 'Ice-cold, with a slice of lemon', '{}'),
  ('Лимонад с мятой', 'Кислый, холодный, освежающий', 400, 180, 'lemonade',
   'Mint lemonade', 'Sharp, cold and refreshing', '{}'),
  ('Банановый шейк', 'Спелый банан и сливочное мороженое', 300, 250, 'milkshake-vanilla',
   'Banana shake', 'Ripe banana and dairy ice cream', '{}'));
