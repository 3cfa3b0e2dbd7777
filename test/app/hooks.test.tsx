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

const Providers = ({children}) => (
  <RuntimeProvider runtime={phone.runtime}>{children}</RuntimeProvider>
);
const renderAppHook = hook => renderHook(hook, {wrapper: Providers}).result;
const advanceClockTo = time =>
  act(() => {
    server.clock.moveTo(ann.time(time));
    return phone.waitUntilIdle();
  });

test('a tap and its sync render no other dose row', async () => {
  const renderedDoseIds = new Set();
  const Row = memo(({dose}) => {
    renderedDoseIds.add(dose.id);
    return <Text>{dose.state}</Text>;
  });
  const List = () =>
    usePatientView(ann.id).view.doses.map(dose => (
      <Row key={dose.id} dose={dose} />
    ));
  render(<List />, {wrapper: Providers});
  renderedDoseIds.clear();

  await act(() => phone.takeDose('08:00'));
  await advanceClockTo('07:01');
  expect(screen.getByText('taken')).toBeOnTheScreen();
  expect([...renderedDoseIds]).toEqual([phone.getDose('08:00').id]);
});

describe('with no network and no user input', () => {
  let result;
  beforeEach(async () => {
    await phone.setOnline(false);
    result = renderAppHook(() => ({
      now: useNow(),
      ...usePatientView(ann.id).view,
    }));
    await advanceClockTo('09:00');
  });

  test('usePatientView marks a dose missed when its grace ends', () => {
    expect(result.current.doses[0].state).toBe('missed');
  });

  test('useNow updates each minute', async () => {
    await advanceClockTo('09:01');
    expect(result.current.now).toBe(ann.time('09:01'));
  });

  test('usePatientView changes the date at midnight', async () => {
    await advanceClockTo('2027-01-05 00:00');
    expect(result.current.today).toBe('2027-01-05');
  });
});

describe('useHistory, mounted offline', () => {
  const useThirtyDays = () =>
    useHistory(ann.id, {from: '2027-01-05', to: '2027-02-03'});
  let result;

  const waitUntilLoaded = error =>
    waitFor(() =>
      expect(result.current).toMatchObject({isLoading: false, error}),
    );
  const reconnectPhone = async () => {
    await act(() => phone.setOnline(true));
    await waitUntilLoaded(null);
  };

  beforeEach(async () => {
    phone.kill();
    await ann.waitUntil('2027-02-03 07:00');
    await phone.launch();
    await phone.setOnline(false);
    result = renderAppHook(useThirtyDays);
    await waitUntilLoaded('unreachable');
  });

  test('returns the cached doses', () => {
    expect(result.current.doses).toHaveLength(7);
  });

  test('fetches the other doses on reconnection', async () => {
    await reconnectPhone();
    expect(result.current.doses).toHaveLength(60);
  });

  test('does not refetch for a second mount', async () => {
    await reconnectPhone();
    phone.transport.sentRoutes = [];
    expect(renderAppHook(useThirtyDays).current.doses).toHaveLength(60);
    await act(phone.waitUntilIdle);
    expect(phone.transport.sentRoutes).toEqual([]);
  });
});

test('useClockError reports only an error of over five minutes', async () => {
  const result = renderAppHook(() => [useConnection(), useClockError()]);
  phone.clock.setError(5 * MINUTE);
  await act(phone.runSync);
  expect(result.current).toEqual(['online', null]);
  phone.clock.setError(-6 * MINUTE);
  await act(phone.runSync);
  expect(result.current).toEqual(['online', -6]);
});

test('a lost connection or failing server changes only useConnection', async () => {
  const result = renderAppHook(() => [useConnection(), useClockError()]);
  phone.clock.setError(-6 * MINUTE);
  await act(phone.runSync);
  await act(() => phone.setOnline(false));
  expect(result.current).toEqual(['offline', -6]);
  phone.transport.getOutcome = () => 503;
  await act(() => phone.setOnline(true));
  expect(result.current).toEqual(['failing', -6]);
});

test("an editor's retry keeps its clientId across renders", async () => {
  const result = renderAppHook(useSaveMedicine);
  const draft = {details: {...metformin, name: 'Aspirin'}, stockQty: 5};
  phone.transport.setNextOutcome('addMedicine', 'replyLost');
  act(() => result.current.mutate(draft));
  await waitFor(() => expect(result.current.error?.code).toBe('unreachable'));
  act(() => result.current.mutate(draft));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(phone.getView().medicines).toHaveLength(2);
});
