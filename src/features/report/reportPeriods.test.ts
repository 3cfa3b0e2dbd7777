import {getPresetPeriod} from './reportPeriods';

const view = {
  today: '2028-02-29',
  patient: {
    createdAt: Date.parse('2027-01-05T03:00:00Z'),
    timeZone: 'Europe/Madrid',
  },
};

test.each([
  [7, '2028-02-23'],
  [30, '2028-01-31'],
  [90, '2027-12-02'],
  ['lastYear', '2027-03-01'],
])('the preset %s runs from %s through today', (preset, from) => {
  expect(getPresetPeriod(preset, view)).toEqual({from, to: view.today});
});

test('all time includes the first day of a patient who has since moved east', () => {
  expect(getPresetPeriod('all', view).from).toBe('2027-01-04');
});
