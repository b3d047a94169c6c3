import * as fc from 'fast-check';

import { gazetteer } from './fixtures/gazetteer.ts';
import { leadingNumber } from './search/houses.ts';
import { suggest } from './suggest.ts';
import {
  MAX_ADDRESS_QUERY_LENGTH,
  suggestReplySchema,
  type SuggestRequest,
} from '../_shared/domain/suggestions.ts';
import type { CityZone } from '../_shared/domain/zone.ts';

const EAST_OF_ARBAT: CityZone = {
  city: 'moscow',
  polygon: [
    { lat: 55.7, lng: 37.6 },
    { lat: 55.8, lng: 37.6 },
    { lat: 55.75, lng: 37.7 },
  ],
};
const SEEDED = { seed: 20270107, numRuns: 500 };

const ask = (request: SuggestRequest) => suggest(request, gazetteer, async () => [EAST_OF_ARBAT]);

it('takes the verdict on a pin from the zones, not from the list', async () => {
  expect((await ask({ point: { lat: 55.758, lng: 37.61 } })).outsideZone).toBe(false);
  expect(await ask({ point: { lat: 55.75, lng: 37.59 } })).toEqual({
    suggestions: [],
    outsideZone: true,
  });
});

it('answers typed text while the database is down', async () => {
  const reply = await suggest({ query: 'Арбат 10' }, gazetteer, () =>
    Promise.reject(new Error('down')),
  );
  expect(reply.suggestions[0]?.street).toBe('улица Арбат');
});

it('gives a well-formed reply to any text', async () => {
  const fragment = fc.constantFrom(
    ...'Тверская ул Б. кв к с лит д 7 0 1e9 99999999999 1-я В.О. г Химки ndth constructor __proto__'.split(
      ' ',
    ),
    ...[
      ' ',
      ' ',
      ',',
      '.',
      '/',
      '-',
      '(',
      '\\',
      '$&',
      '\n',
      '\0',
      '\ud800',
      '\u0301',
      'ﷺ',
      '²',
      '٣',
      '🍞',
    ],
  );
  const text = fc.oneof(
    ...[fragment, 'binary' as const].map((unit) => fc.string({ unit })),
    fc.string({ unit: fragment, maxLength: MAX_ADDRESS_QUERY_LENGTH, size: 'max' }),
  );
  await fc.assert(
    fc.asyncProperty(text, async (query) => {
      const { suggestions, outsideZone } = suggestReplySchema.parse(await ask({ query }));
      expect(suggestions.length).toBeLessThanOrEqual(outsideZone ? 0 : 8);
    }),
    SEEDED,
  );
});

it('never swaps the house number for another', async () => {
  const street = fc.constantFrom(...gazetteer.streets);
  const details = fc.constantFrom('', 'а', ' к2', '/3', ' стр. 1', ' лит Б', ', кв 7');
  await fc.assert(
    fc.asyncProperty(
      street,
      fc.integer({ min: 1, max: 60 }),
      details,
      async ({ name, city }, number, more) => {
        const { suggestions } = await ask({ query: `${name}, ${number}${more}`, city });
        const numbers = suggestions.flatMap(({ house }) => (house ? leadingNumber(house) : []));
        expect(suggestions[0]?.street).toBe(name);
        expect(new Set(numbers)).toEqual(new Set([number]));
      },
    ),
    SEEDED,
  );
});
