import type {Device} from '../device';
import {DAY, SECOND} from '../model/calendar';
import type {World} from '../world';
import * as changes from './changes';
import * as disruptions from './disruptions';
import {openApp, pickPatientDevice} from './openApp';
import * as taps from './taps';

const expandWeights = (weights: [taps.ScreenAction, number][]) =>
  weights.flatMap(([action, weight]) =>
    Array<taps.ScreenAction>(weight).fill(action),
  );

const PATIENT_ACTIONS = expandWeights([
  [taps.answerAnyDose, 12],
  [taps.undoDose, 10],
  [taps.correctDose, 4],
  [taps.takeAsNeeded, 6],
  [taps.refillMedicine, 4],
  [changes.editMedicine, 12],
  [changes.addMedicine, 1],
  [changes.deleteMedicine, 2],
  [changes.archiveMedicine, 1],
  [changes.pauseMedicines, 2],
  [changes.changeSettings, 2],
  [changes.changeTimeZone, 2],
]);

const CARETAKER_ACTIONS = expandWeights([
  [taps.answerAnyDose, 4],
  [taps.undoDose, 1],
  [taps.correctDose, 1],
]);

/** Performs a random action, often followed by more so that they interact. */
export const performActions = (world: World, device: Device) => {
  const {random, scheduleTask} = world.environment;
  const isCaretaker = device === world.caretakerDevice;
  const action = random.pickItem(
    isCaretaker ? CARETAKER_ACTIONS : PATIENT_ACTIONS,
  );
  openApp(world, device, view => {
    action(world, device, view);
    if (random.nextBoolean(0.5)) {
      scheduleTask(random.nextLogUniform(2 * SECOND, DAY / 4), () =>
        performActions(world, device),
      );
    }
  });
};

/** Each event with the mean number of days between its occurrences. */
const RECURRING_EVENTS: [(world: World) => unknown, number][] = [
  [world => performActions(world, pickPatientDevice(world)), 4],
  [world => performActions(world, world.caretakerDevice), 12],
  [disruptions.runBackgroundSync, 4],
  [disruptions.evictApp, 4],
  [disruptions.disconnectDevice, 10],
  [disruptions.skewClock, 30],
  [disruptions.switchPrimaryDevice, 30],
  [disruptions.stopServer, 40],
  [disruptions.restrictCaretaker, 60],
  [disruptions.expireSession, 80],
];

export const scheduleRecurringEvents = (world: World) => {
  const {random, scheduleTask} = world.environment;
  for (const [runEvent, meanDays] of RECURRING_EVENTS) {
    const scheduleNext = () =>
      scheduleTask(random.nextExponential(meanDays * DAY), () => {
        scheduleNext();
        return runEvent(world);
      });
    scheduleNext();
  }
};

export const scheduleFirstMedicines = (world: World) => {
  const device = world.primaryDevice;
  for (const delay of [SECOND, 60 * SECOND, 120 * SECOND]) {
    world.environment.scheduleTask(delay, () =>
      openApp(world, device, view => changes.addMedicine(world, device, view)),
    );
  }
};
