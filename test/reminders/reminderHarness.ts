import * as domain from '@dosewren/domain';
import {createStillClock} from '../../dev/standIns/adjustableClock';
import {createLocalNotifier} from '../../dev/standIns/localNotifier';
import {createLocalisation} from '../../src/features/localisation/createLocalisation';
import {createReminders} from '../../src/features/reminders/createReminders';
import {patientStory} from '../domain/patientStory';

export const ANN = {id: 'patient', name: 'Ann'};

export const localisationFor = (languageTag = 'en-GB') =>
  createLocalisation({
    read: () => ({
      languageTag,
      timeZone: 'Europe/London',
      uses24HourClock: true,
      firstWeekday: 1,
    }),
  });

/** A patient with several medicines, each with its name as its id. */
export const reminderStory = (start, timeZone) => {
  const story = patientStory(start, timeZone);
  Object.assign(story.regimen.patient, {
    notificationsEnabled: true,
    repeatReminders: true,
    hideMedicineNames: false,
  });
  let taps = 0;
  const medicineNamed = name =>
    story.regimen.medicines.find(({id}) => id === name);

  return Object.assign(story, {
    prescribe: (name, schedule, {stockQty = 5000, ...details} = {}) =>
      story.run(domain.addMedicine, {
        id: name,
        stockQty,
        details: {
          name,
          schedule,
          strength: null,
          instructions: null,
          endDate: null,
          startDate: story.today,
          form: 'tablet',
          unit: 'tablet',
          refillThresholdDays: 5,
          ...details,
        },
      }),
    revise: (name, {stockQty, ...details}) =>
      story.run(domain.editMedicine, {
        id: name,
        stockQty,
        details: {...medicineNamed(name), ...details},
      }),
    record: (dose, kind = 'taken', by = ANN) => {
      const {patient, medicines, doses} = story.regimen;
      const {now: at} = story;
      const outcome = domain.applyDoseAction(
        dose,
        {
          kind,
          by,
          at,
          takenAt: at,
          clientId: `tap${++taps}`,
          amount: dose.amount,
          seen: domain.seenAnswerIds(dose),
        },
        medicineNamed(dose.medicineId),
        patient,
      );
      const swap = (all, one) =>
        all.map(each => (each.id === one.id ? one : each));
      story.regimen = {
        patient,
        medicines: swap(medicines, outcome.medicine),
        doses: swap(doses, outcome.dose),
      };
    },
    view: () => {
      const {doses, ...regimen} = story.generate().regimen;
      const yesterday = domain.addDays(story.today, -1);
      return {
        ...regimen,
        today: story.today,
        doses: doses
          .filter(({localDate}) => localDate >= yesterday)
          .map(dose => domain.withStateAt(dose, story.now))
          .sort(domain.byDueTime),
      };
    },
  });
};

const drain = () => new Promise(setImmediate);

/** The real reminders on a stand-in phone, fed straight from the pure rules. */
export const createReminderHarness = (start, options = {}) => {
  const {
    platform = 'android',
    hasPush = false,
    timeZone,
    languageTag,
  } = options;
  const story = reminderStory(start, timeZone);
  const clock = createStillClock(story.now);
  Object.defineProperty(story, 'now', {get: clock.now});
  const notifier = createLocalNotifier({clock, platform});
  notifier.setStatus({permission: 'granted'});
  const disk = new Map();
  const storage = {
    get: async key => disk.get(key) ?? null,
    set: async (key, value) => disk.set(key, value),
  };
  const host = {
    ready: async () => {},
    accountId: () => ANN.id,
    ownView: story.view,
    onChange: () => () => {},
    hasPush: () => hasPush,
    getFollowedPatientIds: () => [],
    sync: async () => {},
    recordTaken: async shown =>
      story.regimen.doses
        .filter(
          dose => domain.isOpen(dose) && shown.some(({id}) => id === dose.id),
        )
        .forEach(dose => story.record(dose)),
  };
  const localisation = localisationFor(languageTag);
  let life = null;

  /** Passes each call by `rig.beforeCall`. A killed app's calls never return. */
  const watched = (port, names, own) => ({
    ...port,
    ...Object.fromEntries(
      names.map(name => [
        name,
        async (...input) => {
          if (life === own) {
            rig.beforeCall?.(name, ...input);
          }
          return life === own ? port[name](...input) : new Promise(() => {});
        },
      ]),
    ),
  });

  const rig = {
    story,
    clock,
    notifier,
    host,
    disk,
    reminders: null,
    beforeCall: null,
    rings: [],
    kill: () => {
      rig.reminders?.stop();
      life = rig.reminders = null;
    },
    launch: () => {
      life = {};
      rig.reminders = createReminders({
        host,
        localisation,
        services: {
          clock,
          lifecycle: {onChange: () => () => {}},
          storage: watched(storage, ['get', 'set'], life),
          notifier: watched(
            notifier,
            ['schedule', 'show', 'cancelPending', 'dismiss'],
            life,
          ),
        },
      });
    },
    /** Runs the app, launching it if need be, until it has nothing left to do. */
    run: () => {
      void (rig.reminders ? rig.reminders.reconcile() : rig.launch());
      return drain();
    },
    until: async time => {
      const end = typeof time === 'string' ? story.instant(time) : time;
      do {
        clock.moveTo(Math.min(end, clock.nextTimerAt() ?? end));
        await drain();
      } while (clock.now() < end);
    },
    press: (action, {id} = notifier.state().tray[0]) => {
      void notifier.press(id, action);
      return rig.run();
    },
    stamp: at =>
      `${domain.localDateOf(at, story.zone)} ${domain.localTimeOf(at, story.zone)}`,
    pending: (prefix = '') =>
      notifier.state().pending.filter(({id}) => id.startsWith(prefix)),
    tray: () => notifier.state().tray.map(({title, body}) => [title, body]),
    /** Every sound so far, as `08:00 1 dose due · 08:00`. */
    heard: () =>
      rig.rings.map(
        ({shownAt, title}) =>
          `${domain.localTimeOf(shownAt, story.zone)} ${title}`,
      ),
  };
  notifier.onRing(notification => rig.rings.push(notification));
  return rig;
};
