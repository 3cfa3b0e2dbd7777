import {localDateOf, type Patient, type Period} from '@dosewren/domain';
import {AppError} from '../api/appError';
import type {Runtime} from '../runtime/createRuntime';

export const reportFormats = ['pdf', 'csv'] as const;
export type ReportFormat = (typeof reportFormats)[number];

export type ReportRequest = {
  patient: Patient;
  period: Period;
  format: ReportFormat;
};

/** Keeps the file name under the file system's 255 bytes. */
const MAX_NAME_CODE_POINTS = 40;
const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/;

const createFileName = (
  {localisation: {t}}: Runtime,
  extension: ReportFormat | 'json',
  details: string[],
): string => {
  const parts = [
    t('common.appName'),
    t(`report.fileName.${extension}`),
    ...details,
  ];
  return `${parts.join('_')}.${extension}`;
};

/** The server builds the file, so a queued Taken would be exported as missed. */
const syncOutbox = async (
  {sync, store}: Runtime,
  patientId: string,
  signal: AbortSignal,
): Promise<void> => {
  await sync();
  if (signal.aborted) {
    throw new AppError('unreachable', 'The export was aborted during the sync');
  }
  const state = store.getState();
  if (state.outbox.entries.some(entry => entry.patientId === patientId)) {
    throw new AppError(
      state.sync.failures[patientId] ?? 'unavailable',
      `The outbox has unsent entries for patient ${patientId}`,
    );
  }
};

export const shareReport = async (
  runtime: Runtime,
  {patient, period, format}: ReportRequest,
  signal: AbortSignal,
): Promise<void> => {
  const {languageTag, firstWeekday} = runtime.localisation.settings;
  const region = languageTag
    .split('-')
    .find(subtag => REGION_SUBTAG.test(subtag));
  const name = Array.from(patient.displayName)
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('');
  await syncOutbox(runtime, patient.id, signal);
  await runtime.api.shareFile(
    format === 'pdf' ? 'exportReport' : 'exportDoseLog',
    {params: {patientId: patient.id}, query: {...period, region, firstWeekday}},
    createFileName(runtime, format, [name, period.from, period.to]),
    signal,
  );
};

export const shareAccountData = async (
  runtime: Runtime,
  accountId: string,
  signal: AbortSignal,
): Promise<void> => {
  const {api, localisation, services} = runtime;
  const today = localDateOf(
    services.clock.now(),
    localisation.settings.timeZone,
  );
  await syncOutbox(runtime, accountId, signal);
  await api.shareFile(
    'exportAccount',
    {},
    createFileName(runtime, 'json', [today]),
    signal,
  );
};
