import {createRequestFixture} from './badInput/validRequests';
import {addCaretaker} from './care';
import {outcomeOf, send, signUp} from './client';
import {describeEachStore} from './eachStore';
import {createMemoryServer} from './memoryServer';

const ROLES = [
  'nobody',
  'stranger',
  'caretaker',
  'recorder',
  'revoked',
  'patient',
];

const OK = 'accepted';
const NO_TOKEN = 'unauthenticated';
const NO_ACCESS = 'no_access';
const READ_ONLY = 'read_only';
const NOT_FOUND = 'not_found';

// Each row lists the expected outcomes in the order of ROLES.
const PUBLIC = [OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [NO_TOKEN, OK, OK, OK, OK, OK];
const READ = [NO_TOKEN, NO_ACCESS, OK, OK, NO_ACCESS, OK];
const RECORD = [NO_TOKEN, NO_ACCESS, READ_ONLY, OK, NO_ACCESS, OK];
const OWNER = [NO_TOKEN, NO_ACCESS, READ_ONLY, READ_ONLY, NO_ACCESS, OK];

const accessTable = {
  requestSignInCode: PUBLIC,
  signIn: PUBLIC,
  refreshSession: PUBLIC,
  signOut: SIGNED_IN,
  setPushToken: SIGNED_IN,
  createProfile: SIGNED_IN,
  updateSettings: SIGNED_IN,
  deleteAccount: SIGNED_IN,
  getHome: READ,
  addMedicine: OWNER,
  editMedicine: OWNER,
  setMedicineStatus: OWNER,
  deleteMedicine: OWNER,
  pauseMedicines: OWNER,
  refill: OWNER,
  recordDose: RECORD,
  listDoses: READ,
  listMedicineLabels: READ,
  getCareCircle: SIGNED_IN,
  createInvite: SIGNED_IN,
  redeemInvite: SIGNED_IN,
  setCanRecord: [NO_TOKEN, NOT_FOUND, READ_ONLY, READ_ONLY, NOT_FOUND, OK],
  endCareLink: [NO_TOKEN, NOT_FOUND, OK, OK, OK, OK],
  listAlerts: SIGNED_IN,
  markAlertsRead: SIGNED_IN,
  getSupportDesk: SIGNED_IN,
  recordSupportCall: SIGNED_IN,
  exportReport: READ,
  exportDoseLog: READ,
  exportAccount: SIGNED_IN,
};

const listOperations = async server => {
  const {paths} = (await server.api.inject('/openapi.json')).json();
  return Object.values(paths)
    .flatMap(Object.entries)
    .map(([method, {operationId}]) => ({method, name: operationId}));
};

test('every route in the OpenAPI document has a row in the access table', async () => {
  const operations = await listOperations(createMemoryServer());
  expect(Object.keys(accessTable).sort()).toEqual(
    operations.map(({name}) => name).sort(),
  );
});

describeEachStore(start => {
  let server, buildRequest, users;
  beforeEach(async () => {
    server = start();
    const fixture = await createRequestFixture(server);
    const patient = fixture.ann;
    buildRequest = fixture.buildRequest;
    users = {
      patient,
      stranger: await signUp(server, 'Stranger'),
      caretaker: await addCaretaker(server, patient, 'Caretaker'),
      recorder: await addCaretaker(server, patient, 'Recorder'),
      revoked: await addCaretaker(server, patient, 'Revoked'),
    };
    for (const {linkParams} of [users.recorder, users.revoked]) {
      await patient.call('setCanRecord', {
        params: linkParams,
        body: {canRecord: true},
      });
    }
  });

  const revokeLink = () =>
    users.patient.call('endCareLink', {params: users.revoked.linkParams});

  /** The request is about the patient. A caretaker's names their own link. */
  const sendAs = async (role, name) => {
    const user = users[role];
    const request = await buildRequest(name);
    const params = {...request.params, ...user?.linkParams};
    // Without its cursor, listAlerts returns the newest alerts.
    const query = {...request.query, cursor: undefined};
    return send(
      server,
      name,
      {...request, params, query},
      user?.tokens.sessionToken,
    );
  };

  test.each(Object.entries(accessTable))(
    '%s allows the roles in its row',
    async (name, row) => {
      await revokeLink();
      const outcomes = [];
      for (const role of ROLES) {
        const reply = await sendAs(role, name);
        outcomes.push([role, reply.statusCode < 300 ? OK : reply.json().code]);
      }
      expect(outcomes).toEqual(ROLES.map((role, index) => [role, row[index]]));
    },
  );

  test('no GET route shows a medicine to a caretaker after revocation', async () => {
    await users.patient.waitUntil('09:00');
    await users.patient.take('20:00', {by: users.revoked});
    const listRoutesShowingMedicine = async () => {
      const names = [];
      for (const {method, name} of await listOperations(server)) {
        if (
          method === 'get' &&
          (await sendAs('revoked', name)).body.includes('Metformin')
        ) {
          names.push(name);
        }
      }
      return names;
    };

    expect(await listRoutesShowingMedicine()).toEqual(
      expect.arrayContaining(['getHome', 'listAlerts']),
    );
    await revokeLink();
    expect(await listRoutesShowingMedicine()).toEqual([]);
  });

  test.each([
    ['setCanRecord', {canRecord: true}],
    ['endCareLink', undefined],
  ])("%s refuses another caretaker's link", async (name, body) => {
    const params = users.caretaker.linkParams;
    expect(await outcomeOf(users.recorder.call(name, {params, body}))).toBe(
      NOT_FOUND,
    );
  });
});
