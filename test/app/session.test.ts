import {HOUR} from '@dosewren/domain';
import {call, signUp} from '../server/client';
import {createHousehold} from './household';
import {createPhone} from './phone';

let server, ann, phone, createSignedInPhone;
beforeEach(async () => {
  ({server, ann, phone, createSignedInPhone} = await createHousehold());
});
afterEach(() => jest.restoreAllMocks());

const silenceWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementation(() => {});
const listStoredKeys = ({disk} = phone) => [...disk.values.keys()];
const readTokens = ({keychain}) => JSON.parse(keychain.secret).data.active;

const expireSessionToken = () => {
  phone.kill();
  server.clock.advance(2 * HOUR);
  phone.transport.sentRoutes = [];
};

const queueDoseAndRevokeSession = async () => {
  await phone.setOnline(false);
  await phone.takeDose('08:00');
  await phone.endSession();
  await phone.setOnline(true);
};

describe('a new user', () => {
  let newPhone;
  const getStatus = () => newPhone.runtime.session.state().status;
  const signInAndRestart = async () => {
    await newPhone.signIn('eva@example.com');
    await newPhone.launch();
  };

  beforeEach(async () => {
    newPhone = createPhone(server, {locale: {languageTag: 'es-ES'}});
    await newPhone.launch();
  });

  test('starts signed out', () => {
    expect(getStatus()).toBe('signedOut');
  });

  test('needs a profile after signing in', async () => {
    await signInAndRestart();
    expect(getStatus()).toBe('needsProfile');
  });

  describe('with a profile, after an offline restart', () => {
    beforeEach(async () => {
      await signInAndRestart();
      await newPhone.runtime.session.createProfile({
        displayName: 'Eva',
        timeZone: 'Europe/Madrid',
      });
      await newPhone.setOnline(false);
      await newPhone.launch();
    });

    test('is signed in with that profile', () => {
      const {session, views} = newPhone.runtime;
      expect(getStatus()).toBe('signedIn');
      expect(views.of(session.state().account.id).patient).toMatchObject({
        displayName: 'Eva',
        language: 'es',
      });
    });

    test('has no refresh token on disk', () => {
      expect([...newPhone.disk.values.values()].join()).not.toContain(
        readTokens(newPhone).refreshToken,
      );
    });
  });
});

test('concurrent requests with an expired token share one refresh', async () => {
  await phone.setOnline(false);
  server.clock.advance(2 * HOUR);
  await phone.waitUntilIdle();
  await Promise.all([
    phone.setOnline(true),
    ...[1, 2, 3].map(() =>
      phone.runtime.api.call('listMedicineLabels', {params: ann.params}),
    ),
  ]);
  expect(
    phone.transport.sentRoutes.filter(name => name === 'refreshSession'),
  ).toHaveLength(1);
});

test.each(['replyLost', 'requestLost', 503, 401])(
  'a refresh with outcome %s does not end the session',
  async outcome => {
    expireSessionToken();
    phone.transport.getOutcome = name =>
      name === 'refreshSession' ? outcome : 'delivered';
    await phone.launch();
    await phone.takeDose('20:00');
    expect([phone.getSessionStatus(), phone.countUnsynced()]).toEqual([
      'signedIn',
      1,
    ]);

    phone.transport.getOutcome = () => 'delivered';
    await phone.runSync();
    expect((await ann.dose('20:00')).state).toBe('taken');
  },
);

test('a locked keychain only delays the sync', async () => {
  phone.keychain.isLocked = true;
  await phone.launch();
  await phone.takeDose('08:00');
  expect([phone.getSessionStatus(), phone.countUnsynced()]).toEqual([
    'signedIn',
    1,
  ]);

  phone.keychain.isLocked = false;
  await phone.runSync();
  expect((await ann.dose('08:00')).state).toBe('taken');
});

test('tokens left by an uninstall are cleared', async () => {
  phone.disk.values.clear();
  await phone.launch();
  expect([phone.getSessionStatus(), phone.keychain.secret]).toEqual([
    'signedOut',
    null,
  ]);
});

test.each(['session', 'outbox/0', 'home'])(
  'an unreadable %s is not treated as empty',
  async name => {
    silenceWarnings();
    await phone.setOnline(false);
    await phone.takeDose('08:00');
    const [storedValues, {pending}] = [
      new Map(phone.disk.values),
      phone.notifier.state(),
    ];
    phone.disk.shouldFail = (operation, key) =>
      operation === 'read' && key.endsWith(name);
    await phone.launch();
    expect(phone.getSessionStatus()).toBe('unreadable');
    expect(phone.disk.values).toEqual(storedValues);
    expect(phone.notifier.state().pending).toEqual(pending);

    phone.disk.shouldFail = () => false;
    await phone.runtime.session.ready();
    expect([phone.getSessionStatus(), phone.getStock()]).toEqual([
      'signedIn',
      29,
    ]);
  },
);

