import {supportHoursIn} from './supportHours';

const desk = {
  timeZone: 'America/New_York',
  weekdays: [1, 2, 3, 4, 5],
  opensAt: '09:00',
  closesAt: '17:00',
};
const at = Date.parse;

test("the desk's Monday is Tuesday in Auckland", () => {
  expect(
    supportHoursIn('Pacific/Auckland', desk, at('2027-01-07T15:00Z')),
  ).toMatchObject({
    isOpen: true,
    shifts: [{weekdays: [2, 3, 4, 5, 6], opensAt: '03:00', closesAt: '11:00'}],
  });
});

test('from closing time on Friday it next opens on Monday', () => {
  expect(supportHoursIn('UTC', desk, at('2027-01-08T22:00Z'))).toMatchObject({
    isOpen: false,
    opensAt: at('2027-01-11T14:00Z'),
  });
});

test("a week in which only the desk's clocks change has two lines", () => {
  expect(
    supportHoursIn('Europe/London', desk, at('2027-03-11T08:00Z')).shifts,
  ).toEqual([
    {weekdays: [4, 5], opensAt: '14:00', closesAt: '22:00'},
    {weekdays: [1, 2, 3], opensAt: '13:00', closesAt: '21:00'},
  ]);
});

test("Friday's night shift is still open early on Saturday", () => {
  const nights = {...desk, opensAt: '22:00', closesAt: '06:00'};
  expect(supportHoursIn('UTC', nights, at('2027-01-09T08:00Z')).isOpen).toBe(
    true,
  );
});
