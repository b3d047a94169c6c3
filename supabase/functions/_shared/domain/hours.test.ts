import { execFileSync } from 'node:child_process';

import { openingAt, takesOrders } from './hours.ts';

const hours = (openFrom: string, openTo: string, isOpen = true) => ({ openFrom, openTo, isOpen });
const moscow = (time: string) => Date.parse(`2027-03-10T${time}+03:00`);

const OVERNIGHT = hours('18:00:00', '02:00:00');
const OPEN = { state: 'open', closesAt: '02:00' };
const CLOSED = { state: 'closed', opensAt: '18:00' };

test.each([
  ['17:59:59', CLOSED],
  ['18:00:00', OPEN],
  ['00:00:00', OPEN],
  ['01:59:59', OPEN],
  ['02:00:00', CLOSED],
])('18:00–02:00 at %s', (time, opening) => {
  expect(openingAt(OVERNIGHT, moscow(time))).toEqual(opening);
});

test.each([
  ['09:59', false],
  ['10:00', true],
  ['21:59', true],
  ['22:00', false],
])('10:00–22:00 at %s takes orders: %s', (time, open) => {
  expect(takesOrders(openingAt(hours('10:00', '22:00'), moscow(time)))).toBe(open);
});

test.each([
  ['00:00', '00:00'],
  ['09:00', '09:00'],
  ['00:00', '24:00'],
])('%s–%s is round the clock, also at 23:59:30', (from, to) => {
  expect(openingAt(hours(from, to), moscow('23:59:30'))).toEqual({ state: 'always' });
});

test('a paused venue takes no orders, whatever its hours', () => {
  const opening = openingAt(hours('00:00', '00:00', false), moscow('12:00'));
  expect([opening.state, takesOrders(opening)]).toEqual(['paused', false]);
});

// A process reads its time zone once, so each device gets a process of its own.
test.each([
  ['Asia/Vladivostok', '2027-03-10T19:00', CLOSED],
  ['America/New_York', '2027-03-10T12:00', OPEN],
])('a device in %s at %s on its own clock goes by Moscow time', (TZ, localTime, opening) => {
  const script = `JSON.stringify(require('./hours.ts').openingAt(
    ${JSON.stringify(OVERNIGHT)}, Date.parse('${localTime}')))`;
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(JSON.parse(printed)).toEqual(opening);
});
