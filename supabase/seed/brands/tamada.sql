-- A Georgian chain built on khachapuri and khinkali.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('tamada', 'Дядя Гоча', 'Uncle Gocha', '{georgian}', '11:00', '00:00', 900, 45, 55);

call seed.category('tamada', 'Хачапури', 'Khachapuri',
  ('Хачапури по-аджарски', 'Лодочка с сулугуни, желтком и сливочным маслом', 350, 590, 'khachapuri-adjarian',
   'Adjarian khachapuri', 'A bread boat of suluguni, egg yolk and butter', '{khachapuri-extras}'),
  ('Хачапури по-мегрельски', 'Сыр внутри и румяный сыр сверху', 430, 660, 'khachapuri-round',
   'Megrelian khachapuri', 'Cheese inside and golden cheese on top', '{khachapuri-extras}'),
  ('Хачапури со шпинатом', 'Имеретинский сыр, шпинат и тархун', 360, 620, 'khachapuri-spinach',
   'Spinach khachapuri', 'Imeretian cheese, spinach and tarragon', '{}'));

call seed.category('tamada', 'Хинкали', 'Khinkali',
  ('Хинкали с говядиной и свининой', 'Горячий бульон, кинза и чёрный перец внутри', 270, 390, 'khinkali',
   'Beef and pork khinkali', 'Hot broth, cilantro and black pepper inside', '{khinkali-portion}'),
  ('Хинкали с сыром', 'Тягучий сулугуни и сливки', 255, 390, 'khinkali-cheese',
   'Cheese khinkali', 'Stretchy suluguni and cream', '{khinkali-portion}'),
  ('Хинкали с бараниной', 'Рубленое мясо, чабер и острый перец', 270, 430, 'khinkali',
   'Lamb khinkali', 'Chopped lamb, summer savory and chilli', '{khinkali-portion}'),
  ('Жареные хинкали', 'Хрустят снаружи, внутри сочная говядина', 250, 420, 'khinkali-fried',
   'Fried khinkali', 'Crisp outside, juicy beef inside', '{khinkali-portion}'));

call seed.category('tamada', 'Закуски', 'Starters',
  ('Ассорти пхали', 'Шпинат, свёкла и фасоль с грецким орехом', 180, 460, 'pkhali',
   'Pkhali platter', 'Spinach, beetroot and bean pâtés with walnuts', '{}'),
  ('Рулетики из баклажанов', 'С ореховой пастой и зёрнами граната', 170, 480, 'eggplant-rolls',
   'Eggplant rolls', 'With walnut paste and pomegranate seeds', '{}'),
  ('Салат по-грузински', 'Томаты, огурцы, базилик и грецкий орех', 230, 440, 'salad-garden',
   'Georgian salad', 'Tomatoes, cucumbers, basil and walnuts', '{}'),
  ('Соленья от дяди Гочи', 'Гурийская капуста, огурцы, чеснок и джонджоли', 220, 370, 'pickles',
   'Georgian pickles', 'Gurian cabbage, cucumbers, garlic and jonjoli', '{}'));

call seed.category('tamada', 'Горячее', 'Mains',
  ('Харчо с говядиной', 'Густой суп с рисом, ткемали и хмели-сунели', 350, 470, 'kharcho',
   'Beef kharcho', 'Thick soup with rice, sour plum and spices', '{heat}'),
  ('Чихиртма', 'Куриный суп с яйцом, лимоном и кинзой', 350, 410, 'soup-chicken',
   'Chikhirtma', 'Chicken soup with egg, lemon and cilantro', '{}'),
  ('Чахохбили', 'Курица, тушённая в томатах с травами', 300, 570, 'chakhokhbili',
   'Chakhokhbili', 'Chicken stewed with tomatoes and herbs', '{}'),
  ('Лобио в горшочке', 'Красная фасоль с луком и горными травами', 280, 420, 'lobio',
   'Clay-pot lobio', 'Red beans with onion and mountain herbs', '{}'),
  ('Цыплёнок тапака', 'Жаренный под прессом, с чесночным соусом', 380, 790, 'chicken-roast',
   'Chicken tapaka', 'Pressed and pan-fried, with garlic sauce', '{}'),
  ('Мцвади из свинины', 'Шашлык на виноградной лозе с красным луком', 240, 690, 'shashlik-pork',
   'Pork mtsvadi', 'Skewers grilled over vine wood, with red onion', '{with-grill}'));

call seed.category('tamada', 'Десерты и напитки', 'Desserts and drinks',
  ('Пахлава с грецким орехом', 'Тонкие слои теста в горном мёде', 110, 320, 'baklava',
   'Walnut baklava', 'Fine layers of pastry in mountain honey', '{}'),
  ('Лимонад «Тархун»', 'Из свежего эстрагона с лимоном', 500, 250, 'lemonade-tarragon',
   'Tarragon lemonade', 'Made with fresh tarragon and lemon', '{bottle}'),
  ('Компот из кизила', 'Терпкий, рубиновый, в меру сладкий', 500, 220, 'compote',
   'Cornelian cherry compote', 'Tart, ruby red and not too sweet', '{}'));
