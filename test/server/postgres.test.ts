import {Client} from 'pg';
import {linkPeople, redeemCode} from './care';
import {outcomeOf, signIn} from './client';
import {withPostgres} from './eachStore';
import {createTestPatient} from './patient';

const postgres = withPostgres();
let server, otherCopy, ann;
beforeEach(async () => {
  server = postgres.start();
  otherCopy = postgres.start({clock: server.clock});
  ann = await createTestPatient(server);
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

test('a rate limit holds across copies of the server', async () => {
  for (let mail = 0; mail < 10; mail++) {
    await signIn(server, 'ben@example.com');
  }
  expect(await outcomeOf(signIn(otherCopy, 'ben@example.com'))).toBe(
    'rate_limited',
  );
});

test('the limit on invite guesses holds across copies of the server', async () => {
  await atOnce(30, () => outcomeOf(redeemCode(ann, '000000')));
  const annOnOtherCopy = await signIn(otherCopy, ann.email);
  expect(await outcomeOf(redeemCode(annOnOtherCopy, '000000'))).toBe(
    'rate_limited',
  );
});

test('the care circle takes as many statements for five patients as for one', async () => {
  const statementCounts = [];
  for (let index = 0; index < 5; index++) {
    const patient = await createTestPatient(server, `Patient${index}`);
    await patient.add();
    await linkPeople(patient, ann);
    const query = jest.spyOn(Client.prototype, 'query');
    await ann.call('getCareCircle');
    statementCounts.push(query.mock.calls.length);
    query.mockRestore();
  }
  expect(statementCounts).toEqual([6, 6, 6, 6, 6]);
});

test.each([
  ['update medicines set stock_qty = -1', 'medicines_stock_not_negative'],
  ['insert into doses table doses', 'doses_patient_id_id_pk'],
  ['insert into receipts table receipts', 'receipts_patient_id_client_id_pk'],
])('the database itself refuses `%s`', async (statement, constraint) => {
  await ann.take('08:00');
  await expect(postgres.query(statement)).rejects.toMatchObject({constraint});
});
