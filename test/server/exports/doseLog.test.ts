import {addCaretaker} from '../care';
import {describeEachStore} from '../eachStore';
import {createTestPatient, onWeekdays} from '../patient';
import {
  addAsNeededMedicine,
  downloadExport,
  storeMissedDays,
  takeAsNeededDose,
} from './fixtures';
import {readCsv} from './readFiles';

const HEADER =
  'Date,Time,Medicine,Amount,Unit,Type,Status,Late,Taken at,Amount taken,Recorded at,Recorded by,Time zone';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
  });

  const downloadLog = (options?) =>
    downloadExport(server, 'exportDoseLog', ann, {
      to: '2027-01-04',
      ...options,
    });
  const readRows = async (options?) => readCsv(await downloadLog(options));

  const recordAsCaretaker = async (displayName: string) => {
    const caretaker = await addCaretaker(server, ann, 'Ben', {displayName});
    await ann.call('setCanRecord', {
      params: caretaker.linkParams,
      body: {canRecord: true},
    });
    await ann.take('08:00', {by: caretaker});
    return caretaker;
  };

  test('an empty period has a byte order mark and the header', async () => {
    expect(String(await downloadLog())).toBe(`\ufeff${HEADER}\r\n`);
  });

  test('a dose taken late has its local times and its recorder', async () => {
    await ann.add({schedule: onWeekdays([], ['23:30'], 1.5)});
    await ann.waitUntil('2027-01-05 00:45');
    await ann.take('2027-01-04 23:30');

    const [, row] = String(await downloadLog()).split('\r\n');

    expect(row).toBe(
      '2027-01-04,23:30,Metformin 500 mg,1.5,tablet,Scheduled,Taken,Yes,2027-01-05 00:45,1.5,2027-01-05 00:45,Ann,America/New_York',
    );
  });

  test('the status follows the clock before the job has run', async () => {
    await ann.add();
    server.clock.moveTo(ann.time('09:00'));

    expect((await readRows()).map(row => row.Status)).toEqual([
      'Missed',
      'Pending',
    ]);
  });

  test('a recorded dose keeps its zone after the patient moves', async () => {
    await ann.add();
    await ann.take('08:00');
    await ann.changeSettings({timeZone: 'Europe/Madrid'});

    expect(await readRows()).toMatchObject([
      {Time: '08:00', 'Time zone': 'America/New_York'},
      {Time: '20:00', 'Time zone': 'Europe/Madrid'},
    ]);
  });

  test('an as-needed dose has its own type', async () => {
    await addAsNeededMedicine(ann);
    await takeAsNeededDose(ann, '10:00', 2);

    expect(await readRows()).toMatchObject([
      {Type: 'As needed', 'Amount taken': '2', Late: ''},
    ]);
  });

  test('medicineId limits the log to one medicine', async () => {
    await ann.add();
    await ann.add({id: 'zinc', name: 'Zinc', strength: null});

    expect(
      (await readRows({medicineId: 'zinc'})).map(row => row.Medicine),
    ).toEqual(['Zinc', 'Zinc']);
  });

  test.each(['a,b;c', 'say "yes"', 'two\nlines', 'a\t=1+1', 'Ácido Μετ 药 💊'])(
    'the name %j survives parsing',
    async name => {
      await ann.add({name, strength: null});

      expect((await readRows())[0].Medicine).toBe(name);
    },
  );

  test('formulas are escaped in every column that holds user text', async () => {
    await ann.add({name: '=1+1', strength: null, unit: '@unit'});
    await recordAsCaretaker('+Ben');

    expect((await readRows())[0]).toMatchObject({
      Medicine: "'=1+1",
      Unit: "'@unit",
      'Recorded by': "'+Ben",
    });
  });

  test('a caretaker who deleted their account is not named', async () => {
    await ann.add();
    const caretaker = await recordAsCaretaker('Ben');
    await caretaker.call('deleteAccount');

    expect((await readRows())[0]['Recorded by']).toBe('Former caretaker');
  });

  test.each([
    ['ES', ';', '0,5'],
    ['MX', ',', '0.5'],
  ])(
    'Spanish in %s uses the delimiter %j and writes %s',
    async (region, delimiter, expected) => {
      await ann.add({schedule: onWeekdays([], ['08:00'], 0.5)});
      await ann.changeSettings({language: 'es'});

      expect(readCsv(await downloadLog({region}), delimiter)).toMatchObject([
        {Cantidad: expected, Estado: 'Pendiente'},
      ]);
    },
  );

  test('a log of several batches has every dose once, in order', async () => {
    await ann.add();
    await storeMissedDays(server, ann, 600);

    const times = (await readRows({from: '2020-01-01'})).map(
      row => `${row.Date} ${row.Time}`,
    );

    expect(times).toHaveLength(1202);
    expect(times).toEqual([...new Set(times)].sort());
  });
});
