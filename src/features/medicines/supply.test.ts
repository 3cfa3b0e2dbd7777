import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {timesAt} from '../../../test/domain/patientStory';
import {getSupply} from './supply';

const asNeeded = {kind: 'asNeeded', amount: 2};
const monthly = {kind: 'monthly', dayOfMonth: 1, times: timesAt('08:00')};

test.each([
  [{stockQty: 500}, {level: 'enough', days: 250, fullness: 1}],
  [{stockQty: 12}, {level: 'enough', days: 6, fullness: 0.1}],
  [{stockQty: 11}, {level: 'low', days: 5}],
  [{stockQty: 0}, {level: 'out', days: 0}],
  [
    {stockQty: 0, schedule: monthly},
    {level: 'out', days: 19},
  ],
  [
    {stockQty: 0, status: 'archived'},
    {level: 'unused', days: null},
  ],
  [
    {stockQty: 0, endDate: '2027-02-09'},
    {level: 'unused', days: null},
  ],
  [
    {stockQty: 2, schedule: asNeeded},
    {level: 'enough', days: null},
  ],
  [
    {stockQty: 1, schedule: asNeeded},
    {level: 'low', days: 0},
  ],
])('the supply with %j is %j', (overrides, expected) => {
  expect(
    getSupply({doses: [], today: TODAY}, createMedicine(overrides)),
  ).toMatchObject(expected);
});
