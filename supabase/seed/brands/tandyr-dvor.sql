-- An Uzbek chain built around the tandoor and the grill.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('tandyr-dvor', 'Тандырный двор', 'Tandoor Yard', '{uzbek}', '09:00', '23:00', 700, 45, 60);

call seed.choose_one('manti-portion', 'Порция', 'Portion',
  ('4-pieces', '4 штуки', '4 pieces', 0),
  ('6-pieces', '6 штук', '6 pieces', 200));

call seed.category('tandyr-dvor', 'Из тандыра', 'From the tandoor',
  ('Самаркандская лепёшка', 'Плотная, глянцевая, с чёрным тмином', 250, 130, 'flatbread',
   'Samarkand flatbread', 'Dense and glossy, with nigella seeds', '{}'),
  ('Тандырная самса с говядиной', 'Хрустящее донышко и много сока', 150, 220, 'samsa',
   'Tandoor beef samsa', 'A crisp base and plenty of juice', '{}'),
  ('Тандыр-гушт', 'Баранина на кости, запечённая с можжевельником', 300, 980, 'ribs',
   'Tandir gosht', 'Lamb on the bone, roasted with juniper', '{with-grill}'),
  ('Самса с сыром и зеленью', 'Брынза, шпинат и зелёный лук', 140, 190, 'samsa',
   'Cheese and herb samsa', 'Brined cheese, spinach and spring onion', '{}'),
  ('Цыплёнок из тандыра', 'В катыке с кориандром и паприкой', 400, 720, 'chicken-roast',
   'Tandoor chicken', 'Marinated in yoghurt, coriander and paprika', '{}'));

call seed.category('tandyr-dvor', 'Манты и плов', 'Manti and plov',
  ('Манты с бараниной', 'Тонкое тесто, рубленое мясо и курдюк', 280, 520, 'manti',
   'Lamb manti', 'Thin dough around rich chopped lamb', '{manti-portion}'),
  ('Манты с тыквой', 'С топлёным маслом и сметаной', 280, 420, 'manti-pumpkin',
   'Pumpkin manti', 'With clarified butter and sour cream', '{manti-portion}'),
  ('Плов самаркандский', 'Светлый рис, морковь и говядина слоями', 360, 550, 'plov',
   'Samarkand plov', 'Pale rice, carrots and beef, served in layers', '{with-plov}'));

call seed.category('tandyr-dvor', 'Шашлык', 'Skewers',
  ('Люля-кебаб из баранины', 'С зирой, луком и сумахом', 200, 620, 'lyulya',
   'Lamb lyulya kebab', 'With cumin, onion and sumac', '{with-grill}'),
  ('Шашлык из куриного бедра', 'В маринаде с куркумой', 220, 490, 'shashlik-chicken',
   'Chicken thigh skewers', 'In a turmeric marinade', '{with-grill}'),
  ('Шашлык из ягнёнка', 'Маленькие кусочки, только соль и кориандр', 200, 790, 'shashlik-pork',
   'Lamb skewers', 'Small pieces with just salt and coriander', '{with-grill}'),
  ('Овощи на шампуре', 'Томаты, перец и шампиньоны с углей', 220, 380, 'vegetables-grilled',
   'Vegetable skewers', 'Chargrilled tomatoes, peppers and mushrooms', '{}'));

call seed.category('tandyr-dvor', 'Супы и салаты', 'Soups and salads',
  ('Шурпа с нутом', 'На говяжьих рёбрах, с репой и перцем', 400, 460, 'shurpa',
   'Chickpea shurpa', 'Beef rib broth with turnip and sweet pepper', '{}'),
  ('Уйгурский лагман', 'Баранина, стручковая фасоль и бадьян', 420, 530, 'lagman',
   'Uyghur lagman', 'Pulled noodles, lamb, green beans, star anise', '{heat}'),
  ('Мастава', 'Густой рисовый суп с говядиной и катыком', 380, 410, 'kharcho',
   'Mastava', 'Thick rice soup with beef and yoghurt', '{}'),
  ('Салат «Бахор»', 'Огурцы, томаты, редис и охапка зелени', 200, 330, 'salad-garden',
   'Bahor salad', 'Cucumber, tomato, radish and a heap of herbs', '{}'),
  ('Шакароб', 'Сочные томаты с луком и острым перцем', 190, 320, 'salad-tomato',
   'Shakarob', 'Juicy tomatoes with onion and hot pepper', '{}'));

call seed.category('tandyr-dvor', 'Напитки', 'Drinks',
  ('Ташкентский чай', 'Чёрный и зелёный, с лимоном и наватом', 400, 210, 'tea-black',
   'Tashkent tea', 'Black and green, with lemon and rock sugar', '{}'),
  ('Чалоп', 'Холодный катык с огурцом и укропом', 350, 180, 'ayran',
   'Chalop', 'Chilled yoghurt drink with cucumber and dill', '{}'),
  ('Компот из айвы', 'Душистый, с щепоткой шафрана', 400, 170, 'compote',
   'Quince compote', 'Fragrant, with a pinch of saffron', '{}'));
