import assert from 'node:assert/strict';
import type {ShownDose} from '@dosewren/domain';
import type {TrayNotification} from '../../../dev/standIns/localNotifier';
import type {Device} from '../device';
import {formatInstant, HOUR, MINUTE, SECOND} from '../model/calendar';
import {findDose, listDoses} from '../model/doses';
import {isAnswered, type ModelDose, type ModelMedicine} from '../model/state';
import {getNotificationKind, readDoses} from '../notifications';
import type {World} from '../world';

const TOLERANCE = 10 * SECOND;
const SNOOZE_DURATION = 10 * MINUTE;
/** A repeat is guaranteed capacity only if the app ran this recently before the dose. */
const REPEAT_HORIZON = 6 * HOUR;

type RingLog = {
  dueAt: number;
  firstRingAt: number;
  /** `Device.completedRunAt` and `Device.syncedAt` at the first ring. */
  plannedAt: number;
  syncedAt: number;
  kinds: string[];
};
type Snooze = {
  medicine: ModelMedicine;
  dose: ModelDose;
  until: number;
  version: number;
};

/** Checks what rings on one of the patient's devices. Due times are by that device's clock. */
export const createReminderChecker = (world: World, device: Device) => {
  const {model, environment} = world;
  const {clock, incrementCount} = environment;
  const ringLogs = new Map<string | undefined, RingLog>();
  const snoozes = new Map<string | undefined, Snooze>();
  const countedDoses = new Set<ModelDose>();
  let hasOpenAppNoticeRung = false;
  let lastRunPhoneTime = 0;

  const describe = (name: string, dueAt: number) =>
    `${device.name}: ${name} due ${formatInstant(dueAt)}`;

  const getVersion = (medicine: ModelMedicine, doseId?: string) =>
    Math.max(medicine.version, model.records.get(doseId)?.version ?? 0);

  const listOwnTaps = (doseId?: string) =>
    world.unsyncedTaps.filter(
      tap => tap.device === device && tap.doseId === doseId,
    );

  /** Whether the device and the server have the same data about a dose. */
  const isSynced = (medicine: ModelMedicine, doseId?: string) =>
    getVersion(medicine, doseId) <= device.syncedVersion &&
    listOwnTaps(doseId).length === 0;

  const findRingLog = (doseId: string | undefined, dueAt: number) => {
    const log = ringLogs.get(doseId);
    return log?.dueAt === dueAt ? log : undefined;
  };

  const checkNamedDose = (shown: ShownDose, text: string) => {
    const medicine = model.medicines.get(shown.medicineId)!;
    const subject = describe(shown.name, shown.scheduledAt);
    assert(
      shown.scheduledAt <= device.phone.clock.now() + TOLERANCE,
      `${subject} rang early`,
    );

    const lastTap = listOwnTaps(shown.id).at(-1);
    const isAnsweredLocally =
      lastTap?.isConfirmed &&
      !lastTap.outcome &&
      ['taken', 'skip'].includes(lastTap.kind);
    assert(
      !isAnsweredLocally || device.interruptedAt >= device.completedRunAt,
      `${subject} rang after it was answered on this device`,
    );

    if (isSynced(medicine, shown.id)) {
      const dose = findDose(medicine, shown.id);
      assert(dose && !dose.isQuiet, `${subject} rang but is not scheduled`);
      assert(!isAnswered(model, dose), `${subject} rang but is answered`);
      assert.deepEqual(
        [shown.name, shown.amount, shown.scheduledAt],
        [dose.name, dose.amount, dose.dueAt],
      );
      assert.equal(
        text.includes(dose.name),
        !model.settings.hideMedicineNames,
        `${subject} ignores hideMedicineNames`,
      );
      incrementCount(
        'reminders: with names hidden',
        Number(model.settings.hideMedicineNames),
      );
    }
  };

  const logRing = (shown: ShownDose, kind: string) => {
    const log = findRingLog(shown.id, shown.scheduledAt) ?? {
      dueAt: shown.scheduledAt,
      firstRingAt: device.phone.clock.now(),
      plannedAt: device.completedRunAt,
      syncedAt: device.syncedAt,
      kinds: [],
    };
    log.kinds.push(kind);
    ringLogs.set(shown.id, log);
    if (kind === 'snooze' && snoozes.delete(shown.id)) {
      incrementCount('reminders: snoozes on time');
    }
  };

  /** Whether the app was neither killed nor its clock set since `phoneTime`. */
  const isUndisturbedSince = (phoneTime: number) => {
    const clockError = device.phone.clock.now() - clock.now();
    return (
      Math.max(device.interruptedAt, device.clockChangedAt) <
      phoneTime - clockError
    );
  };

  /** A kill between setting a reminder and storing that fact may make it ring again. */
  const checkDuplicateRing = (doses: ShownDose[]) => {
    const logs = doses.map(({id, scheduledAt}) => findRingLog(id, scheduledAt));
    if (logs.every(log => log?.kinds.includes('due'))) {
      const disturbedAt = Math.max(device.interruptedAt, device.clockChangedAt);
      assert(
        logs.some(log => log!.plannedAt <= disturbedAt),
        `${describe(doses[0].name, doses[0].scheduledAt)} rang twice`,
      );
      incrementCount('reminders: rang again after a kill or clock change');
    }
  };

  /** Setting the clock forward makes the system ring whatever it skipped. */
  const checkWithinGrace = (doses: ShownDose[]) => {
    const isWithinGrace = doses.some(
      ({graceEndsAt}) => device.phone.clock.now() < graceEndsAt,
    );
    assert(
      isWithinGrace || device.clockChangedAt === clock.now(),
      `${describe(doses[0].name, doses[0].scheduledAt)} first rang after its grace period`,
    );
  };

  const countOnce = (dose: ModelDose, name: string) => {
    if (!countedDoses.has(dose)) {
      countedDoses.add(dose);
      incrementCount(name);
    }
  };

  const checkFirstRing = (dose: ModelDose) => {
    const hasRung = findRingLog(dose.id, dose.dueAt) !== undefined;
    if (!hasRung && !hasOpenAppNoticeRung) {
      assert.fail(`${describe(dose.name, dose.dueAt)} had no reminder`);
    }
    countOnce(
      dose,
      hasRung
        ? 'reminders: on time'
        : 'reminders: replaced by the open-the-app notice',
    );
  };

  const checkRepeat = (dose: ModelDose) => {
    const log = findRingLog(dose.id, dose.dueAt);
    const horizonStart = dose.dueAt - REPEAT_HORIZON;
    const isRequired =
      model.settings.repeatReminders &&
      world.lastChangeAt < horizonStart &&
      log?.firstRingAt === dose.dueAt &&
      log.syncedAt > horizonStart &&
      device.phone.clock.now() === clock.now() &&
      isUndisturbedSince(horizonStart) &&
      !model.records.has(dose.id);
    if (isRequired) {
      assert(
        log.kinds.length > 1,
        `${describe(dose.name, dose.dueAt)} was not repeated`,
      );
      incrementCount('reminders: repeated or snoozed before the end of grace');
    }
  };

  const checkDueDose = (
    medicine: ModelMedicine,
    dose: ModelDose,
    phoneTime: number,
  ) => {
    if (listOwnTaps(dose.id).length > 0) {
      countOnce(dose, 'exempt: due doses with an unsynced tap on the phone');
    } else if (!isSynced(medicine, dose.id)) {
      countOnce(dose, "exempt: due doses changed since the phone's last sync");
    } else if (dose.graceEndsAt <= lastRunPhoneTime) {
      countOnce(dose, 'exempt: doses due again after the clock was set back');
    } else {
      checkFirstRing(dose);
      if (dose.graceEndsAt <= phoneTime) {
        checkRepeat(dose);
      }
    }
  };

  const checkSnooze = ({medicine, dose, until, version}: Snooze) => {
    const isUnchanged =
      isSynced(medicine, dose.id) && getVersion(medicine, dose.id) === version;
    const isSuperseded = [...medicine.doses.values()].some(
      ({dueAt}) => dueAt > dose.dueAt && dueAt <= until,
    );
    assert(
      !isUnchanged || isSuperseded,
      `${describe(dose.name, dose.dueAt)} did not ring after its snooze`,
    );
  };

  return {
    checkRing: (notification: TrayNotification) => {
      const kind = getNotificationKind(notification);
      const doses = readDoses(notification);
      hasOpenAppNoticeRung ||= kind === 'openApp';
      if (kind === 'due') {
        checkDuplicateRing(doses);
        checkWithinGrace(doses);
      }
      for (const shown of doses) {
        checkNamedDose(shown, `${notification.title} ${notification.body}`);
        logRing(shown, kind);
      }
    },

    expectSnooze: (notification: TrayNotification) => {
      const until = device.phone.clock.now() + SNOOZE_DURATION;
      for (const shown of readDoses(notification)) {
        const medicine = model.medicines.get(shown.medicineId)!;
        const dose = findDose(medicine, shown.id);
        // A snooze replaces the repeat.
        findRingLog(shown.id, shown.scheduledAt)?.kinds.push('snoozed');
        if (
          dose?.dueAt === shown.scheduledAt &&
          !dose.isQuiet &&
          !isAnswered(model, dose) &&
          isSynced(medicine, dose.id)
        ) {
          snoozes.set(dose.id, {
            medicine,
            dose,
            until,
            version: getVersion(medicine, dose.id),
          });
        }
      }
    },

    /** The app has planned anew, also for doses that rang while its clock was ahead. */
    handleCompletedRun: () => {
      hasOpenAppNoticeRung = false;
      lastRunPhoneTime = device.phone.clock.now();
      for (const [doseId, {dueAt}] of ringLogs) {
        if (dueAt > lastRunPhoneTime + TOLERANCE) {
          ringLogs.delete(doseId);
        }
      }
    },

    /** Nothing happens for `idleMs`, so whatever must ring by then has rung already. */
    checkDeadlines: (idleMs: number) => {
      const from = device.phone.clock.now();
      const to = from + idleMs;
      const dueDoses = listDoses(
        model,
        dose =>
          dose.graceEndsAt > from &&
          dose.dueAt + TOLERANCE < to &&
          !dose.isQuiet &&
          !isAnswered(model, dose),
      );
      for (const {medicine, dose} of dueDoses) {
        checkDueDose(medicine, dose, to);
      }
      for (const [doseId, snooze] of snoozes) {
        if (snooze.until + TOLERANCE < to) {
          checkSnooze(snooze);
          snoozes.delete(doseId);
        }
      }
    },
  };
};
export type ReminderChecker = ReturnType<typeof createReminderChecker>;
