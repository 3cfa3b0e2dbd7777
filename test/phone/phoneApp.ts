import {name} from '../../app.json';
import {createMemoryServer} from '../server/memoryServer';
import {createTestPatient} from '../server/patient';
import {TEST_START} from '../server/testServer';
import {
  API_URL,
  createFakePhone,
  installFakeTimers,
  advanceTimers,
} from './fakes/fakePhone';

// With an empty cache, the first test waits for Babel to compile the whole app.
jest.setTimeout(300_000);

const MAX_ATTEMPTS = 500;

/** Retries `assertion`, advancing the fake timers by 10 ms between attempts. */
export const waitUntil = async (assertion: () => unknown) => {
  for (let attempt = 1; ; attempt++) {
    try {
      return await assertion();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS) {
        throw error;
      }
      await advanceTimers(10);
    }
  }
};

/** Importing Testing Library reinstalls the fake timers at the real time. */
const loadTestingLibrary = () => {
  const now = Date.now();
  const testingLibrary = require('@testing-library/react-native/pure');
  installFakeTimers(now);
  testingLibrary.configure({asyncUtilTimeout: 10_000});
  return testingLibrary;
};

/** Calls `loadEntry`, then renders the root component that it registered. */
export const openApp = (loadEntry: () => void) => {
  const {render} = loadTestingLibrary();
  const registerComponent = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  loadEntry();
  const [, getRoot] = registerComponent.mock.calls.find(
    ([key]) => key === name,
  )!;
  return render(require('react').createElement(getRoot()));
};

/** Creates a fake phone whose `fetch` injects each request into `server`. */
const createConnectedPhone = server => {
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

/** Signs in a patient with one `medicine`, and schedules their reminders. */
export const createSignedInPhone = async (medicine = {}) => {
  const server = createMemoryServer();
  const patient = await createTestPatient(server);
  await patient.add(medicine);

  const phone = createConnectedPhone(server);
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
  const listScheduled = () =>
    [...pending.values()].sort(
      (a, b) => a.trigger.timestamp - b.trigger.timestamp,
    );
  const fireNextTrigger = () => {
    const [{notification, trigger}] = listScheduled();
    jest.setSystemTime(trigger.timestamp);
    pending.delete(notification.id);
    tray.set(notification.id, {notification});
    return notification;
  };
  return {phone, patient, listScheduled, fireNextTrigger};
};
