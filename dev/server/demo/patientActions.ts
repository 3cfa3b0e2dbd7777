import {randomUUID} from 'node:crypto';
import type {Dose, LocalDate, Medicine, Snapshot} from '@dosewren/domain';
import type {ApiUser} from './apiUser';
import type {Prescription} from './prescriptions';

export type PatientActions = {
  home(): Promise<Snapshot>;
  addMedicine(prescription: Prescription, startDate: LocalDate): Promise<void>;
  record(dose: Dose, kind: 'taken' | 'skip'): Promise<void>;
  refill(medicine: Medicine, quantity: number): Promise<void>;
};

export const patientActionsOf = ({id, now, call}: ApiUser): PatientActions => {
  const params = {patientId: id};
  const tap = () => ({clientId: randomUUID(), at: now()});

  return {
    // Only a request that names a revision can get an empty reply.
    home: async () => (await call('getHome', {params, query: {}}))!,
    addMedicine: async ({stockQty, ...prescribed}, startDate) => {
      const details = {...prescribed, startDate};
      const body = {clientId: randomUUID(), details, stockQty};
      await call('addMedicine', {params, body});
    },
    record: async (dose, kind) => {
      const action = {...tap(), kind, takenAt: now(), amount: dose.amount};
      await call('recordDose', {params, body: {action, dose, sentAt: now()}});
    },
    refill: async (medicine, quantity) => {
      const refill = {...tap(), medicineId: medicine.id, quantity};
      await call('refill', {params, body: {refill, sentAt: now()}});
    },
  };
};
