import type {doseRoutes} from '@dosewren/domain';
import {authorise} from '../../services/access';
import {recordDose} from '../../services/doses';
import type {Handlers} from '../handler';

export const doseHandlers: Handlers<typeof doseRoutes> = {
  recordDose,
  listDoses: async ({store, caller}, {params, query}) => {
    const {patient} = authorise(caller, params.patientId, 'read');
    return {
      revision: patient.revision,
      doses: await store.doses.list(patient.id, query),
    };
  },
  listMedicineLabels: async ({store, caller}, {params}) => {
    const {patient} = authorise(caller, params.patientId, 'read');
    return store.medicines.listLabels(patient.id);
  },
};
