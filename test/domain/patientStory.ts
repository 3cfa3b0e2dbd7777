import * as domain from '@dosewren/domain';

export const daily = (...clockTimes) => ({
  kind: 'weekly',
  times: timesAt(...clockTimes),
});

export const timesAt = (...clockTimes) =>
  clockTimes.map(timeOfDay => ({timeOfDay, amount: 1, weekdays: []}));

export const onWeekdays = (weekdays, timeOfDay = '08:00', amount = 1) => ({
  kind: 'weekly',
  times: [{timeOfDay, amount, weekdays}],
});

/** One patient with one medicine, taken through the pure rules. Times are local. */
export const patientStory = (start, timeZone = 'Europe/London') => {
  let taps = 0;
  const story = {
    now: 0,
    ledger: [],
    regimen: {
      patient: {id: 'patient', timeZone, graceMinutes: 60},
      medicines: [],
      doses: [],
    },
    get zone() {
      return story.regimen.patient.timeZone;
    },
    get today() {
      return domain.localDateOf(story.now, story.zone);
    },
    get medicine() {
      return story.regimen.medicines[0];
    },

    /** Reads `HH:mm` as today's, or `YYYY-MM-DD HH:mm`. */
    instant(text) {
      const [time, date = story.today] = text.split(' ').reverse();
      return domain.instantOf(date, time, story.zone);
    },
    at(text) {
      story.now = story.instant(text);
      return story;
    },
    save(change) {
      story.preview = domain.previewChange(story.regimen, change, story.now);
      story.regimen = domain.regimenAfter(story.regimen, change);
      story.ledger.push(...change.stockChanges);
      return story;
    },
    run: (rule, input) => story.save(rule(story.regimen, input, story.now)),
    generate: () => story.run(domain.reviseMedicines, []),
    add: (schedule, {stockQty = 30, ...details} = {}) =>
      story.run(domain.addMedicine, {
        id: 'medicine',
        stockQty,
        details: domain.medicineDetailsSchema.parse({
          name: 'Metformin',
          strength: '500 mg',
          form: 'tablet',
          unit: 'tablet',
          instructions: null,
          startDate: story.today,
          endDate: null,
          refillThresholdDays: 5,
          schedule,
          ...details,
        }),
      }),
    edit: ({stockQty, ...details}) =>
      story.run(domain.editMedicine, {
        id: 'medicine',
        stockQty,
        details: domain.medicineDetailsSchema.parse({
          ...story.medicine,
          ...details,
        }),
      }),
    reschedule: schedule => story.edit({schedule}),
    status: status =>
      story.run(domain.setMedicineStatus, {id: 'medicine', status}),
    pause: pause =>
      story.run(domain.pauseMedicines, {medicineIds: ['medicine'], pause}),
    settings: settings => story.run(domain.changeSettings, settings),

    dosesOn: (date = story.today) =>
      story.regimen.doses
        .filter(dose => dose.localDate === date)
        .sort(domain.byDueTime),
    /** A day's doses as `08:00 taken`, with their kind unless it is the usual one. */
    day: date =>
      story
        .dosesOn(date)
        .map(dose =>
          [
            domain.localTimeOf(dose.scheduledAt, dose.timeZone),
            domain.stateAt(dose, story.now),
            ...(dose.kind === 'scheduled' ? [] : [dose.kind]),
          ].join(' '),
        ),
    dose: text =>
      story.regimen.doses.find(
        dose => dose.scheduledAt === story.instant(text),
      ),

    stock({medicine, stockChange}) {
      story.regimen = {...story.regimen, medicines: [medicine]};
      story.ledger.push(...(stockChange ? [stockChange] : []));
      return story;
    },
    act(shown, action) {
      const {doses, patient} = story.regimen;
      const stored = doses.find(dose => dose.id === shown.id);
      const before = stored ?? domain.unstoredDose(shown);
      const logged = {
        clientId: `tap${++taps}`,
        at: story.now,
        by: {id: 'patient', name: 'Ann'},
        ...action,
      };
      domain.checkDoseAction(before, logged);
      const outcome = domain.applyDoseAction(
        before,
        logged,
        story.medicine,
        patient,
      );
      story.regimen = {
        ...story.regimen,
        doses: doses.filter(dose => dose !== stored).concat(outcome.dose ?? []),
      };
      return story.stock(outcome);
    },
    take: (dose, at = story.now) =>
      story.act(dose, {kind: 'taken', at, takenAt: at, amount: dose.amount}),
    takeAt: text => story.at(text).take(story.dose(text)),
    undo: dose =>
      story.act(dose, {kind: 'undo', seen: domain.seenAnswerIds(dose)}),
  };
  story.at(start);
  story.regimen.patient.generatedThrough = domain.lastDateToGenerate(
    timeZone,
    story.now,
  );
  return story;
};
