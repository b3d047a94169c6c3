import { groupBy } from '../group.ts';
import { soundOf } from './spelling.ts';

/**
 * What a word does in an address. A `qualifier` or `ordinal` tells sister streets apart (Малая,
 * 2-я), people leave out a `title` (Маршала) or `side` (В.О.), and a `filler` says nothing.
 */
export type WordKind = 'name' | 'type' | 'qualifier' | 'ordinal' | 'title' | 'side' | 'filler';

const adjective = (stem: string): string =>
  ['ый', 'ой', 'ая', 'яя', 'ое', 'ее', 'ого', 'ую'].map((ending) => stem + ending).join(' ');

const ORDINALS = [
  `${adjective('перв')} first`,
  `${adjective('втор')} second`,
  'третий третья третье третьего third',
  `${adjective('четверт')} fourth`,
  `${adjective('пят')} fifth`,
  ...`шест седьм восьм девят десят одиннадцат двенадцат тринадцат четырнадцат пятнадцат
    шестнадцат семнадцат восемнадцат девятнадцат двадцат`
    .split(/\s+/)
    .map(adjective),
];

// Each string holds the spellings of one meaning. They are looked up by sound, so the Russian
// ones stand for their Latin forms too. A spelling with several meanings is of its first kind.
const MEANINGS: Record<Exclude<WordKind, 'name'>, string[]> = {
  qualifier: [
    `${adjective('больш')} б бол больш big great grand`,
    `${adjective('мал')} м мал small little`,
    `${adjective('средн')} ср сред средн middle`,
    `${adjective('нов')} н нов new`,
    `${adjective('стар')} стар old`,
    `${adjective('верхн')} верх верхн upper`,
    `${adjective('нижн')} н ниж нижн lower`,
  ],
  type: [
    'улица улице улицу ул street str st',
    'проспект проспекте просп пр пр-т пр-кт п-т prospect avenue ave av',
    'переулок переулке пер п-к пер-к lane ln',
    'проезд проезде пр пр-д пр-зд passage drive',
    'бульвар бульваре бульв бул б б-р boulevard blvd blv',
    'шоссе ш highway hwy h/w',
    'набережная набережной наб embankment emb quay',
    'площадь площади пл square sq',
    'линия линии лин line',
    'аллея ал alley',
    'тупик туп',
    'дорога дор road rd',
    'просек просека',
    'микрорайон мкр мкрн мкр-н м-н',
    'квартал кв-л',
    'километр км',
    'метро м metro subway',
    'район р-н р-он district',
  ],
  ordinal: ORDINALS.map((spellings, index) => `${index + 1} ${spellings}`),
  title: [
    'академика акад ак academician',
    'маршала марш marshal',
    'генерала ген general',
    'адмирала адм admiral',
    'профессора проф',
    'реки река речки р river',
    'канала канал кан canal',
    ...`авиаконструктора архитектора братьев героя капитана композитора космонавта летчика
      партизана скульптора солдата художника`.split(/\s+/),
  ],
  side: ['васильевского во', 'петроградской пс'],
  filler: `город гор г city поселок пос п пгт поселение деревня дер территория тер округ имени им
    дом д house корпус корп кор строение литера литер лит квартира кв станция острова стороны
    россия рф российская федерация russia russian federation цао сао свао вао ювао юао юзао зао
    сзао вн муниципальный административный федерального значения на в у и около рядом the of
    near station`.split(/\s+/),
};

export type Sense = { kind: WordKind; meaning: string };

const SENSES = groupBy(
  Object.entries(MEANINGS).flatMap(([kind, meanings]) =>
    meanings.map((meaning): Sense => ({ kind: kind as WordKind, meaning })),
  ),
  ({ meaning }) => [...new Set(meaning.split(' ').map(soundOf))],
);

/** Everything that a common word or abbreviation may mean; nothing for a proper name. */
export const sensesOf = (sound: string): readonly Sense[] => SENSES.get(sound) ?? [];
