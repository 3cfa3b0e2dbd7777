import fc from 'fast-check';
import {
  daily,
  onWeekdays,
  patientStory,
} from '../../../test/domain/patientStory';
import {HOUR, byDueTime, timeOfDayAt, zonesDiffer} from '..';

const AUCKLAND = 'Pacific/Auckland';
const HONOLULU = 'Pacific/Honolulu';
const NEW_YORK = 'America/New_York';

const mondayIn = (zone, schedule = daily('08:00', '20:00')) =>
  patientStory('2027-01-11 00:00', zone).add(schedule, {
    startDate: '2027-01-01',
  });

test('only doses not yet due follow a new grace period', () => {
  const story = mondayIn(NEW_YORK).at('08:10').settings({graceMinutes: 15});
  expect(story.dose('08:00').missedAt).toBe(story.instant('09:00'));
  expect(story.dose('20:00').missedAt).toBe(story.instant('20:15'));
});

test('future doses move to the new local times, and recorded ones stay', () => {
  const story = mondayIn('Europe/London').takeAt('08:00').at('15:00');
  const taken = story.dose('08:00');
  story.settings({timeZone: NEW_YORK});
  expect(story.dosesOn()).toEqual([taken, story.dose('20:00')]);
  expect(story.dose('20:00').scheduledAt).toBe(Date.parse('2027-01-12T01:00Z'));
});

test('a dose that a flight east overtakes is due now, also across midnight', () => {
  const story = mondayIn(NEW_YORK).takeAt('08:00').at('19:30');
  story.settings({timeZone: 'Europe/London'});
  expect(story.day('2027-01-11')).toEqual(['08:00 taken', '00:30 pending']);
  expect(story.day()).toEqual(['08:00 pending', '20:00 pending']);
});

test('a zone change that brings the next dose close to the last asks first', () => {
  const story = mondayIn('Europe/London').takeAt('08:00').at('09:00');
  const [{gap}] = story.settings({timeZone: 'Asia/Tokyo'}).preview.shortGaps;
  expect(gap).toBe(3 * HOUR);
});

test('two names for one offset are no change', () => {
  const now = Date.parse('2027-01-11T12:00Z');
  expect(zonesDiffer('Asia/Calcutta', 'Asia/Kolkata', now)).toBe(false);
  expect(zonesDiffer('Asia/Kolkata', 'Asia/Kathmandu', now)).toBe(true);
});

test('a change of exactly 12 hours does not repeat a date', () => {
  const story = mondayIn('Europe/Athens', daily('08:00')).takeAt('08:00');
  story.at('13:00').settings({timeZone: HONOLULU});
  expect(story.day('2027-01-11')).toEqual(['08:00 taken']);
});

describe('across the date line', () => {
  test('the morning after a repeated date has its dose', () => {
    const story = mondayIn(AUCKLAND).takeAt('08:00').takeAt('20:00');
    story.at('21:00').settings({timeZone: HONOLULU});
    expect(story.today).toBe('2027-01-10');
    expect(story.day('2027-01-11')).toEqual([
      '08:00 taken',
      '20:00 taken',
      '08:00 pending',
      '20:00 pending',
    ]);
  });

  test('a weekly dose does not come twice on a repeated date', () => {
    const story = mondayIn(AUCKLAND, onWeekdays([1])).takeAt('08:00');
    story.at('21:00').settings({timeZone: HONOLULU});
    expect(story.day('2027-01-11')).toEqual(['08:00 taken']);
  });

  test('a weekly dose split over two days gains no third part', () => {
    const story = mondayIn(AUCKLAND, onWeekdays([1, 2])).takeAt('08:00');
    story.at('21:00').settings({timeZone: HONOLULU});
    expect(story.day('2027-01-11')).toEqual(['08:00 taken']);
    expect(story.day('2027-01-12')).toEqual(['08:00 pending']);
  });

  test('a weekly dose is not lost with a skipped date', () => {
    const story = mondayIn(HONOLULU, onWeekdays([2])).at('21:00');
    story.settings({timeZone: AUCKLAND});
    expect(story.day('2027-01-12')).toEqual(['20:00 pending']);
  });

  test('a paused medicine stays paused on the earlier date', () => {
    const story = mondayIn(AUCKLAND).at('07:00').pause({resumesOn: null});
    expect(story.settings({timeZone: HONOLULU}).regimen.doses).toEqual([]);
  });
});

test('after any journey a daily dose follows the last within half a day of its usual gap', () => {
  const zone = fc.constantFrom(
    AUCKLAND,
    HONOLULU,
    NEW_YORK,
    'Europe/London',
    'Asia/Tokyo',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const clockTime = fc.integer({min: 0, max: 1439}).map(timeOfDayAt);
  fc.assert(
    fc.property(zone, zone, clockTime, clockTime, (from, to, due, leaves) => {
      const story = mondayIn(from, daily(due)).at(`2027-01-14 ${leaves}`);
      const doses = [...story.settings({timeZone: to}).regimen.doses].sort(
        byDueTime,
      );
      doses.slice(1).forEach((dose, index) => {
        const gap = dose.scheduledAt - doses[index].scheduledAt;
        expect(Math.abs(gap - 24 * HOUR)).toBeLessThanOrEqual(12 * HOUR);
      });
    }),
    {seed: 1, numRuns: 1000},
  );
});
