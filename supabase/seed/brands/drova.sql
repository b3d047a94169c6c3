-- A chain of wood-fired pizzerias.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('drova', 'Дрова и тесто', 'Wood & Dough', '{pizza}', '11:00', '23:00', 900, 40, 55);

call seed.category('drova', 'Красная пицца', 'Red pizza',
  ('Пицца с прошутто и рукколой', 'Вяленый окорок и лепестки пармезана, 32 см', 470, 940, 'pizza-prosciutto',
   'Prosciutto and rocket pizza', 'Cured ham and parmesan shavings, 32 cm', '{pizza-toppings}'),
  ('Маргарита с буффало', 'Моцарелла из молока буйволицы, 32 см', 450, 820, 'pizza-margherita',
   'Buffalo Margherita', 'Buffalo mozzarella on a blistered crust, 32 cm', '{pizza-toppings}'),
  ('Пицца с салями и острым мёдом', 'Сладко, жгуче и с дымком, 32 см', 460, 860, 'pizza-pepperoni',
   'Salami and hot honey pizza', 'Sweet, fiery and smoky, 32 cm', '{pizza-toppings}'),
  ('Ортолана', 'Баклажан, цукини и перец из печи, 32 см', 480, 740, 'pizza-vegetable',
   'Ortolana', 'Wood-roast eggplant, courgette and pepper, 32 cm', '{pizza-toppings}'),
  ('Пицца с сальсиччей', 'Колбаски с фенхелем и красный лук, 32 см', 500, 890, 'pizza-meat',
   'Salsiccia pizza', 'Fennel sausage and red onion, 32 cm', '{pizza-toppings}'));

call seed.category('drova', 'Белая пицца', 'White pizza',
  ('Пицца с грушей и горгонзолой', 'Грецкий орех и капля мёда, 32 см', 440, 850, 'pizza-pear',
   'Pear and gorgonzola pizza', 'Walnuts and a drizzle of honey, 32 cm', '{}'),
  ('Пицца с белыми грибами', 'Трюфельный крем и тимьян, 32 см', 440, 980, 'pizza-mushroom',
   'Porcini pizza', 'Truffle cream and thyme, 32 cm', '{}'),
  ('Пицца качо-э-пепе', 'Пекорино, скаморца и чёрный перец, 32 см', 410, 790, 'pizza-cheese',
   'Cacio e pepe pizza', 'Pecorino, scamorza and black pepper, 32 cm', '{}'),
  ('Пицца с мортаделлой', 'Страчателла и дроблёные фисташки, 32 см', 480, 990, 'pizza-prosciutto',
   'Mortadella pizza', 'Stracciatella and crushed pistachios, 32 cm', '{}'),
  ('Кальцоне с копчёным сыром', 'Скаморца, грибы и печёный лук', 400, 760, 'calzone',
   'Smoked cheese calzone', 'Scamorza, mushrooms and roast onion', '{}'));

call seed.category('drova', 'Закуски и салаты', 'Starters and salads',
  ('Капрезе', 'Моцарелла, розовые томаты и песто', 220, 590, 'salad-caprese',
   'Caprese', 'Mozzarella, pink tomatoes and pesto', '{}'),
  ('Брускетта с печёным перцем', 'На хлебе из дровяной печи, с рикоттой', 160, 410, 'bruschetta',
   'Roast pepper bruschetta', 'On wood-fired bread, with ricotta', '{}'),
  ('Цезарь с креветками', 'Креветки из печи и соус с анчоусами', 220, 690, 'salad-caesar',
   'Shrimp Caesar salad', 'Wood-roast shrimp and anchovy dressing', '{}'),
  ('Греческий салат', 'Фета, оливки каламата и орегано', 240, 520, 'salad-greek',
   'Greek salad', 'Feta, Kalamata olives and oregano', '{}'));

call seed.category('drova', 'Горячее', 'Mains',
  ('Суп из печёных томатов', 'Со страчателлой и базиликом', 300, 470, 'soup-tomato',
   'Roast tomato soup', 'With stracciatella and basil', '{}'),
  ('Лазанья с баклажанами', 'Без мяса, с румяной сырной корочкой', 330, 640, 'lasagna',
   'Eggplant lasagne', 'Meat-free, with a browned cheese top', '{}'),
  ('Паппарделле с уткой', 'Широкая паста и рагу из дровяной печи', 320, 790, 'pasta-bolognese',
   'Duck pappardelle', 'Wide ribbons and a wood-fired ragù', '{pasta-extras}'));

call seed.category('drova', 'Десерты и напитки', 'Desserts and drinks',
  ('Фисташковый тирамису', 'С кремом из сицилийской фисташки', 140, 490, 'tiramisu',
   'Pistachio tiramisu', 'With Sicilian pistachio cream', '{}'),
  ('Аранчата', 'Газированный апельсиновый лимонад', 500, 280, 'juice-orange',
   'Aranciata', 'Sparkling orangeade', '{bottle}'),
  ('Вода с газом', 'Минеральная, в стекле', 500, 180, 'water',
   'Sparkling water', 'Mineral water in a glass bottle', '{}'));
