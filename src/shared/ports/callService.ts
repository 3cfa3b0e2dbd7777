import type {SupportCallResult} from '@dosewren/domain';

export type CallProgress =
  | {state: 'connecting' | 'ringing' | 'inCall'}
  | {state: 'ended'; result: SupportCallResult};

export interface Call {
  /** Ends the call, which then reports `ended`. */
  hangUp(): void;
}

export interface CallService {
  callSupport(onProgress: (progress: CallProgress) => void): Call;
}
