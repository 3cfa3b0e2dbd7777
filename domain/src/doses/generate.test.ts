import {daily, patientStory} from '../../../test/domain/patientStory';
import {instantOf, nextGenerationAt, ungeneratedDoses} from '..';

const instantsOn = (date, ...times) =>
  patientStory(`${date} 00:00`, 'America/New_York')
    .add(daily(...times))
    .dosesOn()
    .map(dose => new Date(dose.scheduledAt).toISOString().slice(11, 16));

test('a dose keeps its local time when the clocks change', () => {
  expect(instantsOn('2027-03-13', '08:00')).toEqual(['13:00']);
  expect(instantsOn('2027-03-14', '08:00')).toEqual(['12:00']);
});

test('a time that does not exist comes once, an hour later, beside that hour’s own dose', () => {
  expect(instantsOn('2027-03-14', '02:30')).toEqual(['07:30']);
  expect(instantsOn('2027-03-14', '02:30', '03:30')).toEqual([
    '07:30',
    '07:30',
  ]);
});

test('a time that comes twice has one dose, the first time', () => {
  expect(instantsOn('2027-11-07', '01:30')).toEqual(['05:30']);
});

test('an unknown zone is an error, never UTC', () => {
  expect(() => instantOf('2027-01-11', '08:00', 'Mars/Olympus')).toThrow(
    'Unknown time zone',
  );
});

test('a phone a month offline derives the doses that the server made day by day', () => {
  const story = patientStory('2027-03-01 06:00').add(daily('08:00', '20:00'));
  const cached = story.regimen;
  for (let day = 0; day < 30; day++) {
    story.now = nextGenerationAt(story.regimen.patient);
    story.generate();
  }
  expect(story.now).toBe(story.instant('2027-03-31 00:00'));
  const derived = ungeneratedDoses(cached.patient, cached.medicines, story.now);
  expect([...cached.doses, ...derived.doses]).toEqual(story.regimen.doses);
  expect(derived.generatedThrough).toBe('2027-04-07');
});
