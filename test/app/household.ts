import {localTimeOf, type Dose} from '@dosewren/domain';
import {describeNotice} from '../../src/features/outbox/describeNotice';
import {linkPeople} from '../server/care';
import {signUp, type TestUser} from '../server/client';
import {createMemoryServer} from '../server/memoryServer';
import {createTestPatient} from '../server/patient';
import {createPhone, type PhoneOptions} from './phone';
import {revokeSession} from './revokeSession';

/** Monday at 07:00 in New York. Ann has 30 Metformin, due at 08:00 and 20:00. */
export const createHousehold = async () => {
  const server = createMemoryServer();
  const ann = await createTestPatient(server);
  await ann.add();

  /** Launches a phone signed in as `user`, with helpers that read and record Ann's doses. */
  const createSignedInPhone = async (
    user: TestUser,
    options?: PhoneOptions,
  ) => {
    const phone = createPhone(server, options);
    await phone.launch();
    await phone.signIn(user.email);

    const getView = () => phone.runtime.views.of(ann.id)!;
    const getOutbox = () => phone.runtime.store.getState().outbox;
    const getCommands = () => phone.runtime.commandsFor(ann.id);
    const getDose = (time: string) =>
      getView().doses.find(({scheduledAt}) => scheduledAt === ann.time(time))!;
    const createDoseCommand =
      (command: 'take' | 'skip' | 'undo') =>
      async (doseOrTime: Dose | string) => {
        await getCommands()[command](
          typeof doseOrTime === 'string' ? getDose(doseOrTime) : doseOrTime,
        );
        await phone.waitUntilIdle();
      };

    return Object.assign(phone, {
      getView,
      getDose,
      getCommands,
      takeDose: createDoseCommand('take'),
      skipDose: createDoseCommand('skip'),
      undoDose: createDoseCommand('undo'),
      getSessionStatus: () => phone.runtime.session.state().status,
      getStock: (id = 'metformin') =>
        getView().medicines.find(medicine => medicine.id === id)!.stockQty,
      countUnsynced: () => getOutbox().entries.length,
      /** Today's doses, each as `HH:mm state`. */
      describeToday: () =>
        getView()
          .doses.filter(({localDate}) => localDate === getView().today)
          .map(
            dose =>
              `${localTimeOf(dose.scheduledAt, dose.timeZone)} ${dose.state}`,
          ),
      describeNotices: () =>
        getOutbox().notices.map(notice => ({
          id: notice.id,
          ...describeNotice(
            notice,
            phone.runtime.localisation,
            user.id,
            server.clock.now(),
          ),
        })),
      runSync: () => phone.runtime.sync().then(phone.waitUntilIdle),
      endSession: () => revokeSession(server, phone),
    });
  };

  /** Ben cares for Ann, and has no medicines of his own. */
  const addCaretaker = async (access: 'read' | 'record' = 'record') => {
    const ben = await signUp(server, 'Ben');
    const params = await linkPeople(ann, ben);
    const setCanRecord = (canRecord: boolean) =>
      ann.call('setCanRecord', {params, body: {canRecord}});
    const endLink = () => ann.call('endCareLink', {params});
    await setCanRecord(access === 'record');
    return {
      ben,
      bensPhone: await createSignedInPhone(ben),
      setCanRecord,
      endLink,
    };
  };

  return {
    server,
    ann,
    createSignedInPhone,
    addCaretaker,
    phone: await createSignedInPhone(ann),
  };
};
