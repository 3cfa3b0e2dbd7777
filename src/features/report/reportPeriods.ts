import {
  addDays,
  addMonths,
  earlierDate,
  localDateOf,
  type Period,
} from '@dosewren/domain';
import {lastDays} from '../history/calendar';
import type {PatientView} from '../view/patientView';

/** A number is a count of days. */
export const periodPresets = [7, 30, 90, 'lastYear', 'all'] as const;
export type PeriodPreset = (typeof periodPresets)[number];

/** UTC−12, where the date is the earliest on Earth. */
const EARLIEST_DATE_ZONE = 'Etc/GMT+12';

/** Every preset ends today, in the patient's zone. */
export const getPresetPeriod = (
  preset: PeriodPreset,
  {patient, today}: Pick<PatientView, 'patient' | 'today'>,
): Period => {
  switch (preset) {
    case 'lastYear':
      return {from: addDays(addMonths(today, -12), 1), to: today};
    case 'all': {
      // The first doses are dated in the zone of that time, which is not stored.
      const firstDate = localDateOf(patient.createdAt, EARLIEST_DATE_ZONE);
      return {from: earlierDate(firstDate, today), to: today};
    }
    default:
      return lastDays(preset, today);
  }
};
