import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {listMedicines} from './listMedicines';

const medicines = [
  {name: 'Metformin', strength: '500 mg'},
  {name: 'Amoxicillin', strength: '250 mg', endDate: '2027-02-09'},
  {name: 'bisoprolol', strength: null},
  {name: 'Ácido fólico', strength: null},
  {name: 'Warfarin', status: 'archived'},
].map(createMedicine);

const listNames = (statusFilter, search) =>
  listMedicines({medicines, today: TODAY}, statusFilter, search).map(
    ({name}) => name,
  );

test('medicines sort by name, ignoring case and accents, with ended ones last', () => {
  expect(listNames('active', '')).toEqual([
    'Ácido fólico',
    'bisoprolol',
    'Metformin',
    'Amoxicillin',
  ]);
});

test('the archived filter lists only archived medicines', () => {
  expect(listNames('archived', '')).toEqual(['Warfarin']);
});

test.each([
  [' FOLICO acido ', ['Ácido fólico']],
  ['500mg', ['Metformin']],
  ['metformin 250', []],
  ['.*', []],
])('the search "%s" finds %j', (search, expected) => {
  expect(listNames('active', search)).toEqual(expected);
});
