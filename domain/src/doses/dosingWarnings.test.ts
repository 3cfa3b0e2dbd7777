import {
  daily,
  onWeekdays,
  patientStory,
} from '../../../test/domain/patientStory';
import {DAY, HOUR, asNeededDose, dosingWarnings} from '..';

const warningsFor = (story, dose, takenAt = story.now) =>
  dosingWarnings(
    dose,
    {takenAt, amount: dose.amount},
    story.medicine,
    story.regimen.doses,
  );

describe('a scheduled dose', () => {
  const morningTakenAt = (time, ...times) => {
    const story = patientStory('2027-01-11 06:00')
      .add(daily(...times))
      .at(time);
    return story.take(story.dose('08:00')).at('20:00');
  };

  test('asks when another was taken under half the usual gap ago', () => {
    const story = morningTakenAt('14:01', '08:00', '20:00');
    expect(warningsFor(story, story.dose('20:00'))).toEqual([
      {kind: 'tooSoon', other: story.dose('08:00'), usualGap: 12 * HOUR},
    ]);
  });

  test('does not ask at half the gap', () => {
    const story = morningTakenAt('14:00', '08:00', '20:00');
    expect(warningsFor(story, story.dose('20:00'))).toEqual([]);
  });

  test("does not ask about another medicine's dose", () => {
    const story = morningTakenAt('19:00', '08:00', '20:00');
    story.dose('08:00').medicineId = 'other';
    expect(warningsFor(story, story.dose('20:00'))).toEqual([]);
  });

  test('is judged by its own gap when the times are uneven', () => {
    const story = morningTakenAt('08:00', '08:00', '09:00', '20:00').at(
      '09:00',
    );
    expect(warningsFor(story, story.dose('09:00'))).toEqual([]);
    story.takeAt('09:00').at('11:00');
    expect(warningsFor(story, story.dose('20:00'))).toMatchObject([
      {usualGap: 11 * HOUR},
    ]);
  });

  test('asks days later when a weekly one was taken late', () => {
    const story = patientStory('2027-01-11 06:00').add(onWeekdays([1]));
    const first = story.dose('08:00');
    story.at('2027-01-16 08:00').take(first).at('2027-01-18 08:00');
    expect(warningsFor(story, story.dose('08:00'))).toMatchObject([
      {usualGap: 7 * DAY},
    ]);
  });
});

describe('an as-needed dose', () => {
  const story = patientStory('2027-01-11 06:00').add({
    kind: 'asNeeded',
    amount: 2,
    leastGapHours: 4,
    dailyMaximum: 5,
  });
  const extra = (text, amount = 2) =>
    asNeededDose(story.medicine, story.regimen.patient, {
      clientId: text.replace(/\D/g, ''),
      takenAt: story.instant(text),
      amount,
    });
  const kindsFor = dose =>
    warningsFor(story, dose, dose.scheduledAt).map(warning => warning.kind);
  story.at('14:00').take(extra('14:00')).at('20:00').take(extra('20:00'));

  test.each([
    ['23:59', 1, ['leastGap']],
    ['23:59', 2, ['leastGap', 'dailyMaximum']],
    ['2027-01-12 00:00', 1, []],
    ['2027-01-12 13:59', 2, ['dailyMaximum']],
    ['2027-01-12 14:00', 2, []],
    ['08:00', 2, ['dailyMaximum']],
  ])('at %s, %d asks about %j', (time, amount, kinds) => {
    expect(kindsFor(extra(time, amount))).toEqual(kinds);
  });
});
