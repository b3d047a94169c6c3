-- A chain of patisseries.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('sakharnaya', 'Сахарная пудра', 'Icing Sugar', '{sweets}', '09:00', '22:00', 700, 40, 55);

call seed.choose_up_to(3, 'celebration', 'К празднику', 'For a celebration',
  ('candle', 'Свечка', 'Candle', 30),
  ('card', 'Открытка', 'Greeting card', 90),
  ('gift-box', 'Коробка с лентой', 'Gift box with ribbon', 120));

call seed.choose_one('macaron-box', 'Коробка', 'Box',
  ('4-pieces', '4 штуки', '4 pieces', 0),
  ('8-pieces', '8 штук', '8 pieces', 480),
  ('12-pieces', '12 штук', '12 pieces', 920));

call seed.category('sakharnaya', 'Торты по кусочку', 'Cake by the slice',
  ('Ягодный торт', 'Ванильный бисквит, сливки и свежая малина', 150, 460, 'cake-berry',
   'Berry cake', 'Vanilla sponge, cream and fresh raspberries', '{celebration}'),
  ('Медовик', 'Тонкие медовые коржи и сметанный крем', 140, 370, 'cake-honey',
   'Honey cake', 'Thin honey layers and sour cream frosting', '{celebration}'),
  ('Наполеон', 'Хрупкие слои и заварной крем с ванилью', 140, 390, 'cake-napoleon',
   'Napoleon cake', 'Brittle pastry layers and vanilla custard', '{celebration}'),
  ('Трюфельный торт', 'Горький шоколад в трёх текстурах', 140, 450, 'cake-chocolate',
   'Chocolate truffle cake', 'Dark chocolate in three textures', '{celebration}'),
  ('Морковный торт', 'Пряный, с пеканом и сливочным сыром', 150, 390, 'cake-carrot',
   'Carrot cake', 'Spiced, with pecans and cream cheese', '{}'),
  ('Баскский чизкейк', 'Жжёная корочка и текучая середина', 150, 440, 'cheesecake',
   'Basque cheesecake', 'A burnt top and a molten middle', '{}'));

call seed.category('sakharnaya', 'Пирожные', 'Pastries',
  ('Ванильный эклер', 'Заварной крем и шоколадная глазурь', 75, 250, 'eclair',
   'Vanilla éclair', 'Custard filling and chocolate icing', '{}'),
  ('Фисташковый эклер', 'Крем из жареной фисташки и пралине', 80, 310, 'eclair-pistachio',
   'Pistachio éclair', 'Roasted pistachio cream and praline', '{}'),
  ('Макарон ассорти', 'Малина, фисташка, лимон и лаванда', 80, 520, 'macarons',
   'Assorted macarons', 'Raspberry, pistachio, lemon and lavender', '{macaron-box, celebration}'),
  ('Капкейк с клубникой', 'Ягодная серединка и шапка из крема', 95, 280, 'cupcake',
   'Strawberry cupcake', 'A jammy centre and a swirl of frosting', '{}'),
  ('Эклер с солёной карамелью', 'Тягучая карамель и молочный шоколад', 80, 280, 'eclair',
   'Salted caramel éclair', 'Soft caramel and milk chocolate', '{}'),
  ('Брауни с вишней', 'Тёмный шоколад и кислая ягода', 100, 290, 'brownie',
   'Cherry brownie', 'Dark chocolate and sour fruit', '{}'));

call seed.category('sakharnaya', 'Десерты и печенье', 'Desserts and biscuits',
  ('Панна-котта с клубникой', 'С бобами тонка и ягодным желе', 140, 360, 'panna-cotta',
   'Strawberry panna cotta', 'With tonka bean and berry jelly', '{}'),
  ('Тирамису с фундуком', 'Кофейный бисквит и ореховое пралине', 150, 430, 'tiramisu',
   'Hazelnut tiramisu', 'Coffee-soaked sponge and nut praline', '{}'),
  ('Сабле с шоколадом', 'Рассыпчатое печенье с морской солью', 120, 320, 'cookies',
   'Chocolate sablés', 'Crumbly butter biscuits with sea salt', '{}'),
  ('Моти с черникой', 'Рисовое тесто и ягодный крем-чиз', 105, 360, 'mochi',
   'Bilberry mochi', 'Rice dough and berry cream cheese', '{}'));

call seed.category('sakharnaya', 'Напитки', 'Drinks',
  ('Горячий шоколад', 'Густой, из растопленных плиток', 200, 330, 'cocoa',
   'Hot chocolate', 'Thick, made from melted bars', '{}'),
  ('Чай с ягодами и розой', 'Каркадэ, клубника и лепестки', 300, 250, 'tea-berry',
   'Berry and rose tea', 'Hibiscus, strawberries and petals', '{cup}'),
  ('Лавандовый латте', 'Нежный, с цветочным сахаром', 300, 320, 'latte',
   'Lavender latte', 'Gentle, with floral sugar', '{cup, milk}'),
  ('Молочный улун', 'Мягкий чай со сливочным ароматом', 400, 220, 'tea-green',
   'Milk oolong', 'A smooth tea with a creamy scent', '{}'));
