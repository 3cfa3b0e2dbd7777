import {DAY, HOUR} from '@dosewren/domain';
import {createStillClock} from './adjustableClock';
import {createLocalNotifier} from './localNotifier';

const notice = (id, at) => ({
  id,
  at,
  category: 'notice',
  title: id,
  body: '',
  data: {},
});

const allowedNotifier = async platform => {
  const clock = createStillClock(0);
  const notifier = createLocalNotifier({clock, platform});
  await notifier.prepare({});
  await notifier.requestPermission();
  return {clock, notifier};
};

test('it refuses past times and silently drops what is over capacity', async () => {
  const {notifier} = await allowedNotifier();
  await expect(notifier.schedule(notice('now', 0))).rejects.toThrow('future');
  for (let at = 1; at <= 51; at++) {
    await notifier.schedule(notice(`n${at}`, at));
  }
  expect(await notifier.pendingIds()).toHaveLength(50);
});

test.each([
  ['android', [2 * DAY + HOUR]],
  ['ios', [HOUR, DAY + HOUR, 2 * DAY + HOUR]],
])('a daily repeat starts as it does on %s', async (platform, expected) => {
  const {clock, notifier} = await allowedNotifier(platform);
  const times = [];
  notifier.onRing(({shownAt}) => times.push(shownAt));
  await notifier.schedule({
    ...notice('daily', 2 * DAY + HOUR),
    repeatsDaily: true,
  });
  clock.advance(3 * DAY);
  expect(times).toEqual(expected);
});

test('a restored notifier delivers with no app, and keeps a press for the next', async () => {
  const {notifier: before} = await allowedNotifier();
  await before.schedule(notice('saved', HOUR));
  const clock = createStillClock(0);
  const notifier = createLocalNotifier({
    clock,
    saved: JSON.parse(JSON.stringify(before.state())),
  });
  clock.advance(HOUR);
  await notifier.press('saved', 'opened');

  const handler = jest.fn(async () => {});
  notifier.onEvent(handler);
  expect(handler.mock.calls).toEqual([
    [{type: 'opened', id: 'saved', data: {}}],
  ]);
});
