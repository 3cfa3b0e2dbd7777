import {createTransport} from 'nodemailer';
import type {Mailer} from '../dependencies';

// The app gives up on a request after 15 seconds.
const TIMEOUT = 10_000;

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(
    {
      url,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    },
    {from},
  );
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
};
