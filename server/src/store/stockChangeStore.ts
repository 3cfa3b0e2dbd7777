import type {StockChange} from '@dosewren/domain';

/** The ledger. A medicine's stock is the sum of its changes. */
export type StockChangeStore = {
  add(patientId: string, changes: StockChange[]): Promise<void>;
  /** In the order in which they were added. */
  list(patientId: string, medicineId: string): Promise<StockChange[]>;
};
