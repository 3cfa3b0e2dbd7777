import {HOUR} from '@dosewren/domain';
import {call, signUp} from '../server/client';
import {createHousehold} from './household';
import {createPhone} from './phone';

let server, ann, phone, phoneOf;
beforeEach(async () => {
  ({server, ann, phone, phoneOf} = await createHousehold());
});
afterEach(() => jest.restoreAllMocks());

const expectWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementation(() => {});
const storedKeys = ({disk} = phone) => [...disk.values.keys()];
const tokensOf = ({keychain}) => JSON.parse(keychain.secret).data.active;

const outliveTheToken = () => {
  phone.kill();
  server.clock.advance(2 * HOUR);
  phone.wire.sent = [];
};

const queueADoseAndEndTheSession = async () => {
  await phone.setOnline(false);
  await phone.take('08:00');
  await phone.endSession();
  await phone.setOnline(true);
};

test('a new user signs in, gives a profile, and stays signed in', async () => {
  const fresh = createPhone(server, {locale: {languageTag: 'es-ES'}});
  const status = () => fresh.runtime.session.state().status;
  await fresh.launch();
  expect(status()).toBe('signedOut');
  await fresh.signIn('eva@example.com');
  await fresh.launch();
  expect(status()).toBe('needsProfile');

  await fresh.runtime.session.createProfile({
    displayName: 'Eva',
    timeZone: 'Europe/Madrid',
  });
  await fresh.setOnline(false);
  await fresh.launch();
  const {session, views} = fresh.runtime;
  expect(status()).toBe('signedIn');
  expect(views.of(session.state().account.id).patient).toMatchObject({
    displayName: 'Eva',
    language: 'es',
  });
  expect([...fresh.disk.values.values()].join()).not.toContain(
    tokensOf(fresh).refreshToken,
  );
});

test('requests that meet an expired token share one refresh', async () => {
  await phone.setOnline(false);
  server.clock.advance(2 * HOUR);
  await phone.settled();
  await Promise.all([
    phone.setOnline(true),
    ...[1, 2, 3].map(() =>
      phone.runtime.api.call('listMedicineLabels', {params: ann.params}),
    ),
  ]);
  expect(
    phone.wire.sent.filter(name => name === 'refreshSession'),
  ).toHaveLength(1);
});

test.each(['replyLost', 'requestLost', 503, 401])(
  'a refresh whose fate is %s signs nobody out',
  async fate => {
    outliveTheToken();
    phone.wire.fateOf = name =>
      name === 'refreshSession' ? fate : 'delivered';
    await phone.launch();
    await phone.take('20:00');
    expect([phone.status(), phone.unsynced()]).toEqual(['signedIn', 1]);

    phone.wire.fateOf = () => 'delivered';
    await phone.sync();
    expect((await ann.dose('20:00')).state).toBe('taken');
  },
);

test('a locked keychain signs nobody out, and taps wait for it', async () => {
  phone.keychain.isLocked = true;
  await phone.launch();
  await phone.take('08:00');
  expect([phone.status(), phone.unsynced()]).toEqual(['signedIn', 1]);

  phone.keychain.isLocked = false;
  await phone.sync();
  expect((await ann.dose('08:00')).state).toBe('taken');
});

test('tokens that outlive an uninstall are cleared', async () => {
  phone.disk.values.clear();
  await phone.launch();
  expect([phone.status(), phone.keychain.secret]).toEqual(['signedOut', null]);
});

test.each(['session', 'outbox/0', 'home'])(
  'an unreadable %s is never taken for an empty one',
  async name => {
    expectWarnings();
    await phone.setOnline(false);
    await phone.take('08:00');
    const [stored, {pending}] = [
      new Map(phone.disk.values),
      phone.notifier.state(),
    ];
    phone.disk.fails = (operation, key) =>
      operation === 'read' && key.endsWith(name);
    await phone.launch();
    expect(phone.status()).toBe('unreadable');
    expect(phone.disk.values).toEqual(stored);
    expect(phone.notifier.state().pending).toEqual(pending);

    phone.disk.fails = () => false;
    await phone.runtime.session.ready();
    expect([phone.status(), phone.stock()]).toEqual(['signedIn', 29]);
  },
);

