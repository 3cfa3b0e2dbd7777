import {
  DAY,
  errorStatuses,
  fieldProblems,
  HOUR,
  knownUnits,
  MINUTE,
  Refusal,
} from '@dosewren/domain';
import {createLocalisation} from './createLocalisation';

const british = {
  languageTag: 'en-GB',
  timeZone: 'Europe/London',
  uses24HourClock: true,
  firstWeekday: 1,
};
const phone = (changes = {}) =>
  createLocalisation({read: () => ({...british, ...changes})});

test.each([
  ['es-MX', 'Hoy'],
  ['en-US', 'Today'],
  ['de-DE', 'Today'],
])('a phone in %s says %s', (languageTag, today) => {
  expect(phone({languageTag}).t('common.day.today')).toBe(today);
});

test('follows the phone when its settings change, and only then', () => {
  let settings = british;
  const localisation = createLocalisation({read: () => settings});
  const listener = jest.fn();
  localisation.onChange(listener);

  localisation.refresh();
  expect(listener).not.toHaveBeenCalled();

  settings = {...british, uses24HourClock: false};
  localisation.refresh();
  expect(localisation.format.time('20:00')).toMatch(/^8:00\spm$/);

  settings = {...british, languageTag: 'es-ES'};
  localisation.refresh();
  expect(localisation.t('common.save')).toBe('Guardar');
  expect(localisation.format.amount(1.5, 'tablet')).toBe('1,5 comprimidos');
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  '{{last}}',
  '{{others}}',
  '{{- last}}',
  '$t(common.save)',
  "$& $$ $'",
  '<b>A&B</b>',
])('%s stays as it was typed', name => {
  expect(phone().format.list([name, 'x'])).toBe(`${name} and x`);
  expect(phone().format.list(['x', name])).toBe(`x and ${name}`);
});

test('Spanish lists change their "and" before the sound of i', () => {
  const {list} = phone({languageTag: 'es-ES'}).format;
  expect(list(['Calcio', 'Zinc', 'Ibuprofeno'])).toBe(
    'Calcio, Zinc e Ibuprofeno',
  );
  expect(list(['Calcio', 'Hierro'])).toBe('Calcio y Hierro');
  expect(list(['Calcio'])).toBe('Calcio');
});

test('times follow the clock setting and not the language', () => {
  const american = {languageTag: 'en-US'};
  expect(phone(american).format.time('00:05')).toBe('00:05');
  expect(
    phone({...american, uses24HourClock: false}).format.time('00:05'),
  ).toMatch(/^12:05\sAM$/);
  expect(
    phone().format.timeAt(Date.parse('2027-03-14T12:00Z'), 'America/New_York'),
  ).toBe('08:00');
});

test('dates follow the locale', () => {
  const {format} = phone();
  expect(format.date('2027-01-07')).toBe('7 Jan 2027');
  expect(phone({languageTag: 'en-US'}).format.date('2027-01-07')).toBe(
    'Jan 7, 2027',
  );
  expect(format.date('2026-12-01', 'month')).toBe('December 2026');
  expect(format.weekday(0, 'long')).toBe('Sunday');
  expect(format.weekdays([0, 5, 1])).toBe('Mon, Fri, Sun');
  expect(format.relativeDay('2026-12-31', '2027-01-01')).toBe('Yesterday');
  expect(format.relativeDay('2026-12-30', '2027-01-01')).toBe('30 Dec 2026');
});

test.each([
  [MINUTE, '1 minute'],
  [HOUR - 1, '1 hour'],
  [2 * HOUR + 5 * MINUTE, '2 h 5 min'],
  [DAY, '1 day'],
  [36 * HOUR, '36 hours'],
  [7 * DAY - HOUR, '7 days'],
])('%d ms reads as %s', (length, text) => {
  expect(phone().format.duration(length)).toBe(text);
});

test('names zones by their city and offset', () => {
  const {format} = phone();
  const now = Date.parse('2027-01-07');
  expect(format.zone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
  expect(format.zoneOffset('America/St_Johns', now)).toBe('UTC−03:30');
  expect(format.zoneOffset('Pacific/Kiritimati', now)).toBe('UTC+14:00');
});

test('counts known units and leaves others as typed', () => {
  const {format} = phone();
  expect(format.amount(1, 'patch')).toBe('1 patch');
  expect(format.amount(1000, 'patch')).toBe('1000 patches');
  expect(format.amount(2, 'scoop')).toBe('2 scoop');
  knownUnits.forEach(unit => expect(format.unit(unit, 1)).toBe(unit));
});

test('every field problem and error code has its own wording', () => {
  const {format} = phone();
  const texts = [
    ...[...fieldProblems, 'other'].map(problem => format.problem(problem)),
    ...Object.keys(errorStatuses).map(code =>
      format.error(new Refusal(code, '')),
    ),
    format.error(new Error('other')),
  ];
  expect(new Set(texts).size).toBe(texts.length);
  expect(format.problem('outOfRange', {min: 0.25, max: 100})).toBe(
    'Enter a number from 0.25 to 100.',
  );
});
