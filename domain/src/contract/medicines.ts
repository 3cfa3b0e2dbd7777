import {z} from 'zod';
import {limits} from '../limits';
import {
  medicineDetailsSchema,
  medicineSchema,
  refillSchema,
  stockSchema,
} from '../model/medicine';
import {idSchema, instantSchema, localDateSchema} from '../model/primitives';
import {snapshotSchema} from './home';
import {patientParams, sentAtShape, type Routes} from './route';

const medicineParams = patientParams.extend({medicineId: idSchema});

export const medicineRoutes = {
  addMedicine: {
    method: 'POST',
    path: '/v1/patients/:patientId/medicines',
    summary: 'Add a medicine. The clientId becomes its id, and counts once',
    params: patientParams,
    body: z.object({
      clientId: idSchema,
      details: medicineDetailsSchema,
      stockQty: stockSchema,
    }),
    response: snapshotSchema,
  },
  editMedicine: {
    method: 'PUT',
    path: '/v1/patients/:patientId/medicines/:medicineId',
    summary: 'Edit a medicine. Send `stockQty` only when it was recounted',
    params: medicineParams,
    body: z.object({
      clientId: idSchema,
      /** The `updatedAt` that the editor opened, so no edit is overwritten unseen. */
      basedOn: instantSchema,
      details: medicineDetailsSchema,
      stockQty: stockSchema.optional(),
    }),
    response: snapshotSchema,
  },
  setMedicineStatus: {
    method: 'PUT',
    path: '/v1/patients/:patientId/medicines/:medicineId/status',
    summary: 'Archive or restore a medicine',
    params: medicineParams,
    body: z.object({status: z.enum(['active', 'archived'])}),
    response: snapshotSchema,
  },
  deleteMedicine: {
    method: 'DELETE',
    path: '/v1/patients/:patientId/medicines/:medicineId',
    summary: 'Delete a medicine and its future doses. Its history stays',
    params: medicineParams,
    response: snapshotSchema,
  },
  pauseMedicines: {
    method: 'PUT',
    path: '/v1/patients/:patientId/pause',
    summary: 'Pause medicines from now, or resume them with a null `pause`',
    params: patientParams,
    body: z.object({
      medicineIds: z.array(idSchema).min(1).max(limits.activeMedicines),
      pause: z.object({resumesOn: localDateSchema.nullable()}).nullable(),
    }),
    response: snapshotSchema,
  },
  refill: {
    method: 'POST',
    path: '/v1/patients/:patientId/refills',
    summary: 'Add to the stock. A clientId counts once',
    params: patientParams,
    body: z.object({refill: refillSchema, ...sentAtShape}),
    response: z.object({revision: z.int(), medicine: medicineSchema}),
  },
} as const satisfies Routes;