test('when the session really ends, reminders go on and the outbox waits for that account', async () => {
  await queueADoseAndEndTheSession();
  expect(phone.status()).toBe('expired');
  await phone.launch();
  expect(phone.status()).toBe('expired');

  await ann.waitUntil('20:00');
  const [reminder] = phone.notifier.state().tray;
  await phone.notifier.press(reminder.id, 'taken');
  expect(phone.unsynced()).toBe(2);

  await phone.signIn(ann.email);
  expect(await ann.day()).toEqual(['08:00 taken', '20:00 taken']);
});

test('another account never sees or sends what waits, and it still arrives in the end', async () => {
  await queueADoseAndEndTheSession();
  const cal = await signUp(server, 'Cal');
  phone.wire.sent = [];
  await phone.signIn(cal.email);
  expect([phone.view(), phone.unsynced()]).toEqual([null, 0]);
  expect(phone.wire.sent).not.toContain('recordDose');
  expect(phone.notifier.state().pending).toEqual([]);
  expect(storedKeys().filter(key => key.includes(ann.id))).toEqual([
    `account/${ann.id}/outbox/0`,
  ]);

  await phone.runtime.session.signOut();
  await phone.signIn(ann.email);
  expect((await ann.dose('08:00')).state).toBe('taken');
});

test('signing out offline clears the phone, and the server hears of it later', async () => {
  const pushed = await phoneOf(ann, {hasPush: true});
  const body = tokensOf(pushed);
  expect(pushed.wire.sent).toContain('setPushToken');
  await pushed.setOnline(false);
  await pushed.take('08:00');
  expect(pushed.unsynced()).toBe(1);

  await pushed.runtime.session.signOut();
  await pushed.settled();
  expect([pushed.status(), pushed.view(), pushed.unsynced()]).toEqual([
    'signedOut',
    null,
    0,
  ]);
  expect(storedKeys(pushed)).toEqual(['session']);
  expect(pushed.notifier.state().pending).toEqual([]);
  expect(await pushed.push.token()).toBeNull();

  await pushed.launch();
  await pushed.setOnline(true);
  expect(pushed.keychain.secret).toBeNull();
  await expect(call(server, 'refreshSession', {body})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each(['getHome', 'recordDose'])(
  'a reply to %s that arrives after sign-out leaves no trace',
  async name => {
    const release = phone.wire.hold(name);
    await phone.take('08:00');
    await phone.runtime.session.signOut();
    release();
    await phone.settled();
    expect(storedKeys()).toEqual(['session']);
    expect(phone.runtime.queryClient.getQueriesData({})).toEqual([]);
  },
);

test('a new session gets the push token again', async () => {
  const pushed = await phoneOf(ann, {hasPush: true});
  await pushed.sync();
  await pushed.endSession();
  await pushed.sync();
  await pushed.signIn(ann.email);
  expect(pushed.wire.sent.filter(name => name === 'setPushToken')).toHaveLength(
    2,
  );
});

test('a push channel that never answers holds nothing up', async () => {
  const push = {
    register: () => new Promise(() => {}),
    onMessage: () => () => {},
  };
  const stuck = await phoneOf(ann, {services: {push}});
  await ann.take('08:00');
  await stuck.sync();
  expect(stuck.stock()).toBe(29);
});

test.each(['delivered', 'replyLost'])(
  'deleting the account clears the phone (%s)',
  async fate => {
    phone.wire.once('deleteAccount', fate);
    await Promise.allSettled([phone.runtime.session.deleteAccount()]);
    await phone.sync();
    expect([phone.status(), phone.keychain.secret]).toEqual([
      'signedOut',
      null,
    ]);
    expect(storedKeys()).toEqual(['session']);
    expect(phone.notifier.state().pending).toEqual([]);
  },
);

test('a download refreshes its token like any request', async () => {
  const shareDownload = jest
    .fn()
    .mockResolvedValueOnce({status: 401})
    .mockResolvedValue({status: 200});
  const sharer = await phoneOf(ann, {services: {sharing: {shareDownload}}});
  const query = {from: '2027-01-01', to: '2027-01-04'};
  await sharer.runtime.api.shareFile(
    'exportDoseLog',
    {params: ann.params, query},
    'doses.csv',
  );

  expect(sharer.wire.sent.at(-1)).toBe('refreshSession');
  expect(shareDownload).toHaveBeenLastCalledWith({
    url: `https://api.dosewren.test/v1/patients/${ann.id}/doses.csv?from=2027-01-01&to=2027-01-04`,
    headers: {Authorization: `Bearer ${tokensOf(sharer).sessionToken}`},
    fileName: 'doses.csv',
    mimeType: 'text/csv',
  });
});
