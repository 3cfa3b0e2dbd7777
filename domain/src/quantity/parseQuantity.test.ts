import {amountSchema, parseQuantity, typedNumberSchema} from '..';

test.each([
  [['.5', '0,5', '1/2', '½', ' 0.50 ', '0.500', '1 / 2', '０．５', '٠٫٥'], 0.5],
  [['1 1/2', '1½', '1 ½', '1,5', '1.5', '1\u00a01/2'], 1.5],
  [['30', '030', '30.', '30,0'], 30],
  [['1000', '1 000', '1\u202f000', '1,000.00', '1.000,0'], 1000],
  [['1,250.5', '1.250,5', '1 250,5'], 1250.5],
])('%j are read as %d', (forms, value) => {
  expect(forms.map(parseQuantity)).toEqual(forms.map(() => ({value})));
});

test.each([
  ['1,000', [1000, 1]],
  ['1.000', [1000, 1]],
  ['2,500', [2500, 2.5]],
])('%s is ambiguous', (typed, readings) => {
  expect(parseQuantity(typed)).toEqual({
    problem: 'ambiguousSeparator',
    readings,
  });
});

test.each([
  [
    [
      '500 mg',
      '1e2',
      '0x10',
      'Infinity',
      '1²',
      '1/0',
      '11/2',
      '1 2',
      '1.2.3',
      '.',
    ],
    'notANumber',
  ],
  [['-1', '−0.5'], 'negative'],
  [['0.333', '1/3', '⅛'], 'tooManyDecimals'],
  [['', '  '], 'required'],
])('%j are refused as %s', (forms, problem) => {
  expect(forms.map(parseQuantity)).toEqual(forms.map(() => ({problem})));
});

test('a typed field has the bounds of its schema', () => {
  const field = typedNumberSchema(amountSchema);
  expect(field.parse('¼')).toBe(0.25);
  expect(field.safeParse('0.2').error.issues[0].message).toBe('outOfRange');
  expect(field.safeParse('two').error.issues[0].message).toBe('notANumber');
});
