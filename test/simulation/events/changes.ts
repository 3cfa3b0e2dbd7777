import type {PatientView} from '../../../src/features/view/patientView';
import type {Device} from '../device';
import {DAY, formatDay, MINUTE} from '../model/calendar';
import * as modelChanges from '../model/changes';
import {getToday} from '../model/doses';
import type {ModelMedicine, ModelSettings} from '../model/state';
import {TIME_ZONES, type PendingChange, type World} from '../world';
import {ignoreAppError, openApp, pickPatientDevice} from './openApp';
import {generateDetails, generateEdit, generateStock} from './prescriptions';
import type {ScreenAction} from './taps';

const MIN_MEDICINE_COUNT = 2;
const MAX_MEDICINE_COUNT = 4;

type Change = Pick<PendingChange, 'route' | 'applyToModel'> & {
  description: string;
  send: () => Promise<unknown>;
};

/** Sends `change`, and once more if that fails. A user makes one change at a time. */
const submitChange = (
  world: World,
  device: Device,
  {description, send, ...change}: Change,
) => {
  if (world.pendingChange?.isInFlight()) {
    return;
  }
  world.environment.logEvent(`${device.name}: ${change.route} ${description}`);
  const {phone} = device;
  const {runtime} = phone;
  world.pendingChange = {
    ...change,
    isApplied: false,
    isInFlight: () => phone.isRunning() && phone.runtime === runtime,
  };
  void send()
    .catch(send)
    .catch(ignoreAppError)
    .then(() => {
      world.pendingChange = undefined;
    });
};

const scheduleFollowUp = (world: World, action: ScreenAction) => {
  const {random, scheduleTask} = world.environment;
  scheduleTask(random.nextLogUniform(MINUTE, 20 * DAY), () => {
    const device = pickPatientDevice(world);
    openApp(world, device, view => action(world, device, view));
  });
};

/** The medicines with `status` that the device knows of. */
const listMedicines = ({model}: World, view: PatientView, status = 'active') =>
  view.medicines
    .map(({id}) => model.medicines.get(id)!)
    .filter(medicine => medicine.status === status);

export const addMedicine: ScreenAction = (world, device, view) => {
  const {model, environment} = world;
  const {random, clock, incrementCount} = environment;
  if (listMedicines(world, view).length >= MAX_MEDICINE_COUNT) {
    return;
  }
  const draft = {
    details: generateDetails(random, getToday(model, clock.now())),
    stockQty: generateStock(random),
  };
  const saveDraft = device.phone.runtime.changes.medicineSaver();
  submitChange(world, device, {
    route: 'addMedicine',
    description: JSON.stringify(draft),
    send: () => saveDraft(draft),
    applyToModel: ({clientId}) => {
      incrementCount(`medicines: ${draft.details.schedule.kind}`);
      modelChanges.addMedicine(model, clientId, draft, clock.now());
    },
  });
};

export const editMedicine: ScreenAction = (world, device, view) => {
  const {model, environment} = world;
  const {random, clock, incrementCount} = environment;
  const medicine = random.pickItem(listMedicines(world, view));
  if (!medicine) {
    return;
  }
  const isRecount = random.nextBoolean(0.25);
  const edit = isRecount
    ? {details: medicine.details, stockQty: generateStock(random)}
    : {
        details: generateEdit(
          random,
          medicine.details,
          getToday(model, clock.now()),
        ),
      };
  const opened = view.medicines.find(({id}) => id === medicine.id)!;
  const saveDraft = device.phone.runtime.changes.medicineSaver();
  submitChange(world, device, {
    route: 'editMedicine',
    description: `${medicine.details.name} ${JSON.stringify(edit)}`,
    send: () => saveDraft({opened, ...edit}),
    applyToModel: () => {
      incrementCount('changes: editMedicine with a recount', Number(isRecount));
      modelChanges.editMedicine(model, medicine, edit, clock.now());
    },
  });
};

const submitStatus = (
  world: World,
  device: Device,
  medicine: ModelMedicine,
  status: ModelMedicine['status'],
) => {
  const {changes} = device.phone.runtime;
  submitChange(world, device, {
    route: status === 'deleted' ? 'deleteMedicine' : 'setMedicineStatus',
    description: `${medicine.details.name} ${status}`,
    send: () =>
      status === 'deleted'
        ? changes.deleteMedicine(medicine.id)
        : changes.setMedicineStatus({medicineId: medicine.id, status}),
    applyToModel: () =>
      modelChanges.setStatus(
        world.model,
        medicine,
        status,
        world.environment.clock.now(),
      ),
  });
};

