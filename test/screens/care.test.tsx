/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {
  act,
  configure,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createHousehold} from '../app/household';
import {signUp} from '../server/client';
import {setLink} from '../server/patient';
import {createScreenServices, pressButton, renderApp} from './renderApp';

configure({asyncUtilTimeout: 20_000});

let server, patient, caretaker, createSignedInPhone, services;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  ({server, ann: patient, createSignedInPhone} = await createHousehold());
  caretaker = await signUp(server, 'Ben');
  services = createScreenServices();
});
afterEach(() => jest.useRealTimers());

const renderAppAs = async user => {
  const phone = await createSignedInPhone(user, {
    platform: Platform.OS,
    services,
  });
  await renderApp(phone);
  return phone;
};

const openCareTab = async () =>
  fireEventAsync.press(await screen.findByText('Care'));

test('a screen reader spells the invite code that Copy copies', async () => {
  await renderAppAs(patient);
  await openCareTab();
  await pressButton('Invite a caretaker');

  await pressButton('Copy');

  const [code] = services.clipboard.copy.mock.lastCall;
  expect(
    screen.getByLabelText(`Invite code: ${[...code].join(' ')}`),
  ).toBeOnTheScreen();
});

test('a share sheet that fails to open shows an error', async () => {
  services.sharing.shareText.mockRejectedValue(new Error('No activity found'));
  await renderAppAs(patient);
  await openCareTab();
  await pressButton('Invite a caretaker');

  await pressButton('Share');

  expect(await screen.findByText(/Copy the code instead/)).toBeOnTheScreen();
});

test('the code field opens an uppercase text keyboard without autocorrect', async () => {
  await renderAppAs(caretaker);
  await openCareTab();

  expect((await screen.findByLabelText('Enter code')).props).toMatchObject({
    inputMode: 'text',
    autoCapitalize: 'characters',
    autoCorrect: false,
  });
});

test("the keyboard's return key rejects an incomplete code", async () => {
  await renderAppAs(caretaker);
  await openCareTab();
  const codeField = await screen.findByLabelText('Enter code');

  await fireEventAsync.changeText(codeField, 'abc');
  await fireEventAsync(codeField, 'submitEditing');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter all 6 characters of the code.',
  );
});

test('Link retries a code whose response was lost', async () => {
  const {code} = await patient.call('createInvite');
  const phone = await renderAppAs(caretaker);
  await openCareTab();
  phone.transport.setNextOutcome('redeemInvite', 'replyLost');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Enter code'),
    code,
  );
  await screen.findByText(/Can't reach Dosewren/);

  await pressButton('Link');

  expect(await screen.findByText('You now care for Ann.')).toBeOnTheScreen();
});

test('Unlink sends a queued dose action before it ends the link', async () => {
  await setLink(server, patient, caretaker, 'record');
  const phone = await renderAppAs(caretaker);
  phone.transport.setNextOutcome('recordDose', 503);
  await act(() => phone.takeDose('08:00'));
  await openCareTab();

  await pressButton('Unlink Ann');
  await pressButton('Unlink');
  await screen.findByText('You no longer care for Ann.');

  expect(await patient.day()).toEqual(['08:00 taken', '20:00 pending']);
});

test("the switcher returns from a patient to the user's own Home", async () => {
  await setLink(server, patient, caretaker, 'read');
  await renderAppAs(caretaker);
  expect(await screen.findByRole('radio', {name: 'Ann'})).toBeChecked();

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Me'}));

  expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
});

test('Alerts lists a missed dose with its medicine', async () => {
  await setLink(server, patient, caretaker, 'read');
  await patient.waitUntil('09:01');
  await renderAppAs(caretaker);

  await pressButton('Alerts, 1 unread');

  expect(
    await screen.findByRole('button', {name: /Ann missed a dose/}),
  ).toHaveTextContent(/Metformin 500 mg/);
});

test('a notification about a patient who is no longer linked opens Alerts', async () => {
  const phone = await renderAppAs(caretaker);

  await act(async () =>
    phone.runtime.reminders.opened.set({kind: 'alert', patientId: patient.id}),
  );

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});
