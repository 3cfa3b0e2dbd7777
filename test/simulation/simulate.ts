import assert from 'node:assert/strict';
import {inspect} from 'node:util';
import {createAlertChecker} from './checks/alerts';
import {createReminderChecker, type ReminderChecker} from './checks/reminders';
import {observeExchange} from './checks/requests';
import {checkHistory, checkServerDoses, checkStock} from './checks/server';
import {checkTapsArrived, checkViewMatchesServer} from './checks/sync';
import type {Device} from './device';
import {createEnvironment, type Task} from './environment';
import {scheduleResponses} from './events/notificationResponses';
import {
  scheduleFirstMedicines,
  scheduleRecurringEvents,
} from './events/recurringEvents';
import {DAY, formatDay, getUtcOffset, HOUR, MINUTE} from './model/calendar';
import {
  generateDoses,
  getNextMissedAt,
  getToday,
  markMissedDoses,
} from './model/doses';
import {getNotificationKind, readDoses} from './notifications';
import {createWorld, type World} from './world';

/** The jobs run in each minute in which a dose becomes missed, and at least this often. */
const MAX_JOB_INTERVAL = 8 * HOUR;
/** Doses of earlier days are compared only at the end of a run. */
const RECENT_DAY_COUNT = 3;

export type RunResult = {
  seed: number;
  counts: Record<string, number>;
  /** Undefined if every check passed. */
  violation?: string;
  trace: string[];
};

/** `errors` collects what the app's own handlers would otherwise catch. */
const createEventLoop = (world: World, errors: unknown[]) => {
  const {environment, model, server, devices} = world;
  const {clock, readyTasks, logEvent} = environment;
  const checkers = new Map<Device, ReminderChecker>();
  const alertChecker = createAlertChecker(world);
  let checkedVersion = model.version;
  let lastJobAt = clock.now();

  const captureErrors =
    <Input>(listener: (input: Input) => void) =>
    (input: Input) => {
      try {
        listener(input);
      } catch (error) {
        errors.push(error);
      }
    };

  for (const device of devices) {
    device.phone.transport.onExchange = captureErrors(exchange =>
      observeExchange(world, device, exchange),
    );
  }
  for (const device of world.patientDevices) {
    const checker = createReminderChecker(world, device);
    checkers.set(device, checker);
    device.phone.notifier.onRing(
      captureErrors(notification => {
        const names = readDoses(notification).map(({name}) => name);
        logEvent(
          `${device.name}: ring ${names.length > 0 ? notification.id : getNotificationKind(notification)} ${names}`,
        );
        checker.checkRing(notification);
        scheduleResponses(world, device, checker, notification);
      }),
    );
  }

  world.caretakerDevice.phone.notifier.onRing(
    captureErrors(({category}) =>
      assert(category !== 'reminder', "caretaker: the patient's dose rang"),
    ),
  );

  const checkServer = async () => {
    checkedVersion = model.version;
    await checkServerDoses(
      world,
      getToday(model, clock.now()) - RECENT_DAY_COUNT,
    );
    await checkStock(world);
    await alertChecker.checkAlerts();
  };

  const checkDevice = async (device: Device) => {
    const {wasActivated, hadFault, hasReadSnapshot} = device.activity;
    device.activity = {
      wasActivated: false,
      hadFault: false,
      hasReadSnapshot: false,
    };
    if (!device.phone.isRunning()) {
      return;
    }
    if (wasActivated) {
      device.completedRunAt = clock.now();
      checkers.get(device)?.handleCompletedRun();
    }
    if (hasReadSnapshot && !hadFault && device.delayedReplyCount === 0) {
      logEvent(`${device.name}: synced`);
      device.syncedVersion = model.version;
      device.syncedAt = clock.now();
      checkTapsArrived(world, device);
      await checkViewMatchesServer(world, device);
    }
  };

  const runTask = async (task?: Task) => {
    await task?.();
    await Promise.all(devices.map(({phone}) => phone.waitUntilIdle()));
    if (errors.length > 0) {
      throw errors[0];
    }
    if (model.version !== checkedVersion) {
      await checkServer();
    }
    for (const device of devices) {
      await checkDevice(device);
    }
  };

  const runJobs = async () => {
    const {timeZone} = model.settings;
    const hasOffsetChanged =
      getUtcOffset(lastJobAt, timeZone) !== getUtcOffset(clock.now(), timeZone);
    environment.incrementCount(
      'run: DST transitions',
      Number(hasOffsetChanged),
    );
    lastJobAt = clock.now();
    await server.runJobs();
    const {generatedThrough} = (await server.store.patients.find(
      world.patient.id,
    ))!;
    assert.equal(generatedThrough, formatDay(model.lastGeneratedDay));
    markMissedDoses(model, clock.now());
    await checkServer();
  };

  const getNextJobAt = () => {
    if (environment.isServerDown) {
      return Infinity;
    }
    const dueAt = Math.min(
      getNextMissedAt(model),
      lastJobAt + MAX_JOB_INTERVAL,
    );
    return Math.ceil(Math.max(dueAt, clock.now()) / MINUTE) * MINUTE;
  };

  const runUntil = async (endAt: number) => {
    while (clock.now() < endAt) {
      const nextJobAt = getNextJobAt();
      const nextAt = Math.min(clock.nextTimerAt() ?? endAt, nextJobAt, endAt);
      if (nextAt > clock.now()) {
        checkers.forEach(checker =>
          checker.checkDeadlines(nextAt - clock.now()),
        );
      }
      generateDoses(model, nextAt);
      await runTask(() => clock.moveTo(nextAt));
      while (readyTasks.length > 0) {
        await runTask(readyTasks.shift());
      }
      if (nextAt === nextJobAt) {
        await runJobs();
      }
    }
  };

  /** Ends every fault, so that each device must sync. */
  const syncAllDevices = async () => {
    environment.areFaultsEnabled = false;
    environment.isServerDown = false;
    devices.forEach(({phone}) => phone.kill());
    for (const device of devices) {
      const {phone, user} = device;
      device.suspendApp();
      device.setOnline(true);
      device.delayedReplyCount = 0;
      await runTask(() => device.activateApp({isForeground: true}));
      if (phone.runtime.session.state().status === 'expired') {
        await runTask(() => phone.signIn(user.email));
      }
      assert(
        device.syncedAt === clock.now(),
        `${device.name}: the final sync failed`,
      );
    }
    await runJobs();
    alertChecker.recordCounts();
  };

  return {runUntil, syncAllDevices};
};

/** Simulates one patient for `dayCount` days. The same `seed` gives the same run. */
export const simulatePatient = async (
  seed: number,
  dayCount: number,
): Promise<RunResult> => {
  const environment = createEnvironment(seed);
  const world = await createWorld(environment);
  const errors: unknown[] = [];
  const {runUntil, syncAllDevices} = createEventLoop(world, errors);
  let violation: string | undefined;

  // The app logs every unexpected error as a warning.
  const originalWarn = console.warn;
  console.warn = error => errors.push(error);
  try {
    scheduleFirstMedicines(world);
    scheduleRecurringEvents(world);
    await runUntil(environment.clock.now() + dayCount * DAY);
    await syncAllDevices();
    await checkHistory(world);
    environment.incrementCount('run: patient-days', dayCount);
  } catch (error) {
    violation =
      error instanceof assert.AssertionError ? error.message : inspect(error);
  } finally {
    console.warn = originalWarn;
    world.devices.forEach(({phone}) => phone.kill());
    await world.server.close();
  }
  return {
    seed,
    violation,
    counts: environment.counts,
    trace: environment.formatTrace(),
  };
};
