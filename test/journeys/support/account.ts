import {localDateOf, type NewProfile} from '@dosewren/domain';
import type {TestUser} from '../../server/client';
import {
  createTestPatient,
  setLink,
  type TestPatient,
} from '../../server/patient';
import {HOME_ZONE} from './homeZone';
import type {Server} from './server';

const firstWordOf = (name: string) =>
  /[a-z]{1,20}/.exec(name.toLowerCase())?.[0] ?? 'someone';

/** The route tests' patient. Their address is their first name at example.com. */
export const createAccount = async (
  server: Server,
  name: string,
  profile?: Partial<NewProfile>,
) => {
  const patient = await createTestPatient(server, firstWordOf(name), {
    displayName: name,
    timeZone: HOME_ZONE,
    ...profile,
  });
  let added = 0;

  return {
    ...patient,
    name,
    // A journey moves the phones' time too, with the clock fixture.
    waitUntil: undefined,
    /** Metformin 500 mg at 08:00 and 20:00, stock 30, unless told otherwise. */
    addMedicine: async (details?: Parameters<TestPatient['add']>[0]) => {
      // The patient's other short cuts mean the first medicine by default.
      const id = details?.id ?? (added++ ? `medicine-${added}` : 'metformin');
      const {timeZone} = (await patient.home()).patient;
      const startDate = localDateOf(server.clock.now(), timeZone);
      await patient.add({id, startDate, ...details});
      return patient.medicine(id);
    },
    addCaretaker: (caretaker: TestUser, {canRecord = false} = {}) =>
      setLink(server, patient, caretaker, canRecord ? 'record' : 'read'),
  };
};

export type Account = Awaited<ReturnType<typeof createAccount>>;
