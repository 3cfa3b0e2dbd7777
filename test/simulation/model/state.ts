import type {MedicineDetails, MedicineStatus, Settings} from '@dosewren/domain';

// The model restates docs/rules.md. It imports only types from the app.

export type Occurrence = {
  /** Identifies one schedule time on one day, across edits and travel. */
  key: string;
  day: number;
  name: string;
  amount: number;
  dueAt: number;
  graceEndsAt: number;
};

export type ModelDose = Occurrence & {
  /** The server's id, which is opaque. It is bound once and must never change. */
  id?: string;
  /** A quiet dose neither rings nor alerts. */
  isQuiet: boolean;
  missedAt: number;
  isMarkedMissed: boolean;
};

export type ModelMedicine = {
  id: string;
  details: MedicineDetails;
  status: MedicineStatus;
  firstActiveDay: number;
  pause: {firstDay: number; resumeDay: number} | null;
  /** By time of day. Holds times removed on the day of `savedAt` too. */
  slots: Map<string, number>;
  savedAt: number;
  /** Days added to a dose's key by crossings of the date line. */
  dayShift: number;
  doses: Map<string, ModelDose>;
  /** In hundredths, as are all stock quantities of the model. */
  stock: number;
  countedAt: number;
  /** `Model.version` at the last change to this medicine or to the settings. */
  version: number;
};

export type ModelAction = {
  kind: 'taken' | 'skip' | 'undo' | 'correct';
  clientId: string;
  at: number;
  takenAt?: number;
  amount?: number;
  seen?: string[];
};

/** The accepted actions on one dose id, which need not be in the schedule. */
export type DoseRecord = {
  actions: ModelAction[];
  /** The Takens and Skips that no undo has cancelled. */
  answers: ModelAction[];
  /** The action that gives the time and amount, if the dose is taken. */
  intake?: ModelAction;
  /** The amount taken since the last count, and the part of it that stock covered. */
  consumed: number;
  deducted: number;
  version: number;
};

export type ModelSettings = Pick<
  Settings,
  'timeZone' | 'graceMinutes' | 'repeatReminders' | 'hideMedicineNames'
>;

export const createModel = (timeZone: string) => ({
  settings: {
    timeZone,
    graceMinutes: 60,
    repeatReminders: true,
    hideMedicineNames: false,
  } as ModelSettings,
  medicines: new Map<string, ModelMedicine>(),
  records: new Map<string | undefined, DoseRecord>(),
  alertedDoseIds: new Set<string | undefined>(),
  lastGeneratedDay: 0,
  /** Increases with each accepted change or action. */
  version: 0,
});
export type Model = ReturnType<typeof createModel>;

export const incrementVersion = (model: Model) => {
  model.version += 1;
  return model.version;
};

export const isAnswered = (model: Model, {id}: {id?: string}) =>
  (model.records.get(id)?.answers.length ?? 0) > 0;

export const toHundredths = (quantity: number) => Math.round(quantity * 100);
