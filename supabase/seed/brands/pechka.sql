-- A chain of home-style Russian kitchens.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('pechka', 'Печка', 'Pechka', '{russian}', '08:00', '23:00', 600, 40, 50);

call seed.category('pechka', 'Супы', 'Soups',
  ('Борщ с говядиной', 'Свёкла, томлёная грудинка, сметана', 350, 390, 'borscht',
   'Borscht with beef', 'Beetroot, slow-cooked brisket, sour cream', '{}'),
  ('Пельмени в бульоне', 'Свинина и говядина, укроп, чёрный перец', 320, 420, 'pelmeni-broth',
   'Pelmeni in broth', 'Pork and beef, dill, black pepper', '{dumpling-portion, dumpling-toppings}'),
  ('Солянка', 'Копчёности, маслины, солёные огурцы и лимон', 350, 450, 'solyanka',
   'Solyanka', 'Smoked meats, olives, pickles and lemon', '{}'),
  ('Щи суточные', 'Квашеная капуста и говядина, ночь в печи', 350, 360, 'shchi',
   'Overnight shchi', 'Sauerkraut and beef, a whole night in the oven', '{with-soup}'),
  ('Окрошка на квасе', 'Говядина, редис, огурец, яйцо и горчица', 350, 370, 'okroshka',
   'Okroshka with kvass', 'Chilled soup of beef, radish, cucumber and egg', '{}'));

call seed.category('pechka', 'Пельмени и вареники', 'Dumplings',
  ('Пельмени домашние', 'Тонкое тесто, сочный фарш, сливочное масло', 250, 400, 'pelmeni',
   'Home-style pelmeni', 'Thin dough, juicy mince, melted butter', '{dumpling-portion, dumpling-toppings}'),
  ('Вареники с картошкой', 'С золотистым луком и свежим укропом', 280, 340, 'vareniki-potato',
   'Potato vareniki', 'With golden onion and fresh dill', '{dumpling-portion, dumpling-toppings}'),
  ('Вареники с вишней', 'Целые ягоды без косточек и вишнёвый сироп', 280, 380, 'vareniki-cherry',
   'Cherry vareniki', 'Whole pitted cherries in their own syrup', '{dumpling-portion, sweet-toppings}'));

call seed.category('pechka', 'Пироги', 'Pies',
  ('Пирожки с луком и яйцом', 'Три румяных пирожка прямо из печи', 210, 240, 'pirozhki',
   'Egg and spring onion pirozhki', 'Three golden buns straight from the oven', '{}'),
  ('Пирог с капустой', 'Сдобное тесто и капуста, тушённая в молоке', 200, 250, 'pie-cabbage',
   'Cabbage pie', 'Rich dough and cabbage stewed in milk', '{}'),
  ('Пирог с мясом', 'Рубленая говядина, лук и много сока', 200, 330, 'pie-meat',
   'Meat pie', 'Chopped beef, onion and plenty of gravy', '{}'));

call seed.category('pechka', 'Блины', 'Blini',
  ('Блины с мёдом', 'Три кружевных блина на топлёном масле', 180, 260, 'blini-honey',
   'Blini with honey', 'Three lacy pancakes fried in clarified butter', '{}'),
  ('Блинчики с мясом', 'Обжарены до корочки, подаём со сметаной', 220, 350, 'blini-stuffed',
   'Meat-stuffed blini', 'Fried until crisp and served with sour cream', '{}'),
  ('Блины с брусникой', 'Кисло-сладкая северная ягода с сахаром', 200, 300, 'blini-berry',
   'Blini with lingonberries', 'Tart northern berries crushed with sugar', '{sweet-toppings}'));

call seed.category('pechka', 'Горячее и салаты', 'Mains and salads',
  ('Котлеты с пюре', 'Две домашние котлеты и пюре на сливках', 330, 490, 'cutlet-mash',
   'Rissoles with mash', 'Two home-style rissoles and creamy mash', '{}'),
  ('Голубцы в сметане', 'Говядина и рис в нежных капустных листьях', 300, 470, 'golubtsy',
   'Cabbage rolls in sour cream', 'Beef and rice in tender cabbage leaves', '{}'),
  ('Жаркое в горшочке', 'Свинина, картофель и грибы, томлённые в печи', 350, 550, 'pot-roast',
   'Clay-pot roast', 'Pork, potatoes and mushrooms, slowly baked', '{}'),
  ('Курица с гречкой', 'Печёное бедро и рассыпчатая гречка с маслом', 320, 500, 'chicken-buckwheat',
   'Chicken with buckwheat', 'Roast thigh and fluffy buttered buckwheat', '{}'),
  ('Оливье с курицей', 'Картофель, горошек, огурцы, домашний майонез', 200, 320, 'salad-olivier',
   'Olivier salad with chicken', 'Potato, peas, pickles, house mayonnaise', '{}'),
  ('Винегрет', 'Печёная свёкла, квашеная капуста, душистое масло', 200, 250, 'salad-vinegret',
   'Vinegret', 'Roast beetroot, sauerkraut, sunflower oil', '{}'));

call seed.category('pechka', 'Напитки', 'Drinks',
  ('Морс клюквенный', 'Варим каждое утро из карельской клюквы', 400, 150, 'mors',
   'Cranberry mors', 'Made every morning from Karelian cranberries', '{}'),
  ('Квас ржаной', 'Живой, на ржаных сухарях с изюмом', 500, 200, 'kvass',
   'Rye kvass', 'Naturally fermented with rye crusts and raisins', '{bottle}'));
