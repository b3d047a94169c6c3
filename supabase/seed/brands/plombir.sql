-- A chain of doughnut and ice cream parlours.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('plombir', 'Пышка и пломбир', 'Pyshka & Plombir', '{sweets, coffee}', '09:00', '21:00', 400, 30, 45);

call seed.choose_one('pyshki-bag', 'Пакет', 'Bag',
  ('5-pieces', '5 штук', '5 pieces', 0),
  ('10-pieces', '10 штук', '10 pieces', 170));

call seed.choose_one('scoops', 'Порция', 'Portion',
  ('2-scoops', '2 шарика', '2 scoops', 0),
  ('3-scoops', '3 шарика', '3 scoops', 110));

call seed.choose_up_to(2, 'sprinkles', 'Посыпка', 'Sprinkles',
  ('chocolate', 'Тёртый шоколад', 'Grated chocolate', 40),
  ('nuts', 'Жареные орехи', 'Toasted nuts', 50),
  ('wafer', 'Вафельная крошка', 'Wafer crumbs', 30));

call seed.category('plombir', 'Пышки и пончики', 'Doughnuts',
  ('Ленинградские пышки', 'Горячие, в облаке сахарной пудры', 200, 190, 'pyshki',
   'Leningrad pyshki', 'Hot ring doughnuts in a cloud of icing sugar', '{pyshki-bag, sweet-toppings}'),
  ('Пончик с малиной', 'Розовая глазурь и джем внутри', 80, 160, 'donut',
   'Raspberry doughnut', 'Pink icing and jam inside', '{}'),
  ('Творожные пышки', 'Нежные, с лимонной цедрой', 220, 240, 'pyshki',
   'Curd cheese pyshki', 'Tender, with lemon zest', '{pyshki-bag}'),
  ('Пончик с варёной сгущёнкой', 'Тяжёлый от начинки', 90, 170, 'donut',
   'Caramel milk doughnut', 'Heavy with boiled condensed milk', '{}'));

call seed.category('plombir', 'Мороженое', 'Ice cream',
  ('Сливочный пломбир', 'Сливки, желтки и ваниль: тот самый вкус', 140, 250, 'ice-cream-vanilla',
   'Classic plombir', 'Cream, egg yolks and vanilla, as it always was', '{scoops, sprinkles}'),
  ('Земляничный пломбир', 'С целыми лесными ягодами', 140, 290, 'ice-cream-berry',
   'Wild strawberry plombir', 'With whole forest berries', '{scoops, sprinkles}'),
  ('Шоколадный пломбир', 'С какао и осколками шоколада', 140, 270, 'ice-cream-chocolate',
   'Chocolate plombir', 'With cocoa and shards of chocolate', '{scoops, sprinkles}'),
  ('Мороженое крем-брюле', 'Топлёное молоко и жжёный сахар', 140, 260, 'ice-cream-vanilla',
   'Crème brûlée ice cream', 'Baked milk and burnt sugar', '{}'),
  ('Сорбет из смородины', 'Яркий и кислый, без молока', 130, 260, 'ice-cream-berry',
   'Blackcurrant sorbet', 'Bright, sharp and dairy-free', '{}'));

call seed.category('plombir', 'Вафли и сладости', 'Waffles and treats',
  ('Вафля с пломбиром и ягодами', 'Горячая вафля и холодный шарик', 220, 390, 'waffle',
   'Waffle with ice cream and berries', 'A hot waffle and a cold scoop', '{}'),
  ('Заварное пирожное', 'С масляным кремом и помадкой', 70, 160, 'eclair',
   'Choux finger', 'With buttercream and fondant', '{}'),
  ('Овсяное печенье с изюмом', 'Три мягких, с корицей', 120, 170, 'cookies',
   'Oat and raisin cookies', 'Three soft ones, with cinnamon', '{}'),
  ('Вафля с бананом и карамелью', 'Со взбитыми сливками', 230, 370, 'waffle',
   'Banana caramel waffle', 'With whipped cream', '{}'),
  ('Кекс с кремовой розой', 'Ванильный, как из школьного буфета', 90, 170, 'cupcake',
   'Buttercream rose cupcake', 'Vanilla sponge, just like at school', '{}'));

call seed.category('plombir', 'Напитки', 'Drinks',
  ('Кофе из бачка', 'Сладкий, со сгущёнкой: так пьют с пышками', 300, 130, 'latte',
   'Canteen coffee', 'Sweet with condensed milk, made for pyshki', '{cup}'),
  ('Молочный коктейль', 'Пломбир, молоко и высокая пена', 300, 240, 'milkshake-vanilla',
   'Soda fountain milkshake', 'Plombir, milk and a tall head of foam', '{}'),
  ('Кофе гляссе', 'Холодный, с шариком пломбира', 250, 260, 'iced-coffee',
   'Coffee glacé', 'Chilled, with a scoop of plombir', '{}'),
  ('Вишнёвый коктейль', 'Мороженое, взбитое с вишнёвым соком', 300, 260, 'milkshake-berry',
   'Cherry milkshake', 'Ice cream whipped with cherry juice', '{}'),
  ('Какао с зефиром', 'Зефир тает прямо в чашке', 300, 220, 'cocoa',
   'Cocoa with marshmallows', 'They melt right into the cup', '{}'),
  ('Газировка с тархуном', 'Зелёная, как из уличного автомата', 300, 120, 'lemonade-tarragon',
   'Tarragon soda', 'Bright green, as from an old street machine', '{}'));
