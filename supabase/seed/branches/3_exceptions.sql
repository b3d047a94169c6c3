-- Where a branch differs from the rest of its brand.

-- Round the clock.
update seed.branches set open_from = '00:00', open_to = '00:00'
where (brand, branch) in (
  ('pechka', 'Большая Дмитровка'),
  ('bulka-kotleta', 'Лубянка'),
  ('zerno', 'Трубная'),
  ('wok-drakon', 'Маяковская'),
  ('ryba-luna', 'Белорусская'),
  ('pechka', 'Большая Конюшенная улица'),
  ('ryba-luna', 'Гостиный двор'),
  ('bulka-kotleta', 'Сенная площадь'),
  ('zerno', 'Литейный проспект'),
  ('kazan-ochag', 'Площадь Восстания'));

-- Evenings only.
update seed.branches set open_from = '18:00', open_to = '02:00'
where (brand, branch) in (('ugolyok', 'Баррикадная'), ('ugolyok', 'Спортивная'));

-- Paused: listed as temporarily closed, whatever the hour.
update seed.branches set is_open = false
where (brand, branch) in (('plombir', 'Киевская'), ('tandyr-dvor', 'Обводный канал'));

-- Sold-out dishes and options, by English name.
update seed.branches set sold_out = gone.names::text[]
from (values
  ('pechka', 'Большая Дмитровка', '{Okroshka with kvass}'),
  ('tokyo-lane', 'Пушкинская', '{Eel nigiri, Sweetcorn}'),
  ('bulka-kotleta', 'Лубянка', '{Chickpea burger, Fried egg}'),
  ('tamada', 'Арбатская', '{Chicken tapaka}'),
  ('zerno', 'Трубная', '{Cardamom bun, Coconut milk}'),
  ('nonna-rosa', 'Патриаршие пруды', '{Burrata with tomatoes}'),
  ('kazan-ochag', 'Китай-город', '{Pumpkin samsa, Kazy sausage}'),
  ('zakvaska', 'Смоленская', '{Almond croissant}'),
  ('krug', 'Новослободская', '{Shrimp pizza, Cheese-stuffed crust}'),
  ('pechka', 'Большая Конюшенная улица', '{Meat pie}'),
  ('tokyo-lane', 'Василеостровская', '{Strawberry mochi}'),
  ('bulka-kotleta', 'Сенная площадь', '{Onion rings, Blue cheese dip}'),
  ('tamada', 'Улица Рубинштейна', '{Lamb khinkali, Adjika}'),
  ('ryba-luna', 'Гостиный двор', '{Baked scallop roll}'),
  ('koryushkin', 'Набережная Фонтанки', '{Ladoga vendace}'),
  ('zerno', 'Литейный проспект', '{Praline croissant, Oat milk}'),
  ('zakvaska', 'Горьковская', '{Cranberry rye bread}')
) as gone (brand, branch, names)
where (branches.brand, branches.branch) = (gone.brand, gone.branch);
