import {createMedicine} from '../../../test/domain/createMedicine';
import {findDuplicateByName, hasSameName} from './duplicateName';

test.each([
  ['MÉTFORMIN', true],
  ['Metformin 500mg', true],
  ['Metformin XR', false],
])('"%s" has the same name as Metformin 500 mg: %s', (name, expected) => {
  expect(hasSameName(createMedicine(), {name, strength: null})).toBe(expected);
});

test('an active duplicate is found before an archived one', () => {
  const archived = createMedicine({id: 'archived', status: 'archived'});
  const active = createMedicine({id: 'active'});
  expect(findDuplicateByName([archived, active], createMedicine())).toBe(
    active,
  );
});
