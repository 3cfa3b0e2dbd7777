import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {AppError} from '../api/appError';
import type {Runtime} from '../runtime/createRuntime';
import {useRuntime} from '../runtime/RuntimeProvider';

/** Aborts the download on unmount, so the share sheet never opens over another screen. */
export const useExport = <Input>(
  share: (runtime: Runtime, input: Input, signal: AbortSignal) => Promise<void>,
): UseMutationResult<void, AppError, Input> => {
  const runtime = useRuntime();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);
  return useMutation({
    mutationFn: input => {
      abortController.current?.abort();
      abortController.current = new AbortController();
      return share(runtime, input, abortController.current.signal);
    },
  });
};
