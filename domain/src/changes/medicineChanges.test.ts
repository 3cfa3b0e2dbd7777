import fc from 'fast-check';
import {
  daily,
  onWeekdays,
  patientStory,
} from '../../../test/domain/patientStory';
import {DAY, alertsWhenMissed, freeBadge, timeOfDayAt} from '..';

// 2027-01-11 is a Monday.
const monday = (schedule, details) =>
  patientStory('2027-01-11 06:00').add(schedule, details);
const TUESDAY = '2027-01-12';

describe('adding a medicine', () => {
  test('gives doses for today and the next seven days', () => {
    const story = monday(daily('08:00', '20:00'));
    expect(story.regimen.doses).toHaveLength(16);
    expect(story.day('2027-01-18')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('gives none outside its dates or before the day it was added', () => {
    const datesOf = details =>
      monday(daily('08:00'), details).regimen.doses.map(dose => dose.localDate);
    expect(datesOf({startDate: '2027-01-13', endDate: '2027-01-14'})).toEqual([
      '2027-01-13',
      '2027-01-14',
    ]);
    expect(datesOf({startDate: '2026-01-01'})[0]).toBe('2027-01-11');
  });

  test('a dose already past its grace is quiet, and missed one grace after the save', () => {
    const story = patientStory('2027-01-11 14:00').add(daily('08:00', '20:00'));
    expect(story.at('14:59').day()).toEqual([
      '08:00 pending quiet',
      '20:00 pending',
    ]);
    expect(story.at('15:00').day()[0]).toBe('08:00 missed quiet');
    expect(alertsWhenMissed(story.dose('08:00'))).toBe(false);
  });

  test('a dose still within its grace is ordinary', () => {
    const story = patientStory('2027-01-11 08:30').add(daily('08:00'));
    expect(story.day()).toEqual(['08:00 pending']);
    expect(story.at('09:00').day()).toEqual(['08:00 missed']);
  });

  test('its badge is unused, in a hue that no active medicine has', () => {
    const medicines = [0, 1, 2, 3, 4, 5, 6, 7].map(badge => ({
      badge,
      status: badge === 3 ? 'deleted' : 'active',
    }));
    expect(freeBadge([])).toBe(0);
    expect(freeBadge(medicines)).toBe(11);
  });
});

describe('editing times', () => {
  test('moving a taken time makes no second dose today', () => {
    const story = monday(daily('08:00')).takeAt('08:00');
    story.at('09:00').reschedule(daily('10:00'));
    expect(story.day()).toEqual(['08:00 taken']);
    expect(story.day(TUESDAY)).toEqual(['10:00 pending']);
  });

  test('nor does removing it and adding it again in a later save', () => {
    const story = monday(daily('08:00', '20:00')).takeAt('08:00');
    story.at('09:00').reschedule(daily('20:00'));
    story.at('09:05').reschedule(daily('10:00', '20:00'));
    expect(story.day()).toEqual(['08:00 taken', '20:00 pending']);
    expect(story.day(TUESDAY)).toEqual(['10:00 pending', '20:00 pending']);
  });

  test('nor does moving it on this weekday alone', () => {
    const story = monday(daily('08:00')).takeAt('08:00');
    story.at('09:00').reschedule({
      kind: 'weekly',
      times: [...onWeekdays([1], '10:00').times, ...onWeekdays([2, 3]).times],
    });
    expect(story.day()).toEqual(['08:00 taken']);
    expect(story.day('2027-01-18')).toEqual(['10:00 pending']);
  });

  test('a time removed on an earlier day is not taken over', () => {
    const story = monday(daily('08:00', '12:00')).reschedule(daily('08:00'));
    story.takeAt(`${TUESDAY} 08:00`).at('09:00').reschedule(daily('11:00'));
    expect(story.day()).toEqual(['08:00 taken']);
  });

  test('a new time takes over the nearest removed one', () => {
    const story = monday(daily('08:00', '20:00')).takeAt('08:00');
    story.at('09:00').reschedule(daily('21:00'));
    expect(story.day()).toEqual(['08:00 taken', '21:00 pending']);
  });

  test('a new time takes over the nearest one that an earlier save removed that day', () => {
    const story = monday(daily('08:00', '20:00', '22:00')).takeAt('08:00');
    story.reschedule(daily('22:00')).reschedule(daily('21:00', '22:00'));
    expect(story.day()).toEqual([
      '08:00 taken',
      '21:00 pending',
      '22:00 pending',
    ]);
  });

  test('a new amount applies to future doses only', () => {
    const story = monday(daily('08:00')).at('08:05');
    story.reschedule(onWeekdays([], '08:00', 0.5));
    const doses = [story.dose('08:00'), story.dose(`${TUESDAY} 08:00`)];
    expect(doses.map(dose => dose.amount)).toEqual([1, 0.5]);
  });

  test('a moved future dose stays one dose, and the preview shows the move', () => {
    const story = monday(daily('16:00')).at('12:00');
    const before = story.dose('16:00');
    story.reschedule(daily('17:50'));
    expect(story.day()).toEqual(['17:50 pending']);
    expect(story.dose('17:50').id).toBe(before.id);
    expect(story.preview).toEqual({
      today: [{before, after: story.dose('17:50')}],
      shortGaps: [],
    });
  });

  test('one clock time with an amount for each weekday has one identity', () => {
    const times = [
      ...onWeekdays([1], '18:00', 1).times,
      ...onWeekdays([2], '18:00', 1.5).times,
    ];
    const {doses} = monday({kind: 'weekly', times}).regimen;
    expect(doses.slice(0, 2).map(({id, amount}) => [id, amount])).toEqual([
      ['medicine:0:2027-01-11', 1],
      ['medicine:0:2027-01-12', 1.5],
    ]);
  });

  test('a dose moved into the past is due now, and alerts as usual', () => {
    const story = monday(daily('20:00')).at('14:00').reschedule(daily('08:00'));
    expect(story.day()).toEqual(['14:00 pending']);
    expect(story.at('15:00').day()).toEqual(['14:00 missed']);
    expect(alertsWhenMissed(story.dose('14:00'))).toBe(true);
  });

  test('two doses moved into the past do not fall due at once', () => {
    const story = monday(daily('16:00', '20:00')).at('14:00');
    story.reschedule(daily('08:00', '12:00'));
    expect(story.day()).toEqual(['08:00 pending quiet', '14:00 pending']);
  });

  test('a dose moved into the past does not join one that is due', () => {
    const story = monday(daily('14:00', '20:00')).at('14:10');
    story.reschedule(daily('08:00', '14:00'));
    expect(story.day()).toEqual(['08:00 pending quiet', '14:00 pending']);
  });

  test('no run of edits changes a past dose, or gives a day more doses than its fullest schedule', () => {
    const clockTimes = fc.uniqueArray(
      fc.integer({min: 0, max: 47}).map(half => timeOfDayAt(half * 30)),
      {minLength: 1, maxLength: 8},
    );
    fc.assert(
      fc.property(
        fc.array(clockTimes, {minLength: 2, maxLength: 6}),
        ([first, ...edits]) => {
          const story = patientStory('2027-01-11 00:00').add(daily(...first));
          edits.forEach((times, index) => {
            story.at(timeOfDayAt((index + 1) * 250));
            const past = story
              .dosesOn()
              .filter(dose => dose.scheduledAt <= story.now);
            past
              .filter(dose => dose.state === 'pending')
              .forEach(dose => story.take(dose));
            const recorded = story
              .dosesOn()
              .filter(dose => dose.state === 'taken');

            story.edit({schedule: daily(...times), name: `Name ${index}`});

            expect(story.dosesOn()).toEqual(expect.arrayContaining(recorded));
            expect(story.day(TUESDAY)).toEqual(
              [...times].sort().map(time => `${time} pending`),
            );
            const futureTimes = times.filter(
              time => story.instant(time) > story.now,
            );
            expect(story.dosesOn().length).toBeGreaterThanOrEqual(
              futureTimes.length,
            );
          });
          expect(story.dosesOn().length).toBeLessThanOrEqual(
            Math.max(...[first, ...edits].map(times => times.length)),
          );
        },
      ),
      {seed: 1},
    );
  });
});

describe('asking before a save', () => {
  const weeklyTakenOnMonday = () =>
    monday(onWeekdays([1]))
      .takeAt('08:00')
      .at('12:00');

  test('a weekly dose moved to two days after the last', () => {
    const {preview} = weeklyTakenOnMonday().reschedule(onWeekdays([3]));
    const [{gap, usualGap}] = preview.shortGaps;
    expect(gap).toBe(2 * DAY);
    expect(usualGap).toBe(7 * DAY);
  });

  test('a weekly medicine turned into a daily one', () => {
    const {preview} = weeklyTakenOnMonday().reschedule(daily('08:00'));
    expect(preview.shortGaps).toHaveLength(1);
  });

  test('not for half the gap or more', () => {
    const {preview} = weeklyTakenOnMonday().reschedule(onWeekdays([5]));
    expect(preview.shortGaps).toEqual([]);
  });

  test('not when the edit moves nothing', () => {
    const story = monday(daily('08:00', '20:00')).at('19:00');
    story.take(story.dose('08:00')).edit({name: 'Glucophage'});
    expect(story.preview).toEqual({today: [], shortGaps: []});
    expect(story.dosesOn().map(dose => dose.name)).toEqual([
      'Metformin',
      'Glucophage',
    ]);
  });
});

describe('archiving, deleting and pausing', () => {
  test('an archived week has no doses, and none is filled in on restoring', () => {
    const story = monday(daily('08:00', '20:00')).takeAt('08:00');
    story.at('10:00').status('archived').at('2027-01-15 00:00').generate();
    story.at('2027-01-18 14:00').status('active');
    expect(
      story.regimen.doses.filter(dose => dose.localDate < '2027-01-18'),
    ).toEqual([expect.objectContaining({state: 'taken'})]);
    expect(story.day()).toEqual(['08:00 pending quiet', '20:00 pending']);
    expect(story.day('2027-01-25')).toHaveLength(2);
  });

  test('deleting keeps past doses, and a due one alerts nobody', () => {
    const story = monday(daily('07:00', '08:00', '20:00')).takeAt('07:00');
    story.at('08:10').status('deleted');
    expect(story.day()).toEqual(['07:00 taken', '08:00 pending quiet']);
    expect(story.regimen.doses).toHaveLength(2);
    expect(() => story.status('active')).toThrow('no such medicine');
  });

  test('a dated pause has no doses, and ends by itself', () => {
    const story = monday(daily('08:00', '20:00')).takeAt('08:00');
    story.at('10:00').pause({resumesOn: '2027-01-14'});
    expect(story.day()).toEqual(['08:00 taken']);
    expect(story.day('2027-01-13')).toEqual([]);
    expect(story.day('2027-01-14')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('resuming fills in nothing, nor does a later edit that day', () => {
    const story = monday(daily('08:00', '20:00')).pause({resumesOn: null});
    story.at('2027-02-11 14:00').pause(null).edit({name: 'Glucophage'});
    expect(story.day()).toEqual(['20:00 pending']);
    expect(story.regimen.doses).toHaveLength(15);
  });

  test('a pause after midnight silences a due dose of yesterday', () => {
    const story = monday(daily('23:30'));
    story.at('2027-01-12 00:10').pause({resumesOn: null});
    expect(story.day('2027-01-11')).toEqual(['23:30 pending quiet']);
  });

  test('a dose recorded during a pause is pending after a resume and an undo', () => {
    const story = monday(daily('08:00'));
    const shownDose = story.dose('08:00');
    story.pause({resumesOn: null}).at('08:00').take(shownDose);
    story.at('08:10').pause(null).undo(story.dose('08:00'));
    expect(story.day()).toEqual(['08:00 pending']);
  });

  test('a Taken and its undo that sync after a pause add no dose to a paused day', () => {
    const story = monday(daily('08:00'));
    const shownDose = story.dose('08:00');
    const [takenAt, undoneAt] = ['07:30', '07:31'].map(story.instant);
    story.pause({resumesOn: null}).at('2027-01-13 12:00').pause(null);
    story.take(shownDose, takenAt);
    story.act(shownDose, {kind: 'undo', at: undoneAt, seen: ['tap1']});
    expect(story.day('2027-01-11')).toEqual([]);
  });

  test('a pause cannot end today', () => {
    expect(() =>
      monday(daily('08:00')).pause({resumesOn: '2027-01-11'}),
    ).toThrow('outOfRange');
  });
});

test('an edit after a month with no generation first fills that month from the old schedule', () => {
  const story = monday(daily('08:00')).at('2027-02-11 06:00');
  story.reschedule(daily('09:00'));
  expect(story.regimen.doses).toHaveLength(31 + 8);
  expect(story.day('2027-02-10')).toEqual(['08:00 missed']);
  expect(story.day()).toEqual(['09:00 pending']);
});

test('an edit creates no dose that is already past its grace', () => {
  const story = monday(daily('20:00')).at('08:10');
  story.reschedule(daily('04:00', '08:00', '20:00'));
  expect(story.day()).toEqual(['08:00 pending', '20:00 pending']);
});

test('a dose moved into the past is due, though an older one was just undone', () => {
  const story = monday(daily('08:00', '20:00')).takeAt('08:00');
  story.at('18:00').undo(story.dose('08:00'));
  story.reschedule(daily('08:00', '17:00'));
  expect(story.day()).toEqual(['08:00 pending', '18:00 pending']);
});
