import assert from 'node:assert/strict';
import type {Dose} from '@dosewren/domain';
import {listAnswers} from '../model/actions';
import {formatDay, formatInstant, parseDay} from '../model/calendar';
import {listDoses} from '../model/doses';
import {
  isAnswered,
  toHundredths,
  type DoseRecord,
  type Model,
  type ModelDose,
} from '../model/state';
import type {World} from '../world';

export const readServerDoses = ({server, patient}: World, firstDay: number) =>
  server.store.doses.list(patient.id, {
    from: formatDay(firstDay),
    to: '2199-12-31',
  });

const describeDose = (name: string, dueAt: number) =>
  `${name} due ${formatInstant(dueAt)}`;

const assertFields = (stored: Dose, actual: object, expected: object) => {
  for (const field in expected) {
    if (actual[field] !== expected[field]) {
      assert.fail(
        `server: ${describeDose(stored.name, stored.scheduledAt)} has ${field} ${actual[field]}, expected ${expected[field]}`,
      );
    }
  }
};

const joinClientIds = (actions: {clientId: string}[]) =>
  actions
    .map(({clientId}) => clientId)
    .sort()
    .join();

export const getExpectedState = (
  record: DoseRecord | undefined,
  isMarkedMissed: boolean,
) => {
  if (record?.answers.length) {
    return record.intake ? 'taken' : 'skipped';
  }
  return isMarkedMissed ? 'missed' : 'pending';
};

const checkDose = (model: Model, stored: Dose, dose: ModelDose | undefined) => {
  const record = model.records.get(stored.id);
  assertFields(stored, stored, {
    state: getExpectedState(record, dose?.isMarkedMissed ?? false),
    takenAt: record?.intake?.takenAt ?? null,
    takenAmount: record?.intake?.amount ?? null,
  });
  assertFields(
    stored,
    {answers: joinClientIds(listAnswers(stored.actions))},
    {answers: joinClientIds(record?.answers ?? [])},
  );
  if (dose) {
    assertFields(stored, stored, {
      kind: dose.isQuiet ? 'quiet' : 'scheduled',
      name: dose.name,
      amount: dose.amount,
      scheduledAt: dose.dueAt,
      graceEndsAt: dose.graceEndsAt,
      missedAt: dose.missedAt,
    });
  }
};

/**
 * Finds the stored dose for a new dose of the model. If a stale phone recorded it
 * while it was out of the schedule, that record is the dose, as it was shown.
 */
const bindDose = (model: Model, dose: ModelDose, candidates: Dose[]) => {
  const getDistance = ({scheduledAt}: Dose) =>
    Math.abs(scheduledAt - dose.dueAt);
  const [stored] = candidates
    .filter(({kind}) => kind === 'scheduled' || kind === 'quiet')
    .filter(
      candidate => getDistance(candidate) === 0 || isAnswered(model, candidate),
    )
    .sort((a, b) => getDistance(a) - getDistance(b));
  dose.id = stored?.id;
  if (stored && isAnswered(model, stored)) {
    const {name, amount, scheduledAt, graceEndsAt, missedAt, localDate} =
      stored;
    Object.assign(dose, {
      name,
      amount,
      graceEndsAt,
      missedAt,
      dueAt: scheduledAt,
      day: parseDay(localDate),
    });
  }
};

/** From `firstDay` on, the server has exactly the model's doses, in the model's states. */
export const checkServerDoses = async (world: World, firstDay: number) => {
  const {model} = world;
  const storedDoses = await readServerDoses(world, firstDay);
  const unmatched = new Map(storedDoses.map(stored => [stored.id, stored]));
  const expectedDoses = listDoses(model, ({day}) => day >= firstDay);
  const isBound = ({id}: Dose) =>
    expectedDoses.some(({dose}) => dose.id === id);

  for (const {medicine, dose} of expectedDoses) {
    if (dose.id === undefined) {
      const candidates = [...unmatched.values()].filter(
        stored => stored.medicineId === medicine.id && !isBound(stored),
      );
      bindDose(model, dose, candidates);
    }
    const stored = unmatched.get(dose.id!);
    if (stored) {
      unmatched.delete(stored.id);
      checkDose(model, stored, dose);
    } else {
      const {generatedThrough} = (await world.server.store.patients.find(
        world.patient.id,
      ))!;
      assert(
        dose.day > parseDay(generatedThrough),
        `server: ${describeDose(dose.name, dose.dueAt)} is missing`,
      );
    }
  }

  // An as-needed or unscheduled dose exists only while it is answered.
  for (const stored of unmatched.values()) {
    assert(
      isAnswered(model, stored),
      `server: ${describeDose(stored.name, stored.scheduledAt)} is unexpected`,
    );
    checkDose(model, stored, undefined);
  }
};

/** Every answered dose is still in the history, whatever became of its medicine. */
export const checkHistory = async (world: World) => {
  await checkServerDoses(world, 0);
  const storedIds = new Set(
    (await readServerDoses(world, 0)).map(({id}) => id),
  );
  for (const [doseId, {answers}] of world.model.records) {
    assert(
      answers.length === 0 || storedIds.has(doseId!),
      `server: the answered dose ${doseId} is missing`,
    );
  }
  world.environment.incrementCount('run: doses', storedIds.size);
};

export const checkStock = async ({model, server: {store}, patient}: World) => {
  for (const {id, name, stockQty} of await store.medicines.listAll(
    patient.id,
  )) {
    const ledger = await store.stockChanges.list(patient.id, id);
    const ledgerSum = ledger.reduce(
      (sum, {delta}) => sum + toHundredths(delta),
      0,
    );
    const expected = model.medicines.get(id)?.stock;
    assert(expected !== undefined, `server: ${name} was added twice`);
    assert(
      stockQty === expected / 100,
      `server: ${name} has stock ${stockQty}, expected ${expected / 100}`,
    );
    assert(
      ledgerSum === expected,
      `server: ${name} has stock ${stockQty}, but its ledger sums to ${ledgerSum / 100}`,
    );
  }
};