const restoreMedicine: ScreenAction = (world, device, view) => {
  const [medicine] = listMedicines(world, view, 'archived');
  if (medicine) {
    submitStatus(world, device, medicine, 'active');
  }
};

export const archiveMedicine: ScreenAction = (world, device, view) => {
  const medicine = world.environment.random.pickItem(
    listMedicines(world, view),
  );
  if (medicine) {
    submitStatus(world, device, medicine, 'archived');
    scheduleFollowUp(world, restoreMedicine);
  }
};

export const deleteMedicine: ScreenAction = (world, device, view) => {
  const medicines = listMedicines(world, view);
  if (medicines.length > MIN_MEDICINE_COUNT) {
    submitStatus(
      world,
      device,
      world.environment.random.pickItem(medicines),
      'deleted',
    );
  }
};

const submitPause = (
  world: World,
  device: Device,
  medicines: ModelMedicine[],
  resumeDay: number | null,
) => {
  if (medicines.length === 0) {
    return;
  }
  const resumesOn = Number.isFinite(resumeDay) ? formatDay(resumeDay!) : null;
  const pause = resumeDay === null ? null : {resumesOn};
  const medicineIds = medicines.map(({id}) => id);
  submitChange(world, device, {
    route: 'pauseMedicines',
    description: `${medicines.map(({details}) => details.name)} ${JSON.stringify(pause)}`,
    send: () =>
      device.phone.runtime.changes.pauseMedicines({medicineIds, pause}),
    applyToModel: () =>
      medicines.forEach(medicine =>
        modelChanges.setPause(
          world.model,
          medicine,
          resumeDay,
          world.environment.clock.now(),
        ),
      ),
  });
};

/** Repeats until no medicine is paused, because the request can fail. */
const resumeMedicines: ScreenAction = (world, device, view) => {
  const paused = listMedicines(world, view).filter(({pause}) => pause);
  if (paused.length > 0) {
    submitPause(world, device, paused, null);
    scheduleFollowUp(world, resumeMedicines);
  }
};

export const pauseMedicines: ScreenAction = (world, device, view) => {
  const {random, clock} = world.environment;
  const medicines = listMedicines(world, view).filter(() =>
    random.nextBoolean(0.6),
  );
  const dayCount = random.pickItem([1, 2, 5, 12, Infinity, Infinity]);
  submitPause(
    world,
    device,
    medicines,
    getToday(world.model, clock.now()) + dayCount,
  );
  if (dayCount === Infinity) {
    scheduleFollowUp(world, resumeMedicines);
  }
};

const submitSettings = (
  world: World,
  device: Device,
  settings: Partial<ModelSettings>,
) => {
  const {clock, incrementCount} = world.environment;
  submitChange(world, device, {
    route: 'updateSettings',
    description: JSON.stringify(settings),
    send: () => device.phone.runtime.changes.updateSettings(settings),
    applyToModel: () => {
      incrementCount(
        'changes: updateSettings with a time zone',
        Number('timeZone' in settings),
      );
      modelChanges.updateSettings(world.model, settings, clock.now());
    },
  });
};

export const changeSettings: ScreenAction = (world, device) => {
  const {random} = world.environment;
  const settings = random.pickItem([
    {graceMinutes: random.pickItem([15, 30, 60, 120, 240])},
    {repeatReminders: random.nextBoolean(0.7)},
    {hideMedicineNames: random.nextBoolean(0.5)},
  ]);
  submitSettings(world, device, settings);
};

/** The phones change zone. The patient usually switches the profile too. */
export const changeTimeZone: ScreenAction = (world, device) => {
  const {random} = world.environment;
  const timeZone = random.pickItem(TIME_ZONES);
  for (const {phone} of world.patientDevices) {
    phone.locale.timeZone = timeZone;
  }
  if (random.nextBoolean(0.85)) {
    submitSettings(world, device, {timeZone});
  }
  if (random.nextBoolean(0.4)) {
    scheduleFollowUp(world, changeTimeZone);
  }
};
