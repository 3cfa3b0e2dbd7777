import {HOUR, MINUTE, correctActionTimes, correctTapTime} from '..';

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

describe('when the clock was set between the last sample and the request', () => {
  const sampledAt = now - 4 * HOUR;
  const sample = {phoneTime: sampledAt, serverTime: sampledAt};

  test.each([-24, -1, 1, 24])(
    'a tap just after the sample ignores a later change of %i hours',
    hours => {
      const tappedAt = sampledAt + 5 * MINUTE;
      const sentAt = now + hours * HOUR;
      expect(correctTapTime(tappedAt, sentAt, now, sample)).toBe(tappedAt);
    },
  );

  test.each([-24, -1, 1, 24])(
    'a tap just before the request is corrected for a change of %i hours',
    hours => {
      const sentAt = now + hours * HOUR;
      expect(correctTapTime(sentAt - 5 * MINUTE, sentAt, now, sample)).toBe(
        now - 5 * MINUTE,
      );
    },
  );

  test('a tap is never earlier than the sample', () => {
    expect(correctTapTime(0, now + HOUR, now, sample)).toBe(sampledAt);
  });
});
