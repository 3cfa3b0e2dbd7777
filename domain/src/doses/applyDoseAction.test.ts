import fc from 'fast-check';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {
  asNeededDose,
  canUndo,
  isTakenLate,
  otherTaken,
  seenAnswerIds,
  sumQuantities,
} from '..';

const twiceDaily = () =>
  patientStory('2027-01-11 06:00').add(daily('08:00', '20:00'));

test('a Taken that syncs after the dose was missed counts from its tap', () => {
  const story = twiceDaily().at('11:00');
  story.take(story.dose('08:00'), story.instant('08:05'));
  expect(story.dose('08:00')).toMatchObject({
    state: 'taken',
    recordedAt: story.instant('08:05'),
  });
  expect(isTakenLate(story.dose('08:00'))).toBe(false);
});

test('a missed dose can be taken late', () => {
  const story = twiceDaily().at('11:00');
  expect(isTakenLate(story.take(story.dose('08:00')).dose('08:00'))).toBe(true);
  expect(story.medicine.stockQty).toBe(29);
});

test('taking last night’s dose after midnight leaves tonight’s pending', () => {
  const story = patientStory('2027-01-11 06:00').add(daily('23:30'));
  const lastNight = story.dose('23:30');
  story.at('2027-01-12 00:10').take(lastNight);
  expect(story.day('2027-01-11')).toEqual(['23:30 taken']);
  expect(story.day()).toEqual(['23:30 pending']);
});

test.each([
  ['08:30', false],
  ['08:31', true],
])(
  'a second Taken at %s deducts nothing; possible double dose: %s',
  (time, warns) => {
    const story = twiceDaily().takeAt('08:00').at(time);
    story.take(story.dose('08:00'));
    expect(story.medicine.stockQty).toBe(29);
    expect(otherTaken(story.dose('08:00'), 'tap2')).toMatchObject({
      action: {at: story.instant('08:00')},
      possibleDoubleDose: warns,
    });
  },
);

describe('undo', () => {
  test('after the grace period leaves five more minutes', () => {
    const story = twiceDaily().takeAt('08:00').at('12:00');
    story.undo(story.dose('08:00'));
    expect(story.at('12:04').day()[0]).toBe('08:00 pending');
    expect(story.at('12:05').day()[0]).toBe('08:00 missed');
    expect(story.medicine.stockQty).toBe(30);
  });

  test('keeps the record that caretakers were alerted', () => {
    const story = twiceDaily();
    story.dose('08:00').alerted = true;
    story.at('10:00').take(story.dose('08:00')).undo(story.dose('08:00'));
    expect(story.dose('08:00').alerted).toBe(true);
  });

  test('lasts 24 hours', () => {
    const story = twiceDaily().takeAt('08:00');
    const dose = story.dose('08:00');
    expect(canUndo(dose, story.instant('2027-01-12 08:00'))).toBe(true);
    expect(canUndo(dose, story.instant('2027-01-12 08:01'))).toBe(false);
    expect(() => story.at('2027-01-12 08:02').undo(dose)).toThrow('24 hours');
  });

  test('cancels only what its user had seen', () => {
    const story = twiceDaily().takeAt('08:00');
    const seen = story.dose('08:00');
    story.at('08:10').take(seen).undo(seen);
    expect(story.dose('08:00').recordedAt).toBe(story.instant('08:10'));
    expect(story.medicine.stockQty).toBe(29);
  });

  const takenEarly = () => {
    const story = twiceDaily().takeAt('08:00').at('18:30');
    return story.take(story.dose('20:00'));
  };

  test('of a dose taken early follows an edit made since', () => {
    const story = takenEarly().reschedule(daily('08:00', '21:00'));
    expect(story.undo(story.dose('20:00')).day()[1]).toBe('21:00 pending');
  });

  test('brings back no reminder or alert for an archived medicine', () => {
    const before = takenEarly().status('archived');
    expect(before.undo(before.dose('20:00')).day()).toEqual(['08:00 taken']);
    const after = takenEarly().status('archived').at('20:30');
    expect(after.undo(after.dose('20:00')).day()[1]).toBe(
      '20:00 pending quiet',
    );
  });
});

test('a queued Taken reaches history after its medicine is deleted, and its undo leaves nothing to miss', () => {
  const story = twiceDaily();
  const shown = story.dose('08:00');
  story.at('07:00').status('deleted').at('08:00').take(shown);
  expect(story.day()).toEqual(['08:00 taken withdrawn']);
  expect(story.undo(story.dose('08:00')).day()).toEqual([]);
});

test('a correction changes the time, the amount and the stock, but not the tap', () => {
  const story = twiceDaily().at('11:00');
  story.take(story.dose('08:00')).at('12:00');
  story.act(story.dose('08:00'), {
    kind: 'correct',
    takenAt: story.instant('08:10'),
    amount: 1.5,
    seen: seenAnswerIds(story.dose('08:00')),
  });
  expect(story.dose('08:00')).toMatchObject({
    recordedAt: story.instant('11:00'),
    takenAt: story.instant('08:10'),
    takenAmount: 1.5,
    amount: 1,
  });
  expect(isTakenLate(story.dose('08:00'))).toBe(false);
  expect(story.medicine.stockQty).toBe(28.5);
});

test('an as-needed dose uses stock, follows its corrected day, and goes with its undo', () => {
  const story = patientStory('2027-01-11 06:00')
    .add({kind: 'asNeeded', amount: 2, leastGapHours: null, dailyMaximum: null})
    .at('2027-01-12 00:10');
  const intake = {clientId: 'extra', takenAt: story.now, amount: 2};
  story.take(asNeededDose(story.medicine, story.regimen.patient, intake));
  expect(story.medicine.stockQty).toBe(28);

  story.act(story.regimen.doses[0], {
    kind: 'correct',
    takenAt: story.instant('2027-01-11 23:40'),
    amount: 2,
    seen: ['tap1'],
  });
  expect(story.day('2027-01-11')).toEqual(['23:40 taken asNeeded']);

  expect(story.undo(story.regimen.doses[0]).regimen.doses).toEqual([]);
  expect(story.medicine.stockQty).toBe(30);
});

test('neither the order nor the repetition of actions changes a dose or its stock', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  const eight = twiceDaily().instant('08:00');
  const at = fc.integer({min: 0, max: 5}).map(step => eight + step * 60_000);
  const actions = fc
    .array(
      fc.record({
        kind: fc.constantFrom('taken', 'skip', 'undo', 'correct'),
        at,
        takenAt: at,
        amount: fc.constantFrom(0.25, 1, 2.1),
        seen: fc.subarray(ids, {minLength: 1}),
      }),
      {maxLength: ids.length},
    )
    .map(list =>
      list.map((action, index) => ({...action, clientId: ids[index]})),
    );
  const outcomeOf = list => {
    const story = twiceDaily();
    list.forEach(action => story.act(story.dose('08:00'), action));
    expect(sumQuantities(story.ledger.map(change => change.delta))).toBe(
      story.medicine.stockQty,
    );
    return [story.dose('08:00'), story.medicine.stockQty];
  };
  fc.assert(
    fc.property(
      actions.chain(list =>
        fc.tuple(
          fc.constant(list),
          fc.shuffledSubarray([...list, ...list], {minLength: list.length * 2}),
        ),
      ),
      ([list, shuffled]) => {
        expect(outcomeOf(shuffled)).toEqual(outcomeOf(list));
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
