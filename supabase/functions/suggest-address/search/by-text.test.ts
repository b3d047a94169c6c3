import { translate, WIKIPEDIA } from 'iuliia';

import { searchByText } from './by-text.ts';
import { housesOf } from './houses.ts';
import type { City } from '../../_shared/domain/geo.ts';
import { gazetteer } from '../fixtures/gazetteer.ts';

const search = (text: string, city: City = 'moscow') => searchByText(gazetteer, text, city);
const lines = (text: string, city?: City) =>
  search(text, city).suggestions.map(({ street, house }) =>
    house ? `${street}, ${house}` : street,
  );

describe.each(
  Object.entries({
    'Тверская улица, 7': [
      'тверская 7',
      'УЛ.ТВЕРСКАЯ,Д.7',
      '7 Тверская',
      'Тверская7',
      'Тверская, дом № 7',
      'тверск 7',
      'Тверкая 7',
      'Тврeская 7',
      'верская 7',
      'Tверская\u00a07',
      'Тверска\u0301я\u200b 7',
      '125009, Россия, г. Москва,\nул. Тверская, д. 7',
      'Тверской район, Тверская 7',
      'Тверская 7, подъезд 2, 5 этаж, вход со двора',
      'ТЦ Галерея, Тверская 7',
      'Тверская 7, +7 (900) 123-45-67',
      'Тверская 7 корп',
      'Тверская 7, гостиница, корпус 2',
      'Тверская 7, кв',
      'Tverskaya st 7',
      '7 Tverskaja Street, Moscow',
      'ndthcrfz 7',
      'ek/ Ndthcrfz? 7',
      'ek. Ndthcrfz, 7',
      'Емукылфнф 7',
    ],
    'Тверская улица, 12 с2': [
      'Тверская 12с2',
      'Тверская 12, строение 2',
      'Tverskaya str 12, str. 2',
    ],
    'Тверская улица, 17А': ['Тверская 17а', 'Тверская 17 А', 'Тверская 17-а', '17a Tverskaya'],
    'Тверской бульвар, 7': ['Тверской б-р 7', 'бул. Тверской 7', 'Tverskoy blvd 7'],
    'улица Арбат, 10': ['Арбат 10', 'Старый Арбат 10', 'fh,fn 10'],
    'улица Новый Арбат, 10': ['Н. Арбат 10', 'New Arbat 10', 'Novyj Arbat 10'],
    'улица Большая Дмитровка, 5/6 с3': [
      'Б. Дмитровка 5/6 стр 3',
      'Дмитровка Б. 5',
      '5 B. Dmitrovka',
    ],
    '1-я Тверская-Ямская улица, 2': [
      '1 Тверская Ямская 2',
      'Первая Тверская-Ямская 2',
      'Тверская-Ямская 1-ая, 2',
      '1st Tverskaya-Yamskaya 2',
    ],
    '2-я Тверская-Ямская улица, 1': ['2я тверская-ямская 1', '2 Тверская-Ямская д 1'],
    'улица 1905 года, 7': ['1905 года 7', 'ул. 1905 г., 7', '7 1905-goda street'],
    'проспект Маршала Жукова, 30 к2': [
      'Жукова 30к2',
      'пр-т М. Жукова 30, корпус 2',
      'Zhukova ave 30-2',
    ],
    'Щёлковское шоссе, 4': ['щелковское ш. 4', 'Schelkovskoe hwy 4', 'Shchyolkovskoye 4'],
    'Новорязанская улица, 8': ['Ново-Рязанская 8', 'Наварязанская 8'],
    'улица Миклухо-Маклая, 6': ['Миклухо Маклая 6', 'миклухомаклая 6'],
    'улица Академика Королёва, 12': ['Королева 12', 'ак. Королев 12'],
    'Зеленоград, к706': [
      'Зеленоград 706',
      'Зеленоград, 7 мкр, корп. 706',
      'Москва, г. Зеленоград, корпус 706',
    ],
    'Невский проспект, 28 литА': [
      'Nevsky prospect 28',
      'СПб, Невский пр., 28 литер А',
      'невский 28а',
      '28 Nevskiy av., St. Petersburg',
    ],
    'Невский проспект, 28 литБ': ['Невский 28 лит. Б', 'Невский 28, литера «Б»'],
    'Невский проспект, 30': ['Невский 30 литера А'],
    'Невский проспект, 22-24': ['Невский 22–24', 'Невский 22/24'],
    'Колпино, Тверская улица, 7': ['г. Колпино, Тверская ул., 7', 'Тверская 7 Колпино'],
    'набережная Обводного канала, 9': ['Обводный канал 9'],
    'Казанская улица, 1': ['Ленинград, Казанская 1', 'Казанская улица 1', 'Kazanskaya 1'],
    '7-я линия В.О., 20': [
      '7 линия 20',
      'В.О., 7-я лин., 20',
      'Седьмая линия Васильевского острова 20',
    ],
    'Большой проспект П.С., 50': ['Большой пр ПС 50', 'Большой проспект Петроградской стороны 50'],
    'набережная реки Фонтанки, 20': [
      'Фонтанка 20',
      'наб. р. Фонтанки 20',
      'Fontanka embankment 20',
    ],
  }),
)('%s', (address, spellings) => {
  it.each(spellings)('is first for %j', (text) => {
    expect(lines(text)[0]).toBe(address);
  });
});

