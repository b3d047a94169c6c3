-- An independent St. Petersburg fish restaurant.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('koryushkin', 'Невский улов', 'Neva Catch', '{russian, healthy}', '11:00', '23:00', 1200, 45, 60);

call seed.choose_one('fish-sauce', 'Соус', 'Sauce',
  ('lemon-butter', 'Лимонное масло', 'Lemon butter', 0),
  ('tartare', 'Соус тартар', 'Tartare sauce', 0),
  ('caviar-cream', 'Сливочный соус с икрой', 'Caviar cream', 140));

call seed.category('koryushkin', 'Рыба', 'Fish',
  ('Жареная корюшка', 'Та самая, в ржаной муке, с долькой лимона', 220, 790, 'fish-fried',
   'Fried smelt', 'The pride of the city, in rye flour with lemon', '{fish-sauce}'),
  ('Стейк из мурманского лосося', 'С гриля, розовый и сочный внутри', 290, 1290, 'salmon-steak',
   'Murmansk salmon steak', 'Grilled, still pink and juicy inside', '{side, fish-sauce}'),
  ('Щучьи котлеты', 'Воздушные, с пюре и малосольным огурцом', 320, 720, 'cutlet-mash',
   'Pike fishcakes', 'Light and airy, with mash and a quick pickle', '{}'),
  ('Ладожская ряпушка', 'Хрустящая мелкая рыбка, едят целиком', 200, 620, 'fish-fried',
   'Ladoga vendace', 'Crisp little lake fish, eaten whole', '{fish-sauce}'),
  ('Карельская форель на пару', 'С фенхелем и лимонной цедрой', 280, 1090, 'salmon-steak',
   'Steamed Karelian trout', 'With fennel and lemon zest', '{side}'));

call seed.category('koryushkin', 'Супы', 'Soups',
  ('Ладожская уха', 'Судак и сиг, сваренные с дымком', 380, 560, 'ukha',
   'Ladoga ukha', 'Zander and whitefish with a hint of wood smoke', '{with-soup}'),
  ('Рыбная солянка', 'Три вида рыбы, каперсы и оливки', 350, 620, 'solyanka',
   'Fish solyanka', 'Three kinds of fish, capers and olives', '{}'),
  ('Тыквенный суп с крабом', 'Бархатный, с мясом камчатского краба', 300, 740, 'soup-pumpkin',
   'Pumpkin soup with crab', 'Velvety, topped with king crab', '{}'));

call seed.category('koryushkin', 'Морепродукты', 'Seafood',
  ('Беломорские мидии', 'В сливках с чесноком и петрушкой', 400, 890, 'mussels',
   'White Sea mussels', 'In cream with garlic and parsley', '{}'),
  ('Креветки на гриле', 'Шесть крупных, с чесноком и тимьяном', 180, 940, 'shrimp-grilled',
   'Grilled shrimp', 'Six large ones with garlic and thyme', '{fish-sauce}'),
  ('Пельмени с треской и кальмаром', 'В чёрном тесте, с укропным маслом', 240, 640, 'pelmeni-black',
   'Cod and squid pelmeni', 'In black dough, with dill oil', '{dumpling-portion}'));

call seed.category('koryushkin', 'Закуски', 'Starters',
  ('Винегрет с балтийской килькой', 'Печёные овощи и килька пряного посола', 200, 390, 'salad-vinegret',
   'Vinegret with Baltic sprats', 'Roast vegetables and spice-cured sprats', '{}'),
  ('Шуба с копчёной скумбрией', 'Знакомый салат с ольховым дымком', 210, 460, 'salad-herring',
   'Mackerel under a fur coat', 'The layered beetroot salad, alder-smoked', '{}'),
  ('Ржаной тост с форелью', 'Свой посол, творожный сыр и редис', 160, 520, 'toast-salmon',
   'Rye toast with trout', 'House-cured, with cream cheese and radish', '{}'),
  ('Салат из ламинарии', 'Соловецкие водоросли, огурец и яблоко', 160, 340, 'salad-seaweed',
   'Kelp salad', 'Solovki seaweed, cucumber and apple', '{}'),
  ('Поморский рыбник', 'Закрытый пирог с палтусом и луком', 190, 480, 'pie-fish',
   'Pomor fish pie', 'Halibut and onion under a golden lid', '{}'),
  ('Молодой картофель с укропом', 'Со сливочным маслом и крупной солью', 200, 260, 'potatoes',
   'New potatoes with dill', 'With butter and coarse salt', '{}'));

call seed.category('koryushkin', 'Десерты и напитки', 'Desserts and drinks',
  ('Бланманже с северной ягодой', 'Миндальные сливки и брусничный соус', 140, 390, 'panna-cotta',
   'Blancmange with northern berries', 'Almond cream and lingonberry sauce', '{}'),
  ('Морс из черники', 'Из ягод с Карельского перешейка', 400, 220, 'mors',
   'Bilberry mors', 'From berries of the Karelian Isthmus', '{}'),
  ('Родниковая вода', 'Мягкая, без газа', 500, 140, 'water',
   'Spring water', 'Soft and still', '{}'));
