import {DAY, limits} from '@dosewren/domain';
import {createAlert} from '../../server/src/alerts/alertRecords';
import {addCaretaker, listAlerts} from './care';
import {describeEachStore} from './eachStore';
import {createTestPatient} from './patient';

describeEachStore(start => {
  let server, ann, ben, alerts;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add();
    ben = await addCaretaker(server, ann);
    await ann.waitUntil('09:00');
    alerts = await listAlerts(ben);
  });

  const markRead = user => user.call('markAlertsRead', {body: {alerts}});
  const countUnread = async () =>
    (await ben.call('getCareCircle')).unreadAlerts;

  test('marking alerts read leaves a newer one unread', async () => {
    await ann.waitUntil('21:00');
    expect(await markRead(ben)).toEqual({unreadAlerts: 1});
    expect(await listAlerts(ben)).toMatchObject([
      {isRead: false},
      {isRead: true},
    ]);
  });

  test('a read alert becomes unread when it is resolved', async () => {
    await markRead(ben);
    expect(await countUnread()).toBe(0);
    await ann.take('08:00');
    expect(await countUnread()).toBe(1);
  });

  test('an alert that changed after it was listed stays unread', async () => {
    await ann.take('08:00');
    expect(await markRead(ben)).toEqual({unreadAlerts: 1});
  });

  test("nobody can mark another person's alert read", async () => {
    await markRead(ann);
    expect(await countUnread()).toBe(1);
  });

  test('pages list each alert once when many share a timestamp', async () => {
    const fields = {
      recipientId: ben.id,
      personId: null,
      content: {kind: 'accessEnded'},
    };
    const added = Array.from({length: 2 * limits.alertsPerPage - 1}, () =>
      createAlert(fields, server.clock.now()),
    );
    await server.store.alerts.add(added);

    const first = await ben.call('listAlerts', {query: {}});
    const second = await ben.call('listAlerts', {
      query: {cursor: first.nextCursor},
    });
    const getSortedIds = list => list.map(({id}) => id).sort();
    expect(second.nextCursor).toBeNull();
    expect(getSortedIds([...first.alerts, ...second.alerts])).toEqual(
      getSortedIds([...alerts, ...added]),
    );
  });

  test('an alert is swept after 30 days', async () => {
    await ann.remove();
    server.clock.advance(30 * DAY);
    await server.runJobs();
    expect(await listAlerts(ben)).toEqual(alerts);
    server.clock.advance(1);
    await server.runJobs();
    expect(await listAlerts(ben)).toEqual([]);
  });
});
