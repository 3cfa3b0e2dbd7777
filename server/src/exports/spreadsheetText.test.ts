import {escapeSpreadsheetText} from './spreadsheetText';

test.each([
  '=1+1',
  '+A1',
  '-5',
  '@SUM(A1)',
  '\t=1',
  '\r=1',
  '＝1+1',
  '007',
  '1e5',
  '10/20',
  '2027-01-04',
  '8:30 pm',
  '5%',
  '$5',
  '(5)',
  'May 5',
  '1-mar',
  'TRUE',
])('%j is prefixed with an apostrophe', text => {
  expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
});

test.each([
  'Metformin 500 mg',
  '5-HTP',
  'Vytorin 10/20',
  'B12',
  'May',
  'Decadron 4',
  "O'Brien",
])('%j is unchanged', text => {
  expect(escapeSpreadsheetText(text)).toBe(text);
});
