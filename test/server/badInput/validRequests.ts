import {routes, type RouteName} from '@dosewren/domain';
import {send, signUp} from '../client';
import {metformin, createTestPatient, tapOn} from '../patient';
import type {TestServer} from '../testServer';

const period = {from: '2027-01-01', to: '2027-01-31', medicineId: 'metformin'};

/** For each route, builds a request that succeeds, with its optional fields set. */
export const requestBuilders = {
  requestSignInCode: () => ({body: {email: 'ben@example.com', language: 'es'}}),
  signIn: async ({server, clientId}) => {
    const email = `${clientId}@example.com`;
    await send(server, 'requestSignInCode', {body: {email}});
    return {body: {email, code: server.codeFor(email)}};
  },
  refreshSession: ({ann}) => ({body: {refreshToken: ann.tokens.refreshToken}}),
  signOut: () => ({}),
  setPushToken: () => ({body: {pushToken: 'token'}}),
  createProfile: ({patient}) => ({body: patient}),
  updateSettings: ({patient}) => ({body: patient}),
  deleteAccount: () => ({}),
  getHome: ({params}) => ({params, query: {revision: 1}}),
  addMedicine: ({params, clientId}) => ({
    params,
    body: {clientId, details: metformin, stockQty: 1},
  }),
  editMedicine: async ({params, clientId, ann}) => ({
    params,
    body: {
      clientId,
      basedOn: (await ann.medicine()).updatedAt,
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
  refill: ({params, clientId, now, clockFields}) => ({
    params,
    body: {
      refill: {clientId, medicineId: 'metformin', quantity: 1, at: now},
      ...clockFields,
    },
  }),
  recordDose: ({params, clientId, dose, now, clockFields}) => ({
    params,
    body: {
      action: tapOn(dose, 'taken', now),
      dose: {...dose, id: `metformin:extra:${clientId}`, kind: 'asNeeded'},
      ...clockFields,
    },
  }),
  listDoses: ({params}) => ({params, query: period}),
  listMedicineLabels: ({params}) => ({params}),
  getCareCircle: () => ({}),
  createInvite: () => ({}),
  redeemInvite: async ({ben}) => ({body: await ben.call('createInvite')}),
  setCanRecord: ({params}) => ({params, body: {canRecord: true}}),
  endCareLink: ({params}) => ({params}),
  listAlerts: ({alert}) => ({
    query: {cursor: `${alert.updatedAt}.${alert.id}`},
  }),
  markAlertsRead: ({alert}) => ({body: {alerts: [alert]}}),
  getSupportDesk: () => ({}),
  recordSupportCall: ({clientId, now}) => ({
    body: {clientId, startedAt: now, endedAt: now, result: 'failed'},
  }),
  exportReport: ({params}) => ({
    params,
    query: {...period, region: 'US', firstWeekday: 0},
  }),
  exportDoseLog: ({params}) => ({params, query: {...period, region: 'US'}}),
  exportAccount: () => ({}),
};

/** Creates a patient with a medicine, a caretaker and an alert, who makes the requests. */
export const createRequestFixture = async (server: TestServer) => {
  const ann = await createTestPatient(server);
  const {patient, doses} = await ann.add();
  const ben = await signUp(server, 'Ben');
  const link = await ben.call('redeemInvite', {
    body: await ann.call('createInvite'),
  });
  const {alerts} = await ann.call('listAlerts', {query: {}});
  const now = server.clock.now();
  let requestCount = 0;

  const buildRequest = async (name: RouteName) => {
    const request = await requestBuilders[name]({
      server,
      ann,
      ben,
      patient,
      params: {...ann.params, medicineId: 'metformin', linkId: link.id},
      clientId: `id${requestCount++}`,
      dose: doses[0],
      alert: alerts[0],
      now,
      clockFields: {
        sentAt: now,
        clockSample: {phoneTime: now, serverTime: now},
      },
    });
    // Parsing removes the fields that the route does not declare.
    return Object.fromEntries(
      Object.entries(request).map(([part, value]) => [
        part,
        routes[name][part].parse(value),
      ]),
    );
  };

  return {ann, buildRequest};
};
