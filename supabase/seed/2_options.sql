-- Option groups that several brands use. A group that only one brand uses is in that brand's file.
-- An option is (id, Russian name, English name, extra rubles). The cart lists chosen options
-- without their group's title, so each name must make sense alone.

call seed.choose_one('dumpling-portion', 'Порция', 'Portion',
  ('12-pieces', '12 штук', '12 pieces', 0),
  ('18-pieces', '18 штук', '18 pieces', 160));

call seed.choose_up_to(2, 'dumpling-toppings', 'Добавки', 'Toppings',
  ('sour-cream', 'Сметана', 'Sour cream', 50),
  ('fried-onion', 'Жареный лук', 'Fried onion', 40),
  ('horseradish', 'Хрен', 'Horseradish', 40));

call seed.choose_up_to(3, 'sweet-toppings', 'Чем полить', 'Toppings',
  ('sour-cream', 'Сметана', 'Sour cream', 50),
  ('condensed-milk', 'Сгущёнка', 'Condensed milk', 50),
  ('jam', 'Малиновое варенье', 'Raspberry jam', 60),
  ('honey', 'Липовый мёд', 'Linden honey', 70));

call seed.choose_up_to(2, 'with-soup', 'К супу', 'With your soup',
  ('rye-bread', 'Ржаной хлеб', 'Rye bread', 30),
  ('sour-cream', 'Сметана', 'Sour cream', 50),
  ('garlic-buns', 'Пампушки с чесноком', 'Garlic buns', 80));

call seed.choose_one('side', 'Гарнир', 'Side',
  ('mash', 'Картофельное пюре', 'Mashed potatoes', 0),
  ('buckwheat', 'Гречка', 'Buckwheat', 0),
  ('rice', 'Рис', 'Rice', 0),
  ('vegetables', 'Печёные овощи', 'Roast vegetables', 90));

call seed.choose_one('heat', 'Острота', 'Heat',
  ('mild', 'Слегка остро', 'Mild', 0),
  ('hot', 'Остро', 'Hot', 0),
  ('very-hot', 'Очень остро', 'Very hot', 0));

call seed.choose_up_to(3, 'with-sushi', 'К суши и роллам', 'Condiments',
  ('soy-sauce', 'Соевый соус', 'Soy sauce', 30),
  ('ginger', 'Имбирь', 'Pickled ginger', 40),
  ('wasabi', 'Васаби', 'Wasabi', 30));

call seed.choose_up_to(3, 'ramen-toppings', 'Добавить в рамен', 'Add to your ramen',
  ('egg', 'Маринованное яйцо', 'Marinated egg', 70),
  ('corn', 'Кукуруза', 'Sweetcorn', 40),
  ('nori', 'Нори', 'Nori', 40),
  ('chashu', 'Свинина чашу', 'Chashu pork', 150));

call seed.choose_up_to(3, 'burger-extras', 'Добавить в бургер', 'Add to your burger',
  ('cheddar', 'Чеддер', 'Cheddar', 60),
  ('bacon', 'Бекон', 'Bacon', 80),
  ('jalapeno', 'Халапеньо', 'Jalapeños', 40),
  ('fried-egg', 'Глазунья', 'Fried egg', 50));

call seed.choose_one('meal', 'Комбо', 'Make it a meal',
  ('alone', 'Без комбо', 'On its own', 0),
  ('with-fries', 'С картофелем фри', 'With fries', 140),
  ('with-fries-cola', 'С фри и колой', 'With fries and cola', 240));

call seed.choose_one('dip', 'Соус', 'Dip',
  ('ketchup', 'Кетчуп', 'Ketchup', 0),
  ('garlic', 'Чесночный соус', 'Garlic dip', 0),
  ('barbecue', 'Соус барбекю', 'Barbecue dip', 0),
  ('blue-cheese', 'Соус блю-чиз', 'Blue cheese dip', 30));

call seed.choose_up_to(3, 'pizza-toppings', 'Добавить в пиццу', 'Extra toppings',
  ('mozzarella', 'Моцарелла', 'Mozzarella', 110),
  ('mushrooms', 'Шампиньоны', 'Mushrooms', 70),
  ('olives', 'Маслины', 'Olives', 60),
  ('ham', 'Ветчина', 'Ham', 110),
  ('chilli', 'Острый перец', 'Chilli', 50));

call seed.choose_up_to(2, 'pasta-extras', 'Добавить в пасту', 'Add to your pasta',
  ('parmesan', 'Пармезан', 'Parmesan', 90),
  ('chicken', 'Курица гриль', 'Grilled chicken', 140),
  ('truffle-oil', 'Трюфельное масло', 'Truffle oil', 80));

call seed.choose_one('khinkali-portion', 'Порция', 'Portion',
  ('3-pieces', '3 штуки', '3 pieces', 0),
  ('5-pieces', '5 штук', '5 pieces', 240),
  ('7-pieces', '7 штук', '7 pieces', 460));

call seed.choose_up_to(2, 'khachapuri-extras', 'Добавить в хачапури', 'Add to your khachapuri',
  ('suluguni', 'Больше сулугуни', 'Extra suluguni', 120),
  ('yolk', 'Желток', 'Egg yolk', 40),
  ('tomatoes', 'Томаты', 'Tomatoes', 60));

call seed.choose_up_to(3, 'with-grill', 'К мясу', 'On the side',
  ('lavash', 'Тонкий лаваш', 'Thin lavash', 50),
  ('onion', 'Маринованный лук', 'Pickled onion', 40),
  ('tomato-sauce', 'Томатный соус с зеленью', 'Tomato and herb sauce', 70),
  ('adjika', 'Аджика', 'Adjika', 70));

call seed.choose_up_to(3, 'with-plov', 'Добавить в плов', 'Add to your plov',
  ('meat', 'Больше мяса', 'Extra meat', 190),
  ('quail-eggs', 'Перепелиные яйца', 'Quail eggs', 60),
  ('garlic', 'Головка чеснока', 'Head of garlic', 40),
  ('kazy', 'Колбаса казы', 'Kazy sausage', 170));

call seed.choose_one('cup', 'Объём', 'Size',
  ('300-ml', '300 мл', '300 ml', 0),
  ('400-ml', '400 мл', '400 ml', 60));

call seed.choose_one('bottle', 'Объём', 'Size',
  ('half-litre', '0,5 л', '0.5 l', 0),
  ('litre', '1 л', '1 l', 150));

call seed.choose_one('milk', 'Молоко', 'Milk',
  ('dairy', 'Обычное молоко', 'Dairy milk', 0),
  ('lactose-free', 'Безлактозное молоко', 'Lactose-free milk', 40),
  ('oat', 'Овсяное молоко', 'Oat milk', 60),
  ('coconut', 'Кокосовое молоко', 'Coconut milk', 70));

call seed.choose_up_to(1, 'syrup', 'Сироп', 'Syrup',
  ('vanilla', 'Ванильный сироп', 'Vanilla syrup', 40),
  ('caramel', 'Карамельный сироп', 'Caramel syrup', 40),
  ('hazelnut', 'Ореховый сироп', 'Hazelnut syrup', 40));
