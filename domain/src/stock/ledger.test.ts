import {daily, patientStory} from '../../../test/domain/patientStory';
import {applyRefill, sumQuantities} from '..';

const withStock = stockQty =>
  patientStory('2027-01-11 06:00').add(daily('08:00'), {stockQty});
const refill = (story, quantity, at = story.now) =>
  story.stock(
    applyRefill(story.medicine, {
      clientId: 'refill',
      medicineId: 'medicine',
      quantity,
      at,
    }),
  );
const stockOf = story => {
  const {stockQty} = story.medicine;
  expect(sumQuantities(story.ledger.map(change => change.delta))).toBe(
    stockQty,
  );
  return stockQty;
};

test('stock stops at zero, and undo returns what was subtracted', () => {
  const story = withStock(0.5).takeAt('08:00');
  expect(stockOf(story)).toBe(0);
  expect(stockOf(story.undo(story.dose('08:00')))).toBe(0.5);
});

test('sums are exact', () => {
  expect(stockOf(refill(withStock(0.1), 0.2))).toBe(0.3);
});

test('a refill sent again counts once', () => {
  expect(stockOf(refill(refill(withStock(4), 30), 30))).toBe(34);
});

test('an edit that leaves the stock field alone makes no correction', () => {
  expect(stockOf(withStock(30).takeAt('08:00').edit({name: 'New'}))).toBe(29);
});

describe('a recount stands against', () => {
  const recountAtNine = story =>
    story.at('09:00').edit({stockQty: 20}).at('10:00');

  test('an earlier dose that syncs later, and its undo', () => {
    const story = recountAtNine(withStock(30));
    expect(
      stockOf(story.take(story.dose('08:00'), story.instant('08:00'))),
    ).toBe(20);
    expect(stockOf(story.undo(story.dose('08:00')))).toBe(20);
  });

  test('the undo of an earlier dose, but not a Taken after that', () => {
    const story = recountAtNine(withStock(30).takeAt('08:00'));
    expect(stockOf(story.undo(story.dose('08:00')))).toBe(20);
    expect(stockOf(story.take(story.dose('08:00')))).toBe(19);
  });

  test('a dose whose time is corrected to before the count', () => {
    const story = recountAtNine(withStock(30));
    story.take(story.dose('08:00'));
    story.at('10:05').act(story.dose('08:00'), {
      kind: 'correct',
      takenAt: story.instant('08:00'),
      amount: 1,
      seen: ['tap1'],
    });
    expect(stockOf(story)).toBe(20);
  });

  test('an earlier refill that syncs later', () => {
    const story = recountAtNine(withStock(30));
    expect(stockOf(refill(story, 30, story.instant('08:00')))).toBe(20);
  });
});
