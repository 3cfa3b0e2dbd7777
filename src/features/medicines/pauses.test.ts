import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {canPause, groupByPause} from './pauses';

const createPaused = (id, time, resumesOn = null) => ({
  ...patientStory(`${TODAY} ${time}`).add(daily('08:00')).pause({resumesOn})
    .medicine,
  id,
});

test('a medicine that was paused earlier on the same day has its own group', () => {
  const groups = groupByPause(
    [
      createPaused('first', '14:00'),
      createPaused('earlier', '09:00'),
      createPaused('second', '14:00'),
    ],
    TODAY,
  );
  expect(groups.map(({medicines}) => medicines.map(({id}) => id))).toEqual([
    ['first', 'second'],
    ['earlier'],
  ]);
});

test('a pause has no group from the day that it resumes', () => {
  const resumesOn = '2027-03-01';
  expect(
    groupByPause([createPaused('resumed', '09:00', resumesOn)], resumesOn),
  ).toEqual([]);
});

test.each([
  [{}, true],
  [{status: 'archived'}, false],
  [{endDate: '2027-02-09'}, false],
  [{pause: {from: TODAY, resumesOn: null}}, false],
])('canPause with %j is %s', (overrides, expected) => {
  expect(canPause(createMedicine(overrides), TODAY)).toBe(expected);
});
