import type {SupportCallResult} from '@dosewren/domain';
import type {
  CallProgress,
  CallService,
} from '../../src/shared/ports/callService';
import type {Clock} from '../../src/shared/ports/clock';

export interface TimerCallService extends CallService {
  /** How the calls from now on end, unless the user hangs up first. */
  setOutcome(outcome: SupportCallResult): void;
}

type Step = [secondsIntoCall: number, progress: CallProgress];

const scripts: Record<SupportCallResult, Step[]> = {
  completed: [
    [1, {state: 'ringing'}],
    [3, {state: 'inCall'}],
    [120, {state: 'ended', result: 'completed'}],
  ],
  no_answer: [
    [1, {state: 'ringing'}],
    [8, {state: 'ended', result: 'no_answer'}],
  ],
  failed: [[2, {state: 'ended', result: 'failed'}]],
};

export const createTimerCallService = (clock: Clock): TimerCallService => {
  let script = scripts.completed;

  return {
    setOutcome: outcome => {
      script = scripts[outcome];
    },
    callSupport: onProgress => {
      let state: CallProgress['state'] = 'connecting';
      const report = (progress: CallProgress): void => {
        state = progress.state;
        onProgress(progress);
      };
      const timers = script.map(([seconds, progress]) =>
        clock.after(seconds * 1000, () => report(progress)),
      );
      report({state});

      return {
        hangUp: () => {
          timers.forEach(cancel => cancel());
          if (state !== 'ended') {
            const result = state === 'inCall' ? 'completed' : 'no_answer';
            report({state: 'ended', result});
          }
        },
      };
    },
  };
};
