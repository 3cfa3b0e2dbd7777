import {randomUUID} from 'node:crypto';
import {
  instantOf,
  localDateOf,
  localTimeOf,
  seenAnswerIds,
  type Dose,
  type DoseAction,
  type MedicineDetails,
  type NewProfile,
  type Schedule,
  type Settings,
} from '@dosewren/domain';
import {signUp, type TestUser} from './client';
import type {TestServer} from './testServer';

export const onWeekdays = (
  weekdays: number[],
  times: string[],
  amount = 1,
): Schedule => ({
  kind: 'weekly',
  times: times.map(timeOfDay => ({timeOfDay, amount, weekdays})),
});

export const daily = (...times: string[]) => onWeekdays([], times);

export const metformin: MedicineDetails = {
  name: 'Metformin',
  strength: '500 mg',
  unit: 'tablet',
  form: 'tablet',
  instructions: null,
  schedule: daily('08:00', '20:00'),
  startDate: '2027-01-01',
  endDate: null,
  refillThresholdDays: 5,
};

/** The action that a phone would make of a tap on this dose. */
export const tapOn = (dose: Dose, kind: DoseAction['kind'], at: number) => ({
  kind,
  clientId: randomUUID(),
  at,
  takenAt: at,
  amount: dose.amount,
  seen: seenAnswerIds(dose),
});

/**
 * A signed-up patient, with short ways to do what their phone does. Times are
 * written in the patient's zone, as `HH:mm` for today or `YYYY-MM-DD HH:mm`.
 */
export const createTestPatient = async (
  server: TestServer,
  name = 'Ann',
  profile?: Partial<NewProfile>,
) => {
  const {clock} = server;
  const user = await signUp(server, name, profile);
  const params = {patientId: user.id};
  const home = async (reader: TestUser = user) =>
    (await reader.call('getHome', {params, query: {}}))!;
  let {timeZone} = (await home()).patient;

  const today = () => localDateOf(clock.now(), timeZone);
  const time = (when: string) =>
    instantOf(when.slice(0, -6) || today(), when.slice(-5), timeZone);
  const doses = async (from = today(), to = from) =>
    (await user.call('listDoses', {params, query: {from, to}})).doses;
  const dose = async (when: string) =>
    (await doses(localDateOf(time(when), timeZone))).find(
      ({scheduledAt}) => scheduledAt === time(when),
    )!;
  const medicine = async (id = 'metformin') =>
    (await home()).medicines.find(each => each.id === id)!;

  const setPause = (pause: {resumesOn: string | null} | null) =>
    user.call('pauseMedicines', {
      params,
      body: {medicineIds: ['metformin'], pause},
    });

  const record =
    (kind: DoseAction['kind']) =>
    async (
      which: Dose | string,
      {by = user, at}: {by?: TestUser; at?: string} = {},
    ) => {
      const shown = typeof which === 'string' ? await dose(which) : which;
      const action = tapOn(shown, kind, at ? time(at) : clock.now());
      return by.call('recordDose', {
        params,
        body: {action, dose: shown, sentAt: clock.now()},
      });
    };

  return {
    ...user,
    params,
    time,
    home,
    doses,
    dose,
    medicine,
    take: record('taken'),
    skip: record('skip'),
    undo: record('undo'),
    /** A day's doses, each as `HH:mm state`. */
    day: async (date?: string) =>
      (await doses(date)).map(
        each => `${localTimeOf(each.scheduledAt, each.timeZone)} ${each.state}`,
      ),
    /** Moves the clock and runs the jobs. */
    waitUntil: async (when: string) => {
      clock.moveTo(time(when));
      await server.runJobs();
    },
    add: ({
      id = 'metformin',
      stockQty = 30,
      ...details
    }: Partial<MedicineDetails> & {id?: string; stockQty?: number} = {}) =>
      user.call('addMedicine', {
        params,
        body: {clientId: id, details: {...metformin, ...details}, stockQty},
      }),
    edit: async ({
      stockQty,
      ...details
    }: Partial<MedicineDetails> & {stockQty?: number}) => {
      const before = await medicine();
      return user.call('editMedicine', {
        params: {...params, medicineId: before.id},
        body: {
          clientId: randomUUID(),
          basedOn: before.updatedAt,
          details: {...before, ...details},
          stockQty,
        },
      });
    },
    setStatus: (status: 'active' | 'archived', medicineId = 'metformin') =>
      user.call('setMedicineStatus', {
        params: {...params, medicineId},
        body: {status},
      }),
    pause: (resumesOn: string | null) => setPause({resumesOn}),
    resume: () => setPause(null),
    remove: (medicineId = 'metformin') =>
      user.call('deleteMedicine', {params: {...params, medicineId}}),
    refill: (
      quantity: number,
      {clientId = randomUUID(), at}: {clientId?: string; at?: string} = {},
    ) =>
      user.call('refill', {
        params,
        body: {
          refill: {
            clientId,
            medicineId: 'metformin',
            quantity,
            at: at ? time(at) : clock.now(),
          },
          sentAt: clock.now(),
        },
      }),
    changeSettings: async (body: Partial<Settings>) => {
      const snapshot = await user.call('updateSettings', {body});
      timeZone = snapshot.patient.timeZone;
      return snapshot;
    },
  };
};
export type TestPatient = Awaited<ReturnType<typeof createTestPatient>>;

/** Sets a link's standing straight in the store, with no invite and no alert. */
export const setLink = (
  {store, clock}: TestServer,
  patient: TestUser,
  caretaker: TestUser,
  standing: 'read' | 'record' | 'revoked',
) =>
  store.careLinks.save({
    id: patient.id + caretaker.id,
    patientId: patient.id,
    caretakerId: caretaker.id,
    canRecord: standing !== 'read',
    status: standing === 'revoked' ? 'revoked' : 'active',
    createdAt: clock.now(),
    revokedAt: standing === 'revoked' ? clock.now() : null,
  });
