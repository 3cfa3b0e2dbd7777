import {name} from '../../app.json';
import {createMemoryServer} from '../server/memoryServer';
import {newPatient} from '../server/patient';
import {TEST_START} from '../server/testServer';
import {API_URL, createFakePhone, settle} from './fakes/fakePhone';

// With an empty cache, the first test waits for Babel to compile the whole app.
jest.setTimeout(300_000);

const PATIENCE_STEPS = 500;

/** Lets the app and the server work until the expectation holds. */
export const eventually = async (expectation: () => unknown) => {
  for (let step = 1; ; step++) {
    try {
      return await expectation();
    } catch (error) {
      if (step === PATIENCE_STEPS) {
        throw error;
      }
      await settle(10);
    }
  }
};

/** Loads an entry point, and draws what it registered as the system would. */
export const openApp = (loadEntry: () => void) => {
  const register = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  loadEntry();
  const [, rootOf] = register.mock.calls.find(([key]) => key === name)!;
  const testing = require('@testing-library/react-native/pure');
  testing.configure({asyncUtilTimeout: 10_000});
  return testing.render(require('react').createElement(rootOf()));
};

/** A phone whose every request is answered by the in-memory server. */
const connectedPhone = server => {
  const phone = createFakePhone(TEST_START);
  phone.fetch.mockImplementation(async (...args) => {
    const request = new Request(...args);
    if (!phone.system.isConnected) {
      throw new TypeError('Network request failed');
    }
    server.clock.moveTo(Math.max(Date.now(), server.clock.now()));
    const {
      statusCode: status,
      headers,
      body,
    } = await server.api.inject({
      method: request.method,
      url: request.url,
      headers: Object.fromEntries(request.headers),
      payload: await request.text(),
    });
    return new Response(body || null, {status, headers});
  });
  return phone;
};

/** A patient with one medicine has signed in, and the app has set their reminders. */
export const signedInPhone = async (medicine = {}) => {
  const server = createMemoryServer();
  const patient = await newPatient(server);
  await patient.add(medicine);

  const phone = connectedPhone(server);
  require('react-native-get-random-values');
  const {
    createPhoneServices,
  } = require('../../src/shared/native/createPhoneServices');
  const {createRuntime} = require('../../src/features/runtime/createRuntime');
  const {session, sync, reminders, stop} = createRuntime(
    createPhoneServices(API_URL),
  );
  await session.ready();
  await session.requestCode(patient.email);
  await session.signIn(patient.email, server.codeFor(patient.email));
  await sync();
  await reminders.reconcile();
  stop();

  const {pending, tray} = phone.native.NotifeeApiModule;
  const scheduled = () =>
    [...pending.values()].sort(
      (a, b) => a.trigger.timestamp - b.trigger.timestamp,
    );
  const ringNext = () => {
    const [{notification, trigger}] = scheduled();
    jest.setSystemTime(trigger.timestamp);
    pending.delete(notification.id);
    tray.set(notification.id, {notification});
    return notification;
  };
  return {phone, patient, scheduled, ringNext};
};
