import { joinLine, splitApartment, splitLine } from './line';

test.each([
  ['Тверская улица, 7', 'Тверская улица', '7'],
  ['улица 1905 года 12к3', 'улица 1905 года', '12к3'],
  ['8-я линия В.О. 15/2', '8-я линия В.О.', '15/2'],
  [' Бубличный тупик 4 стр 1, ', 'Бубличный тупик', '4 стр 1'],
  ['улица 8 Марта', 'улица 8 Марта', ''],
])('"%s" is %s, house "%s"', (line, street, house) => {
  expect(splitLine(line)).toEqual({ street, house });
});

test('a house typed with a comma splits back whole', () => {
  const line = joinLine({ street: 'Арбат ', house: '10,  корпус 2' });
  expect(splitLine(line)).toEqual({ street: 'Арбат', house: '10 корпус 2' });
});

test.each([
  ['Бубличный тупик, д. 4, кв. 12', 'д. 4', '12'],
  ['Бубличный тупик 4 КВ12а', '4', '12а'],
  ['Bublichny tupik 4, apt 7', '4', '7'],
  ['Офицерский переулок 8', '8', undefined],
])('"%s" has house %s and apartment %s', (text, expectedHouse, expectedApartment) => {
  const { line, apartment } = splitApartment(text);
  expect([splitLine(line).house, apartment]).toEqual([expectedHouse, expectedApartment]);
});
