import assert from 'node:assert';
import {addDays, asNeededDose, DAY, type RouteName} from '@dosewren/domain';
import {send, type TestUser} from '../client';
import type {TestPatient} from '../patient';
import type {TestServer} from '../testServer';

export const JANUARY = {from: '2027-01-01', to: '2027-01-31'};

type ExportOptions = {reader?: TestUser} & Record<string, unknown>;

/** Exports January, unless the query says otherwise. */
export const requestExport = async (
  server: TestServer,
  name: RouteName,
  patient: TestUser,
  {reader = patient, ...query}: ExportOptions = {},
) => {
  await reader.refresh();
  const input = {
    params: {patientId: patient.id},
    query: {...JANUARY, ...query},
  };
  return send(server, name, input, reader.tokens.sessionToken);
};

export const downloadExport = async (
  ...request: Parameters<typeof requestExport>
) => {
  const {statusCode, rawPayload} = await requestExport(...request);
  assert.equal(statusCode, 200);
  return rawPayload;
};

export const addAsNeededMedicine = (patient: TestPatient) =>
  patient.add({
    id: 'ibuprofen',
    name: 'Ibuprofen',
    strength: '200 mg',
    schedule: {
      kind: 'asNeeded',
      amount: 1,
      leastGapHours: null,
      dailyMaximum: null,
    },
  });

export const takeAsNeededDose = async (
  patient: TestPatient,
  when: string,
  amount: number,
) => {
  await patient.waitUntil(when);
  const takenAt = patient.time(when);
  const {patient: profile} = await patient.home();
  const intake = {clientId: `tap-${takenAt}`, takenAt, amount};
  await patient.take(
    asNeededDose(await patient.medicine('ibuprofen'), profile, intake),
  );
};

/** Stores a missed copy of each of today's doses on each of the previous `dayCount` days. */
export const storeMissedDays = async (
  {store}: TestServer,
  patient: TestPatient,
  dayCount: number,
) => {
  const doses = await patient.doses();
  const copies = Array.from(
    {length: dayCount},
    (_, index) => index + 1,
  ).flatMap(daysAgo =>
    doses.map(dose => ({
      ...dose,
      id: dose.id.replace(dose.localDate, addDays(dose.localDate, -daysAgo)),
      localDate: addDays(dose.localDate, -daysAgo),
      scheduledAt: dose.scheduledAt - daysAgo * DAY,
      state: 'missed' as const,
    })),
  );
  await store.doses.save(patient.id, copies);
};
