import {createStillClock} from './adjustableClock';
import {createTimerCallService} from './timerCallService';

test.each([
  ['completed', 30, 'connecting ringing inCall completed'],
  ['completed', 2, 'connecting ringing no_answer'],
  ['no_answer', 30, 'connecting ringing no_answer'],
  ['failed', 30, 'connecting failed'],
])(
  'a call set to end as %s, hung up after %d s: %s',
  (outcome, seconds, expected) => {
    const clock = createStillClock(0);
    const calls = createTimerCallService(clock);
    const seen = [];
    calls.setOutcome(outcome);
    const call = calls.callSupport(({state, result}) =>
      seen.push(result ?? state),
    );
    clock.advance(seconds * 1000);
    call.hangUp();
    clock.advance(600_000);
    expect(seen.join(' ')).toBe(expected);
  },
);
