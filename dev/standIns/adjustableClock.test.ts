import {createRunningClock, createStillClock} from './adjustableClock';

test('advancing fires timers in order, each at its own time', () => {
  const clock = createStillClock(1_000);
  const fired = [];
  const note = () => fired.push(clock.now());
  clock.after(30, note);
  clock.after(10, () => clock.after(5, note));
  clock.after(20, note)();
  clock.after(200, note);
  clock.advance(100);
  expect(fired).toEqual([1_015, 1_030]);
  expect([clock.now(), clock.nextTimerAt()]).toEqual([1_100, 1_200]);
});

test('a running clock keeps its offset and fires timers by itself', () => {
  jest.useFakeTimers({now: 0});
  const clock = createRunningClock(500);
  const callback = jest.fn();
  clock.after(100, callback);
  clock.advance(60);
  jest.advanceTimersByTime(39);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect([callback.mock.calls.length, clock.now()]).toEqual([1, 600]);
  jest.useRealTimers();
});
