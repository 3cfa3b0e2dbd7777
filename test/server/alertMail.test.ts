import {createLogger} from '../../server/src/logger';
import {createSmtpMailer} from '../../server/src/mail/smtpMailer';
import {addCaretaker} from './care';
import {createMemoryServer} from './memoryServer';
import {createTestPatient} from './patient';
import {startSmtpInbox} from './smtpInbox';

let inbox, server, log, ann, ben;
beforeEach(async () => {
  inbox = await startSmtpInbox();
  log = '';
  server = createMemoryServer({
    logger: createLogger('warn', {write: line => (log += line)}),
  });
  ann = await createTestPatient(server);
  await ann.add();
  ben = await addCaretaker(server, ann);
  await server.runJobs();
  // Sign-in above reads its codes from the test server's own mailbox.
  server.dependencies.mailer = createSmtpMailer(
    inbox.url,
    'no-reply@example.com',
  );
});
afterEach(() => inbox.close());

const rejectMail = () => {
  inbox.beforeAccepting = () =>
    Promise.reject(new Error(`${ben.email} is full`));
};

const acceptMail = () => {
  inbox.beforeAccepting = async () => {};
};

test.each([
  ['en', 'Ann missed a dose', 'Due Jan 4, 08:00.\n\nOpen Dosewren'],
  [
    'es',
    'Ann olvidó una dosis',
    'Prevista para el 4 ene, 08:00.\n\nAbre Dosewren',
  ],
])(
  'mail in %s names the patient and the time',
  async (language, subject, text) => {
    await ben.changeSettings({language});
    await ann.waitUntil('09:00');
    expect(inbox.mails).toMatchObject([
      {to: ben.email, subject, text: expect.stringContaining(text)},
    ]);
  },
);

test('no kind of mail names a medicine', async () => {
  await ann.edit({stockQty: 4});
  await ann.waitUntil('09:00');
  await ann.take('08:00');
  await ann.pause(null);
  await ann.resume();
  await server.runJobs();
  expect(inbox.mails).toHaveLength(4);
  expect(JSON.stringify(inbox.mails)).not.toMatch(/Metformin|500 mg/);
});

test('a name with markup and a line break stays text', async () => {
  const displayName = '<b>Zoë 李</b>\nBcc: cy@example.com';
  await ann.changeSettings({displayName});
  await ann.waitUntil('09:00');
  expect(inbox.mails).toMatchObject([
    {
      to: ben.email,
      subject: '<b>Zoë 李</b> Bcc: cy@example.com missed a dose',
      text: expect.stringContaining(`${displayName} missed a dose`),
    },
  ]);
});

test('a rejected mail is logged without its address', async () => {
  rejectMail();
  await ann.waitUntil('09:00');
  expect(JSON.parse(log)).toMatchObject({
    channel: 'mail',
    err: {code: 'EMESSAGE'},
  });
  expect(log).not.toContain(ben.email);
});

test('a rejected mail is retried, and delivered once', async () => {
  rejectMail();
  await ann.waitUntil('09:00');
  acceptMail();
  await ann.waitUntil('09:01');
  await ann.waitUntil('09:30');
  expect(inbox.mails).toMatchObject([{subject: 'Ann missed a dose'}]);
});

test('alerts queued during a mail outage arrive as one summary', async () => {
  rejectMail();
  await ann.waitUntil('09:00');
  await ann.waitUntil('21:00');
  acceptMail();
  await ann.waitUntil('21:30');
  expect(inbox.mails).toMatchObject([{subject: 'Ann missed 2 doses'}]);
});
