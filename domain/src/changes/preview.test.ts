import {
  daily,
  onWeekdays,
  patientStory,
  timesAt,
} from '../../../test/domain/patientStory';
import {DAY, HOUR} from '..';

const addOnMonday = schedule => patientStory('2027-01-11 06:00').add(schedule);

const createWeeklyInterval = every => ({
  kind: 'interval',
  every,
  period: 'weeks',
  times: timesAt('08:00'),
});

test('a daily medicine that becomes weekly from tomorrow has a short gap', () => {
  const story = addOnMonday(daily('08:00')).takeAt('08:00');
  expect(story.reschedule(onWeekdays([2])).preview.shortGaps).toMatchObject([
    {gap: DAY, usualGap: 7 * DAY},
  ]);
});

test('a longer interval that brings the next dose forward has a short gap', () => {
  const story = addOnMonday(createWeeklyInterval(2));
  story.at('2027-01-25 07:00').generate().takeAt('08:00');
  expect(
    story.reschedule(createWeeklyInterval(3)).preview.shortGaps,
  ).toMatchObject([{gap: 7 * DAY, usualGap: 21 * DAY}]);
});

test("a time moved past midnight has a short gap between today's dose and tomorrow's", () => {
  const story = addOnMonday(daily('23:00')).at('22:00');
  expect(story.reschedule(daily('00:00')).preview.shortGaps).toMatchObject([
    {previous: {state: 'pending'}, gap: 2 * HOUR, usualGap: DAY},
  ]);
});

test('a zone change that brings a dose close to a due one has a short gap', () => {
  const story = addOnMonday(daily('08:00', '20:00')).at('08:10');
  expect(
    story.settings({timeZone: 'Asia/Tokyo'}).preview.shortGaps,
  ).toMatchObject([{gap: 3 * HOUR, usualGap: 12 * HOUR}]);
});

test('two future times that are moved close together have no short gap', () => {
  const story = addOnMonday(daily('08:00', '20:00'));
  expect(story.reschedule(daily('08:00', '10:00')).preview.shortGaps).toEqual(
    [],
  );
});
