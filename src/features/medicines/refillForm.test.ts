import {createMedicine, TODAY} from '../../../test/domain/createMedicine';
import {previewRefill} from './refillForm';

const view = {doses: [], today: TODAY};

test.each([
  [4, '30', {stockQty: 34, daysLeft: 17}],
  [0.1, '0,2', {stockQty: 0.3, daysLeft: 0}],
  [0, '10000', {stockQty: 10_000, daysLeft: 5000}],
])('stock %d with "%s" added previews %j', (stockQty, input, expected) => {
  expect(previewRefill(view, createMedicine({stockQty}), input)).toEqual(
    expected,
  );
});

test.each(['', '0', '10000.01', '1,000'])('"%s" has no preview', input => {
  expect(previewRefill(view, createMedicine(), input)).toBeNull();
});
