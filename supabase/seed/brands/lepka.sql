-- A chain of dumpling shops.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('lepka', 'Ручная лепка', 'Hand Pinched', '{russian}', '10:00', '23:00', 600, 40, 50);

call seed.category('lepka', 'Пельмени', 'Pelmeni',
  ('Сибирские пельмени', 'Говядина, свинина и колотый лёд для сочности', 250, 430, 'pelmeni',
   'Siberian pelmeni', 'Beef and pork, minced with ice to stay juicy', '{dumpling-portion, dumpling-toppings}'),
  ('Жареные пельмени', 'С хрустящей корочкой и чесночной сметаной', 240, 460, 'pelmeni-fried',
   'Fried pelmeni', 'Crisp all over, with garlic sour cream', '{dumpling-portion}'),
  ('Зелёные пельмени с индейкой', 'Шпинатное тесто, индейка и сливки', 250, 450, 'pelmeni-green',
   'Green turkey pelmeni', 'Spinach dough, turkey and cream', '{dumpling-portion, dumpling-toppings}'),
  ('Чёрные пельмени с лососем', 'Тесто с чернилами каракатицы, лимонное масло', 240, 640, 'pelmeni-black',
   'Black salmon pelmeni', 'Cuttlefish-ink dough and lemon butter', '{dumpling-portion}'),
  ('Пельмени с олениной', 'С можжевельником и мочёной брусникой', 250, 620, 'pelmeni',
   'Venison pelmeni', 'With juniper and soaked lingonberries', '{}'),
  ('Пельмени под сырной шапкой', 'Запечены в горшочке с грибами и сливками', 330, 540, 'pot-roast',
   'Cheese-baked pelmeni', 'Baked in a clay pot with mushrooms and cream', '{}'));

call seed.category('lepka', 'Вареники', 'Vareniki',
  ('Вареники с картошкой и грибами', 'С жареными опятами и луком', 280, 380, 'vareniki-potato',
   'Potato and mushroom vareniki', 'With fried honey mushrooms and onion', '{dumpling-portion, dumpling-toppings}'),
  ('Вареники с вишней и маком', 'Кислая вишня и сладкое маковое масло', 270, 410, 'vareniki-cherry',
   'Cherry and poppy seed vareniki', 'Sour cherries and sweet poppy seed butter', '{sweet-toppings}'),
  ('Вареники с капустой', 'Тушёная капуста и хрустящие шкварки', 280, 340, 'vareniki-potato',
   'Cabbage vareniki', 'Braised cabbage and crisp pork crackling', '{}'),
  ('Вареники с творогом и малиной', 'Нежный творог под ягодным соусом', 270, 390, 'vareniki-cherry',
   'Curd and raspberry vareniki', 'Soft curd cheese under a berry sauce', '{}'));

call seed.category('lepka', 'Супы', 'Soups',
  ('Бульон с мини-пельменями', 'Двадцать крошечных пельменей с телятиной', 350, 390, 'pelmeni-broth',
   'Broth with tiny pelmeni', 'Twenty thimble-sized veal dumplings', '{}'),
  ('Борщ с копчёной грушей', 'На свиных рёбрах, с дымком', 350, 410, 'borscht',
   'Borscht with smoked pear', 'Made on pork ribs, gently smoky', '{with-soup}'),
  ('Щи из молодой капусты', 'Лёгкие, на курином бульоне с укропом', 350, 320, 'shchi',
   'Young cabbage shchi', 'A light chicken broth with dill', '{}'));

call seed.category('lepka', 'Закуски', 'Starters',
  ('Бочковые соленья', 'Огурцы, томаты и квашеная капуста', 250, 290, 'pickles',
   'Barrel pickles', 'Cucumbers, tomatoes and sauerkraut', '{}'),
  ('Сельдь под шубой', 'Слои свёклы, картофеля и пряной сельди', 200, 330, 'salad-herring',
   'Herring under a fur coat', 'Layers of beetroot, potato and spiced herring', '{}'),
  ('Салат «Витаминный»', 'Капуста, морковь, яблоко и клюква', 170, 210, 'salad-coleslaw',
   'Cabbage and cranberry salad', 'Shredded with carrot and crisp apple', '{}'),
  ('Помидоры с красным луком', 'Спелые томаты с душистым маслом', 190, 290, 'salad-tomato',
   'Tomatoes with red onion', 'Ripe tomatoes in fragrant sunflower oil', '{}'));

call seed.category('lepka', 'Напитки', 'Drinks',
  ('Морс брусничный', 'С лёгкой северной горчинкой', 500, 200, 'mors',
   'Lingonberry mors', 'With a faint northern bitterness', '{bottle}'),
  ('Квас с хреном', 'Ядрёный, бьёт в нос', 500, 210, 'kvass',
   'Horseradish kvass', 'Sharp enough to make your nose tingle', '{}'),
  ('Компот из сухофруктов', 'Яблоко, груша и чернослив', 400, 140, 'compote',
   'Dried fruit compote', 'Apple, pear and prune', '{}'));
