import type {Clock, Mailer} from '../../server/src/dependencies';
import type {ReceivedMail} from '../protocol';

export type LocalMailbox = Mailer & {
  /** Newest first. */
  read(): ReceivedMail[];
};

const MAILS_KEPT = 50;

export const createLocalMailbox = (clock: Clock): LocalMailbox => {
  let mails: ReceivedMail[] = [];
  let lastId = 0;

  return {
    read: () => mails,
    send: async mail => {
      const received = {...mail, id: ++lastId, receivedAt: clock.now()};
      mails = [received, ...mails].slice(0, MAILS_KEPT);
    },
  };
};
