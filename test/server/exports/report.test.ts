import {addDays} from '@dosewren/domain';
import * as dayMarks from '../../../server/src/exports/pdf/dayMarks';
import {addCaretaker} from '../care';
import {describeEachStore} from '../eachStore';
import {daily, createTestPatient} from '../patient';
import {
  addAsNeededMedicine,
  downloadExport,
  storeMissedDays,
  takeAsNeededDose,
} from './fixtures';
import {readPdf} from './readFiles';

afterEach(() => jest.restoreAllMocks());

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add({instructions: 'With food'});
  });

  const readReport = async (options?) =>
    readPdf(await downloadExport(server, 'exportReport', ann, options));
  const readText = async (options?) => (await readReport(options)).text;

  test('the header names the patient, the period and the zone', async () => {
    expect(await readText()).toContain(
      'Medication report Ann January 1 – 31, 2027 Created Jan 4, 2027, 07:00. Time zone: America/New York.',
    );
  });

  test('adherence is given overall and for each medicine', async () => {
    await ann.add({
      id: 'zinc',
      name: 'Zinc',
      strength: null,
      schedule: daily('09:00'),
    });
    await ann.take('08:00');
    await ann.take('09:00');
    await ann.skip('20:00');
    await ann.waitUntil('2027-01-05 09:30');

    const text = await readText();

    expect(text).toContain('Adherence 50% Taken 2 Skipped 1 Missed 1');
    expect(text).toContain(
      'Metformin 500 mg Daily at 08:00 and 20:00, 1 tablet each time With food From Jan 1, 2027 1 1 1 33%',
    );
    expect(text).toContain(
      'Zinc Daily at 09:00, 1 tablet From Jan 1, 2027 1 0 0 100%',
    );
  });

  test('a period with only pending doses has no adherence', async () => {
    expect(await readText()).toContain(
      'Adherence — Taken 0 Skipped 0 Missed 0',
    );
  });

  test('an overdue dose is missed before the job has marked it', async () => {
    server.clock.moveTo(ann.time('09:00'));

    const text = await readText();

    expect(text).toContain('Adherence 0% Taken 0 Skipped 0 Missed 1');
    expect(text).toContain('Mon, Jan 4, 2027 08:00 Metformin 500 mg');
  });

  test('a dose taken after its grace period is counted as late', async () => {
    await ann.waitUntil('10:00');
    await ann.take('08:00');

    expect(await readText()).toContain('Adherence 100% Taken (1 late) 1');
  });

  test('the period includes both of its ends and nothing else', async () => {
    await ann.waitUntil('2027-01-08 07:00');

    expect(await readText({from: '2027-01-05', to: '2027-01-06'})).toContain(
      'Missed 4',
    );
  });

  test('medicineId limits the report to one medicine', async () => {
    await ann.add({id: 'zinc', name: 'Zinc'});
    await ann.waitUntil('10:00');

    const text = await readText({medicineId: 'zinc'});

    expect(text).toContain(
      'one medicine only. Adherence 0% Taken 0 Skipped 0 Missed 1',
    );
    expect(text).not.toContain('Metformin');
  });

  test('as-needed use is summed exactly', async () => {
    await addAsNeededMedicine(ann);
    await takeAsNeededDose(ann, '07:10', 1.1);
    await takeAsNeededDose(ann, '07:20', 2.2);
    await takeAsNeededDose(ann, '2027-01-05 07:00', 1);

    expect(await readText()).toContain(
      'Ibuprofen 200 mg 3 2 4.3 tablets 3.3 tablets Jan 5, 2027',
    );
  });

  test('as-needed doses of different strengths are not added together', async () => {
    await addAsNeededMedicine(ann);
    await takeAsNeededDose(ann, '07:10', 2);
    const medicine = await ann.medicine('ibuprofen');
    await server.store.medicines.save(ann.id, [
      {...medicine, strength: '400 mg'},
    ]);
    await takeAsNeededDose(ann, '2027-01-05 07:00', 1);

    expect(await readText()).toMatch(
      /Ibuprofen 400 mg 1 1 1 tablet .* Ibuprofen 200 mg 1 1 2 tablets/,
    );
  });

  test('as-needed doses do not count in adherence', async () => {
    await addAsNeededMedicine(ann);
    await takeAsNeededDose(ann, '10:00', 1);

    expect(await readText()).toContain(
      'Adherence 0% Taken 0 Skipped 0 Missed 1',
    );
  });

  test('a deleted medicine with doses in the period is listed as no longer in use', async () => {
    await ann.take('08:00');
    await ann.remove();

    expect(await readText()).toMatch(
      /No current medicines\. Medicines no longer in use .* Metformin 500 mg Deleted .* 1 0 0 100%/,
    );
  });

  test('an ended medicine says so in its own row', async () => {
    await ann.edit({endDate: '2027-01-04'});
    await ann.waitUntil('2027-01-05 10:00');

    expect(await readText()).toContain('Metformin 500 mg Ended Daily');
  });

  test('an archived medicine without doses in the period is left out', async () => {
    await ann.setStatus('archived');

    expect(await readText()).not.toContain('Metformin');
  });

  test('a paused medicine says when it resumes', async () => {
    await ann.call('pauseMedicines', {
      params: ann.params,
      body: {medicineIds: ['metformin'], pause: {resumesOn: '2027-01-10'}},
    });

    expect(await readText()).toContain(
      'Paused since Jan 4, 2027, resumes Jan 10, 2027',
    );
  });

  test('a missed dose keeps the name that it had', async () => {
    await ann.waitUntil('10:00');
    await ann.edit({name: 'Glucophage'});

    expect(await readText()).toContain(
      'Mon, Jan 4, 2027 08:00 Metformin 500 mg',
    );
  });

  test("a caretaker gets their own language and clock, and the patient's zone", async () => {
    const profile = {
      language: 'es',
      uses24HourClock: false,
      timeZone: 'Europe/Madrid',
    } as const;
    const reader = await addCaretaker(server, ann, 'Ben', profile);
    await ann.waitUntil('22:00');

    expect(await readText({reader})).toContain(
      'lun, 4 ene 2027 8:00 p. m. Metformin 500 mg',
    );
  });

  test.each([
    ['US', 612],
    ['GB', 595.28],
  ])(
    'the paper of region %s is %d points wide',
    async (region, expectedWidth) => {
      expect((await readReport({region})).width).toBe(expectedWidth);
    },
  );

  test('each day with counted doses gets the mark of its adherence', async () => {
    await ann.take('08:00');
    await ann.waitUntil('2027-01-06 07:00');
    await ann.take('08:00');
    await ann.take('20:00');
    const drawDayMarks = jest.spyOn(dayMarks, 'drawDayMarks');

    await readReport();

    const legend = ['all', 'partial', 'none'];
    const marks = drawDayMarks.mock.calls.flatMap(([, group]) =>
      group.map(mark => mark.adherence),
    );
    expect(marks).toEqual([...legend, 'partial', 'none', 'all']);
  });

  test('the calendar starts on firstWeekday', async () => {
    await ann.take('08:00');

    expect(await readText({firstWeekday: 0})).toContain(
      'January 2027 100% S M T W T F S 1 2 3',
    );
  });

  describe('with 400 days of missed doses', () => {
    const from = addDays('2027-01-04', -400);
    beforeEach(() => storeMissedDays(server, ann, 400));

    test('the calendar has one row for each month', async () => {
      expect(await readText({from})).toContain('30 31 Jan 0% Feb 0% Mar 0%');
    });

    test('the latest 200 missed doses are listed, with the total', async () => {
      const text = await readText({from});

      expect(text).toMatch(
        /The latest 200 of 800\..* Sun, Jan 3, 2027 20:00 Metformin/,
      );
      expect(text.match(/:00 Metformin/g)).toHaveLength(200);
    });

    test('every page ends with the patient and its number', async () => {
      const {pages} = await readReport({from});

      expect(pages.length).toBeGreaterThan(1);
      pages.forEach((page, index) =>
        expect(page).toMatch(
          new RegExp(`Ann Dosewren \\| Page ${index + 1} of ${pages.length}$`),
        ),
      );
    });
  });
});