test('doses recorded under a revoked session sync after the next sign-in', async () => {
  await queueDoseAndRevokeSession();
  expect(phone.getSessionStatus()).toBe('expired');
  await phone.launch();
  expect(phone.getSessionStatus()).toBe('expired');

  await ann.waitUntil('20:00');
  const [reminder] = phone.notifier.state().tray;
  await phone.notifier.press(reminder.id, 'taken');
  expect(phone.countUnsynced()).toBe(2);

  await phone.signIn(ann.email);
  expect(await ann.day()).toEqual(['08:00 taken', '20:00 taken']);
});

test('an outbox is visible to and sent by its own account only', async () => {
  await queueDoseAndRevokeSession();
  const cal = await signUp(server, 'Cal');
  phone.transport.sentRoutes = [];
  await phone.signIn(cal.email);
  expect([phone.getView(), phone.countUnsynced()]).toEqual([null, 0]);
  expect(phone.transport.sentRoutes).not.toContain('recordDose');
  expect(phone.notifier.state().pending).toEqual([]);
  expect(listStoredKeys().filter(key => key.includes(ann.id))).toEqual([
    `account/${ann.id}/outbox/0`,
  ]);

  await phone.runtime.session.signOut();
  await phone.signIn(ann.email);
  expect((await ann.dose('08:00')).state).toBe('taken');
});

describe('signing out offline', () => {
  let pushPhone, tokens;
  beforeEach(async () => {
    pushPhone = await createSignedInPhone(ann, {hasPush: true});
    tokens = readTokens(pushPhone);
    expect(pushPhone.transport.sentRoutes).toContain('setPushToken');
    await pushPhone.setOnline(false);
    await pushPhone.takeDose('08:00');
    expect(pushPhone.countUnsynced()).toBe(1);

    await pushPhone.runtime.session.signOut();
    await pushPhone.waitUntilIdle();
  });

  test("clears the account's data from the phone", async () => {
    expect(pushPhone.getSessionStatus()).toBe('signedOut');
    expect(pushPhone.getView()).toBeNull();
    expect(pushPhone.countUnsynced()).toBe(0);
    expect(listStoredKeys(pushPhone)).toEqual(['session']);
    expect(pushPhone.notifier.state().pending).toEqual([]);
    expect(await pushPhone.push.token()).toBeNull();
  });

  test('revokes the session on reconnection', async () => {
    await pushPhone.launch();
    await pushPhone.setOnline(true);
    expect(pushPhone.keychain.secret).toBeNull();
    await expect(
      call(server, 'refreshSession', {body: tokens}),
    ).rejects.toMatchObject({code: 'unauthenticated'});
  });
});

test.each(['getHome', 'recordDose'])(
  'a reply to %s that arrives after sign-out is not stored',
  async name => {
    const releaseReply = phone.transport.delayNextReply(name);
    await phone.takeDose('08:00');
    await phone.runtime.session.signOut();
    releaseReply();
    await phone.waitUntilIdle();
    expect(listStoredKeys()).toEqual(['session']);
    expect(phone.runtime.queryClient.getQueriesData({})).toEqual([]);
  },
);

test('a new session gets the push token again', async () => {
  const pushPhone = await createSignedInPhone(ann, {hasPush: true});
  await pushPhone.runSync();
  await pushPhone.endSession();
  await pushPhone.runSync();
  await pushPhone.signIn(ann.email);
  expect(
    pushPhone.transport.sentRoutes.filter(name => name === 'setPushToken'),
  ).toHaveLength(2);
});

test('a push registration that never resolves does not block the sync', async () => {
  const push = {
    register: () => new Promise(() => {}),
    onMessage: () => () => {},
  };
  const hangingPushPhone = await createSignedInPhone(ann, {services: {push}});
  await ann.take('08:00');
  await hangingPushPhone.runSync();
  expect(hangingPushPhone.getStock()).toBe(29);
});

test.each(['delivered', 'replyLost'])(
  'deleting the account clears the phone (%s)',
  async outcome => {
    phone.transport.setNextOutcome('deleteAccount', outcome);
    await Promise.allSettled([phone.runtime.session.deleteAccount()]);
    await phone.runSync();
    expect([phone.getSessionStatus(), phone.keychain.secret]).toEqual([
      'signedOut',
      null,
    ]);
    expect(listStoredKeys()).toEqual(['session']);
    expect(phone.notifier.state().pending).toEqual([]);
  },
);

test('a download refreshes its token like any request', async () => {
  const shareDownload = jest
    .fn()
    .mockResolvedValueOnce({status: 401})
    .mockResolvedValue({status: 200});
  const sharingPhone = await createSignedInPhone(ann, {
    services: {sharing: {shareDownload}},
  });
  const query = {from: '2027-01-01', to: '2027-01-04'};
  await sharingPhone.runtime.api.shareFile(
    'exportDoseLog',
    {params: ann.params, query},
    'doses.csv',
  );

  expect(sharingPhone.transport.sentRoutes.at(-1)).toBe('refreshSession');
  expect(shareDownload).toHaveBeenLastCalledWith({
    url: `https://api.dosewren.test/v1/patients/${ann.id}/doses.csv?from=2027-01-01&to=2027-01-04`,
    headers: {Authorization: `Bearer ${readTokens(sharingPhone).sessionToken}`},
    fileName: 'doses.csv',
    mimeType: 'text/csv',
  });
});
