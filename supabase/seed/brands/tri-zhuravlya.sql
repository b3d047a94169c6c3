-- A chain of ramen and curry shops.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('tri-zhuravlya', 'Три журавля', 'Three Cranes', '{japanese, asian}', '11:00', '23:00', 700, 40, 55);

call seed.category('tri-zhuravlya', 'Рамен', 'Ramen',
  ('Тантанмен', 'Острый кунжутный бульон и пряный фарш', 540, 640, 'ramen-spicy',
   'Tantanmen', 'Fiery sesame broth and spiced minced pork', '{heat, ramen-toppings}'),
  ('Тонкоцу с чёрным чесноком', 'Свиной бульон, который варится 16 часов', 550, 690, 'ramen-pork',
   'Black garlic tonkotsu', 'Pork bone broth, simmered for 16 hours', '{ramen-toppings}'),
  ('Сёю-рамен с цыплёнком', 'Соевый бульон, бамбук и яйцо', 520, 580, 'ramen-chicken',
   'Chicken shoyu ramen', 'Soy broth, bamboo shoots and a soft egg', '{ramen-toppings}'),
  ('Кимчи-рамен', 'Кисло-острый, с говядиной и тофу', 540, 660, 'ramen-spicy',
   'Kimchi ramen', 'Hot and sour, with beef and tofu', '{heat}'),
  ('Мисо-рамен «Саппоро»', 'Грудинка, кукуруза и кусочек сливочного масла', 550, 650, 'ramen-pork',
   'Sapporo miso ramen', 'Pork belly, sweetcorn and a pat of butter', '{}'));

call seed.category('tri-zhuravlya', 'Рис и лапша', 'Rice and noodles',
  ('Кацу-карри с курицей', 'Хрустящая отбивная, густой карри и рис', 420, 620, 'katsu-curry',
   'Chicken katsu curry', 'A crunchy cutlet, thick curry and rice', '{heat}'),
  ('Якисоба с говядиной', 'Жареная лапша, капуста и красный имбирь', 340, 590, 'wok-beef',
   'Beef yakisoba', 'Fried noodles, cabbage and red ginger', '{}'),
  ('Тяхан с яйцом', 'Жареный рис с овощами и чесночным маслом', 300, 390, 'rice-fried',
   'Egg chahan', 'Fried rice with vegetables and garlic butter', '{}'),
  ('Тонкацу-карри', 'Свиная корейка в панко и яблочный карри', 430, 660, 'katsu-curry',
   'Tonkatsu curry', 'Panko pork loin and apple-sweetened curry', '{heat}'),
  ('Удон с морепродуктами', 'Креветки, кальмар и стружка тунца', 340, 680, 'wok-shrimp',
   'Seafood udon', 'Shrimp, squid and bonito flakes', '{}'));

call seed.category('tri-zhuravlya', 'Закуски', 'Starters',
  ('Гёдза со свининой', 'Пять штук с капустой и имбирём', 160, 410, 'gyoza',
   'Pork gyoza', 'Five dumplings with cabbage and ginger', '{}'),
  ('Караагэ', 'Жареная курица в имбирном маринаде', 180, 420, 'nuggets',
   'Karaage', 'Fried chicken in a ginger marinade', '{}'),
  ('Эдамаме с чили', 'Обжарены с чесноком и острым маслом', 130, 310, 'edamame',
   'Chilli edamame', 'Tossed with garlic and hot oil', '{}'),
  ('Крылья тэбасаки', 'В сладкой соевой глазури с перцем', 240, 460, 'wings-glazed',
   'Tebasaki wings', 'In a sweet, peppery soy glaze', '{}'),
  ('Темпура-ассорти', 'Креветки, батат и шиитаке в лёгком кляре', 190, 540, 'tempura',
   'Mixed tempura', 'Shrimp, sweet potato and shiitake', '{}'));

call seed.category('tri-zhuravlya', 'Десерты и напитки', 'Desserts and drinks',
  ('Моти с матчей', 'Зелёный чай и белый шоколад', 105, 340, 'mochi',
   'Matcha mochi', 'Green tea and white chocolate', '{}'),
  ('Мороженое с мисо-карамелью', 'Сливочное, сладко-солёное', 110, 290, 'ice-cream-vanilla',
   'Miso caramel ice cream', 'Creamy, sweet and salty', '{}'),
  ('Матча-латте', 'Чай из Удзи, взбитый с молоком', 300, 320, 'matcha',
   'Matcha latte', 'Uji tea whisked with milk', '{milk}'),
  ('Гэммайтя', 'Зелёный чай с обжаренным рисом', 300, 190, 'tea-green',
   'Genmaicha', 'Green tea with toasted rice', '{}'),
  ('Имбирная содовая', 'Свежий имбирь, лимон и мёд', 400, 240, 'lemonade',
   'Ginger soda', 'Fresh ginger, lemon and honey', '{}'));
