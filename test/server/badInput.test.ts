import {errorReplySchema, routes} from '@dosewren/domain';
import fc from 'fast-check';
import {send} from './client';
import {withPostgres} from './eachStore';
import {metformin, newPatient, tapOn} from './patient';

const postgres = withPostgres();

const awkwardValues = [
  ...[undefined, null, true, [], {}, [[]], {length: 1}],
  ...[-1, 0, 0.25, 0.001, 2 ** 31, Date.UTC(2200, 0, 1), 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '__proto__',
    'NULL',
    `'";\\`,
    '💊'.repeat(20),
    'x'.repeat(5_000),
  ],
  ...[
    '0000-00-00',
    '1900-01-01',
    '2027-02-30',
    '2199-12-31',
    '24:00',
    'Pacific/Kiritimati',
  ],
];

const pathsIn = (value, path = []) =>
  Object.entries(typeof value === 'object' && value ? value : {}).flatMap(
    ([key, child]) => [[...path, key], ...pathsIn(child, [...path, key])],
  );

const withValueAt = (original, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(original) ? [] : {}, original, {
        [key]: withValueAt(original[key], rest, value),
      });

/** Requests that succeed, so that one spoiled value gets as far as it can. */
const goodInputs = {
  requestSignInCode: () => ({body: {email: 'ben@example.com', language: 'es'}}),
  refreshSession: ({ann}) => ({body: {refreshToken: ann.tokens.refreshToken}}),
  setPushToken: () => ({body: {pushToken: 'token'}}),
  createProfile: ({patient}) => ({body: patient}),
  updateSettings: ({patient}) => ({body: patient}),
  getHome: ({params}) => ({params, query: {revision: 1}}),
  addMedicine: ({params, clientId}) => ({
    params,
    body: {clientId, details: metformin, stockQty: 1},
  }),
  editMedicine: ({params, clientId, medicine}) => ({
    params,
    body: {
      clientId,
      basedOn: medicine.updatedAt,
      details: metformin,
      stockQty: 1,
    },
  }),
  setMedicineStatus: ({params}) => ({params, body: {status: 'archived'}}),
  deleteMedicine: ({params}) => ({params}),
  pauseMedicines: ({params}) => ({
    params,
    body: {medicineIds: ['metformin'], pause: {resumesOn: '2027-02-01'}},
  }),
  refill: ({params, clientId, now}) => ({
    params,
    body: {
      refill: {clientId, medicineId: 'metformin', quantity: 1, at: now},
      sentAt: now,
    },
  }),
  recordDose: ({params, clientId, dose, now}) => ({
    params,
    body: {
      action: tapOn(dose, 'taken', now),
      dose: {...dose, id: `metformin:extra:${clientId}`, kind: 'asNeeded'},
      sentAt: now,
    },
  }),
  listDoses: ({params}) => ({
    params,
    query: {from: '2027-01-01', to: '2027-01-31', medicineId: 'metformin'},
  }),
  listMedicineLabels: ({params}) => ({params}),
  recordSupportCall: ({clientId, now}) => ({
    body: {clientId, startedAt: now, endedAt: now, result: 'failed'},
  }),
  signIn: async ({server, clientId}) => {
    const email = `${clientId}@example.com`;
    await send(server, 'requestSignInCode', {body: {email}});
    return {body: {email, code: server.codeFor(email)}};
  },
};

test.each(Object.keys(goodInputs))(
  'no spoiled value makes %s fail',
  async name => {
    const server = postgres.start();
    const ann = await newPatient(server);
    const {patient, doses} = await ann.add();
    let count = 0;
    const goodInput = async () => {
      const input = await goodInputs[name]({
        server,
        ann,
        patient,
        params: {...ann.params, medicineId: 'metformin'},
        clientId: `id${count++}`,
        medicine: await server.store.medicines.find(ann.id, 'metformin'),
        dose: doses[0],
        now: server.clock.now(),
      });
      return Object.fromEntries(
        Object.entries(input).map(([part, value]) => [
          part,
          routes[name][part].parse(value),
        ]),
      );
    };
    const attempt = input => send(server, name, input, ann.tokens.sessionToken);
    const paths = pathsIn(await goodInput()).filter(
      path => path.length > 1 || path[0] === 'body',
    );
    const generated = fc.sample(
      fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}),
      {seed: 1, numRuns: 10},
    );

    const failures = [];
    for (const path of paths) {
      for (const value of [...awkwardValues, ...generated]) {
        // A URL carries only well-formed text.
        const sent = path[0] === 'body' ? value : String(value).toWellFormed();
        const reply = await attempt(withValueAt(await goodInput(), path, sent));
        const schema =
          reply.statusCode < 400 ? routes[name].response : errorReplySchema;
        if (
          reply.statusCode >= 500 ||
          (reply.body && !schema.safeParse(reply.json()).success)
        ) {
          failures.push({path, value, status: reply.statusCode});
        }
      }
    }
    expect(failures).toEqual([]);
    expect((await attempt(await goodInput())).statusCode).toBeLessThan(300);
  },
);
