import {addDays} from '@dosewren/domain';
import fc from 'fast-check';
import {
  arbitraryDetails,
  arbitraryQuantity,
} from '../../../test/domain/arbitraryMedicine';
import {createMedicine} from '../../../test/domain/createMedicine';
import {timesAt} from '../../../test/domain/patientStory';
import {createTextFormatters} from '../localisation/textFormatters';
import {mergeValues, valuesOf} from './editorValues';
import {editorSchema} from './readValues';

test.each(['en-US', 'es-ES', 'ar-EG'])(
  'any medicine is unchanged by opening and saving it in %s',
  languageTag => {
    const format = createTextFormatters({languageTag});
    fc.assert(
      fc.property(
        arbitraryDetails,
        arbitraryQuantity(0, 100_000),
        (details, stockQty) => {
          const values = valuesOf({...details, stockQty}, format.quantity);
          expect(editorSchema.parse(values)).toEqual({details, stockQty});
        },
      ),
      {seed: 1, numRuns: 300},
    );
  },
);

test('a taper that its end date cuts short keeps its doses when saved again', () => {
  const startDate = '2027-02-10';
  const steps = [3, 2, 1].map((amount, index) => ({
    from: addDays(startDate, index * 2),
    amount,
  }));
  const medicine = createMedicine({
    schedule: {kind: 'taper', steps, times: timesAt('08:00')},
    endDate: '2027-02-12',
  });

  const {details} = editorSchema.parse(valuesOf(medicine, String));

  expect(details).toMatchObject({
    schedule: {steps: steps.slice(0, 2)},
    endDate: '2027-02-12',
  });
});

describe('mergeValues', () => {
  const opened = valuesOf(createMedicine(), String);

  test('takes the latest value of a field that the user did not edit', () => {
    const merged = mergeValues(
      opened,
      {...opened, name: 'Glucophage'},
      {...opened, stockQty: '29'},
    );
    expect(merged).toEqual({...opened, name: 'Glucophage', stockQty: '29'});
  });

  test("keeps the user's value of a field that both edited", () => {
    const merged = mergeValues(
      opened,
      {...opened, name: 'Local'},
      {...opened, name: 'Remote'},
    );
    expect(merged.name).toBe('Local');
  });
});
