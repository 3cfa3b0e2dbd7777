import {z} from 'zod';
import {doseSchema} from '../model/dose';
import {medicineSchema} from '../model/medicine';
import {patientSchema} from '../model/user';
import {patientParams, type Routes} from './route';

export const ACTIVITY_LENGTH = 5;

/** All that Home, Medicines and the reminders need of one patient. */
export const snapshotSchema = z.object({
  /** Grows with every change to anything in here. */
  revision: z.int(),
  /** What the caller may do. */
  access: z.enum(['owner', 'record', 'read']),
  patient: patientSchema,
  /** Active and archived ones. */
  medicines: z.array(medicineSchema),
  /**
   * In no order: every dose dated yesterday or later, the last five that were
   * recorded or missed, and the last taken one of each medicine.
   */
  doses: z.array(doseSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Access = Snapshot['access'];

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/v1/patients/:patientId/home',
    summary: "Read a patient's snapshot. 204 if `revision` is still current",
    params: patientParams,
    query: z.object({revision: z.coerce.number<number>().int().optional()}),
    response: snapshotSchema.optional(),
  },
} as const satisfies Routes;
