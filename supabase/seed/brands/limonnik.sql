-- A chain of Thai and Vietnamese kitchens.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('limonnik', 'Лотос и лайм', 'Lotus & Lime', '{asian}', '11:00', '22:30', 800, 40, 55);

call seed.choose_up_to(3, 'pho-extras', 'Добавить в фо', 'Add to your pho',
  ('meat', 'Больше мяса', 'Extra meat', 150),
  ('noodles', 'Больше лапши', 'Extra noodles', 60),
  ('sprouts', 'Ростки и зелень', 'Sprouts and herbs', 50));

call seed.category('limonnik', 'Супы', 'Soups',
  ('Том-ям с креветками', 'Лемонграсс, галангал, кокосовое молоко и рис', 450, 720, 'tom-yum',
   'Shrimp tom yum', 'Lemongrass, galangal, coconut milk and rice', '{heat}'),
  ('Фо-бо', 'Говядина, рисовая лапша и бульон с корицей', 600, 560, 'pho',
   'Pho bo', 'Beef, rice noodles and a cinnamon-scented broth', '{pho-extras}'),
  ('Том-ям с курицей', 'Кисло-острый, с вёшенками и листьями лайма', 450, 590, 'tom-yum',
   'Chicken tom yum', 'Hot and sour, with mushrooms and lime leaves', '{heat}'),
  ('Фо-га', 'Лёгкий куриный бульон, лапша и имбирь', 600, 490, 'pho',
   'Pho ga', 'Light chicken broth, noodles and ginger', '{pho-extras}'),
  ('Лакса', 'Кокосовый карри-суп с лапшой и яйцом', 500, 680, 'ramen-spicy',
   'Laksa', 'Coconut curry soup with noodles and egg', '{}'));

call seed.category('limonnik', 'Горячее', 'Mains',
  ('Пад-тай с креветками', 'Рисовая лапша, тамаринд, арахис и лайм', 330, 660, 'pad-thai',
   'Shrimp pad thai', 'Rice noodles, tamarind, peanuts and lime', '{heat}'),
  ('Зелёный карри с курицей', 'Кокосовое молоко, баклажан и тайский базилик', 400, 620, 'curry-green',
   'Green chicken curry', 'Coconut milk, eggplant and Thai basil', '{heat}'),
  ('Жареный рис с ананасом', 'С кешью, курицей и жёлтым карри', 330, 510, 'rice-fried',
   'Pineapple fried rice', 'With cashews, chicken and yellow curry', '{}'),
  ('Бун-бо-нам-бо', 'Тёплая лапша с говядиной, мятой и арахисом', 380, 570, 'wok-beef',
   'Bun bo nam bo', 'Warm noodles with beef, mint and peanuts', '{}'),
  ('Жасминовый рис', 'Сварен с листом пандана', 180, 130, 'rice-plain',
   'Jasmine rice', 'Steamed with a pandan leaf', '{}'));

call seed.category('limonnik', 'Закуски', 'Starters',
  ('Немы со свининой', 'Три хрустящих рулета в рисовой бумаге', 170, 380, 'spring-rolls',
   'Pork nem', 'Three crisp rolls in rice paper', '{}'),
  ('Бань-ми', 'Багет со свининой, паштетом и дайконом', 260, 430, 'sandwich-baguette',
   'Banh mi', 'A baguette of pork, pâté and pickled daikon', '{}'),
  ('Сатай из курицы', 'Шпажки с густым арахисовым соусом', 180, 420, 'shashlik-chicken',
   'Chicken satay', 'Skewers with a thick peanut sauce', '{}'),
  ('Сом-там', 'Салат из зелёной папайи с чили и лаймом', 190, 470, 'salad-coleslaw',
   'Som tam', 'Green papaya salad with chilli and lime', '{heat}'),
  ('Креветки с лемонграссом', 'С огня, с солью, перцем и лаймом', 160, 690, 'shrimp-grilled',
   'Lemongrass shrimp', 'Flame-grilled, with salt, pepper and lime', '{}'));

call seed.category('limonnik', 'Напитки и десерты', 'Drinks and desserts',
  ('Кофе по-вьетнамски', 'Крепкая робуста, сгущёнка и лёд', 250, 270, 'iced-coffee',
   'Vietnamese coffee', 'Strong robusta, condensed milk and ice', '{}'),
  ('Манговый шейк', 'Спелое манго, взбитое со льдом', 400, 360, 'smoothie-mango',
   'Mango shake', 'Ripe mango blended with ice', '{}'),
  ('Тайский молочный чай', 'Пряный, холодный, с шариками тапиоки', 450, 340, 'bubble-tea',
   'Thai milk tea', 'Spiced and iced, with tapioca pearls', '{}'),
  ('Чай с лотосом', 'Зелёный, с тонким сладким ароматом', 400, 200, 'tea-green',
   'Lotus tea', 'Green tea with a delicate, sweet scent', '{}'),
  ('Кокосовое мороженое', 'На кокосовых сливках, с жареной стружкой', 110, 280, 'ice-cream-vanilla',
   'Coconut ice cream', 'Coconut cream and toasted flakes', '{}'));
