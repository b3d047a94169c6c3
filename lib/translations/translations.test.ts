import { translationsIn } from '.';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

const withBlanks = (key, text) => [key, ...(text.match(/{{\w+}}/g) ?? []).sort()].join(' ');

test('Russian has every English sentence, with the same blanks and all its plural forms', () => {
  const wanted = flatten(translationsIn('en')).flatMap(([key, text]) =>
    (key.endsWith('_other') ? ['_few', '_many'] : ['']).map((form) =>
      withBlanks(key.replace(/_other$/, form), text),
    ),
  );
  expect(
    flatten(translationsIn('ru'))
      .map(([key, text]) => withBlanks(key, text))
      .sort(),
  ).toEqual(wanted.sort());
});
