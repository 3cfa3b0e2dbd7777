import {DAY, HOUR} from '@dosewren/domain';
import {call, outcomeOf, signIn, signUp} from './client';
import {describeEachStore} from './eachStore';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await signUp(server, 'Ann');
  });

  const refresh = body => call(server, 'refreshSession', {body});
  const present = ({sessionToken}) =>
    outcomeOf(call(server, 'getSupportDesk', {}, sessionToken));

  const listPushTokens = async accountId =>
    (await server.store.accounts.listContacts([accountId]))[0].pushTokens;

  test('a session token lasts an hour, and a refresh replaces it', async () => {
    server.clock.advance(HOUR);
    expect(await present(ann.tokens)).toBe('unauthenticated');
    expect(await present(await refresh(ann.tokens))).toBe('accepted');
    expect(await present(ann.tokens)).toBe('unauthenticated');
  });

  test('a refresh whose reply was lost can be repeated, even weeks later', async () => {
    await refresh(ann.tokens);
    server.clock.advance(30 * DAY);
    expect(await present(await refresh(ann.tokens))).toBe('accepted');
  });

  test('raced refreshes agree, so it does not matter which the phone keeps', async () => {
    const [first, second] = await Promise.all([
      refresh(ann.tokens),
      refresh(ann.tokens),
    ]);
    expect(second).toEqual(first);
    expect(await present(first)).toBe('accepted');
  });

  test('a refresh token ends once its successor has been used', async () => {
    const latest = await refresh(await refresh(ann.tokens));
    expect(await outcomeOf(refresh(ann.tokens))).toBe('unauthenticated');
    expect(await present(latest)).toBe('accepted');
  });

  test('a session in use never expires, and one idle for 400 days does', async () => {
    for (let year = 0; year < 10; year++) {
      server.clock.advance(365 * DAY);
      await server.runJobs();
      await ann.refresh();
    }
    expect(await present(ann.tokens)).toBe('accepted');
    server.clock.advance(400 * DAY);
    expect(await outcomeOf(ann.refresh())).toBe('unauthenticated');
  });

  test("signing out ends that phone's session and push token, and no other's", async () => {
    const tablet = await signIn(server, ann.email);
    await ann.call('setPushToken', {body: {pushToken: 'phone'}});
    await tablet.call('setPushToken', {body: {pushToken: 'tablet'}});
    await ann.call('signOut');

    expect(await present(ann.tokens)).toBe('unauthenticated');
    expect(await outcomeOf(ann.refresh())).toBe('unauthenticated');
    expect(await listPushTokens(ann.id)).toEqual(['tablet']);
  });

  test('a push token belongs to whoever set it last, until they clear it', async () => {
    const ben = await signUp(server, 'Ben');
    const pushToken = Array.from({length: 1024}, (_, index) =>
      ((index + 1000) ** 3).toString(36).slice(-4),
    ).join('');
    const listStoredTokens = () =>
      Promise.all([ann, ben].map(({id}) => listPushTokens(id)));
    await ann.call('setPushToken', {body: {pushToken}});
    await ben.call('setPushToken', {body: {pushToken}});
    expect(await listStoredTokens()).toEqual([[], [pushToken]]);

    await ben.call('setPushToken', {body: {pushToken: null}});
    expect(await listStoredTokens()).toEqual([[], []]);
  });
});
