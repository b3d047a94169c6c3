import { phoneSchema } from './phone.ts';

test.each([
  '8 (900) 123-45-67',
  '+7 900 123 45 67',
  '79001234567',
  '9001234567',
  '8\u00a0900\u00a0123‑45–67',
  '\u202a+7 900 123-45-67\u202c',
  '\u2066+7 900 123−45−67\u2069',
])('%j is +79001234567', (typed) => {
  expect(phoneSchema.parse(typed)).toBe('+79001234567');
});

test.each([
  ['812 123-45-67', '+78121234567'],
  ['8 812 123-45-67', '+78121234567'],
  ['+44 20 7946 0000', '+442079460000'],
  ['  ', ''],
])('%j is %j', (typed, phone) => {
  expect(phoneSchema.parse(typed)).toBe(phone);
});

test.each([
  '123',
  '+7 900 123 45 6',
  '8 900 123 45 6',
  '8 900 123 45 678',
  '+8 900 123 45 67',
  'call me',
])('%j is refused', (typed) => {
  expect(phoneSchema.safeParse(typed).error?.issues[0]?.message).toBe('bad_phone');
});
