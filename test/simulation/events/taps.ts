import type {Dose} from '@dosewren/domain';
import type {PatientView} from '../../../src/features/view/patientView';
import type {Device} from '../device';
import {listAnswers} from '../model/actions';
import {DAY, formatInstant, HOUR, MINUTE} from '../model/calendar';
import type {Tap, World} from '../world';
import {ignoreAppError} from './openApp';
import {generateAmount} from './prescriptions';

type TapInput = Pick<
  Tap,
  'kind' | 'medicineId' | 'doseId' | 'takenAt' | 'amount' | 'seen'
>;

/** A tap on a screen that shows `view`. It does nothing if `view` has no target for it. */
export type ScreenAction = (
  world: World,
  device: Device,
  view: PatientView,
) => void;

export const describeDose = ({
  name,
  scheduledAt,
}: Pick<Dose, 'name' | 'scheduledAt'>) =>
  `${name} due ${formatInstant(scheduledAt)}`;

export const registerTap = (
  world: World,
  device: Device,
  input: TapInput,
  description: string,
) => {
  const {clock, logEvent} = world.environment;
  const tap: Tap = {
    ...input,
    device,
    tappedAt: clock.now(),
    phoneTime: device.phone.clock.now(),
    previousSyncAt: device.syncedAt,
    isConfirmed: false,
  };
  logEvent(`${device.name}: tap ${input.kind}, ${description}`);
  world.unsyncedTaps.push(tap);
  return tap;
};

const confirmOnSuccess = (tap: Tap, command: Promise<unknown>) => {
  command.then(() => {
    tap.isConfirmed = true;
  }, ignoreAppError);
};

const registerDoseTap = (
  world: World,
  device: Device,
  dose: Dose,
  input: Omit<TapInput, 'medicineId'>,
) =>
  registerTap(
    world,
    device,
    {...input, medicineId: dose.medicineId, doseId: dose.id},
    describeDose(dose),
  );

const getCommands = (world: World, device: Device) =>
  device.phone.runtime.commandsFor(world.patient.id);

const listSeenIds = (dose: Dose) =>
  listAnswers(dose.actions).map(({clientId}) => clientId);

const isOpen = ({state}: Dose) => state === 'pending' || state === 'missed';

/** A past time and an amount, as a user would enter them. */
const generateIntake = (
  {environment: {random, clock}}: World,
  device: Device,
) => ({
  takenAt:
    Math.min(clock.now(), device.phone.clock.now()) -
    random.nextLogUniform(MINUTE, 12 * HOUR),
  amount: generateAmount(random),
});

/** Takes or skips `dose` if it is open. */
export const answerDose = (world: World, device: Device, dose: Dose) => {
  const {random} = world.environment;
  if (!isOpen(dose)) {
    return;
  }
  if (random.nextBoolean(0.2)) {
    const tap = registerDoseTap(world, device, dose, {kind: 'skip'});
    confirmOnSuccess(tap, getCommands(world, device).skip(dose));
    return;
  }
  const intake = random.nextBoolean(0.2)
    ? generateIntake(world, device)
    : undefined;
  const tap = registerDoseTap(world, device, dose, {
    kind: 'taken',
    amount: dose.amount,
    ...intake,
  });
  confirmOnSuccess(tap, getCommands(world, device).take(dose, intake));
};

/** Answers a missed, due or early dose. */
export const answerAnyDose: ScreenAction = (world, device, view) => {
  const dose = world.environment.random.pickItem(
    view.doses
      .filter(
        candidate => isOpen(candidate) && candidate.localDate <= view.today,
      )
      .slice(-4),
  );
  if (dose) {
    answerDose(world, device, dose);
  }
};

export const undoDose: ScreenAction = (world, device, view) => {
  const earliest = device.phone.clock.now() - DAY;
  const dose = world.environment.random.pickItem(
    view.doses.filter(({recordedAt}) => (recordedAt ?? 0) > earliest),
  );
  if (dose) {
    const tap = registerDoseTap(world, device, dose, {
      kind: 'undo',
      seen: listSeenIds(dose),
    });
    confirmOnSuccess(tap, getCommands(world, device).undo(dose));
  }
};

export const correctDose: ScreenAction = (world, device, view) => {
  const dose = world.environment.random.pickItem(
    view.doses.filter(({state}) => state === 'taken'),
  );
  if (dose) {
    const intake = generateIntake(world, device);
    const tap = registerDoseTap(world, device, dose, {
      kind: 'correct',
      seen: listSeenIds(dose),
      ...intake,
    });
    confirmOnSuccess(tap, getCommands(world, device).correct(dose, intake));
  }
};

export const takeAsNeeded: ScreenAction = (world, device, view) => {
  const medicine = view.medicines.find(
    ({schedule, status}) => schedule.kind === 'asNeeded' && status === 'active',
  );
  if (medicine) {
    const amount = generateAmount(world.environment.random);
    const tap = registerTap(
      world,
      device,
      {kind: 'taken', medicineId: medicine.id, amount},
      `${medicine.name} as needed`,
    );
    confirmOnSuccess(
      tap,
      getCommands(world, device).takeAsNeeded(medicine.id, {amount}),
    );
  }
};

export const refillMedicine: ScreenAction = (world, device, view) => {
  const {random} = world.environment;
  const medicine = random.pickItem(view.medicines);
  if (medicine) {
    const amount = random.pickItem([0.5, 7, 28, 30.25]);
    const tap = registerTap(
      world,
      device,
      {kind: 'refill', medicineId: medicine.id, amount},
      `${medicine.name} +${amount}`,
    );
    confirmOnSuccess(
      tap,
      getCommands(world, device).refill(medicine.id, amount),
    );
  }
};
