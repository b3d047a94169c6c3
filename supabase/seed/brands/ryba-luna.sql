-- A sushi delivery chain that works late into the night.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('ryba-luna', 'Рыба-луна', 'Moonfish', '{japanese}', '11:00', '03:00', 900, 45, 60);

call seed.choose_one('searing', 'Рыба', 'Fish',
  ('raw', 'Сырая рыба', 'Raw fish', 0),
  ('torched', 'Опалённая рыба', 'Torched fish', 30));

call seed.category('ryba-luna', 'Сеты', 'Sets',
  ('Сет «Полнолуние»', 'Четыре любимых ролла, 32 штуки', 980, 2290, 'sushi-set',
   'Full Moon set', 'Four favourite rolls, 32 pieces', '{with-sushi}'),
  ('Сет «Тёплое течение»', 'Три запечённых ролла, 24 штуки', 780, 1590, 'roll-baked',
   'Warm Current set', 'Three baked rolls, 24 pieces', '{with-sushi}'),
  ('Сет «Отлив»', 'Ролл, маки и два нигири: ужин на одного', 420, 1090, 'sushi-set',
   'Low Tide set', 'A roll, maki and two nigiri: dinner for one', '{with-sushi}'));

call seed.category('ryba-luna', 'Роллы', 'Rolls',
  ('Калифорния с креветкой', 'Манго, авокадо и оранжевая масаго, 8 штук', 230, 590, 'roll-california',
   'Shrimp California roll', 'Mango, avocado and orange masago, 8 pieces', '{with-sushi}'),
  ('Филадельфия с авокадо', 'Двойной слой лосося, 8 штук', 290, 820, 'roll-philadelphia',
   'Avocado Philadelphia roll', 'With a double layer of salmon, 8 pieces', '{searing, with-sushi}'),
  ('Зелёный дракон', 'Угорь под чешуёй из авокадо, 8 штук', 260, 760, 'roll-dragon',
   'Green Dragon roll', 'Eel under scales of avocado, 8 pieces', '{}'),
  ('Ролл с угрём и омлетом', 'Сладкий тамаго, огурец и кунжут, 8 штук', 240, 680, 'roll-eel',
   'Eel and omelette roll', 'Sweet tamago, cucumber and sesame, 8 pieces', '{}'),
  ('Маки с тунцом', 'Желтопёрый тунец, рис и нори, 6 штук', 110, 350, 'maki-tuna',
   'Tuna maki', 'Yellowfin tuna, rice and nori, 6 pieces', '{}'),
  ('Маки с авокадо', 'Спелый авокадо и кунжут, 6 штук', 110, 230, 'maki-cucumber',
   'Avocado maki', 'Ripe avocado and sesame, 6 pieces', '{}'));

call seed.category('ryba-luna', 'Горячие роллы', 'Hot rolls',
  ('Темпура-ролл с креветкой', 'Хрустящий снаружи, сливочный внутри, 8 штук', 270, 570, 'roll-tempura',
   'Shrimp tempura roll', 'Crunchy outside, creamy inside, 8 pieces', '{}'),
  ('Запечённый ролл с гребешком', 'Под острым сливочным соусом, 8 штук', 260, 720, 'roll-baked',
   'Baked scallop roll', 'Under a spicy cream sauce, 8 pieces', '{}'),
  ('Темпура-ролл с тунцом', 'Зелёный лук и соус спайси, 8 штук', 260, 590, 'roll-tempura',
   'Tuna tempura roll', 'Spring onion and spicy mayonnaise, 8 pieces', '{}'));

call seed.category('ryba-luna', 'Суши', 'Sushi',
  ('Нигири с брюшком лосося', 'Самая нежная часть рыбы, 2 штуки', 70, 340, 'nigiri-salmon',
   'Salmon belly nigiri', 'The richest cut of the fish, 2 pieces', '{searing}'),
  ('Нигири с тунцом', 'С каплей выдержанного соевого соуса, 2 штуки', 70, 320, 'nigiri-tuna',
   'Tuna nigiri', 'Brushed with aged soy sauce, 2 pieces', '{searing}'),
  ('Гункан с икрой', 'Лососёвая икра в хрустящем нори, 2 штуки', 65, 420, 'gunkan',
   'Salmon roe gunkan', 'Glossy roe in crisp nori, 2 pieces', '{}'),
  ('Нигири с северной креветкой', 'Нежная амаэби с цедрой лайма, 2 штуки', 60, 360, 'nigiri-shrimp',
   'Sweet shrimp nigiri', 'Delicate amaebi with lime zest, 2 pieces', '{}'));

call seed.category('ryba-luna', 'К роллам', 'On the side',
  ('Мисо с лососем', 'Белая мисо-паста, шиитаке и кусочки рыбы', 300, 340, 'miso',
   'Salmon miso soup', 'White miso, shiitake and flakes of fish', '{}'),
  ('Вакаме с огурцом', 'В рисовом уксусе с имбирём', 140, 290, 'salad-seaweed',
   'Wakame and cucumber salad', 'In rice vinegar with ginger', '{}'),
  ('Моти с манго', 'Три холодных шарика с фруктовым кремом', 105, 350, 'mochi',
   'Mango mochi', 'Three chilled rice cakes with fruit cream', '{}'),
  ('Лимонад с юдзу', 'Японский цитрус и содовая', 400, 260, 'lemonade',
   'Yuzu lemonade', 'Japanese citrus and soda', '{}'));
