import {z} from 'zod';
import {limits} from '../limits';
import {periodOfAtMost} from './doses';
import {patientParams, type Routes} from './route';

export const exportPeriodSchema = periodOfAtMost(limits.exportRangeDays);

const doseLogQuerySchema = exportPeriodSchema.safeExtend({
  /**
   * The region subtag of the reader's locale, such as `GB` or `419`. It selects
   * the date order, the decimal separator and the paper size.
   */
  region: z
    .string()
    .regex(/^([A-Z]{2}|\d{3})$/)
    .optional(),
});
export type DoseLogQuery = z.infer<typeof doseLogQuerySchema>;

const reportQuerySchema = doseLogQuerySchema.safeExtend({
  /** The calendar's first column. 0 is Sunday, and the default is Monday. */
  firstWeekday: z.coerce.number<number>().int().min(0).max(6).default(1),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const exportRoutes = {
  exportReport: {
    method: 'GET',
    path: '/v1/patients/:patientId/report.pdf',
    summary: 'A report of a period, for the doctor',
    params: patientParams,
    query: reportQuerySchema,
    fileType: 'application/pdf',
  },
  exportDoseLog: {
    method: 'GET',
    path: '/v1/patients/:patientId/doses.csv',
    summary: 'The dose log of a period, for a spreadsheet',
    params: patientParams,
    query: doseLogQuerySchema,
    fileType: 'text/csv',
  },
  exportAccount: {
    method: 'GET',
    path: '/v1/me/export.json',
    summary: 'All of my own data',
    fileType: 'application/json',
  },
} as const satisfies Routes;
