import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../../server/src/dependencies';

/** A real SMTP server on loopback. `beforeAccepting` may delay or refuse a mail. */
export const startSmtpInbox = async () => {
  const inbox = {
    mails: [] as (Mail & {from: string})[],
    beforeAccepting: async () => {},
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, {envelope}, done) => {
      try {
        const {from, subject, text} = await simpleParser(stream);
        await inbox.beforeAccepting();
        const to = envelope.rcptTo.map(({address}) => address).join();
        inbox.mails.push({from: from.text, to, subject, text});
        done();
      } catch (error) {
        done(error as Error);
      }
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  });
};
