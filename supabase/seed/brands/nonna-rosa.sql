-- An independent family trattoria in Moscow.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('nonna-rosa', 'Тётя Розетта', 'Aunt Rosetta', '{pizza}', '11:00', '23:30', 1200, 45, 60);

call seed.category('nonna-rosa', 'Пицца', 'Pizza',
  ('Маргарита', 'Сладкие томаты, моцарелла и базилик, 30 см', 430, 690, 'pizza-margherita',
   'Margherita', 'Sweet tomatoes, mozzarella and basil, 30 cm', '{pizza-toppings}'),
  ('Дьявола', 'Острая салями и калабрийский перец, 30 см', 460, 850, 'pizza-pepperoni',
   'Diavola', 'Hot salami and Calabrian chilli, 30 cm', '{pizza-toppings}'),
  ('Капричоза', 'Грибы, ветчина и артишоки, 30 см', 500, 880, 'pizza-mushroom',
   'Capricciosa', 'Mushrooms, ham and artichokes, 30 cm', '{pizza-toppings}'),
  ('Фрутти ди маре', 'Креветки, кальмары и мидии, 30 см', 480, 1150, 'pizza-seafood',
   'Frutti di mare', 'Shrimp, squid and mussels, 30 cm', '{}'),
  ('Кальцоне с рикоттой', 'Закрытая пицца со шпинатом и ветчиной', 420, 790, 'calzone',
   'Ricotta calzone', 'Folded pizza with spinach and ham', '{}'));

call seed.category('nonna-rosa', 'Паста', 'Pasta',
  ('Карбонара', 'Гуанчале, желток и пекорино, без сливок', 300, 720, 'pasta-carbonara',
   'Carbonara', 'Guanciale, egg yolk and pecorino, no cream', '{pasta-extras}'),
  ('Тальятелле болоньезе', 'Рагу, которое томится с самого утра', 330, 740, 'pasta-bolognese',
   'Tagliatelle bolognese', 'A ragù that has simmered since morning', '{pasta-extras}'),
  ('Паста с песто', 'Базилик, кедровые орехи и пармезан', 290, 670, 'pasta-pesto',
   'Pasta with pesto', 'Basil, pine nuts and parmesan', '{pasta-extras}'),
  ('Лингвини с морепродуктами', 'Креветки и мидии в томатном соусе', 340, 990, 'pasta-seafood',
   'Seafood linguine', 'Shrimp and mussels in tomato sauce', '{}'),
  ('Лазанья тёти Розетты', 'Семь слоёв с мясным рагу и бешамелем', 350, 790, 'lasagna',
   'Family lasagne', 'Seven layers of meat ragù and béchamel', '{}'));

call seed.category('nonna-rosa', 'Закуски и супы', 'Starters and soups',
  ('Брускетта с томатами', 'Поджаренная чиабатта, чеснок и базилик', 150, 390, 'bruschetta',
   'Tomato bruschetta', 'Toasted ciabatta, garlic and basil', '{}'),
  ('Буррата с томатами', 'Сливочная сердцевина и оливковое масло', 250, 860, 'salad-caprese',
   'Burrata with tomatoes', 'A creamy heart and good olive oil', '{}'),
  ('Минестроне', 'Томатный суп с овощами и белой фасолью', 330, 460, 'soup-tomato',
   'Minestrone', 'Tomato soup with vegetables and white beans', '{}'),
  ('Панцанелла', 'Тосканский салат из томатов и хлеба', 220, 520, 'salad-tomato',
   'Panzanella', 'Tuscan tomato and bread salad', '{}'),
  ('Мидии маринара', 'С томатами, чесноком и гренками', 400, 920, 'mussels',
   'Mussels marinara', 'With tomatoes, garlic and toast', '{}'));

call seed.category('nonna-rosa', 'Десерты и напитки', 'Desserts and drinks',
  ('Тирамису', 'Маскарпоне, савоярди и крепкий эспрессо', 150, 490, 'tiramisu',
   'Tiramisu', 'Mascarpone, savoiardi and strong espresso', '{}'),
  ('Панна-котта с малиной', 'Ванильные сливки и свежий ягодный соус', 140, 420, 'panna-cotta',
   'Raspberry panna cotta', 'Vanilla cream and fresh berry sauce', '{}'),
  ('Джелато джандуйя', 'Шоколад и пьемонтский фундук', 120, 360, 'ice-cream-chocolate',
   'Gianduja gelato', 'Chocolate and Piedmont hazelnuts', '{}'),
  ('Сицилийский лимонад', 'Сок и цедра лимона, веточка розмарина', 500, 320, 'lemonade',
   'Sicilian lemonade', 'Lemon juice and zest, a sprig of rosemary', '{bottle}'),
  ('Ристретто', 'Один глоток, как в Неаполе', 25, 190, 'espresso',
   'Ristretto', 'A single sip, as in Naples', '{}'));
