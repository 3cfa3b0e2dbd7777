import {createLogger} from '../../server/src/logger';
import {createSmtpMailer} from '../../server/src/mail/smtpMailer';
import {call, outcomeOf} from './client';
import {createMemoryServer} from './memoryServer';
import {startSmtpInbox} from './smtpInbox';

const email = 'ann@example.com';
let inbox, server, log;
beforeEach(async () => {
  inbox = await startSmtpInbox();
  log = '';
  server = createMemoryServer({
    mailer: createSmtpMailer(inbox.url, 'Dosewren <no-reply@example.com>'),
    logger: createLogger('info', {write: line => (log += line)}),
  });
});
afterEach(() => inbox.close());

test.each([
  [undefined, 'is your Dosewren code', 'the next 10 minutes'],
  ['es', 'es tu código de Dosewren', 'los próximos 10 minutos'],
])(
  'a code mailed over SMTP in language %s signs in',
  async (language, subject, words) => {
    await call(server, 'requestSignInCode', {body: {email, language}});
    const [code] = inbox.mails[0].text.match(/^\d{6}$/m);
    expect(inbox.mails).toEqual([
      {
        from: '"Dosewren" <no-reply@example.com>',
        to: email,
        subject: `${code} ${subject}`,
        text: expect.stringContaining(words),
      },
    ]);
    expect(await outcomeOf(call(server, 'signIn', {body: {email, code}}))).toBe(
      'accepted',
    );
  },
);

test('a refused mail is reported, and logged without its address', async () => {
  inbox.beforeAccepting = () => Promise.reject(new Error(`${email} is full`));
  expect(
    await outcomeOf(call(server, 'requestSignInCode', {body: {email}})),
  ).toBe('unavailable');
  expect(log).toContain('EMESSAGE');
  expect(log).not.toContain(email);
});
