import {z} from 'zod';
import {limits} from '../limits';
import {doseActionSchema, doseSchema, shownDoseSchema} from '../model/dose';
import {medicineSchema} from '../model/medicine';
import {idSchema, localDateSchema, problem} from '../model/primitives';
import {daysBetween} from '../time/dates';
import {patientParams, sentAtShape, type Routes} from './route';

const periodSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
  medicineId: idSchema.optional(),
});
/** Both ends are included. */
export type Period = z.infer<typeof periodSchema>;

export const periodOfAtMost = (days: number): typeof periodSchema =>
  periodSchema
    .refine(({from, to}) => from <= to, {
      ...problem('endBeforeStart'),
      path: ['to'],
    })
    .refine(({from, to}) => daysBetween(from, to) < days, {
      ...problem('outOfRange'),
      path: ['to'],
    });

const medicineLabelSchema = medicineSchema.pick({
  id: true,
  name: true,
  strength: true,
  status: true,
  badge: true,
});
export type MedicineLabel = z.infer<typeof medicineLabelSchema>;

export const doseRoutes = {
  recordDose: {
    method: 'POST',
    path: '/v1/patients/:patientId/dose-actions',
    summary: 'Take, skip, undo or correct a dose. A clientId counts once',
    params: patientParams,
    body: z.object({
      action: doseActionSchema,
      dose: shownDoseSchema,
      ...sentAtShape,
    }),
    response: z.object({
      revision: z.int(),
      /** Null when an undo left nothing, as with an as-needed dose. */
      dose: doseSchema.nullable(),
      stockQty: z.number(),
    }),
  },
  listDoses: {
    method: 'GET',
    path: '/v1/patients/:patientId/doses',
    summary: 'List the doses of some local dates, by due time',
    params: patientParams,
    query: periodOfAtMost(limits.historyRangeDays),
    response: z.object({revision: z.int(), doses: z.array(doseSchema)}),
  },
  listMedicineLabels: {
    method: 'GET',
    path: '/v1/patients/:patientId/medicine-labels',
    summary: 'Name every medicine in the history, deleted ones included',
    params: patientParams,
    response: z.array(medicineLabelSchema),
  },
} as const satisfies Routes;
