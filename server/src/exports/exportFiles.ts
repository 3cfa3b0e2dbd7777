import {Readable} from 'node:stream';
import {
  HOUR,
  Refusal,
  type DoseLogQuery,
  type ReportQuery,
} from '@dosewren/domain';
import {authorise} from '../services/access';
import type {CallerContext} from '../services/context';
import {countAttempt, type RateLimit} from '../services/rateLimits';
import type {StoredPatient} from '../store/patientStore';
import {readAccountData} from './accountData';
import {planDoseBatches, readDoseBatches} from './batches';
import {generateDoseLog} from './doseLog';
import {createExportStream} from './exportStream';
import {createExportFormatters} from './formatters';
import {renderReport} from './pdf/renderReport';
import {readReportData} from './reportData';
import {runRenderTask} from './taskQueue';

/** For each account, across all three formats. */
export const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'exports',
  most: 30,
  per: HOUR,
};

const readProfile = async (
  {store}: CallerContext,
  id: string,
): Promise<StoredPatient> => {
  const profile = await store.patients.find(id);
  if (!profile) {
    throw new Refusal(
      'no_access',
      'The account was deleted during the request.',
    );
  }
  return profile;
};

export const exportReport = async (
  context: CallerContext,
  patientId: string,
  {region, firstWeekday, ...period}: ReportQuery,
): Promise<Readable> => {
  const {caller} = context;
  authorise(caller, patientId, 'read');
  await countAttempt(context, EXPORT_RATE_LIMIT, caller.accountId);
  const reader = await readProfile(context, caller.accountId);
  const patient = await readProfile(context, patientId);
  const format = createExportFormatters({...reader, region, firstWeekday});
  const data = await readReportData(context, patient, period);
  return Readable.from(await runRenderTask(() => renderReport(data, format)));
};

export const exportDoseLog = async (
  context: CallerContext,
  patientId: string,
  {region, ...period}: DoseLogQuery,
): Promise<Readable> => {
  const {caller, now, store} = context;
  authorise(caller, patientId, 'read');
  await countAttempt(context, EXPORT_RATE_LIMIT, caller.accountId);
  const reader = await readProfile(context, caller.accountId);
  const format = createExportFormatters({...reader, region});
  const batches = await planDoseBatches(context, patientId, period);
  const entries = readDoseBatches(context, patientId, batches, batch =>
    store.exports.listDoseLogEntries(patientId, batch, now),
  );
  return createExportStream(generateDoseLog(entries, format));
};

export const exportAccount = async (
  context: CallerContext,
): Promise<Readable> => {
  await countAttempt(context, EXPORT_RATE_LIMIT, context.caller.accountId);
  return createExportStream(await readAccountData(context));
};
