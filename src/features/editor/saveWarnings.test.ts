import {DAY} from '@dosewren/domain';
import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {
  daily,
  onWeekdays,
  patientStory,
} from '../../../test/domain/patientStory';
import {getSaveWarnings} from './saveWarnings';

const createStory = (schedule = daily('08:00'), details = {}) =>
  patientStory(`${TODAY} 07:00`).add(schedule, details);

const getEditWarnings = ({regimen, medicine, today, now}, changes) =>
  getSaveWarnings(
    {...regimen, today},
    {id: medicine.id, opened: medicine, details: {...medicine, ...changes}},
    now,
  );

test("an edit that leaves today's doses alone has no warning", () => {
  expect(getEditWarnings(createStory(), {name: 'Glucophage'})).toBeNull();
});

test('a weekly medicine that becomes daily warns of the short gap', () => {
  const story = createStory(onWeekdays([3])).takeAt('08:00');
  const {change} = getEditWarnings(story, {schedule: daily('08:00')});
  expect(change.shortGaps).toMatchObject([{usualGap: 7 * DAY}]);
});

test("renaming to another medicine's name warns", () => {
  const story = createStory();
  story.regimen.medicines.push(createMedicine({id: 'other', name: 'Aspirin'}));
  expect(getEditWarnings(story, {name: 'aspirin'}).duplicate.id).toBe('other');
});

test('a duplicate name that was accepted earlier does not warn again', () => {
  const story = createStory();
  story.regimen.medicines.push(createMedicine({id: 'other'}));
  expect(getEditWarnings(story, {instructions: 'With food'})).toBeNull();
});

test('a new medicine that already reached the server is not its own duplicate', () => {
  const {regimen, medicine, today, now} = createStory();
  const draft = {id: medicine.id, details: medicine};
  expect(getSaveWarnings({...regimen, today}, draft, now)).toBeNull();
});

test.each([
  [null, '2027-02-09', '2027-02-09'],
  [null, TODAY, undefined],
  ['2027-02-01', '2027-02-09', undefined],
])(
  'changing the end date from %s to %s gives pastEndDate %s',
  (savedEndDate, endDate, expected) => {
    const story = createStory(daily('08:00'), {
      startDate: '2027-01-01',
      endDate: savedEndDate,
    });
    expect(getEditWarnings(story, {endDate})?.pastEndDate).toBe(expected);
  },
);

describe("an edit that today's dose cannot follow", () => {
  const listWarningKinds = (story, changes) =>
    getEditWarnings(story, changes)?.change.warnings.map(({kind}) => kind);

  test('warns that a missed dose does not move to tonight', () => {
    const story = createStory().at('14:00');
    expect(listWarningKinds(story, {schedule: daily('20:00')})).toEqual([
      'oldTime',
    ]);
  });

  test("warns that 23:00 has no dose when it replaces today's taken 00:00", () => {
    const story = createStory(daily('00:00')).takeAt('2027-02-11 00:00');
    expect(listWarningKinds(story, {schedule: daily('23:00')})).toEqual([
      'oldTime',
    ]);
  });

  test("warns that tonight's dose is due now when its time moves past midnight", () => {
    const story = createStory(daily('22:00')).at('12:00');
    expect(listWarningKinds(story, {schedule: daily('00:30')})).toEqual([
      'dueNow',
    ]);
  });

  test('warns that a due dose keeps its old amount', () => {
    const story = createStory().at('08:05');
    expect(
      listWarningKinds(story, {schedule: onWeekdays([], '08:00', 0.5)}),
    ).toEqual(['oldAmount']);
  });

  test('does not warn about the amount of a taken dose', () => {
    const story = createStory().takeAt('08:00');
    expect(
      getEditWarnings(story, {schedule: onWeekdays([], '08:00', 0.5)}),
    ).toBeNull();
  });

  test('does not warn again on a later edit', () => {
    const story = createStory().at('14:00').reschedule(daily('20:00'));
    expect(getEditWarnings(story, {name: 'Glucophage'})).toBeNull();
  });
});
