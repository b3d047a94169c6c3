import { changeSchema } from './form';

test.each(['2000', '2 000', '2\u00a0000 ₽', '2,000', '2.000', '2000,00', '2000 руб.', '2000р'])(
  'change from "%s" is 2000',
  (typed) => expect(changeSchema.parse(typed)).toBe('2000'),
);

test.each(['20,5', '-2000', '2k', 'две тысячи', '99999999999'])(
  'change from "%s" is refused',
  (typed) => {
    expect(changeSchema.safeParse(typed).error.issues[0].message).toBe('bad_amount');
  },
);
