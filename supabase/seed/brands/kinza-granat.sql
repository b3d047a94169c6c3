-- A Georgian chain built around the grill.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('kinza-granat', 'Кинза и гранат', 'Cilantro & Pomegranate', '{georgian}', '12:00', '01:00', 1000, 50, 60);

call seed.category('kinza-granat', 'Мангал', 'From the grill',
  ('Шашлык из свиной шеи', 'В гранатовом маринаде, с луком и кинзой', 250, 720, 'shashlik-pork',
   'Pork neck shashlik', 'Pomegranate marinade, onion and cilantro', '{with-grill}'),
  ('Шашлык из курицы в мацони', 'Нежное бедро с чесноком и шафраном', 250, 610, 'shashlik-chicken',
   'Matsoni chicken shashlik', 'Tender thigh in yoghurt, garlic and saffron', '{with-grill}'),
  ('Кебаб из телятины', 'Рубленое мясо с барбарисом в тонком лаваше', 220, 690, 'lyulya',
   'Veal kebab', 'Chopped meat with barberries in thin lavash', '{with-grill}'),
  ('Рёбрышки ягнёнка', 'С углей, в зелёной аджике', 280, 1190, 'ribs',
   'Lamb ribs', 'Chargrilled in green adjika', '{with-grill}'),
  ('Форель с наршарабом', 'Стейк на углях с гранатовым соусом', 220, 980, 'salmon-steak',
   'Trout with narsharab', 'A chargrilled steak with pomegranate sauce', '{}'),
  ('Аджапсандал на мангале', 'Баклажаны, перец и томаты с дымком', 250, 490, 'vegetables-grilled',
   'Grilled ajapsandali', 'Smoky eggplant, peppers and tomatoes', '{}'));

call seed.category('kinza-granat', 'Закуски', 'Starters',
  ('Бадриджани с гранатом', 'Баклажаны с мягким сыром, мятой и орехами', 170, 510, 'eggplant-rolls',
   'Badrijani with pomegranate', 'Eggplant with soft cheese, mint and walnuts', '{}'),
  ('Пхали из шпината', 'С грецким орехом и уцхо-сунели', 150, 390, 'pkhali',
   'Spinach pkhali', 'With walnuts and blue fenugreek', '{}'),
  ('Томаты с кахетинским маслом', 'Красный лук, кинза и сванская соль', 220, 480, 'salad-tomato',
   'Tomatoes in Kakhetian oil', 'Red onion, cilantro and Svan salt', '{}'));

call seed.category('kinza-granat', 'Супы и горячее', 'Soups and mains',
  ('Харчо с бараниной и орехами', 'По-мегрельски густой и пряный', 350, 560, 'kharcho',
   'Lamb and walnut kharcho', 'Thick and spicy, the Megrelian way', '{heat}'),
  ('Долма с мацони', 'Телятина и рис в виноградных листьях', 230, 590, 'dolma',
   'Dolma with matsoni', 'Veal and rice in vine leaves, garlic yoghurt', '{}'),
  ('Чашушули', 'Острая телятина, тушённая с томатами', 300, 720, 'chakhokhbili',
   'Chashushuli', 'Spicy veal stewed with tomatoes', '{heat}'),
  ('Чанахи', 'Баранина с баклажанами в глиняном горшке', 350, 760, 'pot-roast',
   'Chanakhi', 'Lamb and eggplant in a clay pot', '{}'),
  ('Хинкали по-горски', 'Рубленая телятина, тмин и никакой зелени', 270, 420, 'khinkali',
   'Highland khinkali', 'Chopped veal and caraway, with no herbs', '{khinkali-portion}'),
  ('Лобио по-рачински', 'Фасоль с копчёным окороком', 290, 480, 'lobio',
   'Racha lobio', 'Red beans with smoked ham', '{}'));

call seed.category('kinza-granat', 'Выпечка', 'From the oven',
  ('Хачапури по-имеретински', 'Тонкое тесто и молодой сыр', 400, 590, 'khachapuri-round',
   'Imeretian khachapuri', 'Thin dough and young cheese', '{}'),
  ('Лодочка с копчёным сулугуни', 'Аджарский хачапури с дымным сыром', 350, 650, 'khachapuri-adjarian',
   'Smoked suluguni boat', 'Adjarian khachapuri with a smoky cheese', '{}'),
  ('Кубдари', 'Сванская лепёшка с пряным рубленым мясом', 380, 690, 'flatbread',
   'Kubdari', 'Svan flatbread filled with spiced chopped meat', '{}'));

call seed.category('kinza-granat', 'Напитки', 'Drinks',
  ('Гранатовый сок', 'Свежевыжатый, терпкий', 250, 420, 'mors',
   'Pomegranate juice', 'Freshly pressed and tart', '{}'),
  ('Грушевый лимонад', 'Сладкий и шипучий, как в Тбилиси', 500, 240, 'lemonade',
   'Pear lemonade', 'Sweet and fizzy, as in Tbilisi', '{}'),
  ('Горная минеральная вода', 'Солоноватая, с природным газом', 500, 210, 'water',
   'Mountain mineral water', 'Slightly salty and naturally sparkling', '{}'));
