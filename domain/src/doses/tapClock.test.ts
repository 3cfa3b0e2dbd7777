import {HOUR, MINUTE, correctActionTimes} from '..';

const now = Date.parse('2027-01-11T11:00Z');
const taken = (at, takenAt = at) => ({
  kind: 'taken',
  clientId: 'a',
  at,
  takenAt,
  amount: 1,
});

test('a tap is moved by the error of the phone’s clock', () => {
  const sentAt = now + 3 * HOUR;
  expect(correctActionTimes(taken(sentAt - 10 * MINUTE), sentAt, now)).toEqual(
    taken(now - 10 * MINUTE),
  );
});

test('a time that the user chose is kept', () => {
  const sentAt = now + 20 * MINUTE;
  expect(
    correctActionTimes(taken(sentAt, now - 2 * HOUR), sentAt, now),
  ).toEqual(taken(now, now - 2 * HOUR));
});

test('no tap lands in the future, even if the clock was set back after it', () => {
  expect(correctActionTimes(taken(now + HOUR), now, now)).toEqual(taken(now));
});
