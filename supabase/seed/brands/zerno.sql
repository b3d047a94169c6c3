-- A chain of coffee shops with their own roastery.

insert into seed.brands (slug, name, name_en, cuisines, open_from, open_to, min_order, eta_min, eta_max)
values ('zerno', 'Сова и зерно', 'Owl & Bean', '{coffee, bakery}', '07:00', '23:00', 400, 30, 40);

call seed.category('zerno', 'Кофе', 'Coffee',
  ('Капучино', 'Двойной эспрессо и шелковистое молоко', 300, 280, 'cappuccino',
   'Cappuccino', 'A double shot and silky milk', '{cup, milk, syrup}'),
  ('Латте', 'Мягкий, молочный, для долгого утра', 300, 290, 'latte',
   'Latte', 'Mild and milky, for a slow morning', '{cup, milk, syrup}'),
  ('Американо', 'Колумбия: какао и красное яблоко', 300, 210, 'americano',
   'Americano', 'Colombian beans: cocoa and red apple', '{cup}'),
  ('Флэт уайт', 'Больше кофе, меньше пены', 200, 290, 'cappuccino',
   'Flat white', 'More coffee, less foam', '{milk}'),
  ('Ванильный раф', 'Эспрессо, взбитый со сливками и сахаром', 300, 350, 'latte',
   'Vanilla raf', 'Espresso steamed with cream and vanilla sugar', '{cup}'),
  ('Двойной эспрессо', 'Плотный и сладкий, своей обжарки', 60, 190, 'espresso',
   'Double espresso', 'Full and sweet, from our own roastery', '{}'),
  ('Айс-латте', 'Холодное молоко, эспрессо и лёд', 350, 310, 'iced-coffee',
   'Iced latte', 'Cold milk, espresso and ice', '{milk, syrup}'));

call seed.category('zerno', 'Не кофе', 'Not coffee',
  ('Матча на кокосовом молоке', 'Яркая, сливочная, без сахара', 300, 360, 'matcha',
   'Coconut matcha', 'Vivid, creamy and unsweetened', '{}'),
  ('Пряное какао', 'С корицей и мускатным орехом', 300, 280, 'cocoa',
   'Spiced cocoa', 'With cinnamon and nutmeg', '{cup, milk}'),
  ('Чай с клюквой и апельсином', 'Согревающий, с мёдом и розмарином', 400, 280, 'tea-berry',
   'Cranberry and orange tea', 'Warming, with honey and rosemary', '{}'),
  ('Апельсиновый фреш', 'Четыре апельсина в одном стакане', 300, 340, 'juice-orange',
   'Freshly squeezed orange juice', 'Four oranges in one glass', '{}'));

call seed.category('zerno', 'Завтраки и сэндвичи', 'Breakfast and sandwiches',
  ('Клаб-сэндвич', 'Курица, бекон, яйцо и томаты в три этажа', 270, 470, 'sandwich-club',
   'Club sandwich', 'Three decks of chicken, bacon, egg and tomato', '{}'),
  ('Сырники с солёной карамелью', 'Из рикотты и творога, с ягодами', 200, 430, 'syrniki',
   'Syrniki with salted caramel', 'Ricotta and curd cakes with berries', '{}'),
  ('Багет с моцареллой', 'Томаты, песто и руккола', 220, 420, 'sandwich-baguette',
   'Mozzarella baguette', 'Tomatoes, pesto and rocket', '{}'),
  ('Рисовая каша с малиной', 'На сливках, с ванилью', 270, 310, 'porridge',
   'Rice porridge with raspberries', 'Made with cream and vanilla', '{}'),
  ('Тост с гуакамоле и яйцом', 'На поджаренной бриоши', 200, 480, 'toast-avocado',
   'Guacamole and egg toast', 'On toasted brioche', '{}'));

call seed.category('zerno', 'К кофе', 'With your coffee',
  ('Чизкейк «Нью-Йорк»', 'Плотный, сливочный, на песочной основе', 130, 370, 'cheesecake',
   'New York cheesecake', 'Dense and creamy, on a biscuit base', '{}'),
  ('Круассан с пралине', 'Шоколад и паста из жареного фундука', 105, 290, 'croissant-chocolate',
   'Praline croissant', 'Chocolate and roasted hazelnut paste', '{}'),
  ('Печенье «Совиный глаз»', 'Большое, с каплями тёмного шоколада', 80, 180, 'cookies',
   'Owl Eye cookie', 'A big one, with dark chocolate drops', '{}'),
  ('Булочка с кардамоном', 'Шведский узелок с жемчужным сахаром', 100, 230, 'cinnamon-bun',
   'Cardamom bun', 'A Swedish knot with pearl sugar', '{}'),
  ('Брауни с эспрессо', 'С грецким орехом и кофейной горчинкой', 90, 260, 'brownie',
   'Espresso brownie', 'With walnuts and a bitter coffee edge', '{}'));
