import { searchByPoint } from './by-point.ts';
import { gazetteer } from '../fixtures/gazetteer.ts';

const at = (lat: number, lng: number) => searchByPoint(gazetteer, { lat, lng });

it('puts the nearest surveyed house first, then five streets by distance', () => {
  const [house, ...streets] = at(55.7622, 37.6102);

  expect(house).toMatchObject({ street: 'Тверская улица', house: '17', lat: 55.762, exact: true });
  expect(streets.map((found) => [found.street, found.house])).toEqual([
    ['Тверская улица', null],
    ['улица Большая Дмитровка', null],
    ['Тверской бульвар', null],
    ['2-я Тверская-Ямская улица', null],
    ['1-я Тверская-Ямская улица', null],
  ]);
});

it('fills in a house at 70 m but not at 80 m', () => {
  expect(at(55.85063, 37.44)[0]?.house).toBe('1');
  expect(at(55.85072, 37.44)[0]?.house).toBeNull();
});

it('never fills in an approximate anchor', () => {
  expect(at(55.64, 37.53)).toMatchObject([{ street: 'Профсоюзная улица', house: null }]);
});

it('measures to the line between anchors that are both far away', () => {
  expect(at(55.665, 37.531)).toMatchObject([
    { street: 'Профсоюзная улица', lat: 55.665, lng: 37.53 },
  ]);
});

it('offers nothing where every street is far', () => {
  expect(at(55.6, 37.75)).toEqual([]);
});
