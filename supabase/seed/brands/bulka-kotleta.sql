-- A burger chain that stays open past midnight.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('bulka-kotleta', 'Булка и котлета', 'Bun & Patty', '{burgers}', '09:00', '01:00', 500, 35, 45);

call seed.category('bulka-kotleta', 'Бургеры', 'Burgers',
  ('Классический бургер', 'Говядина с гриля, томат, салат и наш соус', 260, 390, 'burger-classic',
   'Classic burger', 'Grilled beef, tomato, lettuce and house sauce', '{meal, burger-extras}'),
  ('Чизбургер', 'Тягучий чеддер, огурчики, лук и горчица', 240, 420, 'burger-cheese',
   'Cheeseburger', 'Melted cheddar, pickles, onion and mustard', '{meal, burger-extras}'),
  ('Двойной бургер', 'Две котлеты с корочкой и двойной сыр', 360, 590, 'burger-double',
   'Double burger', 'Two seared patties and twice the cheese', '{meal, burger-extras}'),
  ('Бургер с беконом', 'Хрустящий бекон, жареный лук, соус барбекю', 290, 490, 'burger-bacon',
   'Bacon burger', 'Crisp bacon, fried onion, barbecue sauce', '{meal, burger-extras}'),
  ('Бургер с халапеньо', 'Говядина, острый перец и соус чипотле', 270, 460, 'burger-spicy',
   'Jalapeño burger', 'Beef, hot peppers and chipotle sauce', '{meal}'),
  ('Чикенбургер', 'Куриное филе в сухарях, айсберг, майонез', 250, 370, 'burger-chicken',
   'Chicken burger', 'Breaded fillet, iceberg lettuce, mayonnaise', '{meal}'),
  ('Бургер с нутовой котлетой', 'Без мяса: нут, печёный перец и авокадо', 260, 410, 'burger-veggie',
   'Chickpea burger', 'Meat-free, with roast pepper and avocado', '{}'));

call seed.category('bulka-kotleta', 'Закуски', 'Sides',
  ('Картофель фри', 'Тонкий, хрустящий, с морской солью', 130, 170, 'fries',
   'French fries', 'Thin and crisp, with sea salt', '{}'),
  ('Фри с сыром и беконом', 'Под горячим чеддером и беконной крошкой', 200, 290, 'fries-cheese',
   'Cheese and bacon fries', 'Under hot cheddar and bacon crumbs', '{}'),
  ('Луковые кольца', 'Восемь колец сладкого лука в панировке', 140, 220, 'onion-rings',
   'Onion rings', 'Eight breaded rings of sweet onion', '{dip}'),
  ('Куриные наггетсы', 'Шесть кусочков филе в золотистой корочке', 130, 240, 'nuggets',
   'Chicken nuggets', 'Six pieces of fillet in a golden crust', '{dip}'),
  ('Коул-слоу', 'Капуста и морковь в сливочной заправке', 140, 160, 'salad-coleslaw',
   'Coleslaw', 'Cabbage and carrot in a creamy dressing', '{}'));

call seed.category('bulka-kotleta', 'Соусы', 'Sauces',
  ('Домашний кетчуп', 'Из печёных томатов с душистым перцем', 40, 50, 'sauce-red',
   'House ketchup', 'Made from roast tomatoes and allspice', '{}'),
  ('Сырный соус', 'Густой, на выдержанном чеддере', 40, 60, 'sauce-yellow',
   'Cheese sauce', 'Thick, made with mature cheddar', '{}'),
  ('Соус ранч', 'Пахта, чеснок и зелень', 40, 60, 'sauce-white',
   'Ranch sauce', 'Buttermilk, garlic and herbs', '{}'));

call seed.category('bulka-kotleta', 'Десерты', 'Desserts',
  ('Донат в глазури', 'Пышный, с ягодной глазурью и посыпкой', 70, 160, 'donut',
   'Glazed doughnut', 'Fluffy, with berry icing and sprinkles', '{}'),
  ('Мягкое мороженое', 'Сливочное, с натуральной ванилью', 120, 170, 'ice-cream-vanilla',
   'Soft ice cream', 'Creamy, with real vanilla', '{}'));

call seed.category('bulka-kotleta', 'Напитки', 'Drinks',
  ('Кола со льдом', 'Холодная, с пузырьками до краёв', 400, 150, 'cola',
   'Cola on ice', 'Cold and fizzing to the brim', '{}'),
  ('Ванильный милкшейк', 'Такой густой, что трубочка стоит', 300, 270, 'milkshake-vanilla',
   'Vanilla milkshake', 'Thick enough to hold the straw upright', '{cup}'),
  ('Клубничный милкшейк', 'Мороженое, молоко и спелая клубника', 300, 290, 'milkshake-berry',
   'Strawberry milkshake', 'Ice cream, milk and ripe strawberries', '{cup}'));
