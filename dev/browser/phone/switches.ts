import type {SupportCallResult} from '@dosewren/domain';

export type Switches = {
  online: boolean;
  app: 'foreground' | 'background' | 'closed';
  /** Null follows the browser. */
  timeZone: string | null;
  callOutcome: SupportCallResult;
  // The app reads these three once, as it starts.
  textScale: number;
  push: boolean;
  calls: boolean;
};

export const initialSwitches: Switches = {
  online: true,
  app: 'foreground',
  timeZone: null,
  callOutcome: 'completed',
  textScale: 1,
  push: true,
  calls: true,
};

export const needsRestart = (change: Partial<Switches>): boolean =>
  change.app === 'closed' ||
  ['textScale', 'push', 'calls'].some(name => name in change);
