/**
 * The server runs in this process too, and needs Node's builds of its libraries.
 * @jest-environment node
 */
import {MINUTE} from '@dosewren/domain';
import {
  act,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {memo} from 'react';
import {Text} from 'react-native';
import {useSaveMedicine} from '../../src/features/changes/useChanges';
import {
  RuntimeProvider,
  useNow,
} from '../../src/features/runtime/RuntimeProvider';
import {useClockError, useConnection} from '../../src/features/sync/useSync';
import {useHistory} from '../../src/features/view/useHistory';
import {usePatientView} from '../../src/features/view/usePatientView';
import {metformin} from '../server/patient';
import {createHousehold} from './household';

let server, ann, phone;
beforeEach(async () => {
  ({server, ann, phone} = await createHousehold());
});

const wrapper = ({children}) => (
  <RuntimeProvider runtime={phone.runtime}>{children}</RuntimeProvider>
);
const resultOf = hook => renderHook(hook, {wrapper}).result;
const moveTo = when =>
  act(() => {
    server.clock.moveTo(ann.time(when));
    return phone.settled();
  });

test('a tap and its sync render no other dose row', async () => {
  const rendered = new Set();
  const Row = memo(({dose}) => {
    rendered.add(dose.id);
    return <Text>{dose.state}</Text>;
  });
  const List = () =>
    usePatientView(ann.id).view.doses.map(dose => (
      <Row key={dose.id} dose={dose} />
    ));
  render(<List />, {wrapper});
  rendered.clear();

  await act(() => phone.take('08:00'));
  await moveTo('07:01');
  expect(screen.getByText('taken')).toBeOnTheScreen();
  expect([...rendered]).toEqual([phone.dose('08:00').id]);
});

test('an open screen moves on by itself, at the minute and at midnight', async () => {
  await phone.setOnline(false);
  const result = resultOf(() => ({
    now: useNow(),
    ...usePatientView(ann.id).view,
  }));
  await moveTo('09:00');
  expect(result.current.doses[0].state).toBe('missed');
  await moveTo('09:01');
  expect(result.current.now).toBe(ann.time('09:01'));
  await moveTo('2027-01-05 00:00');
  expect(result.current.today).toBe('2027-01-05');
});

test('history shows what is cached offline, fills in on reconnecting, and is then not read again', async () => {
  phone.kill();
  await ann.waitUntil('2027-02-03 07:00');
  await phone.launch();
  await phone.setOnline(false);
  const useThirtyDays = () =>
    useHistory(ann.id, {from: '2027-01-05', to: '2027-02-03'});
  const result = resultOf(useThirtyDays);
  await waitFor(() =>
    expect(result.current).toMatchObject({
      isLoading: false,
      error: 'unreachable',
    }),
  );
  expect(result.current.doses).toHaveLength(7);

  await act(() => phone.setOnline(true));
  await waitFor(() =>
    expect(result.current).toMatchObject({isLoading: false, error: null}),
  );
  expect(result.current.doses).toHaveLength(60);

  phone.wire.sent = [];
  expect(resultOf(useThirtyDays).current.doses).toHaveLength(60);
  await act(phone.settled);
  expect(phone.wire.sent).toEqual([]);
});

test('screens learn of a lost connection, a failing server and a wrong clock', async () => {
  const result = resultOf(() => [useConnection(), useClockError()]);
  phone.clock.setError(5 * MINUTE);
  await act(phone.sync);
  expect(result.current).toEqual(['online', null]);
  phone.clock.setError(-6 * MINUTE);
  await act(phone.sync);
  await act(() => phone.setOnline(false));
  expect(result.current).toEqual(['offline', -6]);
  phone.wire.fateOf = () => 503;
  await act(() => phone.setOnline(true));
  expect(result.current).toEqual(['failing', -6]);
});

test("an editor's retry keeps its clientId across renders", async () => {
  const result = resultOf(useSaveMedicine);
  const draft = {details: {...metformin, name: 'Aspirin'}, stockQty: 5};
  phone.wire.once('addMedicine', 'replyLost');
  act(() => result.current.mutate(draft));
  await waitFor(() => expect(result.current.error?.code).toBe('unreachable'));
  act(() => result.current.mutate(draft));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(phone.view().medicines).toHaveLength(2);
});
