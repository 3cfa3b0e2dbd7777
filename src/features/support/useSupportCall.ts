import {nanoid} from 'nanoid';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {
  Call,
  CallProgress,
  CallService,
} from '../../shared/ports/callService';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {warnIfUnexpected} from '../sync/createSync';
import {useConnection} from '../sync/useSync';
import {createCallLog, type CallLog} from './callLog';

const useCallLog = (): CallLog => {
  const {services, api} = useRuntime();
  const accountId = useAccountId();
  return useMemo(
    () => createCallLog(services.storage, api, accountId),
    [services, api, accountId],
  );
};

/** Sends waiting call results whenever the server comes back in reach. */
export const useCallLogSync = (): void => {
  const log = useCallLog();
  const isConnected = useConnection() === 'online';
  useEffect(() => {
    if (isConnected) {
      log.send().catch(warnIfUnexpected);
    }
  }, [log, isConnected]);
};

type SupportCallControls = {
  /** Null before the first call. */
  progress: CallProgress | null;
  isActive: boolean;
  start: (calls: CallService) => void;
  hangUp: () => void;
};

export const useSupportCall = (): SupportCallControls => {
  const {clock} = useRuntime().services;
  const log = useCallLog();
  const [progress, setProgress] = useState<CallProgress | null>(null);
  /** Set from the tap until the call has ended. */
  const line = useRef<{call?: Call} | null>(null);
  useEffect(() => () => line.current?.call?.hangUp(), []);

  const start = (calls: CallService): void => {
    if (line.current) {
      return;
    }
    const startedAt = clock.now();
    const opened: {call?: Call} = {};
    line.current = opened;
    setProgress({state: 'connecting'});
    opened.call = calls.callSupport(next => {
      if (line.current !== opened) {
        return;
      }
      setProgress(next);
      if (next.state === 'ended') {
        line.current = null;
        log
          .record({
            clientId: nanoid(),
            startedAt,
            endedAt: Math.max(startedAt, clock.now()),
            result: next.result,
          })
          .catch(warnIfUnexpected);
      }
    });
  };

  return {
    progress,
    isActive: progress !== null && progress.state !== 'ended',
    start,
    hangUp: () => line.current?.call?.hangUp(),
  };
};
