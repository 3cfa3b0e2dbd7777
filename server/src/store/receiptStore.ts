import type {DoseAction, Instant} from '@dosewren/domain';

/** Proof that a clientId has had its effect. It outlives the dose it names. */
export type Receipt = {
  patientId: string;
  clientId: string;
  receivedAt: Instant;
  doseId?: string;
  action?: DoseAction;
  /** Who sent it, unless that was the patient. */
  caretakerId?: string;
};

export type ReceiptStore = {
  has(patientId: string, clientId: string): Promise<boolean>;
  add(receipt: Receipt): Promise<void>;
  /** Other people's doses that this caretaker has acted on. */
  listDosesActedOn(
    caretakerId: string,
  ): Promise<{patientId: string; doseIds: string[]}[]>;
};
