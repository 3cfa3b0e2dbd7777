export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Calls back once `delayMs` has passed on this clock. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}
