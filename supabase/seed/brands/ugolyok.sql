-- A chain of charcoal grills and smokehouses.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('ugolyok', 'Чёрный бык', 'Black Bull', '{burgers}', '12:00', '02:00', 1000, 45, 60);

call seed.choose_one('doneness', 'Прожарка', 'Doneness',
  ('medium', 'Средняя прожарка', 'Medium', 0),
  ('medium-well', 'Почти полная прожарка', 'Medium well', 0),
  ('well-done', 'Полная прожарка', 'Well done', 0));

call seed.category('ugolyok', 'Бургеры', 'Burgers',
  ('Бургер «Чёрный бык»', 'Чёрная булка, мраморная говядина, вишнёвый соус', 340, 750, 'burger-black',
   'Black Bull burger', 'Black bun, marbled beef, cherry sauce', '{doneness, burger-extras}'),
  ('Бургер «Коптильня»', 'Брискет, бекон и луковый джем', 360, 820, 'burger-bacon',
   'Smokehouse burger', 'Brisket, bacon and onion jam', '{burger-extras}'),
  ('Бургер «Тяжеловес»', 'Две котлеты с углей и копчёный чеддер', 480, 990, 'burger-double',
   'Heavyweight burger', 'Two chargrilled patties and smoked cheddar', '{doneness, burger-extras}'),
  ('Бургер с горгонзолой', 'Голубой сыр, печёная груша и руккола', 320, 790, 'burger-cheese',
   'Gorgonzola burger', 'Blue cheese, roast pear and rocket', '{doneness}'),
  ('Бургер «Коррида»', 'Чоризо, хабанеро и сальса: по-настоящему остро', 330, 760, 'burger-spicy',
   'Corrida burger', 'Chorizo, habanero and salsa: properly hot', '{}'));

call seed.category('ugolyok', 'Гриль и коптильня', 'Grill and smoker',
  ('Свиные рёбра барбекю', 'Шесть часов в дыму, мясо сходит с кости', 450, 1090, 'ribs',
   'Barbecue pork ribs', 'Six hours in the smoke, falling off the bone', '{}'),
  ('Стейк рибай', 'Зерновой откорм, 21 день выдержки', 300, 2690, 'steak',
   'Ribeye steak', 'Grain-fed and aged for 21 days', '{doneness}'),
  ('Копчёные крылья', 'В глазури из мёда и горчицы', 320, 590, 'wings-glazed',
   'Smoked wings', 'In a honey and mustard glaze', '{}'),
  ('Стейк мачете', 'Яркий мясной вкус и соус чимичурри', 250, 1490, 'steak',
   'Skirt steak', 'Deep beefy flavour and chimichurri', '{doneness}'),
  ('Цыплёнок с углей', 'Половинка с паприкой и жжёным лимоном', 380, 820, 'chicken-roast',
   'Charcoal chicken', 'Half a bird with paprika and burnt lemon', '{}'),
  ('Говяжье ребро', 'В перечной корочке, копчённое на дубе', 380, 1590, 'ribs',
   'Beef short rib', 'Pepper-crusted and smoked over oak', '{}'));

call seed.category('ugolyok', 'Гарниры', 'Sides',
  ('Луковые кольца в солодовом кляре', 'Крупные, с копчёной солью', 170, 320, 'onion-rings',
   'Malt-battered onion rings', 'Thick-cut, with smoked salt', '{dip}'),
  ('Фри с пармезаном и трюфелем', 'Дважды обжаренный, с тёртым сыром', 170, 390, 'fries-cheese',
   'Truffle and parmesan fries', 'Twice-fried and heaped with cheese', '{}'),
  ('Овощи с углей', 'Перец, цукини, баклажан и кукуруза', 220, 440, 'vegetables-grilled',
   'Chargrilled vegetables', 'Pepper, courgette, eggplant and corn', '{}'),
  ('Дольки с розмарином', 'Картофель в кожуре, запечённый с чесноком', 200, 280, 'potato-wedges',
   'Rosemary wedges', 'Skin-on potatoes roasted with garlic', '{}'),
  ('Слоу с зелёным яблоком', 'Хрустящая капуста и зернистая горчица', 160, 250, 'salad-coleslaw',
   'Green apple slaw', 'Crunchy cabbage and wholegrain mustard', '{}'));

call seed.category('ugolyok', 'Десерты и напитки', 'Desserts and drinks',
  ('Брауни с копчёной солью', 'Плотный, влажный, из горького шоколада', 110, 360, 'brownie',
   'Smoked salt brownie', 'Dense and fudgy, made with dark chocolate', '{}'),
  ('Вишнёвая кола', 'На собственном сиропе с пряностями', 400, 250, 'cola',
   'Cherry cola', 'Made with our own spiced syrup', '{}'),
  ('Шейк с арахисовой пастой', 'Пломбир, арахис и карамель', 350, 390, 'milkshake-vanilla',
   'Peanut butter shake', 'Ice cream, peanuts and caramel', '{}'),
  ('Лимонад из жжёного лимона', 'Цитрусы с гриля и тростниковый сахар', 400, 270, 'lemonade',
   'Burnt lemon lemonade', 'Grilled citrus and cane sugar', '{}'));
