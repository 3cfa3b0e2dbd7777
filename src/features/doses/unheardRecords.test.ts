import {createTakenDose, parseTime} from '../../../test/domain/createDose';
import {hasUnheardRecord} from './unheardRecords';

const dose = createTakenDose('08:00', '08:00', {
  recordedBy: {id: 'ben', name: 'Ben'},
});
const view = {doses: [dose], waitingDoseIds: new Set()};
const staleLink = {phoneIsBehind: true, lastSyncedAt: parseTime('07:00')};
const syncedLink = {phoneIsBehind: false, lastSyncedAt: parseTime('08:30')};

test("is true while the record is in the caretaker's outbox", () => {
  expect(
    hasUnheardRecord(
      {...view, waitingDoseIds: new Set([dose.id])},
      syncedLink,
      'ben',
    ),
  ).toBe(true);
});

test("is true if the patient's phone last synced before the record", () => {
  expect(hasUnheardRecord(view, staleLink, 'ben')).toBe(true);
});

test("is false once the patient's phone has synced", () => {
  expect(hasUnheardRecord(view, syncedLink, 'ben')).toBe(false);
});

test("is false for another caretaker's record", () => {
  expect(hasUnheardRecord(view, staleLink, 'cara')).toBe(false);
});
