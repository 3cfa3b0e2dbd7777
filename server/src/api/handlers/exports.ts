import type {exportRoutes} from '@dosewren/domain';
import {
  exportAccount,
  exportDoseLog,
  exportReport,
} from '../../exports/exportFiles';
import type {Handlers} from '../handler';

export const exportHandlers: Handlers<typeof exportRoutes> = {
  exportReport: (context, {params, query}) =>
    exportReport(context, params.patientId, query),
  exportDoseLog: (context, {params, query}) =>
    exportDoseLog(context, params.patientId, query),
  exportAccount,
};
