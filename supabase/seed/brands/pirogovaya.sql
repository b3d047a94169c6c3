-- An independent St. Petersburg pie shop.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('pirogovaya', 'Пироги у Аглаи', 'Aglaya''s Pies', '{bakery, russian}', '09:00', '21:00', 600, 45, 60);

call seed.choose_one('savoury-pie-size', 'Сколько отрезать', 'How much',
  ('quarter', 'Четверть, 250 г', 'A quarter, 250 g', 0),
  ('half', 'Половина, 500 г', 'A half, 500 g', 340),
  ('whole', 'Целый пирог, 1 кг', 'The whole pie, 1 kg', 980));

call seed.choose_one('sweet-pie-size', 'Сколько отрезать', 'How much',
  ('quarter', 'Четверть, 250 г', 'A quarter, 250 g', 0),
  ('half', 'Половина, 500 г', 'A half, 500 g', 290),
  ('whole', 'Целый пирог, 1 кг', 'The whole pie, 1 kg', 840));

call seed.category('pirogovaya', 'Сытные пироги', 'Savoury pies',
  ('Пирог с говядиной и луком', 'Сочная начинка под узорной корочкой', 250, 420, 'pie-meat',
   'Beef and onion pie', 'A juicy filling under a patterned crust', '{savoury-pie-size}'),
  ('Пирог с капустой и яйцом', 'На сливочном масле, по рецепту Аглаи', 250, 350, 'pie-cabbage',
   'Cabbage and egg pie', 'All butter, to the family recipe', '{savoury-pie-size}'),
  ('Пирог с горбушей и шпинатом', 'Крупные куски рыбы в сливках', 250, 460, 'pie-fish',
   'Pink salmon and spinach pie', 'Large flakes of fish in cream', '{savoury-pie-size}'),
  ('Курник', 'Курица, грибы и рис, переложенные блинами', 250, 410, 'pie-meat',
   'Kurnik', 'Chicken, mushrooms and rice layered with blini', '{savoury-pie-size}'),
  ('Открытый пирог с грибами', 'Лесные грибы в сметанной заливке', 200, 360, 'quiche',
   'Open mushroom pie', 'Forest mushrooms in a sour cream custard', '{}'));

call seed.category('pirogovaya', 'Сладкие пироги', 'Sweet pies',
  ('Пирог с вишней', 'Сочная ягода под румяной решёткой', 250, 380, 'pie-cherry',
   'Cherry pie', 'Juicy fruit under a golden lattice', '{sweet-pie-size}'),
  ('Пирог с яблоками и корицей', 'Кислая антоновка и тростниковый сахар', 250, 310, 'pie-apple',
   'Apple and cinnamon pie', 'Tart Antonovka apples and cane sugar', '{sweet-pie-size}'),
  ('Пирог с брусникой', 'Яркий, с лёгкой горчинкой', 250, 370, 'pie-cherry',
   'Lingonberry pie', 'Bright, with a slight bitter edge', '{sweet-pie-size}'),
  ('Маковый рулет', 'Мак, растёртый с мёдом и орехами', 200, 290, 'poppy-roll',
   'Poppy seed roll', 'Poppy seeds ground with honey and nuts', '{}'),
  ('Шарлотка', 'Воздушный бисквит, полный яблок', 180, 240, 'pie-apple',
   'Sharlotka', 'An airy sponge full of apples', '{}'));

call seed.category('pirogovaya', 'Пирожки и ватрушки', 'Small bakes',
  ('Ватрушка с творогом', 'Много начинки и тонкий бортик', 120, 140, 'vatrushka',
   'Vatrushka', 'Plenty of sweet curd and a thin rim', '{}'),
  ('Пирожки с картошкой', 'Три штуки с жареным луком', 210, 210, 'pirozhki',
   'Potato pirozhki', 'Three buns with fried onion', '{}'),
  ('Шаньга со сметаной', 'Северная ватрушка с картофельным пюре', 130, 130, 'vatrushka',
   'Shanga', 'A northern open bun with mash and sour cream', '{}'),
  ('Расстегаи с судаком', 'Три открытых пирожка, хороши с бульоном', 210, 390, 'pirozhki',
   'Zander rasstegai', 'Three open-topped fish buns, good with broth', '{}'),
  ('Сахарная плюшка', 'С хрустящей карамельной корочкой', 100, 110, 'cinnamon-bun',
   'Sugar bun', 'With a crackly caramel crust', '{}'),
  ('Сдобный калач', 'На молоке и масле, к чаю', 200, 140, 'kalach',
   'Sweet kalach', 'Made with milk and butter, for teatime', '{}'));

call seed.category('pirogovaya', 'К пирогам', 'With your pie',
  ('Куриный бульон с яйцом', 'Прозрачный, горячий, с укропом', 300, 210, 'soup-chicken',
   'Chicken broth with egg', 'Clear and hot, with dill', '{}'),
  ('Чай со смородиновым листом', 'Пахнет дачей в июле', 400, 160, 'tea-black',
   'Currant leaf tea', 'Smells of a dacha in July', '{}'),
  ('Клюквенный кисель', 'Густой и тёплый', 300, 150, 'mors',
   'Cranberry kissel', 'A thick, warm berry drink', '{}'),
  ('Яблочный компот', 'С черноплодной рябиной', 400, 140, 'compote',
   'Apple compote', 'With chokeberries', '{}'));
