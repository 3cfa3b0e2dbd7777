import {localTimeOf, type Dose} from '@dosewren/domain';
import {describeNotice} from '../../src/features/outbox/describeNotice';
import {linkPeople} from '../server/care';
import {signUp, type TestUser} from '../server/client';
import {createMemoryServer} from '../server/memoryServer';
import {newPatient} from '../server/patient';
import {createPhone, type PhoneOptions} from './phone';
import {revokeSession} from './revokeSession';

/** Monday at 07:00 in New York. Ann has 30 Metformin, due at 08:00 and 20:00. */
export const createHousehold = async () => {
  const server = createMemoryServer();
  const ann = await newPatient(server);
  await ann.add();

  /** A launched and signed-in phone, with short ways to see and record Ann's doses. */
  const phoneOf = async (user: TestUser, options?: PhoneOptions) => {
    const phone = createPhone(server, options);
    await phone.launch();
    await phone.signIn(user.email);

    const view = () => phone.runtime.views.of(ann.id)!;
    const outbox = () => phone.runtime.store.getState().outbox;
    const commands = () => phone.runtime.commandsFor(ann.id);
    const dose = (when: string) =>
      view().doses.find(({scheduledAt}) => scheduledAt === ann.time(when))!;
    const tap =
      (command: 'take' | 'skip' | 'undo') => async (which: Dose | string) => {
        await commands()[command](
          typeof which === 'string' ? dose(which) : which,
        );
        await phone.settled();
      };

    return Object.assign(phone, {
      view,
      dose,
      commands,
      take: tap('take'),
      skip: tap('skip'),
      undo: tap('undo'),
      status: () => phone.runtime.session.state().status,
      stock: (id = 'metformin') =>
        view().medicines.find(each => each.id === id)!.stockQty,
      unsynced: () => outbox().entries.length,
      /** Today's doses, each as `HH:mm state`. */
      day: () =>
        view()
          .doses.filter(({localDate}) => localDate === view().today)
          .map(
            each =>
              `${localTimeOf(each.scheduledAt, each.timeZone)} ${each.state}`,
          ),
      notices: () =>
        outbox().notices.map(notice => ({
          id: notice.id,
          ...describeNotice(
            notice,
            phone.runtime.localisation,
            user.id,
            server.clock.now(),
          ),
        })),
      sync: () => phone.runtime.sync().then(phone.settled),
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
    return {ben, bensPhone: await phoneOf(ben), setCanRecord, endLink};
  };

  return {server, ann, phoneOf, addCaretaker, phone: await phoneOf(ann)};
};
