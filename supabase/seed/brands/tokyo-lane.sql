-- A chain of sushi and ramen bars.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('tokyo-lane', 'Токийский переулок', 'Tokyo Lane', '{japanese}', '10:00', '23:00', 800, 45, 60);

call seed.category('tokyo-lane', 'Роллы', 'Rolls',
  ('Филадельфия', 'Лосось, сливочный сыр и огурец, 8 штук', 260, 690, 'roll-philadelphia',
   'Philadelphia roll', 'Salmon, cream cheese and cucumber, 8 pieces', '{with-sushi}'),
  ('Калифорния с крабом', 'Краб, авокадо и икра тобико, 8 штук', 230, 650, 'roll-california',
   'Crab California roll', 'Crab, avocado and tobiko roe, 8 pieces', '{with-sushi}'),
  ('Канада', 'Копчёный угорь, лосось и соус унаги, 8 штук', 250, 740, 'roll-eel',
   'Canada roll', 'Smoked eel, salmon and unagi sauce, 8 pieces', '{with-sushi}'),
  ('Запечённый ролл с лососем', 'Под горячей сырной шапкой, 8 штук', 270, 590, 'roll-baked',
   'Baked salmon roll', 'Under a bubbling cheese top, 8 pieces', '{with-sushi}'),
  ('Маки с лососем', 'Охлаждённый лосось, рис и нори, 6 штук', 110, 340, 'maki-salmon',
   'Salmon maki', 'Fresh salmon, rice and nori, 6 pieces', '{}'),
  ('Маки с огурцом', 'Хрустящий огурец и жареный кунжут, 6 штук', 110, 190, 'maki-cucumber',
   'Cucumber maki', 'Crisp cucumber and toasted sesame, 6 pieces', '{}'));

call seed.category('tokyo-lane', 'Суши и сеты', 'Sushi and sets',
  ('Нигири с лососем', 'Толстый ломтик на тёплом рисе, 2 штуки', 70, 290, 'nigiri-salmon',
   'Salmon nigiri', 'A thick slice on warm rice, 2 pieces', '{}'),
  ('Нигири с креветкой', 'Сладкая тигровая креветка, 2 штуки', 65, 270, 'nigiri-shrimp',
   'Shrimp nigiri', 'Sweet tiger shrimp, 2 pieces', '{}'),
  ('Нигири с угрём', 'В сладкой глазури с кунжутом, 2 штуки', 70, 320, 'nigiri-eel',
   'Eel nigiri', 'In a sweet glaze with sesame, 2 pieces', '{}'),
  ('Сет «Синдзюку»', 'Три ролла и четыре нигири: ужин на двоих', 740, 1890, 'sushi-set',
   'Shinjuku set', 'Three rolls and four nigiri: dinner for two', '{with-sushi}'));

call seed.category('tokyo-lane', 'Рамен и супы', 'Ramen and soups',
  ('Рамен со свининой', 'Наваристый бульон, чашу, яйцо и зелёный лук', 520, 620, 'ramen-pork',
   'Pork ramen', 'Rich broth, chashu, soft egg and spring onion', '{ramen-toppings}'),
  ('Рамен с курицей', 'Прозрачный бульон, бедро гриль и кукуруза', 500, 560, 'ramen-chicken',
   'Chicken ramen', 'Clear broth, grilled thigh and sweetcorn', '{ramen-toppings}'),
  ('Мисо-суп', 'Шёлковый тофу, вакаме и зелёный лук', 280, 240, 'miso',
   'Miso soup', 'Silken tofu, wakame and spring onion', '{}'));

call seed.category('tokyo-lane', 'Закуски', 'Starters',
  ('Гёдза с курицей', 'Пять штук с хрустящим донышком и соусом понзу', 160, 390, 'gyoza',
   'Chicken gyoza', 'Five crisp-bottomed dumplings with ponzu', '{}'),
  ('Креветки темпура', 'Воздушный кляр и соус с дайконом', 150, 560, 'tempura',
   'Shrimp tempura', 'Airy batter and a daikon dipping sauce', '{}'),
  ('Салат чука', 'Водоросли, ореховый соус и кунжут', 140, 310, 'salad-seaweed',
   'Chuka salad', 'Seaweed, nut dressing and sesame', '{}'),
  ('Эдамаме с морской солью', 'Тёплые молодые соевые бобы в стручках', 130, 280, 'edamame',
   'Edamame with sea salt', 'Warm young soybeans in the pod', '{}'));

call seed.category('tokyo-lane', 'Десерты и чай', 'Desserts and tea',
  ('Моти с клубникой', 'Тягучее рисовое тесто и сливочный крем', 105, 340, 'mochi',
   'Strawberry mochi', 'Chewy rice dough around a creamy centre', '{}'),
  ('Японский чизкейк', 'Лёгкий, как суфле, с цедрой юдзу', 110, 360, 'cheesecake',
   'Japanese cheesecake', 'Light as a soufflé, with yuzu zest', '{}'),
  ('Сенча', 'Зелёный чай со свежим травяным вкусом', 300, 180, 'tea-green',
   'Sencha', 'Green tea with a fresh, grassy taste', '{cup}'));
