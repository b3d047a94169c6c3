-- A chain of pancake houses that open for breakfast.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('maslyany-blin', 'Блин да мёд', 'Blini & Honey', '{russian, sweets}', '07:30', '22:00', 500, 35, 50);

call seed.choose_one('batter', 'Тесто', 'Batter',
  ('wheat', 'Пшеничное тесто', 'Wheat batter', 0),
  ('buckwheat', 'Гречневое тесто', 'Buckwheat batter', 30),
  ('spelt', 'Тесто из полбы', 'Spelt batter', 40));

call seed.category('maslyany-blin', 'Сытные блины', 'Savoury blini',
  ('Блины с красной икрой', 'Камчатская икра и холодное сливочное масло', 170, 690, 'blini-caviar',
   'Blini with red caviar', 'Kamchatka salmon roe and cold butter', '{batter}'),
  ('Блин с ветчиной и сыром', 'Горячий конверт с тянущимся сыром', 210, 330, 'blini-stuffed',
   'Ham and cheese blini', 'A hot parcel of ham and melting cheese', '{batter}'),
  ('Блины с сёмгой', 'Слабосолёная рыба, творожный сыр и укроп', 200, 540, 'blini-salmon',
   'Blini with cured salmon', 'Lightly salted fish, cream cheese and dill', '{batter}'),
  ('Блин с курицей и грибами', 'Сливочный жюльен в румяном блине', 230, 360, 'blini-stuffed',
   'Chicken and mushroom blini', 'A creamy filling in a golden pancake', '{}'));

call seed.category('maslyany-blin', 'Сладкие блины', 'Sweet blini',
  ('Блины с гречишным мёдом', 'Тёмный алтайский мёд и кедровые орешки', 190, 310, 'blini-honey',
   'Blini with buckwheat honey', 'Dark Altai honey and pine nuts', '{batter}'),
  ('Блины с лесными ягодами', 'Черника, малина и взбитые сливки', 220, 370, 'blini-berry',
   'Blini with wild berries', 'Bilberries, raspberries and whipped cream', '{}'),
  ('Блины с шоколадом и бананом', 'Тёплый шоколад и дроблёный фундук', 230, 350, 'blini-chocolate',
   'Chocolate and banana blini', 'Warm chocolate and crushed hazelnuts', '{}'),
  ('Блинчики с творогом', 'Ванильный творог с изюмом, две штуки', 210, 290, 'blini-stuffed',
   'Curd cheese blini', 'Two pancakes with vanilla curd and raisins', '{sweet-toppings}'),
  ('Масленичная стопка', 'Десять блинов с маслом на всю семью', 550, 590, 'blini-honey',
   'Maslenitsa stack', 'Ten buttered pancakes for the whole family', '{sweet-toppings}'));

call seed.category('maslyany-blin', 'Завтраки', 'Breakfast',
  ('Сырники со сметаной', 'Три пышных сырника из фермерского творога', 210, 380, 'syrniki',
   'Syrniki with sour cream', 'Three fluffy cakes of farm curd cheese', '{}'),
  ('Пшённая каша с тыквой', 'На топлёном молоке, с кусочком масла', 280, 240, 'porridge',
   'Millet porridge with pumpkin', 'Made with baked milk and a knob of butter', '{}'),
  ('Драники', 'Хрустящие картофельные оладьи со сметаной', 230, 320, 'draniki',
   'Draniki', 'Crisp potato pancakes with sour cream', '{}'),
  ('Омлет по-деревенски', 'Три яйца, томаты и зелёный лук', 220, 290, 'omelette',
   'Country omelette', 'Three eggs, tomatoes and spring onion', '{}'));

call seed.category('maslyany-blin', 'Супы и салаты', 'Soups and salads',
  ('Куриная лапша', 'Золотистый бульон и домашняя лапша', 320, 290, 'soup-chicken',
   'Chicken noodle soup', 'Golden broth and home-made noodles', '{}'),
  ('Грибная похлёбка', 'Лесные грибы, перловка и картофель', 320, 320, 'soup-mushroom',
   'Mushroom and barley soup', 'Forest mushrooms, pearl barley and potato', '{with-soup}'),
  ('Салат «Дачный»', 'Огурцы, редис и зелень со сметаной', 180, 250, 'salad-garden',
   'Dacha salad', 'Cucumber, radish and herbs with sour cream', '{}'));

call seed.category('maslyany-blin', 'Напитки', 'Drinks',
  ('Сбитень', 'Горячий мёд с корицей, гвоздикой и имбирём', 300, 210, 'tea-black',
   'Sbiten', 'Hot honey drink with cinnamon, clove and ginger', '{}'),
  ('Морс из чёрной смородины', 'Густой ягодный вкус и совсем немного сахара', 400, 170, 'mors',
   'Blackcurrant mors', 'Deep berry flavour and very little sugar', '{}'),
  ('Иван-чай с малиной', 'Мягкий травяной чай без кофеина', 300, 180, 'tea-berry',
   'Fireweed tea with raspberry', 'A mellow herbal tea with no caffeine', '{cup}'),
  ('Какао как в детстве', 'Сварено на цельном молоке', 300, 200, 'cocoa',
   'Old-fashioned cocoa', 'Simmered with whole milk', '{}'));
