import {limits} from '../limits';
import {periodOfAtMost} from './doses';
import {patientParams, type Routes} from './route';

export const exportRoutes = {
  exportReport: {
    method: 'GET',
    path: '/v1/patients/:patientId/report.pdf',
    summary: 'A report of a period, for the doctor',
    params: patientParams,
    query: periodOfAtMost(limits.exportRangeDays),
    fileType: 'application/pdf',
  },
  exportDoseLog: {
    method: 'GET',
    path: '/v1/patients/:patientId/doses.csv',
    summary: 'The dose log of a period, for a spreadsheet',
    params: patientParams,
    query: periodOfAtMost(limits.exportRangeDays),
    fileType: 'text/csv',
  },
  exportAccount: {
    method: 'GET',
    path: '/v1/me/export.json',
    summary: 'All of my own data',
    fileType: 'application/json',
  },
} as const satisfies Routes;
