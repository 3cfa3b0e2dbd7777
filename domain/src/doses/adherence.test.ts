import {adherencePercent, getDayAdherence, tallyOf} from '..';

const scheduled = (...states) =>
  states.map(state => ({kind: 'scheduled', state}));

test('adherence is taken over taken, missed and skipped', () => {
  const doses = [
    ...scheduled('taken', 'taken', 'missed', 'skipped', 'pending'),
    {kind: 'asNeeded', state: 'taken'},
  ];
  expect(adherencePercent(tallyOf(doses))).toBe(50);
  expect(adherencePercent(tallyOf(scheduled('pending')))).toBeNull();
});

test('rounding never hides one missed or one taken dose', () => {
  expect(adherencePercent({taken: 299, missed: 1, skipped: 0})).toBe(99);
  expect(adherencePercent({taken: 1, missed: 299, skipped: 0})).toBe(1);
});

test.each([
  [['taken', 'taken'], 'all'],
  [['taken', 'skipped'], 'partial'],
  [['taken', 'pending'], 'partial'],
  [['missed', 'skipped'], 'none'],
  [['pending'], null],
])('a day of %j is %s', (states, mark) => {
  expect(getDayAdherence(tallyOf(scheduled(...states)))).toBe(mark);
});
