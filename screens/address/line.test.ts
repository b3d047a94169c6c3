import { joinLine, splitLine } from './line';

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
