-- A shawarma chain that never closes.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('nochnoy-lavash', 'Ночной лаваш', 'Midnight Lavash', '{burgers}', '00:00', '00:00', 400, 30, 45);

call seed.choose_one('wrap-size', 'Размер', 'Size',
  ('regular', 'Обычная порция', 'Regular', 0),
  ('large', 'Большая порция', 'Large', 110));

call seed.choose_up_to(3, 'wrap-extras', 'Завернуть внутрь', 'Add inside',
  ('cheese', 'Сыр', 'Cheese', 50),
  ('fries', 'Картофель фри', 'Fries', 40),
  ('jalapeno', 'Халапеньо', 'Jalapeños', 40),
  ('meat', 'Больше мяса', 'Extra meat', 110));

call seed.category('nochnoy-lavash', 'Шаурма', 'Shawarma',
  ('Шаурма с курицей', 'Мясо с вертела, свежие овощи, чесночный соус', 380, 340, 'shawarma',
   'Chicken shawarma', 'Spit-roasted meat, fresh salad, garlic sauce', '{wrap-size, wrap-extras}'),
  ('Шаурма в сырном лаваше', 'Курица, сулугуни и сырный соус', 400, 390, 'shawarma-cheese',
   'Cheese lavash shawarma', 'Chicken, suluguni and cheese sauce', '{wrap-size, wrap-extras}'),
  ('Шаурма с говядиной', 'Маринованный лук, томаты и тахини', 380, 450, 'shawarma',
   'Beef shawarma', 'Pickled onion, tomatoes and tahini', '{wrap-size, wrap-extras}'),
  ('Ролл с фалафелем', 'Хумус и овощи в шпинатном лаваше', 340, 330, 'wrap-green',
   'Falafel wrap', 'Hummus and salad in spinach lavash', '{wrap-size}'),
  ('Шаверма по-питерски', 'Без капусты, с кефирным соусом и огурцом', 370, 360, 'shawarma',
   'Petersburg shaverma', 'No cabbage, just chicken, cucumber, kefir sauce', '{wrap-size, wrap-extras}'),
  ('Шаурма «Бессонница»', 'Двойная курица, сыр и жгучая аджика', 480, 490, 'shawarma-cheese',
   'Insomnia shawarma', 'Double chicken, cheese and fiery adjika', '{heat}'));

call seed.category('nochnoy-lavash', 'Хот-доги и чебуреки', 'Hot dogs and chebureki',
  ('Датский хот-дог', 'Сосиска гриль, огурчики и хрустящий лук', 190, 250, 'hot-dog',
   'Danish hot dog', 'Grilled sausage, pickles and crispy onion', '{}'),
  ('Чебурек с говядиной', 'Пузырчатое тесто и горячий сок внутри', 170, 210, 'cheburek',
   'Beef cheburek', 'Blistered pastry, hot and juicy inside', '{}'),
  ('Чили-дог', 'Говяжья колбаска, острый фарш и чеддер', 240, 330, 'hot-dog',
   'Chilli dog', 'Beef sausage, spicy mince and cheddar', '{}'),
  ('Чебурек с сыром', 'Сулугуни, томаты и зелень', 160, 200, 'cheburek',
   'Cheese cheburek', 'Suluguni, tomatoes and herbs', '{}'));

call seed.category('nochnoy-lavash', 'Закуски', 'Snacks',
  ('Фалафель с тахини', 'Шесть шариков из нута с зеленью', 180, 270, 'falafel',
   'Falafel with tahini', 'Six herby chickpea fritters', '{}'),
  ('Хумус с питой', 'С оливковым маслом и зирой', 200, 260, 'hummus',
   'Hummus with pita', 'With olive oil and cumin', '{}'),
  ('Фри с чесночной солью', 'Большая горячая порция', 160, 180, 'fries',
   'Garlic salt fries', 'A big, hot helping', '{dip}'),
  ('Острые соленья', 'Перчики, огурцы и розовая репа', 120, 130, 'pickles',
   'Hot pickles', 'Chillies, cucumbers and pink turnip', '{}'),
  ('Чесночный соус', 'Тот самый, из шаурмы', 50, 50, 'sauce-white',
   'Garlic sauce', 'The one that goes in the shawarma', '{}'));

call seed.category('nochnoy-lavash', 'Напитки и сладкое', 'Drinks and sweets',
  ('Айран', 'Холодный, солоноватый, с пенкой', 400, 130, 'ayran',
   'Ayran', 'A cold, frothy, salted yoghurt drink', '{}'),
  ('Кола с лаймом', 'Много льда и свежий лайм', 400, 150, 'cola',
   'Cola with lime', 'Plenty of ice and fresh lime', '{}'),
  ('Чай по-турецки', 'Крепкий, с двумя кусочками сахара', 250, 100, 'tea-black',
   'Turkish tea', 'Strong, with two lumps of sugar', '{}'),
  ('Кофе с кардамоном', 'Чтобы дотянуть до утра', 100, 160, 'espresso',
   'Cardamom coffee', 'To see you through until morning', '{}'),
  ('Фисташковая пахлава', 'Три хрустящих кусочка в сиропе', 90, 260, 'baklava',
   'Pistachio baklava', 'Three crisp pieces in syrup', '{}'));
