import { codesInInbox, codesInLog } from './mail';

const OLDEST_FIRST = [
  { email: 'a@kalach.test', code: '012345' },
  { email: '777777@kalach.test', code: '654321' },
];

test("codes are read from the emulator's log, whatever else it holds", () => {
  const log = OLDEST_FIRST.map(
    ({ email, code }) => `To: ${email}\nSubject: Your Magic Link\n\nYour login code is: ${code}\n`,
  ).join('Listening, pid 123456\n');
  expect(codesInLog(log)).toEqual(OLDEST_FIRST);
});

test('codes are read from Mailpit, which lists the newest first', () => {
  const messages = [
    { To: [{ Address: 'a@kalach.test' }], Snippet: 'Your password was changed.' },
    { To: [{ Address: '777777@kalach.test' }], Snippet: 'Enter this code in the app. 654321' },
    { To: [{ Address: 'a@kalach.test' }], Snippet: 'Enter this code in the app. 012345' },
  ];
  expect(codesInInbox({ messages })).toEqual(OLDEST_FIRST);
});
