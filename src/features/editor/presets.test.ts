import {minutesOf, timeOfDayAt} from '@dosewren/domain';
import fc from 'fast-check';
import {TODAY} from '../../../test/domain/createMedicine';
import {
  everyFewHours,
  findHourlyInterval,
  findPreset,
  hourlyFills,
  nextTime,
  onOtherDays,
  patternFor,
  presets,
} from './presets';

const MINUTES_PER_DAY = 24 * 60;

const createTime = (timeOfDay, weekdays = []) => ({
  timeOfDay,
  amount: '2',
  weekdays,
});

test.each(presets)('the times of preset %s are recognised as it', preset => {
  expect(findPreset(patternFor(preset, [], TODAY))).toBe(preset);
});

test('a preset keeps the entered amount', () => {
  expect(patternFor('twice', [createTime('09:00')], TODAY).times).toEqual([
    createTime('08:00'),
    createTime('20:00'),
  ]);
});

test('the weekly preset uses the weekday of the first day', () => {
  expect(patternFor('weekly', [], '2027-02-14').times[0].weekdays).toEqual([0]);
});

test('every 8 hours is not the preset for 3 times a day', () => {
  expect(
    findPreset({kind: 'daily', times: everyFewHours(8, [])}),
  ).toBeUndefined();
});

test('every N hours leaves N hours between any two doses, across midnight too', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...hourlyFills),
      fc.nat(MINUTES_PER_DAY - 1),
      (hours, firstMinute) => {
        const minutes = everyFewHours(hours, [
          createTime(timeOfDayAt(firstMinute)),
        ])
          .map(({timeOfDay}) => minutesOf(timeOfDay))
          .sort((a, b) => a - b);
        const gaps = minutes.map(
          (minute, index) =>
            (minutes[index + 1] ?? minutes[0] + MINUTES_PER_DAY) - minute,
        );
        expect(minutes).toContain(firstMinute);
        expect(new Set(gaps)).toEqual(new Set([hours * 60]));
      },
    ),
    {seed: 1},
  );
});

test.each([
  [['22:00', '06:00', '14:00'], 8],
  [['08:00', '14:00', '20:00'], undefined],
])('the hourly interval of %j is %s', (clockTimes, expected) => {
  expect(findHourlyInterval(clockTimes.map(time => createTime(time)))).toBe(
    expected,
  );
});

test('an added time skips a clock time that is in use', () => {
  expect(nextTime([createTime('12:00'), createTime('08:00')])).toEqual(
    createTime('13:00'),
  );
});

test('another amount is offered on the weekdays that lack the last time', () => {
  expect(onOtherDays([createTime('18:00', [1, 3, 5])])).toEqual({
    timeOfDay: '18:00',
    amount: '',
    weekdays: [0, 2, 4, 6],
  });
});

test('no other amount is offered once the time covers every weekday', () => {
  expect(
    onOtherDays([
      createTime('18:00', [1, 3, 5]),
      createTime('18:00', [0, 2, 4, 6]),
    ]),
  ).toBeNull();
});
