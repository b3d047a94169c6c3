import { houseLabel, parseHouse } from './house-number.ts';

it.each([
  ['д. 7', '7'],
  ['7ак1с2', '7А к1 с2'],
  ['5 / 7, строение 2а', '5/7 с2А'],
  ['71 корп. 4г-д', '71 к4Г-Д'],
  ['7, корпус Г', '7 кГ'],
  ['11а литер А', '11А литА'],
  ['7 лит. АБ', '7 литАБ'],
  ['7 литер', '7'],
  ['владение 3', 'вл3'],
  ['корпус 706', 'к706'],
  ['4Zh k2 bldg 3 litV', '4Ж к2 с3 литВ'],
  ['32 км', '32'],
  ['10,2-я', '10'],
  ['б/н', null],
  ['123456', null],
])('reads %s as %s', (text, label) => {
  const house = parseHouse(text);
  expect(house && houseLabel(house)).toBe(label);
});
