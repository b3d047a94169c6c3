-- A chain of bowl and smoothie bars.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('gryadka', 'Зелёная миска', 'Green Bowl', '{healthy}', '08:00', '22:00', 700, 35, 50);

call seed.choose_one('bowl-base', 'Основа', 'Base',
  ('rice', 'Белый рис', 'White rice', 0),
  ('brown-rice', 'Бурый рис', 'Brown rice', 0),
  ('leaves', 'Листья салата', 'Salad leaves', 0),
  ('quinoa', 'Киноа', 'Quinoa', 60));

call seed.choose_up_to(3, 'bowl-extras', 'Добавки', 'Extras',
  ('avocado', 'Авокадо', 'Avocado', 110),
  ('egg', 'Яйцо пашот', 'Poached egg', 60),
  ('edamame', 'Бобы эдамаме', 'Edamame beans', 70),
  ('seeds', 'Тыквенные семечки', 'Pumpkin seeds', 40));

call seed.category('gryadka', 'Поке и боулы', 'Poke and bowls',
  ('Поке с лососем', 'Авокадо, эдамаме, огурец и соус понзу', 340, 720, 'poke-salmon',
   'Salmon poke', 'Avocado, edamame, cucumber and ponzu', '{bowl-base, bowl-extras}'),
  ('Поке с тунцом', 'Манго, чука, редис и кунжутная заправка', 340, 690, 'poke-tuna',
   'Tuna poke', 'Mango, seaweed, radish and sesame dressing', '{bowl-base, bowl-extras}'),
  ('Боул с курицей гриль', 'Брокколи, кукуруза и йогуртовый соус', 360, 560, 'bowl-chicken',
   'Grilled chicken bowl', 'Broccoli, sweetcorn and yoghurt dressing', '{bowl-base, bowl-extras}'),
  ('Боул с киноа и бататом', 'Пряный нут, шпинат и тахини', 340, 520, 'bowl-quinoa',
   'Quinoa and sweet potato bowl', 'Spiced chickpeas, spinach and tahini', '{bowl-extras}'));

call seed.category('gryadka', 'Завтраки весь день', 'All-day breakfast',
  ('Тост с авокадо', 'Зерновой хлеб, лайм и хлопья чили', 180, 450, 'toast-avocado',
   'Avocado toast', 'Seeded bread, lime and chilli flakes', '{bowl-extras}'),
  ('Гранола с йогуртом', 'Печём сами, с мёдом, орехами и ягодами', 230, 360, 'granola',
   'Granola with yoghurt', 'Baked here, with honey, nuts and berries', '{}'),
  ('Тост с лососем и рикоттой', 'Огурец, каперсы и укроп', 190, 560, 'toast-salmon',
   'Salmon and ricotta toast', 'Cucumber, capers and dill', '{}'),
  ('Овсянка на кокосовом молоке', 'С голубикой и семенами чиа', 280, 330, 'porridge',
   'Coconut milk porridge', 'Oats with blueberries and chia seeds', '{}'),
  ('Омлет со шпинатом', 'С фетой и томатами черри', 220, 380, 'omelette',
   'Spinach omelette', 'With feta and cherry tomatoes', '{}'));

call seed.category('gryadka', 'Супы', 'Soups',
  ('Крем-суп из брокколи', 'Без сливок, с лепестками миндаля', 300, 370, 'soup-broccoli',
   'Broccoli soup', 'Smooth without cream, with flaked almonds', '{}'),
  ('Тыквенный суп с имбирём', 'На кокосовом молоке, с семечками', 300, 360, 'soup-pumpkin',
   'Pumpkin and ginger soup', 'With coconut milk and toasted seeds', '{}'),
  ('Томатный суп с чечевицей', 'Согревающий, с зирой и лимоном', 300, 340, 'soup-tomato',
   'Tomato and lentil soup', 'Warming, with cumin and lemon', '{}'));

call seed.category('gryadka', 'Салаты и закуски', 'Salads and snacks',
  ('Большой зелёный салат', 'Авокадо, огурец, шпинат и лимонная заправка', 240, 490, 'salad-garden',
   'Big green salad', 'Avocado, cucumber, spinach, lemon dressing', '{bowl-extras}'),
  ('Хумус с овощами', 'С палочками моркови и сельдерея', 220, 350, 'hummus',
   'Hummus with crudités', 'With carrot and celery sticks', '{}'),
  ('Шпинатный ролл с индейкой', 'Печёный перец, салат и мягкий сыр', 240, 430, 'wrap-green',
   'Turkey spinach wrap', 'Roast pepper, lettuce and soft cheese', '{}'),
  ('Печёный фалафель', 'Из духовки, с мятным йогуртом', 190, 360, 'falafel',
   'Baked falafel', 'From the oven, with mint yoghurt', '{}'));

call seed.category('gryadka', 'Смузи и соки', 'Smoothies and juices',
  ('Зелёный смузи', 'Шпинат, киви, яблоко и мята', 300, 340, 'smoothie-green',
   'Green smoothie', 'Spinach, kiwi, apple and mint', '{cup}'),
  ('Смузи манго-маракуйя', 'Только фрукты, без сахара', 300, 380, 'smoothie-mango',
   'Mango and passion fruit smoothie', 'Just fruit, with no added sugar', '{}'),
  ('Морковно-апельсиновый фреш', 'Выжимаем перед отправкой', 300, 320, 'juice-orange',
   'Carrot and orange juice', 'Pressed just before it leaves', '{}'),
  ('Ягодный протеиновый шейк', 'Малина, банан и греческий йогурт', 350, 390, 'milkshake-berry',
   'Berry protein shake', 'Raspberries, banana and Greek yoghurt', '{}'));