it('finds every house by the English text that the app shows for it', () => {
  for (const street of gazetteer.streets) {
    for (const line of housesOf(street).map(({ label }) => `${street.name}, ${label}`)) {
      expect(lines(translate(line, WIKIPEDIA), street.city)[0]).toBe(line);
    }
  }
});

it.each([
  ['Химкинский бульвар', 'Химкинский бульвар'],
  ['Kazanskaya ulitsa', 'Казанская улица'],
  ['набережная реки Фонтанки', 'набережная реки Фонтанки'],
  ['Shchyolkovskoye shosse', 'Щёлковское шоссе'],
])('keeps offering %s as it is typed', (text, street) => {
  for (let length = 3; length <= text.length; length += 1) {
    expect(lines(text.slice(0, length))).toContain(street);
  }
});

describe('the house', () => {
  it('is exact where the list has surveyed it', () => {
    expect(search('Арбат 20').suggestions[0]).toEqual({
      kind: 'house',
      city: 'moscow',
      street: 'улица Арбат',
      house: '20',
      district: null,
      lat: 55.751,
      lng: 37.59,
      exact: true,
    });
  });

  it.each([
    ['Тверская 11', '11', 55.7585],
    ['Тверская 99', '99', 55.763],
    ['Тверская 7б корпус 3', '7Б к3', 55.758],
    ['Профсоюзная 27', '27', 55.65],
    ['Профсоюзная 102', '102', 55.68],
  ])('is approximate, and as typed, for %s', (text, house, lat) => {
    expect(search(text).suggestions[0]).toMatchObject({ house, lat, exact: false });
  });

  it('comes before the other buildings of its number', () => {
    const houses = search('Жукова 30 к5').suggestions.map(({ house }) => house);
    expect(houses).toEqual(['30 к5', '30 к1', '30 к2']);
  });

  it('does not pull the address to a similar street that has it', () => {
    expect(lines('Арбат 11')[0]).toBe('улица Арбат, 11');
    expect(lines('Тверская 9')[0]).toBe('Тверская улица, 9');
  });
});

describe('streets of one name', () => {
  const cities = (text: string, city: City) =>
    search(text, city).suggestions.map((found) => found.city);
  const districts = (text: string) => search(text).suggestions.map(({ district }) => district);

  it('start with the chosen city, or the one that the text names', () => {
    expect(cities('Тверская улица 7', 'moscow')).toEqual(['moscow', 'spb', 'spb']);
    expect(cities('Тверская улица 7', 'spb')).toEqual(['spb', 'spb', 'moscow']);
    expect(cities('Питер, Тверская улица 7', 'moscow')).toEqual(['spb', 'spb', 'moscow']);
  });

  it('show their district, and are chosen by it', () => {
    expect(districts('Лесная 5')).toEqual(['Тверской', 'Троицк']);
    expect(districts('Троицк, Лесная 5')).toEqual(['Троицк']);
  });
});

it.each([
  ['твер', 'street', 'Тверская улица'],
  ['м. Тверская', 'metro', 'Тверская'],
  ['Sokol metro station', 'metro', 'Сокол'],
  ['ст. м. Сокол', 'metro', 'Сокол'],
  ['хамовн', 'district', 'Хамовники'],
  ['г. Пушкин, Садовая ул., 3', 'district', 'Пушкин'],
])('takes %s for the %s %s', (text, kind, street) => {
  expect(search(text).suggestions[0]).toMatchObject({ kind, street, house: null, exact: false });
});

it.each([
  ['Тверская 7, кв. 15', '15'],
  ['Тверская 7кв15а', '15А'],
  ['Apt 3, 7 Tverskaya st', '3'],
])('hands back the flat in %s', (text, apartment) => {
  expect(search(text).apartment).toBe(apartment);
  expect(lines(text)[0]).toBe('Тверская улица, 7');
});

it.each([
  'Kazan, Baumana 1',
  'Казань',
  'Химки, Ленинградская 1',
  'Химки Ленинградское шоссе 1',
  'Ленинградское шоссе 1, Химки',
  'Королёв, Лесная 5',
  'Пушкино, Лесная 5',
  'Нижний Новгород, Лесная 5',
  'г. Кимры, Лесная 5',
  'Урюпинск, Лесная 5',
  'Лесная 5, Урюпинск',
  'Тульская обл., Лесная 5',
  '[bvrb? ktcyfz 5',
])('says that %s is outside the zone', (text) => {
  expect(search(text)).toEqual({ suggestions: [], outsideZone: true });
});

it.each([
  '',
  '?!',
  'Абракадабра 5',
  'Малая Дмитровка 9',
  '3-я Тверская-Ямская 7',
  '3 Тверская-Ямская 7',
  'проспект Маршала Блюхера 30',
  'Ленинградская улица 1',
  'Лесная площадь 8',
  'Железнодорожный проезд 5',
  'Кронштадт, Тверская 7',
  'деревня Грибки, Ленинградское шоссе 1',
  'п. Ерино 1',
  'г. Моск',
])('offers no other street for %j', (text) => {
  expect(search(text)).toEqual({ suggestions: [], outsideZone: false });
});
