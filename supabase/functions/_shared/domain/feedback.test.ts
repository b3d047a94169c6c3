import { feedbackRequestSchema } from './feedback.ts';

test.each([
  ['five letters', 'abcde', 'too_short'],
  ['five emoji', '🍕'.repeat(5), 'too_short'],
  ['nine letters and padding', ' \n123456789\u00a0', 'too_short'],
  ['ten emoji', '🍕'.repeat(10), undefined],
  ['2,000 emoji', '🍕'.repeat(2000), undefined],
  ['2,001 letters', 'я'.repeat(2001), 'too_long'],
  ['a NUL', 'long enough\0.', 'bad_characters'],
  ['half an emoji', 'long enough \ud83c', 'bad_characters'],
])('%s', (_what, text, problem) => {
  expect(feedbackRequestSchema.safeParse({ text }).error?.issues[0]?.message).toBe(problem);
});
