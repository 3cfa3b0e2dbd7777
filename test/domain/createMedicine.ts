import {daily, patientStory} from './patientStory';

export const TODAY = '2027-02-10';

/** Metformin 500 mg at 08:00 and 20:00 with stock 30, added on `TODAY`. */
export const createMedicine = (overrides = {}) => ({
  ...patientStory(`${TODAY} 07:00`).add(daily('08:00', '20:00')).medicine,
  ...overrides,
});
