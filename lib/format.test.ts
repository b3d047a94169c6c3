import { arrivalOf } from './arrival';
import { formatDistance, formatMoment, formatRubles } from './format';
import { i18n, t } from './i18n';
import { placeName } from './placeName';

const spaced = (text) => text.replace(/\s/g, ' ');
const NOW = Date.parse('2027-01-07T00:30:00+03:00');

describe.each([
  [
    'en',
    [
      '−12,500 ₽',
      '0.1 km',
      'Today, 00:05',
      'Yesterday, 23:55',
      '2 January, 12:00',
      'Nevsky prospekt, 28',
    ],
  ],
  [
    'ru',
    [
      '−12 500 ₽',
      '0,1 км',
      'Сегодня, 00:05',
      'Вчера, 23:55',
      '2 января, 12:00',
      'Невский проспект, 28',
    ],
  ],
])('in %s', (language, expected) => {
  test("sums, distances, places and days by Moscow's clock read naturally", async () => {
    await i18n.changeLanguage(language);
    const moments = ['2027-01-06T21:05:00Z', '2027-01-06T20:55:00Z', '2027-01-02T09:00:00Z'];
    expect(
      [
        formatRubles(-12500),
        formatDistance(20),
        ...moments.map((at) => formatMoment(at, NOW)),
        placeName('Невский проспект, 28'),
      ].map(spaced),
    ).toEqual(expected);
  });
});

test('Russian counts take their three forms', async () => {
  await i18n.changeLanguage('ru');
  expect([21, 372, 11].map((count) => spaced(t('points.count', { count })))).toEqual([
    '21 балл',
    '372 балла',
    '11 баллов',
  ]);
});

test('an order is a minute away until its time, and then late', async () => {
  await i18n.changeLanguage('en');
  const etaAt = new Date(NOW).toISOString();
  expect(spaced(arrivalOf(etaAt, NOW - 1000).wait)).toBe('About 1 min');
  expect(arrivalOf(etaAt, NOW).headline).toBe('Running late');
});
