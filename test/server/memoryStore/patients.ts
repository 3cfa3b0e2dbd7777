import type {PatientStore} from '../../../server/src/store/patientStore';
import {update, where, type Rows} from './rows';

export const createPatientStore = ({patients}: Rows): PatientStore => ({
  find: async id => patients.get(id),
  findAll: async ids => where(patients, ({id}) => ids.includes(id)),
  lock: async ids => where(patients, ({id}) => ids.includes(id)),
  listDueForGeneration: async (now, limit, excludedIds) =>
    where(patients, ({generateAt}) => generateAt <= now)
      .filter(({id}) => !excludedIds.includes(id))
      .slice(0, limit)
      .map(({id}) => id),
  listDueForNotices: async (now, limit, excludedIds) =>
    where(patients, ({noticeAt}) => noticeAt <= now)
      .filter(({id}) => !excludedIds.includes(id))
      .slice(0, limit)
      .map(({id}) => id),
  addNew: async patient => {
    patients.set(patient.id, patients.get(patient.id) ?? patient);
  },
  save: async saved =>
    saved.forEach(patient => patients.set(patient.id, patient)),
  raiseRevisions: async ids =>
    new Set(ids).forEach(id =>
      update(patients, id, ({revision}) => ({revision: revision + 1})),
    ),
  noteSynced: async (id, revision, at) =>
    update(patients, id, ({syncedRevision}) => ({
      syncedAt: at,
      syncedRevision: Math.max(syncedRevision, revision),
    })),
});
