import type {LocalDate} from '@dosewren/domain';

const patient = (patientId: string): string[] => ['patient', patientId];
const history = (patientId: string): string[] => [
  ...patient(patientId),
  'history',
];

/** All that is cached under `patient` goes when access to that patient ends. */
export const queryKeys = {
  careCircle: ['careCircle'],
  supportDesk: ['supportDesk'],
  patients: ['patient'],
  patient,
  home: (patientId: string): string[] => [...patient(patientId), 'home'],
  labels: (patientId: string): string[] => [...patient(patientId), 'labels'],
  history,
  historyMonth: (patientId: string, month: LocalDate): string[] => [
    ...history(patientId),
    month,
  ],
};
