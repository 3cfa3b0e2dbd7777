/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {DoseChips} from '../../src/widgets/doses/DoseChips';
import {createHousehold} from '../app/household';
import {createScreenServices, pressButton, renderApp} from './renderApp';

const MORNING = 'Metformin 500 mg, 08:00';
const EVENING = 'Metformin 500 mg, 20:00';

let server, patient, phone, services;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const household = await createHousehold();
  ({server, ann: patient} = household);
  services = createScreenServices();
  phone = await household.createSignedInPhone(patient, {
    platform: Platform.OS,
    services,
  });
});
afterEach(() => jest.useRealTimers());

const renderHome = async () => {
  await renderApp(phone);
  // FlashList mounts its rows over several frames.
  await act(() => jest.advanceTimersByTimeAsync(200));
};

const getRow = label =>
  screen.getByRole('button', {name: new RegExp(`^${label}`)});

const advanceClock = durationMs =>
  act(async () => {
    await phone.waitUntilIdle();
    server.clock.advance(durationMs);
    await phone.waitUntilIdle();
  });

/** Each render of a row creates a new props object for its `DoseChips`. */
const getRowRenderTokens = () =>
  screen.UNSAFE_getAllByType(DoseChips).map(chips => chips.props);

test('Taken shows before the server replies', async () => {
  await renderHome();
  phone.transport.delayNextReply('recordDose');

  await pressButton(`Taken: ${MORNING}`);

  expect(getRow(`${MORNING}, Taken`)).toBeOnTheScreen();
  await act(phone.waitUntilIdle);
  expect(phone.countUnsynced()).toBe(1);
});

test('Taken and its sync render no other dose row', async () => {
  await renderHome();
  const [morningBefore, eveningBefore] = getRowRenderTokens();

  await pressButton(`Taken: ${MORNING}`);
  await advanceClock(1_000);

  const [morningAfter, eveningAfter] = getRowRenderTokens();
  expect(phone.countUnsynced()).toBe(0);
  expect(morningAfter).not.toBe(morningBefore);
  expect(eveningAfter.dose).toBe(phone.getDose('20:00'));
  expect(eveningAfter).toBe(eveningBefore);
});

test('Taken and its sync render no earlier Activity row', async () => {
  await phone.skipDose('20:00');
  await renderHome();
  const getRenderToken = () => screen.getByText('Skipped · Today, 20:00').props;
  const tokenBefore = getRenderToken();

  await pressButton(`Taken: ${MORNING}`);
  await advanceClock(1_000);

  expect(getRenderToken()).toBe(tokenBefore);
});

test("Taken on the evening dose asks first just after the morning's was missed", async () => {
  await renderHome();
  await advanceClock(
    phone.getDose('08:00').missedAt + 60_000 - server.clock.now(),
  );

  await pressButton(`Taken: ${EVENING}`);

  expect(
    await screen.findByText(
      "This dose of Metformin 500 mg isn't due yet (Today, 20:00). To record the missed one (Today, 08:00), cancel and tap Mark as taken.",
    ),
  ).toBeOnTheScreen();
  expect(phone.getDose('20:00').state).toBe('pending');
});

test('Undo replaces Skip after Taken', async () => {
  await renderHome();

  await pressButton(`Taken: ${MORNING}`);
  await advanceClock(1_000);

  expect(
    screen
      .getAllByLabelText(/^\w+: Metformin/)
      .map(button => button.props.accessibilityLabel),
  ).toEqual([`Undo: ${MORNING}`, `Skip: ${EVENING}`, `Taken: ${EVENING}`]);
});

test('Taken is announced to screen readers', async () => {
  await renderHome();

  await pressButton(`Taken: ${MORNING}`);
  await advanceClock(1_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Metformin 500 mg taken',
  );
});

test('a failed disk write shows an error and leaves the dose pending', async () => {
  await renderHome();
  phone.disk.shouldFail = operation => operation === 'write';

  await pressButton(`Taken: ${MORNING}`);
  await advanceClock(1_000);

  expect(screen.getByText(/couldn't save/)).toBeOnTheScreen();
  expect(getRow(`${MORNING}, Pending`)).toBeOnTheScreen();
});

test('with 40 medicines, only the rows near the viewport are mounted', async () => {
  for (let index = 1; index < 40; index++) {
    await patient.add({id: `medicine-${index}`, name: `Medicine ${index}`});
  }
  await phone.runSync();

  await renderHome();

  expect(screen.getByText(/0 of 80 taken/)).toBeOnTheScreen();
  expect(getRowRenderTokens().length).toBeLessThan(20);
});

test('a tapped notification opens the reminder, where Taken records the dose', async () => {
  await renderHome();
  await advanceClock(patient.time('08:00') - server.clock.now());
  const [notification] = phone.notifier.state().tray;

  await act(() => phone.notifier.press(notification.id, 'opened'));
  await pressButton('Taken');
  await advanceClock(1_000);

  expect(await patient.day()).toEqual(['08:00 taken', '20:00 pending']);
});

test('a calendar day exposes its adherence and selection to screen readers', async () => {
  await phone.takeDose('08:00');
  await renderHome();

  await fireEventAsync.press(screen.getByText('History'));
  await act(phone.waitUntilIdle);

  expect(
    await screen.findByRole('radio', {
      name: 'Monday, January 4, Today, Partial',
    }),
  ).toBeChecked();
});
