import {TODAY} from '../../../test/domain/createMedicine';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {blankValues} from './editorValues';
import {detailsSoFar, previewDraft} from './previewDraft';

const label = {name: 'Aspirin', strength: null};

test('a form has a preview before its name and stock are entered', () => {
  expect(detailsSoFar(blankValues(TODAY), label).schedule).toEqual(
    daily('08:00'),
  );
});

test('an incomplete schedule has no preview', () => {
  const values = blankValues(TODAY);
  values.schedule.kind = 'weekdays';
  expect(detailsSoFar(values, label)).toBeUndefined();
});

test('the next doses leave out one that is already past its grace period', () => {
  const {regimen, now} = patientStory(`${TODAY} 14:00`);
  const details = detailsSoFar(blankValues(TODAY), label);
  expect(
    previewDraft(regimen, {details}, now).next.map(dose => dose.localDate),
  ).toEqual(['2027-02-11', '2027-02-12', '2027-02-13', '2027-02-14']);
});

test('moving a time that was taken today previews no second dose today', () => {
  const {regimen, medicine, now, instant} = patientStory(`${TODAY} 07:00`)
    .add(daily('08:00'))
    .takeAt('08:00');
  const details = {...medicine, schedule: daily('10:00')};
  const {next} = previewDraft(regimen, {id: medicine.id, details}, now);
  expect(next[0].scheduledAt).toBe(instant('2027-02-11 10:00'));
});
