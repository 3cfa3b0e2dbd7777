import {DAY, HOUR, MINUTE} from '@dosewren/domain';
import {call, outcomeOf, send, signIn, signUp} from './client';
import {describeEachStore} from './eachStore';

const email = 'ann@example.com';

describeEachStore(start => {
  let server;
  beforeEach(() => {
    server = start();
  });

  const ask = async () => {
    await call(server, 'requestSignInCode', {body: {email}});
    return server.codeFor(email);
  };
  const enter = code =>
    outcomeOf(call(server, 'signIn', {body: {email, code}}));
  const otherThan = code => (code === '000000' ? '000001' : '000000');
  const guessAt = (code, count) =>
    Promise.all(Array.from({length: count}, () => enter(otherThan(code))));

  test('a code works once, even when it is entered twice at once', async () => {
    const code = await ask();
    const outcomes = await Promise.all([enter(code), enter(code)]);
    expect(outcomes.sort()).toEqual(['accepted', 'code_expired']);
  });

  test.each([
    [10 * MINUTE - 1, 'accepted'],
    [10 * MINUTE, 'code_expired'],
  ])('after %i ms a code is %s', async (wait, outcome) => {
    const code = await ask();
    server.clock.advance(wait);
    expect(await enter(code)).toBe(outcome);
  });

  test('the fifth try may still be the right one', async () => {
    const code = await ask();
    expect(await guessAt(code, 4)).toEqual(Array(4).fill('wrong_code'));
    expect(await enter(code)).toBe('accepted');
  });

  test('only five tries are judged, however many come at once', async () => {
    const code = await ask();
    const outcomes = await guessAt(code, 12);
    expect(outcomes.filter(outcome => outcome === 'wrong_code')).toHaveLength(
      5,
    );
    expect(await enter(code)).toBe('code_expired');
    expect(await enter(await ask())).toBe('accepted');
  });

  test('asking again and again gives no more than 50 tries a day', async () => {
    for (let round = 0; round < 10; round++) {
      await guessAt(await ask(), 5);
    }
    server.clock.advance(HOUR);
    expect(await enter(await ask())).toBe('rate_limited');
    server.clock.advance(DAY);
    expect(await enter(await ask())).toBe('accepted');
  });

  test('a mailbox gets ten codes an hour, and others are not held up', async () => {
    for (let mail = 0; mail < 10; mail++) {
      await ask();
    }
    expect(await outcomeOf(ask())).toBe('rate_limited');
    expect(server.mailbox).toHaveLength(10);
    expect(await enter(server.codeFor(email))).toBe('accepted');
    expect(await outcomeOf(signIn(server, 'ben@example.com'))).toBe('accepted');

    server.clock.advance(HOUR);
    expect(await outcomeOf(ask())).toBe('accepted');
  });

  test('the reply does not tell whether an account exists', async () => {
    await signUp(server, 'Ann');
    const replyTo = async address => {
      const {statusCode, body} = await send(server, 'requestSignInCode', {
        body: {email: address},
      });
      return {statusCode, body};
    };
    expect(await replyTo('nobody@example.com')).toEqual(await replyTo(email));
  });

  test('an address and a code are read as people type them', async () => {
    const {id} = await signUp(server, 'Ann');
    const typed = ' Ann@Example.COM ';
    await call(server, 'requestSignInCode', {body: {email: typed}});
    const code = server.codeFor(email).replace(/^.../, '$& ');
    const {account} = await call(server, 'signIn', {
      body: {email: typed, code},
    });
    expect(account).toEqual({id, email, hasProfile: true});
  });
});
