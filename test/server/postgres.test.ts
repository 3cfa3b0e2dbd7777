import {outcomeOf, signIn} from './client';
import {withPostgres} from './eachStore';
import {newPatient} from './patient';

const postgres = withPostgres();
let server, otherCopy, ann;
beforeEach(async () => {
  server = postgres.start();
  otherCopy = postgres.start({clock: server.clock});
  ann = await newPatient(server);
  await ann.add();
});

const atOnce = (count, attempt) =>
  Promise.all(Array.from({length: count}, attempt));

test('50 simultaneous Takens deduct once, and all are kept', async () => {
  const shown = await ann.dose('08:00');
  const replies = await atOnce(50, () => ann.take(shown));
  expect(new Set(replies.map(({stockQty}) => stockQty))).toEqual(new Set([29]));
  expect(new Set(replies.map(({revision}) => revision)).size).toBe(50);
  expect((await ann.dose('08:00')).actions).toHaveLength(50);
  expect(
    await server.store.stockChanges.list(ann.id, 'metformin'),
  ).toMatchObject([{delta: 30}, {delta: -1}]);
});

test('one refill sent 20 times at once counts once', async () => {
  await atOnce(20, () => ann.refill(30, {clientId: 'box'}));
  expect((await ann.medicine()).stockQty).toBe(60);
});

test('a Taken that races the job on two workers ends as taken', async () => {
  const doses = await ann.doses('2027-01-04', '2027-01-11');
  for (const dose of doses) {
    server.clock.moveTo(dose.missedAt);
    await ann.refresh();
    await Promise.all([server.runJobs(), ann.take(dose), otherCopy.runJobs()]);
  }
  expect(await ann.doses('2027-01-04', '2027-01-11')).toMatchObject(
    Array(16).fill({state: 'taken'}),
  );
  expect((await ann.medicine()).stockQty).toBe(14);
});

test('two workers share more patients than a batch holds, and do each once', async () => {
  const copiesOf = (table, key) => `
    insert into ${table}
    select copy.* from ${table} original, generate_series(1, 1100) n,
      jsonb_populate_record(original, jsonb_build_object('${key}', n, 'email', n)) copy;`;
  await postgres.query(
    copiesOf('accounts', 'id') +
      copiesOf('patients', 'id') +
      copiesOf('medicines', 'patient_id') +
      copiesOf('doses', 'patient_id'),
  );
  const {revision} = await ann.home();

  await Promise.all([ann.waitUntil('2027-01-05 00:00'), otherCopy.runJobs()]);
  expect(
    await postgres.query(
      'select state, count(*)::int from doses group by 1 order by 1',
    ),
  ).toEqual([
    {state: 'missed', count: 1101 * 2},
    {state: 'pending', count: 1101 * 16},
  ]);
  expect(
    await postgres.query('select distinct revision from patients'),
  ).toEqual([{revision: revision + 2}]);
});

test('a rate limit holds across copies of the server', async () => {
  for (let mail = 0; mail < 10; mail++) {
    await signIn(server, 'ben@example.com');
  }
  expect(await outcomeOf(signIn(otherCopy, 'ben@example.com'))).toBe(
    'rate_limited',
  );
});

test.each([
  ['update medicines set stock_qty = -1', 'medicines_stock_not_negative'],
  ['insert into doses table doses', 'doses_patient_id_id_pk'],
  ['insert into receipts table receipts', 'receipts_patient_id_client_id_pk'],
])('the database itself refuses `%s`', async (statement, constraint) => {
  await ann.take('08:00');
  await expect(postgres.query(statement)).rejects.toMatchObject({constraint});
});
