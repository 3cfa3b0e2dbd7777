import {createFontFinders} from './fonts';
import {isolateUserText, splitIntoRuns} from './textRuns';

const findFont = createFontFinders()[400];
const listRunTexts = line =>
  splitIntoRuns(line, findFont).map(({text}) => text);

test('right-to-left words are ordered from the right', () => {
  expect(listRunTexts(isolateUserText('محمد علي'))).toEqual([
    'علي',
    ' ',
    'محمد',
  ]);
});

test('Arabic digits stay in left-to-right order', () => {
  expect(listRunTexts(isolateUserText('دواء ١٢'))).toEqual([
    '١',
    '٢',
    ' ',
    'دواء',
  ]);
});

test('brackets are mirrored in right-to-left text', () => {
  expect(listRunTexts(isolateUserText('א (ב)'))).toEqual([
    '(',
    'ב',
    ')',
    ' ',
    'א',
  ]);
});

test('a strength stays together after a right-to-left name', () => {
  expect(listRunTexts(`${isolateUserText('دواء')} 500 mg`)).toEqual([
    'دواء',
    ' 500 mg',
  ]);
});
