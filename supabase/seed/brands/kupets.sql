-- An independent Moscow restaurant of old merchant cooking.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('kupets', 'Купец Лаптев', 'Merchant Laptev', '{russian}', '12:00', '23:00', 1500, 50, 65);

call seed.category('kupets', 'Закуски', 'Starters',
  ('Оливье с раковыми шейками', 'По старому рецепту: перепёлка и каперсы', 210, 790, 'salad-olivier',
   'Olivier salad with crayfish', 'The old recipe, with quail and capers', '{}'),
  ('Шуба с копчёным лососем', 'Печёная свёкла и ложка красной икры', 220, 690, 'salad-herring',
   'Smoked salmon under a fur coat', 'Roast beetroot and a spoonful of red caviar', '{}'),
  ('Разносолы из погреба', 'Грузди, мочёные яблоки, огурцы и капуста', 300, 590, 'pickles',
   'Cellar pickles', 'Milk caps, brined apples, cucumbers, cabbage', '{}'),
  ('Опарные блины с икрой кеты', 'Пышные, дрожжевые, с густой сметаной', 200, 1190, 'blini-caviar',
   'Yeast blini with keta caviar', 'Thick and airy, with rich sour cream', '{}'));

call seed.category('kupets', 'Супы', 'Soups',
  ('Царская уха', 'Стерлядь, судак и сёмга в тройном бульоне', 380, 890, 'ukha',
   'Imperial ukha', 'Sterlet, zander and salmon in a triple broth', '{}'),
  ('Борщ с уткой и вишней', 'Томится шесть часов, подаётся с салом', 380, 720, 'borscht',
   'Duck and cherry borscht', 'Simmered for six hours, served with salo', '{with-soup}'),
  ('Щи с белыми грибами', 'Кислая капуста и говяжья щека', 380, 680, 'shchi',
   'Shchi with porcini', 'Soured cabbage and beef cheek', '{with-soup}'),
  ('Солянка купеческая', 'Язык, буженина, каперсы и лимон', 380, 760, 'solyanka',
   'Merchant solyanka', 'Tongue, roast pork, capers and lemon', '{}'));

call seed.category('kupets', 'Горячее', 'Mains',
  ('Бефстроганов', 'Говяжья вырезка и белые грибы в сметане', 340, 1150, 'stroganoff',
   'Beef Stroganoff', 'Tenderloin and porcini in sour cream', '{side}'),
  ('Пожарская котлета', 'Рубленый цыплёнок в хрустящих сухариках', 320, 890, 'cutlet-mash',
   'Pozharsky cutlet', 'Buttery chopped chicken in crisp croutons', '{side}'),
  ('Утка с антоновкой', 'Медовая корочка и печёные яблоки', 360, 1290, 'chicken-roast',
   'Duck with Antonovka apples', 'Honeyed skin and tart baked apples', '{side}'),
  ('Телячьи щёчки в чугунке', 'Тают во рту, с кореньями и черносливом', 330, 1190, 'pot-roast',
   'Pot-braised veal cheeks', 'Meltingly soft, with root vegetables and prunes', '{}'),
  ('Голубцы с кроликом', 'В савойской капусте, со сливочным соусом', 290, 860, 'golubtsy',
   'Rabbit cabbage rolls', 'In Savoy leaves, with a cream sauce', '{}'),
  ('Картофель с лисичками', 'Жаренный на топлёном масле с луком', 280, 640, 'potatoes',
   'Potatoes with chanterelles', 'Fried with onion in clarified butter', '{}'));

call seed.category('kupets', 'Выпечка и сладкое', 'Pastry and sweets',
  ('Московский калач', 'С ручкой, как положено, и вологодским маслом', 160, 260, 'kalach',
   'Moscow kalach', 'With its proper handle and Vologda butter', '{}'),
  ('Кулебяка с осетриной', 'Рыба, рис и яйцо, переложенные блинами', 220, 840, 'pie-fish',
   'Sturgeon coulibiac', 'Fish, rice and egg layered with thin pancakes', '{}'),
  ('Гурьевская каша', 'Сливочные пенки, орехи и цукаты', 230, 490, 'porridge',
   'Guryev porridge', 'Semolina, baked cream, nuts and candied fruit', '{sweet-toppings}'),
  ('Медовик купеческий', 'Двенадцать коржей и сметанный крем', 150, 520, 'cake-honey',
   'Twelve-layer honey cake', 'Soaked overnight in sour cream', '{}'));

call seed.category('kupets', 'Напитки', 'Drinks',
  ('Квас на бородинском хлебе', 'Тёмный, с кориандром и мёдом', 500, 290, 'kvass',
   'Borodinsky bread kvass', 'Dark, with coriander and honey', '{bottle}'),
  ('Чай с чабрецом', 'Крепкий, как из самовара', 300, 260, 'tea-black',
   'Black tea with thyme', 'Strong, as if from the samovar', '{}'));
