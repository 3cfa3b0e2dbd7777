import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {canPause, groupByPause} from './pauses';

const createPaused = (id, from, resumesOn = null) =>
  createMedicine({id, pause: {from, resumesOn}});

test('medicines are grouped only if both dates of their pauses match', () => {
  const groups = groupByPause(
    [
      createPaused('first', TODAY),
      createPaused('earlier', '2027-02-01'),
      createPaused('dated', TODAY, '2027-03-01'),
      createPaused('second', TODAY),
    ],
    TODAY,
  );
  expect(groups.map(({medicines}) => medicines.map(({id}) => id))).toEqual([
    ['first', 'second'],
    ['earlier'],
    ['dated'],
  ]);
});

test('a pause has no group from the day that it resumes', () => {
  expect(
    groupByPause([createPaused('resumed', '2027-02-01', TODAY)], TODAY),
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
