import fc from 'fast-check';
import {
  arbitraryDetails,
  arbitraryQuantity,
} from '../../../test/domain/arbitraryMedicine';
import {patientStory, timesAt} from '../../../test/domain/patientStory';
import {
  addDays,
  adherencePercent,
  asNeededDose,
  DAY,
  HOUR,
  plannedDoses,
  stateAt,
  sumQuantities,
  tallyOf,
} from '..';

const MONDAY = '2027-02-22';

const planDoses = ({medicine, regimen, today}, dayCount) =>
  plannedDoses(medicine, regimen.patient, today, addDays(today, dayCount - 1));

const getDatesAndAmounts = (schedule, dayCount) =>
  planDoses(patientStory(`${MONDAY} 06:00`).add(schedule), dayCount).map(
    ({localDate, amount}) => [localDate, amount],
  );

const addOnStartDate = details =>
  patientStory(`${details.startDate} 00:00`).add(details.schedule, details);

test('every 3 days continues across the end of a month', () => {
  const schedule = {
    kind: 'interval',
    every: 3,
    period: 'days',
    times: timesAt('08:00'),
  };
  expect(getDatesAndAmounts(schedule, 10)).toEqual([
    ['2027-02-22', 1],
    ['2027-02-25', 1],
    ['2027-02-28', 1],
    ['2027-03-03', 1],
  ]);
});

test('one clock time has a different amount on each of its weekdays', () => {
  const times = [
    {timeOfDay: '18:00', amount: 1, weekdays: [1]},
    {timeOfDay: '18:00', amount: 1.5, weekdays: [2]},
  ];
  expect(getDatesAndAmounts({kind: 'weekly', times}, 7)).toEqual([
    ['2027-02-22', 1],
    ['2027-02-23', 1.5],
  ]);
});

test('the doses of any schedule have unique ids', () => {
  fc.assert(
    fc.property(arbitraryDetails, details => {
      const ids = planDoses(addOnStartDate(details), 60).map(({id}) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    {seed: 1},
  );
});

test('a pause of any schedule removes the doses of its days and moves no others', () => {
  fc.assert(
    fc.property(
      arbitraryDetails,
      fc.integer({min: 1, max: 40}),
      (details, pauseDays) => {
        const story = addOnStartDate(details);
        const resumesOn = addDays(story.today, pauseDays);
        const expected = planDoses(story, 60).filter(
          ({localDate}) => localDate >= resumesOn,
        );
        expect(planDoses(story.pause({resumesOn}), 60)).toEqual(expected);
      },
    ),
    {seed: 1},
  );
});

describe('any series of as-needed doses', () => {
  const STOCK = 1000;
  const schedule = {
    kind: 'asNeeded',
    amount: 1,
    leastGapHours: 4,
    dailyMaximum: 8,
  };
  const arbitraryAmounts = fc.array(arbitraryQuantity(0.25, 100), {
    minLength: 1,
    maxLength: 10,
  });

  const takeHourly = amounts => {
    const story = patientStory(`${MONDAY} 06:00`).add(schedule, {
      stockQty: STOCK,
    });
    amounts.forEach((amount, index) => {
      story.now += HOUR;
      const intake = {clientId: `intake${index}`, takenAt: story.now, amount};
      story.take(asNeededDose(story.medicine, story.regimen.patient, intake));
    });
    return story;
  };

  const assertForAnyAmounts = predicate =>
    fc.assert(fc.property(arbitraryAmounts, predicate), {seed: 1});

  test('is subtracted from the stock, even past its limits', () => {
    assertForAnyAmounts(amounts => {
      expect(
        sumQuantities([takeHourly(amounts).medicine.stockQty, ...amounts]),
      ).toBe(STOCK);
    });
  });

  test('is excluded from adherence', () => {
    assertForAnyAmounts(amounts => {
      expect(
        adherencePercent(tallyOf(takeHourly(amounts).regimen.doses)),
      ).toBeNull();
    });
  });

  test('leaves no missed dose a week later', () => {
    assertForAnyAmounts(amounts => {
      const story = takeHourly(amounts);
      story.now += 7 * DAY;
      const states = story
        .generate()
        .regimen.doses.map(dose => stateAt(dose, story.now));
      expect(states).toEqual(amounts.map(() => 'taken'));
    });
  });
});
