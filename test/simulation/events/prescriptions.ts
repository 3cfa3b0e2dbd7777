import type {MedicineDetails, Schedule, ScheduleTime} from '@dosewren/domain';
import {
  formatDay,
  formatInstant,
  HOUR,
  MINUTE,
  parseTimeOfDay,
} from '../model/calendar';
import type {Random} from '../random';

const NAMES = [
  'Metformin',
  'Warfarin',
  'Prednisone',
  'Insulin',
  'Ácido fólico',
];
const AMOUNTS = [0.25, 0.4, 0.5, 1, 1, 1, 1.5, 2];
/** Times that medicines share, times near midnight, and times in a DST transition. */
const COMMON_TIMES = [
  '08:00',
  '08:00',
  '08:00',
  '20:00',
  '20:00',
  '00:00',
  '01:30',
  '02:15',
  '23:30',
];
const TIMED_KINDS = [
  'daily',
  'daily',
  'weekdays',
  'interval',
  'cycle',
  'monthly',
  'taper',
] as const;
const MIN_TIME_GAP = 90 * MINUTE;
const MAX_TIME_COUNT = 8;

export const generateAmount = (random: Random) => random.pickItem(AMOUNTS);

export const generateStock = (random: Random) =>
  random.pickItem([0.5, 3, 12.25, 30, 90, 200, 400]);

const generateName = (random: Random) =>
  `${random.pickItem(NAMES)} ${random.nextInteger(100, 999)}`;

const generateTimeOfDay = (
  random: Random,
  otherTimes: ScheduleTime[],
): string => {
  const timeOfDay = random.nextBoolean(0.75)
    ? random.pickItem(COMMON_TIMES)
    : formatInstant(random.nextInteger(0, 24 * HOUR - 1)).slice(11, 16);
  const isTooClose = otherTimes.some(
    other =>
      Math.abs(parseTimeOfDay(other.timeOfDay) - parseTimeOfDay(timeOfDay)) <
      MIN_TIME_GAP,
  );
  return isTooClose ? generateTimeOfDay(random, otherTimes) : timeOfDay;
};

const generateTimes = (random: Random) => {
  // Six times a day exceed a phone's capacity for pending notifications.
  const timeCount = random.nextBoolean(0.04) ? 6 : random.pickItem([1, 1, 2]);
  const times: ScheduleTime[] = [];
  while (times.length < timeCount) {
    const timeOfDay = generateTimeOfDay(random, times);
    times.push({timeOfDay, amount: generateAmount(random), weekdays: []});
  }
  return times;
};

/** Two groups of weekdays with their own amounts, as for warfarin. */
const splitByWeekday = (random: Random, times: ScheduleTime[]) => {
  const firstWeekday = random.nextInteger(0, 6);
  const otherWeekdays = [0, 1, 2, 3, 4, 5, 6].filter(
    weekday => weekday !== firstWeekday && random.nextBoolean(0.4),
  );
  return [[firstWeekday], otherWeekdays]
    .filter(weekdays => weekdays.length > 0)
    .flatMap(weekdays =>
      times.map(({timeOfDay}) => ({
        timeOfDay,
        weekdays,
        amount: generateAmount(random),
      })),
    );
};

const generateTimedSchedule = (
  random: Random,
  times: ScheduleTime[],
  today: number,
): Schedule => {
  const kind = random.pickItem(TIMED_KINDS);
  switch (kind) {
    case 'daily':
      return {kind: 'weekly', times};
    case 'weekdays':
      return {kind: 'weekly', times: splitByWeekday(random, times)};
    case 'interval':
      return {
        kind,
        times,
        every: random.nextInteger(1, 3),
        period: random.pickItem(['days', 'weeks'] as const),
      };
    case 'cycle':
      return {
        kind,
        times,
        daysOn: random.nextInteger(1, 21),
        daysOff: random.nextInteger(1, 14),
      };
    case 'monthly':
      return {kind, times, dayOfMonth: random.pickItem([1, 15, 29, 30, 31])};
    case 'taper': {
      const stepDays = random.nextInteger(2, 10);
      const steps = [3, 2, 1, 0.5].map((amount, index) => ({
        from: formatDay(today + index * stepDays),
        amount,
      }));
      return {kind, times, steps};
    }
  }
};

const generateEndDate = (random: Random, today: number) =>
  random.nextBoolean(0.25)
    ? formatDay(today + random.nextInteger(4, 60))
    : null;

export const generateDetails = (
  random: Random,
  today: number,
): MedicineDetails => ({
  name: generateName(random),
  strength: '5 mg',
  unit: 'tablet',
  form: 'tablet',
  instructions: null,
  schedule: random.nextBoolean(0.15)
    ? {kind: 'asNeeded', amount: 1, leastGapHours: 4, dailyMaximum: 4}
    : generateTimedSchedule(random, generateTimes(random), today),
  startDate: formatDay(today + random.pickItem([-9, 0, 0, 0, 2])),
  endDate: generateEndDate(random, today),
  refillThresholdDays: 5,
});

/** Changes one time, one amount, or the kind of `schedule`. */
const generateScheduleEdit = (
  random: Random,
  schedule: Schedule,
  today: number,
): Schedule => {
  if (schedule.kind === 'asNeeded') {
    return {...schedule, amount: generateAmount(random)};
  }
  const {times} = schedule;
  const selectedTime = random.pickItem(times).timeOfDay;
  const selectedRows = times.filter(row => row.timeOfDay === selectedTime);
  const otherRows = times.filter(row => row.timeOfDay !== selectedTime);
  const copySelectedRows = (fields: Partial<ScheduleTime>) =>
    selectedRows.map(row => ({...row, ...fields}));

  switch (
    random.pickItem([
      'move',
      'move',
      'add',
      'remove',
      'amount',
      'kind',
    ] as const)
  ) {
    case 'move': {
      const timeOfDay = generateTimeOfDay(random, otherRows);
      return {
        ...schedule,
        times: [...otherRows, ...copySelectedRows({timeOfDay})],
      };
    }
    case 'add': {
      if (times.length >= MAX_TIME_COUNT - 1) {
        return schedule;
      }
      const timeOfDay = generateTimeOfDay(random, times);
      return {...schedule, times: [...times, ...copySelectedRows({timeOfDay})]};
    }
    case 'remove':
      return otherRows.length > 0 ? {...schedule, times: otherRows} : schedule;
    case 'amount': {
      const amount = generateAmount(random);
      return {
        ...schedule,
        times: [...otherRows, ...copySelectedRows({amount})],
      };
    }
    case 'kind': {
      const dailyRows = new Map(
        times.map(row => [row.timeOfDay, {...row, weekdays: []}]),
      );
      return generateTimedSchedule(random, [...dailyRows.values()], today);
    }
  }
};

export const generateEdit = (
  random: Random,
  details: MedicineDetails,
  today: number,
): MedicineDetails => {
  if (random.nextBoolean(0.1)) {
    return {...details, name: generateName(random)};
  }
  if (random.nextBoolean(0.1)) {
    return {...details, endDate: generateEndDate(random, today)};
  }
  return {
    ...details,
    schedule: generateScheduleEdit(random, details.schedule, today),
  };
};
