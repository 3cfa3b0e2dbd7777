import type {
  TrayAction,
  TrayNotification,
} from '../../../dev/standIns/localNotifier';
import type {ReminderChecker} from '../checks/reminders';
import type {Device} from '../device';
import {HOUR, MINUTE, SECOND} from '../model/calendar';
import {getNotificationKind, readDoses} from '../notifications';
import type {World} from '../world';
import {openApp} from './openApp';
import {performActions} from './recurringEvents';
import {answerDose, describeDose, registerTap} from './taps';

/** Battery restrictions often stop Android from waking the app for a delivery. */
const WAKE_PROBABILITY = 0.25;

const REMINDER_ACTIONS: TrayAction[] = [
  ...Array(12).fill('taken'),
  'snoozed',
  'snoozed',
  'opened',
  'opened',
  'dismissed',
];

/** Resolves to whether the app handled the press to the end. */
const pressAction = async (
  {environment}: World,
  device: Device,
  {id, data}: TrayNotification,
  type: TrayAction,
) => {
  const {phone} = device;
  device.activateApp({isForeground: false});
  device.emitEvent({type, id, data});
  await phone.waitUntilIdle();
  if (environment.random.nextBoolean(0.03)) {
    environment.incrementCount('faults: duplicate notification events');
    environment.logEvent(`${device.name}: duplicate ${type} event`);
    device.activateApp({isForeground: false});
    device.emitEvent({type, id, data});
    await phone.waitUntilIdle();
  }
  return phone.isRunning();
};

const pressTaken = async (
  world: World,
  device: Device,
  notification: TrayNotification,
) => {
  const {model, unsyncedTaps} = world;
  const doses = readDoses(notification);
  // The app may know of an earlier answer to such a dose, and then records nothing.
  const possiblyAnsweredIds = doses
    .map(({id}) => id)
    .filter(
      id =>
        model.records.has(id) ||
        unsyncedTaps.some(tap => tap.doseId === id && tap.device === device),
    );
  const taps = doses.map(dose =>
    registerTap(
      world,
      device,
      {
        kind: 'taken',
        medicineId: dose.medicineId,
        doseId: dose.id,
        amount: dose.amount,
      },
      `${describeDose(dose)}, on its notification`,
    ),
  );
  const wasHandled = await pressAction(world, device, notification, 'taken');
  world.environment.incrementCount(
    "taps: Taken on a group's notification",
    Number(wasHandled && doses.length > 1),
  );
  for (const tap of taps) {
    tap.isConfirmed = wasHandled && !possiblyAnsweredIds.includes(tap.doseId!);
  }
};

const openReminder = (
  world: World,
  device: Device,
  notification: TrayNotification,
) => {
  const doseIds = readDoses(notification).map(({id}) => id);
  openApp(world, device, view =>
    view.doses
      .filter(({id}) => doseIds.includes(id))
      .forEach(dose => answerDose(world, device, dose)),
  );
  device.emitEvent({
    type: 'opened',
    id: notification.id,
    data: notification.data,
  });
};

const respondToReminder = async (
  world: World,
  device: Device,
  checker: ReminderChecker,
  notificationId: string,
) => {
  const {random, logEvent} = world.environment;
  const notification = device.phone.notifier
    .state()
    .tray.find(({id}) => id === notificationId);
  if (!notification) {
    return;
  }
  const action = random.pickItem(REMINDER_ACTIONS);
  logEvent(`${device.name}: ${action} ${notificationId}`);
  if (action === 'taken') {
    await pressTaken(world, device, notification);
  } else if (action === 'opened') {
    openReminder(world, device, notification);
  } else {
    const wasHandled = await pressAction(world, device, notification, action);
    if (action === 'snoozed' && wasHandled) {
      checker.expectSnooze(notification);
    } else if (action === 'snoozed') {
      world.environment.incrementCount('exempt: snoozes interrupted by a kill');
    }
  }
};

/** Schedules what the system and the users do after `notification` rings on a patient's device. */
export const scheduleResponses = (
  world: World,
  device: Device,
  checker: ReminderChecker,
  notification: TrayNotification,
) => {
  const {random, scheduleTask} = world.environment;
  const {id, data, category} = notification;
  const isPrimary = device === world.primaryDevice;

  if (
    device.platform === 'android' &&
    !device.isActive &&
    random.nextBoolean(WAKE_PROBABILITY)
  ) {
    scheduleTask(0, () => {
      device.activateApp({isForeground: false});
      device.emitEvent({type: 'delivered', id, data});
    });
  }
  if (
    getNotificationKind(notification) === 'openApp' &&
    random.nextBoolean(isPrimary ? 0.7 : 0.2)
  ) {
    scheduleTask(random.nextLogUniform(MINUTE, 12 * HOUR), () =>
      openApp(world, device),
    );
  }
  if (category !== 'reminder') {
    return;
  }
  if (random.nextBoolean(isPrimary ? 0.85 : 0.06)) {
    scheduleTask(random.nextLogUniform(3 * SECOND, 2 * HOUR), () =>
      respondToReminder(world, device, checker, id),
    );
  }
  // Edits and conflicting taps matter most while a dose is due.
  if (random.nextBoolean(0.02)) {
    scheduleTask(random.nextInteger(SECOND, HOUR), () =>
      performActions(world, random.pickItem(world.devices)),
    );
  }
};
