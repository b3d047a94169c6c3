import { normalise, soundOf } from './spelling.ts';

it.each([
  ['Невский', ['Nevsky', 'Nevskiy', 'Nevskij', 'Newski']],
  ['Хорошёвское', ['Khoroshyovskoye', 'Horoshevskoe', 'Khoroshëvskoe']],
  ['Цветной', ['Tsvetnoy', 'Cvetnoj', 'Tzvetnoi']],
  ['Рубинштейна', ['Rubinshteyna', 'Rubinsteina']],
  ['Чайковского', ['Chaykovskogo', 'Tchaikovskogo']],
  ['Ильинка', ["Il'inka", 'Ilyinka']],
  ['Просвещения', ['Prosveshcheniya', 'Prosveschenia']],
  ['Алексеевская', ['Alexeyevskaya', 'Alekseevskaja']],
])('gives %s and its Latin spellings one sound', (word, spellings) => {
  expect(new Set(spellings.map(normalise).map(soundOf))).toEqual(
    new Set([soundOf(normalise(word))]),
  );
});
