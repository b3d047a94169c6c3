-- A pizza delivery chain that bakes until dawn.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('krug', 'Горячий круг', 'Hot Circle', '{pizza}', '10:00', '05:00', 600, 35, 50);

call seed.choose_one('pizza-size', 'Размер', 'Size',
  ('25-cm', '25 см', '25 cm', 0),
  ('30-cm', '30 см', '30 cm', 220),
  ('35-cm', '35 см', '35 cm', 400));

call seed.choose_one('crust', 'Тесто', 'Crust',
  ('classic', 'Пышное тесто', 'Classic crust', 0),
  ('thin', 'Тонкое тесто', 'Thin crust', 0),
  ('stuffed', 'С сырным бортом', 'Cheese-stuffed crust', 150));

call seed.category('krug', 'Пицца', 'Pizza',
  ('Пепперони', 'Пикантная колбаса от края до края', 420, 560, 'pizza-pepperoni',
   'Pepperoni', 'Spicy sausage from edge to edge', '{pizza-size, crust, pizza-toppings}'),
  ('Четыре сыра', 'Моцарелла, чеддер, пармезан и голубой сыр', 400, 620, 'pizza-cheese',
   'Four cheeses', 'Mozzarella, cheddar, parmesan and blue cheese', '{pizza-size, crust}'),
  ('Мясная пицца', 'Бекон, ветчина, говядина и охотничьи колбаски', 480, 690, 'pizza-meat',
   'Meat feast pizza', 'Bacon, ham, beef and smoked sausage', '{pizza-size, crust, pizza-toppings}'),
  ('Гавайская пицца', 'Цыплёнок и ананас: да, мы за', 440, 570, 'pizza-hawaiian',
   'Hawaiian pizza', 'Chicken and pineapple, with no apologies', '{pizza-size, crust}'),
  ('Пицца с ветчиной и грибами', 'На сливочном соусе с орегано', 440, 560, 'pizza-mushroom',
   'Ham and mushroom pizza', 'On a cream base with oregano', '{pizza-size, crust, pizza-toppings}'),
  ('Овощная пицца', 'Сладкий перец, томаты, маслины и брынза', 430, 520, 'pizza-vegetable',
   'Garden pizza', 'Sweet pepper, tomatoes, olives and brined cheese', '{pizza-size, crust}'),
  ('Пицца «Сыр и томаты»', 'Двойная моцарелла и ничего лишнего', 400, 450, 'pizza-margherita',
   'Cheese and tomato pizza', 'Double mozzarella and nothing in its way', '{pizza-size, crust, pizza-toppings}'),
  ('Пицца с креветками', 'Чесночные сливки и сладкий чили', 420, 760, 'pizza-seafood',
   'Shrimp pizza', 'Garlic cream and sweet chilli', '{pizza-size, crust}'),
  ('Кальцоне с цыплёнком', 'Закрытая пицца с беконом и соусом барбекю', 340, 470, 'calzone',
   'Chicken calzone', 'Folded pizza with bacon and barbecue sauce', '{}'));

call seed.category('krug', 'Закуски', 'Sides',
  ('Картофель из печи', 'Румяные дольки с итальянскими травами', 180, 220, 'potato-wedges',
   'Oven-baked wedges', 'Golden potatoes with Italian herbs', '{}'),
  ('Крылья барбекю', 'Шесть запечённых крыльев в дымном соусе', 260, 410, 'wings-glazed',
   'Barbecue wings', 'Six baked wings in a smoky sauce', '{}'),
  ('Цезарь с курицей', 'Романо, сухарики, черри и пармезан', 210, 390, 'salad-caesar',
   'Chicken Caesar salad', 'Romaine, croutons, cherry tomatoes, parmesan', '{}'),
  ('Паста с ветчиной и сливками', 'Запечена под моцареллой', 320, 420, 'pasta-carbonara',
   'Creamy ham pasta', 'Baked under mozzarella', '{}'),
  ('Соус для корочек', 'Сметана, чеснок и пармезан', 40, 50, 'sauce-white',
   'Crust dip', 'Sour cream, garlic and parmesan', '{}'));

call seed.category('krug', 'Десерты', 'Desserts',
  ('Улитки с корицей', 'Горячие, в сахарной глазури', 150, 220, 'cinnamon-bun',
   'Cinnamon swirls', 'Served hot, with sugar icing', '{}'),
  ('Тёплое печенье с шоколадом', 'Две штуки с мягкой серединкой', 100, 180, 'cookies',
   'Warm chocolate cookies', 'Two, still soft in the middle', '{}'),
  ('Карамельный чизкейк', 'На песочной крошке, с тягучей карамелью', 110, 260, 'cheesecake',
   'Caramel cheesecake', 'A biscuit base and runny caramel', '{}'));

call seed.category('krug', 'Напитки', 'Drinks',
  ('Большая кола', 'Литр на всю компанию', 1000, 220, 'cola',
   'Large cola', 'A litre to share', '{}'),
  ('Апельсиновый сок', 'Прямого отжима, с мякотью', 300, 180, 'juice-orange',
   'Orange juice', 'Not from concentrate, with pulp', '{}'),
  ('Морс вишнёвый', 'Из садовой вишни', 450, 160, 'mors',
   'Cherry mors', 'Made from orchard cherries', '{}'));
